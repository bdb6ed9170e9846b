import { countFullMonths, type Day } from '@/shared/calendar';

import { findBand, HOME_TABLE } from '../rules/bands';
import type { Start } from './start-date';

/**
 * The ministry's FAQ starts the count on the day of a sale, one day before this app does.
 * Returns the points under that reading if they exceed `points` on `referenceDate`, otherwise null.
 */
export function getDisputedPoints(start: Start, points: number, referenceDate: Day): number | null {
  if (start.eventDay > referenceDate) return null;
  const alternativePoints = findBand(HOME_TABLE, countFullMonths(start.eventDay, referenceDate)).points;
  return alternativePoints > points ? alternativePoints : null;
}
