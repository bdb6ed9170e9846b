import { type ReactNode, useDeferredValue } from 'react';

import { HOME_TABLE } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Card, Heading, Text } from '@/shared/ui';

import { useCalculation } from '../../calculator-context';
import { NextPointCard } from '../../summary/next-point-card';
import { HomePointsCard } from './home-points-card';
import { ReasonCard } from './reason-card';

export function HomeAnswer(): ReactNode {
  const { calculator, homeAnswer } = useMessages();
  const calculation = useCalculation((state) => state);
  // The points paint with the keystroke. The explanation follows in an interruptible render.
  const { score, profile, referenceDate } = useDeferredValue(calculation);
  const { home } = score;
  return (
    <>
      <HomePointsCard
        points={calculation.score.homelessPoints}
        home={home}
        title={calculator.parts.home}
        testID="home-points"
      />
      {home.disputedPoints !== null && (
        <Card gap="xs">
          <Heading color="warning">{homeAnswer.disputedTitle}</Heading>
          <Text variant="hint">{homeAnswer.describeDispute(home.points, home.disputedPoints)}</Text>
        </Card>
      )}
      {'start' in home && (
        <ReasonCard home={home} birthDate={profile.birthDate} referenceDate={referenceDate} />
      )}
      <NextPointCard
        nextPoint={home.nextPoint}
        referenceDate={referenceDate}
        footnote={
          home.maximumOn && calculator.nextPoint.describeMaximumDay(home.maximumOn, HOME_TABLE.maxPoints)
        }
      />
    </>
  );
}
