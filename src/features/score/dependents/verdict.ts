import { addYears, countFullMonths, type Day } from '@/shared/calendar';
import { type Dependent, type Exclusion, isAscendant, isSpouseAscendant } from '@/shared/profile';

import { validateDependentDates } from '../date-errors';
import type { Household } from '../household';
import { getValueOn } from '../rules/dated';
import {
  ADULT_DESCENDANT_AGE,
  ADULT_DESCENDANT_REGISTER_MONTHS,
  ASCENDANT_REGISTER_MONTHS,
} from '../rules/parameters';

type Disqualification =
  | Exclusion
  | 'bornAfterReference'
  | 'registeredAfterReference'
  | 'applicantNotMarried'
  | 'ownsHome'
  | 'spouseOwnsHome'
  | 'notHouseholdHead'
  | 'everMarried'
  | 'parentAlive';

/** `dateMissing` and `unanswered` mean that the row is not counted until more is entered. */
export type Verdict =
  | { status: 'counted'; reason: 'spouse' | 'youngDescendant' }
  | { status: 'counted'; reason: 'registerPeriodMet'; requiredMonths: number }
  | { status: 'notCounted'; reason: 'registerPeriodShort'; requiredMonths: number }
  | { status: 'notCounted'; reason: Disqualification }
  | { status: 'dateMissing'; reason: 'birthDateMissing' | 'registerDateMissing' }
  | { status: 'unanswered'; reason: 'householdHeadUnanswered' | 'spouseHomeUnanswered' };

function createRejection(reason: Disqualification): Verdict {
  return { status: 'notCounted', reason };
}

/** Returns the months on the register that `dependent` needs on `referenceDate`, or null if none. */
export function getRequiredRegisterMonths(dependent: Dependent, referenceDate: Day): number | null {
  if (isAscendant(dependent.relation)) return ASCENDANT_REGISTER_MONTHS;
  const isAdultDescendant =
    dependent.birthDate !== null && addYears(dependent.birthDate, ADULT_DESCENDANT_AGE) <= referenceDate;
  return isAdultDescendant ? getValueOn<number>(ADULT_DESCENDANT_REGISTER_MONTHS, referenceDate) : null;
}

function judgeRegisterPeriod(dependent: Dependent, referenceDate: Day): Verdict {
  const requiredMonths = getRequiredRegisterMonths(dependent, referenceDate);
  if (requiredMonths === null) return { status: 'counted', reason: 'youngDescendant' };
  const dateError = validateDependentDates(dependent, referenceDate).sameRegisterSince;
  if (dependent.sameRegisterSince === null || dateError === 'beforeBirth') {
    return { status: 'dateMissing', reason: 'registerDateMissing' };
  }
  return countFullMonths(dependent.sameRegisterSince, referenceDate) >= requiredMonths
    ? { status: 'counted', reason: 'registerPeriodMet', requiredMonths }
    : { status: 'notCounted', reason: 'registerPeriodShort', requiredMonths };
}

/** 별표 1 제1호나목2). */
function judgeAscendant(dependent: Dependent, { profile, hasSpouse, referenceDate }: Household): Verdict {
  if (isSpouseAscendant(dependent.relation) && !hasSpouse) return createRejection('applicantNotMarried');
  if (dependent.ownsHome) return createRejection('ownsHome');
  if (dependent.spouseOwnsHome === true) return createRejection('spouseOwnsHome');
  if (profile.isHouseholdHead === false) return createRejection('notHouseholdHead');

  const periodVerdict = judgeRegisterPeriod(dependent, referenceDate);
  if (periodVerdict.status === 'dateMissing') return periodVerdict;
  if (profile.isHouseholdHead === null) return { status: 'unanswered', reason: 'householdHeadUnanswered' };
  if (dependent.spouseOwnsHome === null) return { status: 'unanswered', reason: 'spouseHomeUnanswered' };
  return periodVerdict;
}

/** 별표 1 제1호나목1) and 3). */
function judgeDescendant(dependent: Dependent, { referenceDate }: Household): Verdict {
  if (dependent.isMarried) return createRejection('everMarried');
  if (dependent.relation === 'grandchild' && !dependent.childParentsDeceased)
    return createRejection('parentAlive');
  if (dependent.birthDate === null) return { status: 'dateMissing', reason: 'birthDateMissing' };
  return judgeRegisterPeriod(dependent, referenceDate);
}

export function judgeDependent(dependent: Dependent, household: Household): Verdict {
  if (dependent.exclusion !== null) return createRejection(dependent.exclusion);
  const dateErrors = validateDependentDates(dependent, household.referenceDate);
  if (dateErrors.birthDate === 'afterReference') return createRejection('bornAfterReference');
  if (dateErrors.sameRegisterSince === 'afterReference') return createRejection('registeredAfterReference');
  return isAscendant(dependent.relation)
    ? judgeAscendant(dependent, household)
    : judgeDescendant(dependent, household);
}

/** The spouse counts on any register. */
export function judgeSpouse({ hasSpouse }: Household): Verdict {
  return hasSpouse ? { status: 'counted', reason: 'spouse' } : createRejection('applicantNotMarried');
}
