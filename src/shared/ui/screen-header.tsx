import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMessages } from '@/shared/i18n';

import { IconButton } from './button';
import { Row } from './layout';
import { goBack } from './navigation';
import { Heading } from './text';
import { BAR_MAX_FONT_SCALE, CENTERED_COLUMN, SPACE } from './theme';

export function MenuButton(): ReactNode {
  return (
    <IconButton label={useMessages().common.menu} icon="menu" onPress={() => router.navigate('/menu')} />
  );
}

export function ScreenHeader({ title, hasMenu }: { title: string; hasMenu?: boolean }): ReactNode {
  const { common } = useMessages();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton label={common.back} icon="back" onPress={goBack} />
      <Heading level={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.title}>
        {title}
      </Heading>
      {hasMenu && <MenuButton />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { ...CENTERED_COLUMN, paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  title: { flex: 1 },
});
