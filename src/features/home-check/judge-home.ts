import type { Day } from '@/shared/calendar';

import { getSmallHomeLimits, TINY_HOME_MAX_AREA } from './limits';

export const HOME_KINDS = [
  'apartment',
  'nonApartment',
  'officetel',
  'apartmentRight',
  'nonApartmentRight',
] as const;

/** Null marks an unanswered question. */
export type HomeFacts = {
  kind: (typeof HOME_KINDS)[number] | null;
  /** For a right: the project's application or the buyer's full payment is on or after `RIGHTS_COUNT_FROM`. */
  isRecentRight: boolean | null;
  isOnlyHome: boolean | null;
  /** 전용면적 of the whole home, in square metres. */
  area: number | null;
  isCapitalArea: boolean | null;
  /** 공시가격 of the whole home, in won. */
  price: number | null;
};

export type HomeVerdict =
  | { status: 'incomplete'; missingFact: keyof HomeFacts }
  | { status: 'exempt'; reason: 'officetel' | 'earlyRight' }
  | { status: 'counts'; reason: 'notOnlyHome' }
  | { status: 'exempt'; reason: 'tinyHome'; maxArea: number }
  | { status: 'counts'; reason: 'overArea'; maxArea: number }
  | { status: 'counts'; reason: 'overPrice'; maxPrice: number }
  | { status: 'exempt'; reason: 'smallLowPriced'; maxArea: number; maxPrice: number };

export function isPurchaseRight(kind: HomeFacts['kind']): boolean {
  return kind === 'apartmentRight' || kind === 'nonApartmentRight';
}

/** 제53조. Returns a verdict as soon as the answered facts determine one. */
export function judgeHome(facts: HomeFacts, referenceDate: Day): HomeVerdict {
  const { kind, isRecentRight, isOnlyHome, area, isCapitalArea, price } = facts;
  if (kind === null) return { status: 'incomplete', missingFact: 'kind' };
  if (kind === 'officetel') return { status: 'exempt', reason: 'officetel' };

  if (isPurchaseRight(kind)) {
    if (isRecentRight === null) return { status: 'incomplete', missingFact: 'isRecentRight' };
    if (!isRecentRight) return { status: 'exempt', reason: 'earlyRight' };
  }

  if (isOnlyHome === null) return { status: 'incomplete', missingFact: 'isOnlyHome' };
  if (!isOnlyHome) return { status: 'counts', reason: 'notOnlyHome' };

  const limits = getSmallHomeLimits(kind === 'apartment' || kind === 'apartmentRight', referenceDate);
  if (area === null) return { status: 'incomplete', missingFact: 'area' };
  if (area <= TINY_HOME_MAX_AREA)
    return { status: 'exempt', reason: 'tinyHome', maxArea: TINY_HOME_MAX_AREA };
  if (area > limits.area) return { status: 'counts', reason: 'overArea', maxArea: limits.area };

  if (price === null) return { status: 'incomplete', missingFact: 'price' };
  if (isCapitalArea === null) return { status: 'incomplete', missingFact: 'isCapitalArea' };
  const maxPrice = isCapitalArea ? limits.capitalAreaPrice : limits.otherPrice;
  return price > maxPrice
    ? { status: 'counts', reason: 'overPrice', maxPrice }
    : { status: 'exempt', reason: 'smallLowPriced', maxArea: limits.area, maxPrice };
}
