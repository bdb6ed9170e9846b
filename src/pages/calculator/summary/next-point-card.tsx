import type { ReactNode } from 'react';

import type { NextPoint } from '@/features/score';
import { useToday } from '@/features/today';
import { type Day, getTimeLeft } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';
import { Card, Heading, Icon, Row, Text } from '@/shared/ui';

export function NextPointCard({
  nextPoint,
  referenceDate,
  footnote,
}: {
  nextPoint: NextPoint;
  referenceDate: Day;
  footnote?: string | null;
}): ReactNode {
  const messages = useMessages().calculator.nextPoint;
  const today = useToday();
  const describeTimeLeft =
    referenceDate === today ? messages.describeTimeLeft : messages.describeTimeAfterReference;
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
