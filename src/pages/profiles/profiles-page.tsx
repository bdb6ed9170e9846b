import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMessages } from '@/shared/i18n';
import {
  BAR_MAX_FONT_SCALE,
  BottomBar,
  CENTERED_COLUMN,
  Heading,
  MenuButton,
  Row,
  Screen,
  SPACE,
  Text,
  TreeRings,
} from '@/shared/ui';

import { NewProfileButton } from './new-profile-button';
import { ProfileList } from './profile-list';

export function ProfilesPage(): ReactNode {
  const { common, profiles } = useMessages();
  return (
    <Screen>
      <Row gap="md" style={styles.header}>
        <TreeRings size={44} />
        <View style={styles.title}>
          <Text variant="hintStrong" color="accent" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {common.appName}
          </Text>
          <Heading level={1} variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {profiles.title}
          </Heading>
        </View>
        <MenuButton />
      </Row>
      <ProfileList />
      <BottomBar>
        <NewProfileButton />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CENTERED_COLUMN,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
});
