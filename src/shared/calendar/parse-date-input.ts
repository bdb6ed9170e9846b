import {
  countDays,
  countDaysInMonth,
  createDay,
  type Day,
  type DayParts,
  MONTHS_PER_YEAR,
  toDay,
} from './day';
import { tokenizeDate } from './tokenize-date';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2100;
export const MIN_DAY = toDay(`${MIN_YEAR}-01-01`);
export const MAX_DAY = toDay(`${MAX_YEAR}-12-31`);

const CENTURIES = [1900, 2000, 2100];

export type DateInputError =
  | { kind: 'incomplete' | 'dayMissing' | 'yearLast' | 'tooManyDigits' | 'unreadable' | 'yearOutOfRange' }
  | { kind: 'invalidMonth'; month: number }
  | { kind: 'invalidDay'; year: number; month: number; daysInMonth: number }
  | { kind: 'ambiguous'; year: number; month: number; alternative: Day };

/** `pending` is text that further typing may complete. It occurs only while `isFinal` is false. */
type DateInput =
  | { status: 'empty' | 'pending' }
  | { status: 'valid'; day: Day }
  | { status: 'invalid'; error: DateInputError };

type DateInputOptions = {
  today: Day;
  /** A two-digit birth year resolves to the latest day up to `today`; any other, to the day nearest it. */
  isBirthDate: boolean;
  /** True once the field has lost focus. */
  isFinal: boolean;
};

function createInvalidInput(error: DateInputError): DateInput {
  return { status: 'invalid', error };
}

function isYearInRange(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function isValidMonth(month: number): boolean {
  return month >= 1 && month <= MONTHS_PER_YEAR;
}

function validateParts(parts: DayParts): DateInput {
  const { year, month } = parts;
  if (!isYearInRange(year)) return createInvalidInput({ kind: 'yearOutOfRange' });
  if (!isValidMonth(month)) return createInvalidInput({ kind: 'invalidMonth', month });
  const day = createDay(parts);
  if (day !== null) return { status: 'valid', day };
  return createInvalidInput({ kind: 'invalidDay', year, month, daysInMonth: countDaysInMonth(year, month) });
}

function expandTwoDigitYear(parts: DayParts, { today, isBirthDate }: DateInputOptions): DayParts {
  const getDistance = (year: number): number => {
    // An impossible month or day still needs a year for its error message.
    const day = createDay({ ...parts, year }) ?? toDay(`${year}-01-01`);
    return isBirthDate && day > today ? Infinity : Math.abs(countDays(today, day));
  };
  const year = CENTURIES.map((century) => century + parts.year).reduce((nearest, candidate) =>
    getDistance(candidate) < getDistance(nearest) ? candidate : nearest,
  );
  return { ...parts, year };
}

/** Six digits are YYMMDD, unless they also read as YYYYMM. */
function parseSixDigits(digits: string, options: DateInputOptions): DateInput {
  const shortParts = {
    year: Number(digits.slice(0, 2)),
    month: Number(digits.slice(2, 4)),
    day: Number(digits.slice(4)),
  };
  const shortDate = validateParts(expandTwoDigitYear(shortParts, options));
  const year = Number(digits.slice(0, 4));
  const month = Number(digits.slice(4));
  if (!isYearInRange(year)) return shortDate;
  if (shortDate.status !== 'valid') {
    return createInvalidInput({ kind: isValidMonth(month) ? 'dayMissing' : 'incomplete' });
  }
  if (!isValidMonth(month)) return shortDate;
  return createInvalidInput({ kind: 'ambiguous', year, month, alternative: shortDate.day });
}

/** Parses a date as people type and paste it. */
export function parseDateInput(text: string, options: DateInputOptions): DateInput {
  const tokens = tokenizeDate(text);
  switch (tokens.kind) {
    case 'empty':
      return { status: 'empty' };
    case 'yearLast':
    case 'tooManyDigits':
      return createInvalidInput({ kind: tokens.kind });
    case 'incomplete':
    case 'dayMissing':
    case 'unreadable':
      return options.isFinal ? createInvalidInput({ kind: tokens.kind }) : { status: 'pending' };
    case 'sixDigits':
      return options.isFinal ? parseSixDigits(tokens.digits, options) : { status: 'pending' };
    case 'fields': {
      const hasTwoDigitYear = tokens.year.length === 2;
      if (!options.isFinal && (hasTwoDigitYear || tokens.month === '0' || tokens.day === '0')) {
        return { status: 'pending' };
      }
      const parts = { year: Number(tokens.year), month: Number(tokens.month), day: Number(tokens.day) };
      return validateParts(hasTwoDigitYear ? expandTwoDigitYear(parts, options) : parts);
    }
  }
}
