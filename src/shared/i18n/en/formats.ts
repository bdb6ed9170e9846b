import {
  type Day,
  type Duration,
  formatLocalTime,
  getDayParts,
  getLocalDay,
  toDuration,
} from '@/shared/calendar';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatDay(day: Day): string {
  const parts = getDayParts(day);
  return `${MONTH_NAMES[parts.month - 1]} ${parts.day}, ${parts.year}`;
}

export function formatYearMonth(year: number, month: number): string {
  return `${MONTH_NAMES[month - 1]} ${year}`;
}

export function formatInstant(instant: Date): string {
  return `${formatDay(getLocalDay(instant))}, ${formatLocalTime(instant)}`;
}

export function formatDuration({ years, months, days }: Duration): string {
  const units = [
    years > 0 && formatCount(years, 'year'),
    months > 0 && formatCount(months, 'month'),
    days > 0 && formatCount(days, 'day'),
  ];
  return units.filter(Boolean).join(' ') || 'Under 1 month';
}

export function formatMonths(monthCount: number): string {
  return formatDuration(toDuration(monthCount));
}

export function formatPoints(points: number): string {
  return formatCount(points, 'point');
}

export function formatPeriodBand({ min, max }: { min: number; max: number | null }): string {
  if (max === null) return `${formatMonths(min)} or more`;
  return min === 0 ? `Under ${formatMonths(max)}` : `${formatMonths(min)} to under ${formatMonths(max)}`;
}

export function formatDependentBand({ min, max }: { min: number; max: number | null }): string {
  return max === null ? `${min} or more dependents` : formatCount(min, 'dependent');
}

export function formatWon(amount: number): string {
  return `${amount.toLocaleString('en-US')} won`;
}
