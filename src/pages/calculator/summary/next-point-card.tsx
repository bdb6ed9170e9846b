import type { ReactNode } from 'react';

import type { NextPoint } from '@/features/score';
import { getTimeLeft } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';
import { Card, Heading, Icon, Row, Text } from '@/shared/ui';

import { useDeferredCalculation } from '../calculator-context';

export function NextPointCard({
  nextPoint,
  footnote,
}: {
  nextPoint: NextPoint;
  footnote?: string | null;
}): ReactNode {
  const messages = useMessages().calculator.nextPoint;
  const { referenceDate, questionDate } = useDeferredCalculation();
  const describeTimeLeft =
    questionDate === null ? messages.describeTimeLeft : messages.describeTimeAfterReference;
  return (
    <Card gap="xs" testID="next-point">
      <Row>
        <Icon name="increase" color="accent" size={18} />
        <Heading variant="hintStrong" color="textMuted">
          {messages.title}
        </Heading>
      </Row>
      {nextPoint.kind === 'scheduled' ? (
        <>
          <Text variant="heading">{messages.describeIncrease(nextPoint.on, nextPoint.points)}</Text>
          <Text color="accent">{describeTimeLeft(getTimeLeft(referenceDate, nextPoint.on))}</Text>
        </>
      ) : (
        <Text variant="heading">{messages.unscheduled[nextPoint.kind]}</Text>
      )}
      {footnote ? (
        <Text variant="hint" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}
