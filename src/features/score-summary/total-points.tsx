import type { ReactNode } from 'react';

import { MAX_TOTAL, type ScoreResult } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { BAR_MAX_FONT_SCALE, Row, Text } from '@/shared/ui';

/** Shows a dash until the birth date is entered. */
export function TotalPoints({ score, testID }: { score: ScoreResult; testID: string }): ReactNode {
  const { calculator } = useMessages();
  const total = score.dateErrors.birthDate === 'missing' ? null : score.total;
  const label = total === null ? calculator.totalUnknown : calculator.describeTotal(total, MAX_TOTAL);
  return (
    <Row accessible role="group" aria-label={label} align="baseline" gap="xs">
      <Text testID={testID} variant="numeral" color="accent" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {total ?? '–'}
      </Text>
      <Text variant="hint" color="textMuted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {calculator.formatOutOf(MAX_TOTAL)}
      </Text>
    </Row>
  );
}
