import type { ReactNode } from 'react';

import { HOME_TABLE, type HomeScore } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { type CardTone, Fact, TreeRings } from '@/shared/ui';

import { OfficialBand, PointsCard } from '../../summary/points-card';
import { listNeededDates } from './needed-dates';
import { DateNeededReason, NotStartedReason, OwnsHomeReason } from './zero-reasons';

function HomeDetails({ home }: { home: HomeScore }): ReactNode {
  const { homeAnswer, calculator, formats } = useMessages();
  switch (home.status) {
    case 'dateNeeded':
      return null;
    case 'ownsHome':
      return <OwnsHomeReason owners={home.owners} />;
    case 'notStarted':
      return <NotStartedReason home={home} />;
    case 'counting':
      return (
        <>
          <Fact testID="home-start" label={homeAnswer.startDate} value={formats.formatDay(home.start.on)} />
          <Fact label={homeAnswer.countedPeriod} value={formats.formatMonths(home.months)} />
          <OfficialBand text={calculator.formatOfficialPeriodBand(home.band)} />
        </>
      );
  }
}

/** `points` is separate so that it can update ahead of a deferred `home`. */
type HomePointsCardProps = { points: number; home: HomeScore; title: string; testID: string };

export function HomePointsCard({ points, home, title, testID }: HomePointsCardProps): ReactNode {
  const neededDates = listNeededDates(home, useMessages());
  const isDateNeeded = neededDates.length > 0;
  const zeroTone: CardTone = isDateNeeded ? 'incomplete' : 'plain';
  const reachedBandCount = HOME_TABLE.bands.filter((band) => band.points <= home.points).length;
  return (
    <PointsCard
      title={title}
      points={points}
      maxPoints={HOME_TABLE.maxPoints}
      tone={home.status === 'counting' ? 'hero' : zeroTone}
      testID={testID}
      illustration={
        !isDateNeeded && (
          <TreeRings size={108} ringCount={HOME_TABLE.bands.length} highlightedCount={reachedBandCount} />
        )
      }
    >
      {isDateNeeded ? <DateNeededReason neededDates={neededDates} /> : <HomeDetails home={home} />}
    </PointsCard>
  );
}
