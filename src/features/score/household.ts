import type { Day } from '@/shared/calendar';
import type { ProfileRecord } from '@/shared/profile';

import { type ProfileDateErrors, validateProfileDates } from './date-errors';

/** A profile's entries evaluated on one reference date: the input of every scoring rule. */
export type Household = ProfileRecord & {
  referenceDate: Day;
  dateErrors: ProfileDateErrors;
  /** Married on `referenceDate`. A missing or implausible marriage date still means married. */
  hasSpouse: boolean;
};

export function getHouseholdOn({ profile, dependents }: ProfileRecord, referenceDate: Day): Household {
  const dateErrors = validateProfileDates(profile, referenceDate);
  const hasSpouse = profile.isMarried && dateErrors.marriageRegDate !== 'afterReference';
  return { profile, dependents, referenceDate, dateErrors, hasSpouse };
}
