import type { ReactNode } from 'react';

import type { Assessment } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Column, Icon, Row, Text } from '@/shared/ui';

const APPEARANCES = {
  counted: { icon: 'success', color: 'accent' },
  notCounted: { icon: 'excluded', color: 'textMuted' },
  dateMissing: { icon: 'alert', color: 'warning' },
  unanswered: { icon: 'question', color: 'warning' },
} as const;

type VerdictSummaryProps = { assessment: Assessment; maxFontScale?: number };

export function VerdictSummary({ assessment, maxFontScale }: VerdictSummaryProps): ReactNode {
  const { dependents } = useMessages();
  const { verdict, countsFrom } = assessment;
  const { icon, color } = APPEARANCES[verdict.status];
  const reason =
    'requiredMonths' in verdict
      ? dependents.describeRegisterPeriod[verdict.reason](verdict.requiredMonths)
      : dependents.reasons[verdict.reason];
  return (
    <Column gap="xs">
      <Row>
        <Icon name={icon} color={color} size={16} />
        <Text testID="verdict" variant="hintStrong" color={color} maxFontSizeMultiplier={maxFontScale}>
          {dependents.statuses[verdict.status]}
        </Text>
      </Row>
      <Text variant="hint" color="textMuted" maxFontSizeMultiplier={maxFontScale}>
        {reason}
      </Text>
      {countsFrom !== null && (
        <Text variant="hint" color="accent" maxFontSizeMultiplier={maxFontScale}>
          {dependents.describeCountsFrom(countsFrom)}
        </Text>
      )}
    </Column>
  );
}
