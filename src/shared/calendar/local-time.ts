import { addDays, createDay, type Day, getDayParts } from './day';

const NOON_HOUR = 12;

function createLocalInstant(day: Day, hour: number): Date {
  const parts = getDayParts(day);
  return new Date(parts.year, parts.month - 1, parts.day, hour);
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function getLocalDay(instant: Date): Day {
  const day = createDay({
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
  });
  if (day === null) throw new RangeError(`instant must be a valid Date, received ${String(instant)}`);
  return day;
}

/** Noon stays on `day` even when two time-zone databases disagree about a historical UTC offset. */
export function getLocalNoon(day: Day): Date {
  return createLocalInstant(day, NOON_HOUR);
}

export function getMillisecondsUntilMidnight(instant: Date): number {
  const tomorrow = addDays(getLocalDay(instant), 1);
  return createLocalInstant(tomorrow, 0).getTime() - instant.getTime();
}

/** Returns the 24-hour `HH:mm` of `instant` in the device's time zone. */
export function formatLocalTime(instant: Date): string {
  return [instant.getHours(), instant.getMinutes()].map((value) => String(value).padStart(2, '0')).join(':');
}
