import type { Day } from '@/shared/calendar';

import type { Household } from '../household';
import type { NextPoint } from '../next-point';
import { HOME_TABLE } from '../rules/bands';
import { countYearsWithoutHome, type HomeCount } from './count';
import { getDisputedPoints } from './disputed-day';
import { findDayWithPoints, findNextHomePoint } from './forecast';
import { listPremises, type Premise } from './premises';

export type HomeScore = HomeCount & {
  /** Empty when there is no start date. */
  premises: Premise[];
  disputedPoints: number | null;
  nextPoint: NextPoint;
  /** The first day with maximum points. Null if they are already reached or never will be. */
  maximumOn: Day | null;
};

export function scoreHome(household: Household): HomeScore {
  const count = countYearsWithoutHome(household);
  const hasStart = 'start' in count;
  const nextPoint = findNextHomePoint(household, count);
  return {
    ...count,
    premises: hasStart ? listPremises(household) : [],
    disputedPoints: hasStart ? getDisputedPoints(count.start, count.points, household.referenceDate) : null,
    nextPoint,
    maximumOn: nextPoint.kind === 'scheduled' ? findDayWithPoints(household, HOME_TABLE.maxPoints) : null,
  };
}
