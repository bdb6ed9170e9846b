import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export type FieldLabelProps = { label: string; hint?: string };

export function FieldLabel({ label, hint }: FieldLabelProps): ReactNode {
  return (
    <View>
      <Text variant="label">{label}</Text>
      {hint !== undefined && (
        <Text variant="hint" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}
