import { addMonths, type Day } from '@/shared/calendar';
import type { Dependent } from '@/shared/profile';

import { findFirstDay } from '../find-first-day';
import { getHouseholdOn, type Household } from '../household';
import { getAllValues, getChangeDays } from '../rules/dated';
import { ADULT_DESCENDANT_REGISTER_MONTHS, ASCENDANT_REGISTER_MONTHS } from '../rules/parameters';
import { judgeDependent } from './verdict';

const REGISTER_PERIODS = [
  ASCENDANT_REGISTER_MONTHS,
  ...getAllValues<number>(ADULT_DESCENDANT_REGISTER_MONTHS),
];

/** Returns the first day after the reference date on which `dependent` counts, with the entries unchanged. */
export function findFirstCountedDay(dependent: Dependent, household: Household): Day | null {
  const { birthDate, sameRegisterSince } = dependent;
  const candidates = [
    birthDate,
    sameRegisterSince,
    household.profile.marriageRegDate,
    ...REGISTER_PERIODS.map((months) => sameRegisterSince && addMonths(sameRegisterSince, months)),
    ...getChangeDays(ADULT_DESCENDANT_REGISTER_MONTHS),
  ];
  return findFirstDay(
    candidates,
    household.referenceDate,
    (day) => judgeDependent(dependent, getHouseholdOn(household, day)).status === 'counted',
  );
}
