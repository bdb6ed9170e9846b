import { addYears, type Day } from '@/shared/calendar';
import type { Dependent, Profile } from '@/shared/profile';

import { MIN_MARRIAGE_AGE } from './rules/parameters';

type MarriageDateError = 'missing' | 'afterReference' | 'beforeBirth' | 'underage';

/** Null marks a valid date, an empty optional one, or one behind a question answered "no". */
export type ProfileDateErrors = {
  birthDate: 'missing' | 'afterReference' | null;
  marriageRegDate: MarriageDateError | null;
  firstMarriageRegDate: MarriageDateError | 'notBeforeCurrentMarriage' | null;
  lastDisposalDate: 'missing' | 'beforeBirth' | 'afterReference' | null;
  spouseLastDisposalDate: 'missing' | 'afterReference' | null;
  accountOpenDate: 'beforeBirth' | 'afterReference' | null;
  spouseAccountOpenDate: 'afterReference' | null;
};

export type DependentDateErrors = {
  birthDate: 'afterReference' | null;
  sameRegisterSince: 'beforeBirth' | 'afterReference' | null;
};

function checkMissing(day: Day | null): 'missing' | null {
  return day === null ? 'missing' : null;
}

function checkAfterReference(day: Day | null, referenceDate: Day): 'afterReference' | null {
  return day !== null && day > referenceDate ? 'afterReference' : null;
}

function checkBeforeBirth(day: Day | null, birthDate: Day | null): 'beforeBirth' | null {
  return day !== null && birthDate !== null && day < birthDate ? 'beforeBirth' : null;
}

function checkUnderage(day: Day | null, birthDate: Day | null): 'underage' | null {
  return day !== null && birthDate !== null && day < addYears(birthDate, MIN_MARRIAGE_AGE)
    ? 'underage'
    : null;
}

function checkMarriageDate(
  day: Day | null,
  birthDate: Day | null,
  referenceDate: Day,
): MarriageDateError | null {
  return (
    checkMissing(day) ??
    checkAfterReference(day, referenceDate) ??
    checkBeforeBirth(day, birthDate) ??
    checkUnderage(day, birthDate)
  );
}

function checkMarriageOrder(first: Day | null, current: Day | null): 'notBeforeCurrentMarriage' | null {
  return first !== null && current !== null && first >= current ? 'notBeforeCurrentMarriage' : null;
}

function checkWithinLifetime(
  day: Day | null,
  birthDate: Day | null,
  referenceDate: Day,
): 'beforeBirth' | 'afterReference' | null {
  return checkBeforeBirth(day, birthDate) ?? checkAfterReference(day, referenceDate);
}

export function validateProfileDates(profile: Profile, referenceDate: Day): ProfileDateErrors {
  const { birthDate, isMarried, firstMarriageRegDate, lastDisposalDate, spouseLastDisposalDate } = profile;
  const marriageError = isMarried
    ? checkMarriageDate(profile.marriageRegDate, birthDate, referenceDate)
    : null;
  const validMarriageDate = isMarried && marriageError === null ? profile.marriageRegDate : null;
  return {
    birthDate: checkMissing(birthDate) ?? checkAfterReference(birthDate, referenceDate),
    marriageRegDate: marriageError,
    firstMarriageRegDate: profile.wasMarriedBefore
      ? (checkMarriageDate(firstMarriageRegDate, birthDate, referenceDate) ??
        checkMarriageOrder(firstMarriageRegDate, validMarriageDate))
      : null,
    lastDisposalDate: profile.everOwnedHome
      ? (checkMissing(lastDisposalDate) ?? checkWithinLifetime(lastDisposalDate, birthDate, referenceDate))
      : null,
    spouseLastDisposalDate:
      isMarried && profile.spouseEverOwnedHome
        ? (checkMissing(spouseLastDisposalDate) ?? checkAfterReference(spouseLastDisposalDate, referenceDate))
        : null,
    accountOpenDate: checkWithinLifetime(profile.accountOpenDate, birthDate, referenceDate),
    spouseAccountOpenDate: isMarried
      ? checkAfterReference(profile.spouseAccountOpenDate, referenceDate)
      : null,
  };
}

export function validateDependentDates(dependent: Dependent, referenceDate: Day): DependentDateErrors {
  return {
    birthDate: checkAfterReference(dependent.birthDate, referenceDate),
    sameRegisterSince: checkWithinLifetime(dependent.sameRegisterSince, dependent.birthDate, referenceDate),
  };
}
