import type { Day } from '@/shared/calendar';
import type { Dependent } from '@/shared/profile';

import { type DependentDateErrors, validateDependentDates } from '../date-errors';
import { getOwnershipEffect, type OwnershipEffect } from '../home/owners';
import type { Household } from '../household';
import type { NextPoint } from '../next-point';
import { type Band, DEPENDENTS_TABLE, findBand } from '../rules/bands';
import { findFirstCountedDay } from './forecast';
import { getRequiredRegisterMonths, judgeDependent, judgeSpouse, type Verdict } from './verdict';

export type Assessment = {
  verdict: Verdict;
  /** The first day on which the person will count, where only time is lacking. */
  countsFrom: Day | null;
};

export type DependentRow = Assessment & {
  dependent: Dependent;
  dateErrors: DependentDateErrors;
  needsRegisterDate: boolean;
  ownershipEffect: OwnershipEffect | null;
};

export type DependentsScore = {
  points: number;
  /** Not capped, unlike `points`. */
  count: number;
  band: Band;
  /** Null unless the profile is marked as married. */
  spouse: Assessment | null;
  rows: DependentRow[];
  nextPoint: NextPoint;
};

function assessSpouse(household: Household): Assessment | null {
  const { profile, hasSpouse } = household;
  if (!profile.isMarried) return null;
  return { verdict: judgeSpouse(household), countsFrom: hasSpouse ? null : profile.marriageRegDate };
}

function assessDependent(dependent: Dependent, household: Household): DependentRow {
  const verdict = judgeDependent(dependent, household);
  return {
    dependent,
    verdict,
    countsFrom: verdict.status === 'notCounted' ? findFirstCountedDay(dependent, household) : null,
    dateErrors: validateDependentDates(dependent, household.referenceDate),
    needsRegisterDate: getRequiredRegisterMonths(dependent, household.referenceDate) !== null,
    ownershipEffect: getOwnershipEffect(dependent, household),
  };
}

export function scoreDependents(household: Household): DependentsScore {
  const spouse = assessSpouse(household);
  const rows = household.dependents.map((dependent) => assessDependent(dependent, household));
  const count = [spouse, ...rows].filter((person) => person?.verdict.status === 'counted').length;
  const band = findBand(DEPENDENTS_TABLE, count);
  const nextPoint: NextPoint = { kind: band.max === null ? 'maximum' : 'householdChange' };
  return { points: band.points, count, band, spouse, rows, nextPoint };
}
