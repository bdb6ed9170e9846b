import type { Day } from '@/shared/calendar';

/**
 * Returns the earliest of `candidates` that is after `after` and satisfies `predicate`.
 * Forecasts use it to rescore the days on which a result can change, so no rule is written twice.
 */
export function findFirstDay(
  candidates: readonly (Day | null)[],
  after: Day,
  predicate: (day: Day) => boolean,
): Day | null {
  const laterDays = candidates.filter((day): day is Day => day !== null && day > after);
  return [...new Set(laterDays)].sort().find(predicate) ?? null;
}
