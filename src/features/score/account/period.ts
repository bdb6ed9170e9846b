import { addYears, countFullMonths, type Day } from '@/shared/calendar';

import type { Household } from '../household';
import { ACCOUNT_TABLE, type Band, findBand } from '../rules/bands';
import { getValueOn } from '../rules/dated';
import {
  AGE_OF_MAJORITY,
  EARLY_MINOR_CAP,
  MAX_SPOUSE_BONUS,
  MINOR_CAP_MONTHS,
  SPOUSE_PERIOD_RATIO,
} from '../rules/parameters';

/** `spouseBonus` is the figure before the cap on `points`. */
export type AccountPeriod = { points: number; basePoints: number; spouseBonus: number } & (
  | { status: 'birthDateNeeded' | 'noAccount' | 'openDateInvalid' }
  | { status: 'counting'; rawMonths: number; excludedMonths: number; effectiveMonths: number; band: Band }
);

/** An upper bound on the effective period: `creditedMonths` plus the full months since `since`. */
type PeriodBound = { since: Day; creditedMonths: number };

const ZERO_POINTS = { points: 0, basePoints: 0, spouseBonus: 0 };

/** 제10조제6항: the effective period is the least of these bounds. */
export function listPeriodBounds(openDate: Day, birthDate: Day, minorCapMonths: number): PeriodBound[] {
  const majorityDay = addYears(birthDate, AGE_OF_MAJORITY);
  const earlyCapEnd = majorityDay < EARLY_MINOR_CAP.until ? majorityDay : EARLY_MINOR_CAP.until;
  return [
    { since: openDate, creditedMonths: 0 },
    { since: earlyCapEnd, creditedMonths: EARLY_MINOR_CAP.months },
    { since: majorityDay, creditedMonths: minorCapMonths },
  ];
}

/** 별표 1 비고 2. */
function getSpouseBonus({ profile, hasSpouse, dateErrors, referenceDate }: Household): number {
  if (!hasSpouse || profile.spouseAccountOpenDate === null || dateErrors.spouseAccountOpenDate !== null)
    return 0;
  const scoredMonths = countFullMonths(profile.spouseAccountOpenDate, referenceDate) * SPOUSE_PERIOD_RATIO;
  const maxBonus = getValueOn<number>(MAX_SPOUSE_BONUS, referenceDate);
  return Math.min(findBand(ACCOUNT_TABLE, scoredMonths).points, maxBonus);
}

export function countAccountPeriod(household: Household): AccountPeriod {
  const { profile, dateErrors, referenceDate } = household;
  const { birthDate, accountOpenDate } = profile;
  if (birthDate === null || dateErrors.birthDate !== null)
    return { status: 'birthDateNeeded', ...ZERO_POINTS };
  if (accountOpenDate === null) return { status: 'noAccount', ...ZERO_POINTS };
  if (dateErrors.accountOpenDate !== null) return { status: 'openDateInvalid', ...ZERO_POINTS };

  const bounds = listPeriodBounds(
    accountOpenDate,
    birthDate,
    getValueOn<number>(MINOR_CAP_MONTHS, referenceDate),
  );
  const rawMonths = countFullMonths(accountOpenDate, referenceDate);
  const effectiveMonths = Math.min(
    ...bounds.map(({ since, creditedMonths }) => creditedMonths + countFullMonths(since, referenceDate)),
  );
  const band = findBand(ACCOUNT_TABLE, effectiveMonths);
  const spouseBonus = getSpouseBonus(household);
  return {
    status: 'counting',
    rawMonths,
    excludedMonths: rawMonths - effectiveMonths,
    effectiveMonths,
    band,
    basePoints: band.points,
    spouseBonus,
    points: Math.min(band.points + spouseBonus, ACCOUNT_TABLE.maxPoints),
  };
}
