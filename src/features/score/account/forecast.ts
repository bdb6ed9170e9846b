import { addMonths, type Day } from '@/shared/calendar';
import type { Profile } from '@/shared/profile';

import { findFirstDay } from '../find-first-day';
import { getHouseholdOn, type Household } from '../household';
import type { NextPoint } from '../next-point';
import { ACCOUNT_TABLE } from '../rules/bands';
import { getAllValues, getChangeDays } from '../rules/dated';
import { MAX_SPOUSE_BONUS, MINOR_CAP_MONTHS, SPOUSE_PERIOD_RATIO } from '../rules/parameters';
import { type AccountPeriod, countAccountPeriod, listPeriodBounds } from './period';

/** Returns the days on which the applicant's own period can enter its next band. */
function listBaseChangeDays({ accountOpenDate, birthDate }: Profile, period: AccountPeriod): Day[] {
  if (accountOpenDate === null || birthDate === null) return [];
  const nextBandMonths = period.status === 'counting' ? period.band.max : 0;
  if (nextBandMonths === null) return [];
  const thresholdDays = getAllValues<number>(MINOR_CAP_MONTHS)
    .flatMap((capMonths) => listPeriodBounds(accountOpenDate, birthDate, capMonths))
    .map(({ since, creditedMonths }) => addMonths(since, nextBandMonths - creditedMonths));
  return [...thresholdDays, ...getChangeDays(MINOR_CAP_MONTHS)];
}

/** Returns the days on which the spouse's bonus can rise. */
function listBonusChangeDays({ spouseAccountOpenDate, marriageRegDate }: Profile): (Day | null)[] {
  if (spouseAccountOpenDate === null) return [];
  const maxBonus = Math.max(...getAllValues<number>(MAX_SPOUSE_BONUS));
  const thresholdDays = ACCOUNT_TABLE.bands
    .filter(({ points }) => points <= maxBonus)
    .map(({ min }) => addMonths(spouseAccountOpenDate, min / SPOUSE_PERIOD_RATIO));
  return [...thresholdDays, marriageRegDate, ...getChangeDays(MAX_SPOUSE_BONUS)];
}

export function findNextAccountPoint(household: Household, period: AccountPeriod): NextPoint {
  if (period.points === ACCOUNT_TABLE.maxPoints) return { kind: 'maximum' };
  const { profile, referenceDate } = household;
  const getPointsOn = (day: Day): number => countAccountPeriod(getHouseholdOn(household, day)).points;
  const candidates = [...listBaseChangeDays(profile, period), ...listBonusChangeDays(profile)];
  const day = findFirstDay(candidates, referenceDate, (candidate) => getPointsOn(candidate) > period.points);
  if (day === null) return { kind: period.status === 'noAccount' ? 'noAccount' : 'dateNeeded' };
  return { kind: 'scheduled', on: day, points: getPointsOn(day) };
}
