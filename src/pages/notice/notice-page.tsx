import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/features/settings';
import { useMessages } from '@/shared/i18n';
import {
  BottomBar,
  Button,
  Card,
  Column,
  Heading,
  Prose,
  Screen,
  ScrollBody,
  SPACE,
  Text,
  TreeRings,
} from '@/shared/ui';

export function NoticePage(): ReactNode {
  const { common, about } = useMessages();
  const { updateSettings } = useSettings();
  return (
    <Screen>
      <ScrollBody>
        <Column style={styles.identity}>
          <TreeRings size={88} />
          <Heading level={1} variant="numeral" isCentered>
            {common.appName}
          </Heading>
          <Text color="textMuted" isCentered>
            {common.subtitle}
          </Text>
        </Column>
        <Card>
          <Prose markdown={about.disclaimerMarkdown} />
        </Card>
      </ScrollBody>
      <BottomBar>
        <Button label={about.accept} onPress={() => updateSettings({ disclaimerAccepted: true })} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.lg },
});
