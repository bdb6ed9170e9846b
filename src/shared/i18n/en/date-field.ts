import type { Messages } from '../ko';
import { formatDay, formatYearMonth } from './formats';

export const dateField: Messages['dateField'] = {
  placeholder: 'YYYYMMDD',
  describePicker: (label) => `${label}: open the calendar`,
  describeBirthDate: (day, age) => `${formatDay(day)} · age ${age}`,
  errors: {
    incomplete: 'This date is unfinished. Type all 8 digits, like 19900501.',
    dayMissing: 'The day is missing. Type all 8 digits, like 19900501.',
    yearLast:
      'With the year last, the order of month and day is unclear. Type year, month, day, like 19900501.',
    tooManyDigits: 'That is too many digits. Type 8, like 19900501.',
    unreadable: 'This cannot be read as a date. Type 8 digits, like 19900501.',
  },
  describeYearRange: (minYear, maxYear) => `The year must be from ${minYear} to ${maxYear}.`,
  describeInvalidMonth: (month) => `There is no month ${month}. Months run from 1 to 12.`,
  describeInvalidDay: (year, month, daysInMonth) =>
    `${formatYearMonth(year, month)} has only days 1 to ${daysInMonth}.`,
  describeAmbiguity: (year, month, alternative) =>
    `This could be ${formatYearMonth(year, month)} or ${formatDay(alternative)}. Type all 8 digits.`,
};
