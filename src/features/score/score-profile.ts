import type { Day } from '@/shared/calendar';
import type { Dependent, Profile } from '@/shared/profile';

import { type AccountScore, scoreAccount } from './account/score-account';
import type { ProfileDateErrors } from './date-errors';
import { type DependentsScore, scoreDependents } from './dependents/score-dependents';
import { type HomeScore, scoreHome } from './home/score-home';
import { isSale } from './home/start-date';
import { getHouseholdOn } from './household';
import type { NextPoint } from './next-point';

type ZeroReason = 'ownsHome' | 'dateNeeded' | 'under30AndUnmarried' | 'ownedUntilSale';

export type ScoreResult = {
  total: number;
  homelessPoints: number;
  homelessStart: Day | null;
  /** Why `homelessPoints` is 0. Null when it is not. */
  homelessReason: ZeroReason | null;
  dependentCount: number;
  dependentPoints: number;
  accountBasePoints: number;
  spouseBonus: number;
  accountPoints: number;
  nextPointDates: { home: Day | null; account: Day | null };
  /** Each part with its tagged reasons. */
  home: HomeScore;
  dependents: DependentsScore;
  account: AccountScore;
  dateErrors: ProfileDateErrors;
};

function getZeroReason(home: HomeScore): ZeroReason | null {
  if (home.status === 'counting') return null;
  if (home.status !== 'notStarted') return home.status;
  return isSale(home.start.cause) ? 'ownedUntilSale' : 'under30AndUnmarried';
}

function getNextPointDay(nextPoint: NextPoint): Day | null {
  return nextPoint.kind === 'scheduled' ? nextPoint.on : null;
}

/** Scores a household under the rules in force on `referenceDate`. Pure: reads no clock or storage. */
export function scoreProfile(
  profile: Profile,
  dependents: readonly Dependent[],
  referenceDate: Day,
): ScoreResult {
  const household = getHouseholdOn({ profile, dependents }, referenceDate);
  const home = scoreHome(household);
  const dependentsScore = scoreDependents(household);
  const account = scoreAccount(household);
  return {
    total: home.points + dependentsScore.points + account.points,
    homelessPoints: home.points,
    homelessStart: 'start' in home ? home.start.on : null,
    homelessReason: getZeroReason(home),
    dependentCount: dependentsScore.count,
    dependentPoints: dependentsScore.points,
    accountBasePoints: account.basePoints,
    spouseBonus: account.spouseBonus,
    accountPoints: account.points,
    nextPointDates: { home: getNextPointDay(home.nextPoint), account: getNextPointDay(account.nextPoint) },
    home,
    dependents: dependentsScore,
    account,
    dateErrors: household.dateErrors,
  };
}
