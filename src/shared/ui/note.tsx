import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

const APPEARANCES = {
  info: { icon: 'info', color: 'textMuted' },
  success: { icon: 'check', color: 'accent' },
  warning: { icon: 'alert', color: 'warning' },
  error: { icon: 'alert', color: 'danger' },
} as const;

export type NoteProps = { kind: keyof typeof APPEARANCES; text: string; icon?: IconName };

/** One short message with an icon. An error is announced by screen readers. */
export function Note({ kind, text, icon }: NoteProps): ReactNode {
  const appearance = APPEARANCES[kind];
  const isError = kind === 'error';
  return (
    <Row align="top">
      <View style={styles.icon}>
        <Icon name={icon ?? appearance.icon} color={appearance.color} size={16} />
      </View>
      <Text
        variant="hint"
        color={appearance.color}
        role={isError ? 'alert' : undefined}
        aria-live={isError ? 'polite' : undefined}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 3 } });
