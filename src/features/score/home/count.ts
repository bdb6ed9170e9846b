import { countFullMonths } from '@/shared/calendar';

import type { Household } from '../household';
import { type Band, findBand, HOME_TABLE } from '../rules/bands';
import { findOwners, type Owner } from './owners';
import { decideStart, type StartDecision } from './start-date';

type RequiredDateField = 'birthDate' | 'lastDisposalDate' | 'spouseLastDisposalDate';

export type HomeCount =
  | { status: 'ownsHome'; points: 0; owners: Owner[] }
  | { status: 'dateNeeded'; points: 0; fields: RequiredDateField[] }
  | ({ status: 'notStarted'; points: 0 } & StartDecision)
  | ({ status: 'counting'; points: number; months: number; band: Band } & StartDecision);

function findUnusableRequiredDates({ dateErrors, hasSpouse }: Household): RequiredDateField[] {
  const fields: RequiredDateField[] = [];
  if (dateErrors.birthDate !== null) fields.push('birthDate');
  if (dateErrors.lastDisposalDate === 'missing' || dateErrors.lastDisposalDate === 'beforeBirth') {
    fields.push('lastDisposalDate');
  }
  if (hasSpouse && dateErrors.spouseLastDisposalDate === 'missing') fields.push('spouseLastDisposalDate');
  return fields;
}

/** Counts the years without a home. The first step that applies decides the result. */
export function countYearsWithoutHome(household: Household): HomeCount {
  const { profile, referenceDate } = household;

  const owners = findOwners(household);
  if (owners.length > 0) return { status: 'ownsHome', points: 0, owners };

  const fields = findUnusableRequiredDates(household);
  if (profile.birthDate === null || fields.length > 0) return { status: 'dateNeeded', points: 0, fields };

  const decision = decideStart(household, profile.birthDate);
  if (decision.start.on > referenceDate) return { status: 'notStarted', points: 0, ...decision };

  const months = countFullMonths(decision.start.on, referenceDate);
  const band = findBand(HOME_TABLE, months);
  return { status: 'counting', points: band.points, months, band, ...decision };
}
