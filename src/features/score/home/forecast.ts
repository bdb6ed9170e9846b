import { addMonths, addYears, type Day } from '@/shared/calendar';
import type { Profile } from '@/shared/profile';

import { findFirstDay } from '../find-first-day';
import { getHouseholdOn, type Household } from '../household';
import type { NextPoint } from '../next-point';
import { HOME_TABLE } from '../rules/bands';
import { EXEMPT_OWNER_AGE } from '../rules/parameters';
import { countYearsWithoutHome, type HomeCount } from './count';
import { createAgeStart, createStart } from './start-date';

/** Returns every day that could be the start date on some reference date. */
function listPossibleStartDays(profile: Profile): Day[] {
  return [
    profile.birthDate && createAgeStart(profile.birthDate).on,
    profile.firstMarriageRegDate,
    profile.marriageRegDate,
    profile.lastDisposalDate && createStart('ownSale', profile.lastDisposalDate).on,
    profile.spouseLastDisposalDate && createStart('spouseSale', profile.spouseLastDisposalDate).on,
  ].filter((day) => day !== null);
}

function recountOn(household: Household, day: Day): HomeCount {
  return countYearsWithoutHome(getHouseholdOn(household, day));
}

/**
 * Returns the first day after the reference date with at least `minPoints`. Points can rise only on an
 * anniversary of a start date, when a marriage date takes effect, or when an owner becomes exempt.
 */
export function findDayWithPoints(household: Household, minPoints: number): Day | null {
  const { profile, dependents, referenceDate } = household;
  const band = HOME_TABLE.bands.find(({ points }) => points >= minPoints);
  if (band === undefined) return null;

  const anniversaries = listPossibleStartDays(profile).map((day) => addMonths(day, band.min));
  const exemptionDays = dependents
    .filter(({ ownsHome }) => ownsHome)
    .map(({ birthDate }) => birthDate && addYears(birthDate, EXEMPT_OWNER_AGE));
  return findFirstDay(
    [...anniversaries, profile.marriageRegDate, ...exemptionDays],
    referenceDate,
    (day) => recountOn(household, day).points >= minPoints,
  );
}

/** Explains why the points never rise. A running count can be stopped only by a later household change. */
function findBlocker(household: Household, count: HomeCount): NextPoint {
  if (count.status === 'dateNeeded') return { kind: 'dateNeeded' };
  if (count.status === 'ownsHome') {
    const lacksOnlyBirthDates = count.owners.every(
      (owner) => owner.kind === 'dependent' && owner.effect.kind === 'birthDateNeeded',
    );
    return { kind: lacksOnlyBirthDates ? 'dateNeeded' : 'ownsHome' };
  }
  const lacksFutureSpouseSaleDate =
    household.dateErrors.spouseLastDisposalDate === 'missing' && !household.profile.spouseOwnsHomeNow;
  return { kind: lacksFutureSpouseSaleDate ? 'dateNeeded' : 'futureOwner' };
}

export function findNextHomePoint(household: Household, count: HomeCount): NextPoint {
  if (count.points === HOME_TABLE.maxPoints) return { kind: 'maximum' };
  const day = findDayWithPoints(household, count.points + 1);
  if (day === null) return findBlocker(household, count);
  return { kind: 'scheduled', on: day, points: recountOn(household, day).points };
}
