import { addYears, type Day } from '@/shared/calendar';
import { type Dependent, isAscendant, isSpouseAscendant } from '@/shared/profile';

import { validateDependentDates } from '../date-errors';
import type { Household } from '../household';
import { EXEMPT_OWNER_AGE } from '../rules/parameters';

/** The effect of a dependent row's home on the years without a home. */
export type OwnershipEffect =
  | { isBlocking: false; kind: 'outsideHousehold' | 'exemptByAge' }
  | { isBlocking: true; kind: 'descendant' | 'birthDateNeeded' }
  | { isBlocking: true; kind: 'underExemptAge'; exemptFrom: Day };

export type Owner =
  | { kind: 'applicant' | 'spouse' | 'relative' }
  | { kind: 'dependent'; dependent: Dependent; effect: OwnershipEffect };

/** 제2조제2호의3. */
function isHouseholdMember(dependent: Dependent, { referenceDate, hasSpouse }: Household): boolean {
  if (dependent.exclusion === 'otherRegister') return false;
  if (isSpouseAscendant(dependent.relation) && !hasSpouse) return false;
  return validateDependentDates(dependent, referenceDate).sameRegisterSince !== 'afterReference';
}

/** Returns null if `dependent` owns no home. */
export function getOwnershipEffect(dependent: Dependent, household: Household): OwnershipEffect | null {
  if (!dependent.ownsHome) return null;
  if (!isHouseholdMember(dependent, household)) return { isBlocking: false, kind: 'outsideHousehold' };
  if (!isAscendant(dependent.relation)) return { isBlocking: true, kind: 'descendant' };
  if (dependent.birthDate === null) return { isBlocking: true, kind: 'birthDateNeeded' };
  const exemptFrom = addYears(dependent.birthDate, EXEMPT_OWNER_AGE);
  return exemptFrom <= household.referenceDate
    ? { isBlocking: false, kind: 'exemptByAge' }
    : { isBlocking: true, kind: 'underExemptAge', exemptFrom };
}

/** 별표 1 제1호가목1): returns everyone whose home blocks the count. */
export function findOwners(household: Household): Owner[] {
  const { profile, dependents, hasSpouse } = household;
  const owners: Owner[] = [];
  if (profile.ownsHomeNow) owners.push({ kind: 'applicant' });
  if (hasSpouse && profile.spouseOwnsHomeNow) owners.push({ kind: 'spouse' });
  if (profile.relativeOwnsHomeNow) owners.push({ kind: 'relative' });
  for (const dependent of dependents) {
    const effect = getOwnershipEffect(dependent, household);
    if (effect?.isBlocking) owners.push({ kind: 'dependent', dependent, effect });
  }
  return owners;
}
