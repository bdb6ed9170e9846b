import { addDays, addYears, compareDays, type Day } from '@/shared/calendar';

import type { Household } from '../household';
import { COUNT_START_AGE } from '../rules/parameters';

export type StartCause = 'turned30' | 'firstMarriage' | 'marriage' | 'ownSale' | 'spouseSale';

/** `eventDay` is the birthday, registration or sale. `on` is the start date that the event implies. */
export type Start = { cause: StartCause; eventDay: Day; on: Day };

type Outcome =
  | 'selected'
  | 'marriedBefore30'
  | 'marriageNotBefore30'
  | 'notFirstMarriage'
  | 'restartedBySale'
  | 'saleBeforeStart'
  | 'sameDayAsStart'
  | 'saleBeforeMarriage';

export type StartCandidate = Start & { outcome: Outcome };

export type StartDecision = {
  start: Start;
  /** Every date that was considered, in chronological order. */
  candidates: StartCandidate[];
};

export function isSale(cause: StartCause): cause is 'ownSale' | 'spouseSale' {
  return cause === 'ownSale' || cause === 'spouseSale';
}

/** A count after a sale starts on the following day (민법 제157조). */
export function createStart(cause: StartCause, eventDay: Day): Start {
  return { cause, eventDay, on: isSale(cause) ? addDays(eventDay, 1) : eventDay };
}

export function createAgeStart(birthDate: Day): Start {
  return createStart('turned30', addYears(birthDate, COUNT_START_AGE));
}

/** Returns the valid marriage registrations, earliest first. */
function listMarriages({ profile, dateErrors }: Household): Start[] {
  const marriages: Start[] = [];
  if (profile.wasMarriedBefore && profile.firstMarriageRegDate && !dateErrors.firstMarriageRegDate) {
    marriages.push(createStart('firstMarriage', profile.firstMarriageRegDate));
  }
  if (profile.isMarried && profile.marriageRegDate && !dateErrors.marriageRegDate) {
    marriages.push(createStart('marriage', profile.marriageRegDate));
  }
  return marriages;
}

function listSales({ profile, hasSpouse }: Household): Start[] {
  const sales: Start[] = [];
  if (profile.everOwnedHome && profile.lastDisposalDate) {
    sales.push(createStart('ownSale', profile.lastDisposalDate));
  }
  if (hasSpouse && profile.spouseEverOwnedHome && profile.spouseLastDisposalDate) {
    sales.push(createStart('spouseSale', profile.spouseLastDisposalDate));
  }
  return sales;
}

/** A spouse's sale is disregarded only when a valid marriage date proves that it came earlier. */
function isPremaritalSale(sale: Start, marriages: readonly Start[]): boolean {
  const marriage = marriages.find(({ cause }) => cause === 'marriage');
  return sale.cause === 'spouseSale' && marriage !== undefined && sale.eventDay < marriage.eventDay;
}

/** 별표 1 제1호가목3). On a tie the precedence is: age or marriage, own sale, spouse's sale. */
export function decideStart(household: Household, birthDate: Day): StartDecision {
  const ageStart = createAgeStart(birthDate);
  const marriages = listMarriages(household);
  const sales = listSales(household);

  const baseStart = marriages.find(({ on }) => on < ageStart.on) ?? ageStart;
  const start = sales
    .filter((sale) => !isPremaritalSale(sale, marriages))
    .reduce((latest, sale) => (sale.on > latest.on ? sale : latest), baseStart);

  function getOutcome(candidate: Start): Outcome {
    if (candidate === start) return 'selected';
    if (candidate === baseStart) return 'restartedBySale';
    if (candidate === ageStart) return 'marriedBefore30';
    if (!isSale(candidate.cause))
      return candidate.on < ageStart.on ? 'notFirstMarriage' : 'marriageNotBefore30';
    if (isPremaritalSale(candidate, marriages)) return 'saleBeforeMarriage';
    return candidate.on === start.on ? 'sameDayAsStart' : 'saleBeforeStart';
  }

  const candidates = [ageStart, ...marriages, ...sales]
    .map((candidate) => ({ ...candidate, outcome: getOutcome(candidate) }))
    .sort((left, right) => compareDays(left.on, right.on));
  return { start, candidates };
}
