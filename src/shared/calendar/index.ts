export {
  addDays,
  addMonths,
  addYears,
  compareDays,
  countDays,
  countFullMonths,
  countFullYears,
  type Day,
  getDayParts,
  isDay,
  MONTHS_PER_YEAR,
  toDay,
} from './day';
export { type Duration, getTimeLeft, toDuration } from './duration';
export { formatLocalTime, getLocalDay, getLocalNoon, getMillisecondsUntilMidnight } from './local-time';
export {
  type DateInputError,
  MAX_DAY,
  MAX_YEAR,
  MIN_DAY,
  MIN_YEAR,
  parseDateInput,
} from './parse-date-input';
