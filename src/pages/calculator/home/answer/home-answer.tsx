import type { ReactNode } from 'react';

import { HOME_TABLE } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Card, Heading, Text } from '@/shared/ui';

import { useCalculation, useDeferredCalculation } from '../../calculator-context';
import { NextPointCard } from '../../summary/next-point-card';
import { HomePointsCard } from './home-points-card';
import { ReasonCard } from './reason-card';

export function HomeAnswer(): ReactNode {
  const { calculator, homeAnswer } = useMessages();
  const { homelessPoints } = useCalculation().score;
  const { home } = useDeferredCalculation().score;
  return (
    <>
      <HomePointsCard
        points={homelessPoints}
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
      {'start' in home && <ReasonCard home={home} />}
      <NextPointCard
        nextPoint={home.nextPoint}
        footnote={
          home.maximumOn && calculator.nextPoint.describeMaximumDay(home.maximumOn, HOME_TABLE.maxPoints)
        }
      />
    </>
  );
}
