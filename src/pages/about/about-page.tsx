import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { useLanguage, useSettings } from '@/features/settings';
import { LANGUAGES, useMessages } from '@/shared/i18n';
import {
  Card,
  ChoiceField,
  Column,
  Heading,
  Note,
  Prose,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
  TreeRings,
} from '@/shared/ui';

export function AboutPage(): ReactNode {
  const { common, about } = useMessages();
  const { updateSettings } = useSettings();
  const language = useLanguage();
  const version = Constants.expoConfig?.version;
  return (
    <Screen>
      <ScreenHeader title={about.title} />
      <ScrollBody>
        <Card tone="hero">
          <Row gap="lg">
            <TreeRings size={64} />
            <Column gap="xs" isFlexible>
              <Heading variant="title">{common.appName}</Heading>
              <Text variant="hint" color="textMuted">
                {about.tagline}
              </Text>
            </Column>
          </Row>
        </Card>
        <Card>
          <ChoiceField
            label={about.language}
            options={LANGUAGES.map((value) => ({ value, label: about.languageNames[value] }))}
            value={language}
            onChange={(value) => updateSettings({ language: value })}
          />
        </Card>
        <Card>
          <Prose markdown={about.disclaimerMarkdown} />
          <Note kind="info" text={about.storageNote} />
        </Card>
        {version !== undefined && (
          <Text variant="caption" color="textMuted" isCentered>
            {about.formatVersion(version)}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}
