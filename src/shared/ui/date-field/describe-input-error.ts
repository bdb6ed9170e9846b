import { type DateInputError, MAX_YEAR, MIN_YEAR } from '@/shared/calendar';
import type { Messages } from '@/shared/i18n';

export function describeInputError(error: DateInputError, { dateField }: Messages): string {
  switch (error.kind) {
    case 'yearOutOfRange':
      return dateField.describeYearRange(MIN_YEAR, MAX_YEAR);
    case 'invalidMonth':
      return dateField.describeInvalidMonth(error.month);
    case 'invalidDay':
      return dateField.describeInvalidDay(error.year, error.month, error.daysInMonth);
    case 'ambiguous':
      return dateField.describeAmbiguity(error.year, error.month, error.alternative);
    default:
      return dateField.errors[error.kind];
  }
}
