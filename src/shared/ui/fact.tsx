import type { ReactNode } from 'react';

import { Row } from './layout';
import { Text } from './text';

export function Fact({ label, value, testID }: { label: string; value: string; testID?: string }): ReactNode {
  return (
    <Row isSpread canWrap align="baseline" gap="xs" accessible>
      <Text variant="hint" color="textMuted">
        {label}
      </Text>
      <Text variant="label" testID={testID}>
        {value}
      </Text>
    </Row>
  );
}
