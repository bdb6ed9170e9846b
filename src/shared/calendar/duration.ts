import { addMonths, countDays, countFullMonths, type Day, MONTHS_PER_YEAR } from './day';

export type Duration = { years: number; months: number; days: number };

export function toDuration(monthCount: number): Duration {
  return { years: Math.floor(monthCount / MONTHS_PER_YEAR), months: monthCount % MONTHS_PER_YEAR, days: 0 };
}

/** Returns the time from `from` to `to`. Days are included only when it is under one year. */
export function getTimeLeft(from: Day, to: Day): Duration {
  const monthCount = countFullMonths(from, to);
  const days = monthCount < MONTHS_PER_YEAR ? countDays(addMonths(from, monthCount), to) : 0;
  return { ...toDuration(monthCount), days };
}
