import {
  type Day,
  type Duration,
  formatLocalTime,
  getDayParts,
  getLocalDay,
  toDuration,
} from '@/shared/calendar';

export function formatDay(day: Day): string {
  const parts = getDayParts(day);
  return `${parts.year}년 ${parts.month}월 ${parts.day}일`;
}

export function formatYearMonth(year: number, month: number): string {
  return `${year}년 ${month}월`;
}

export function formatInstant(instant: Date): string {
  return `${formatDay(getLocalDay(instant))} ${formatLocalTime(instant)}`;
}

export function formatDuration({ years, months, days }: Duration): string {
  const units = [years > 0 && `${years}년`, months > 0 && `${months}개월`, days > 0 && `${days}일`];
  return units.filter(Boolean).join(' ') || '1개월 미만';
}

export function formatMonths(monthCount: number): string {
  return formatDuration(toDuration(monthCount));
}

export function formatPoints(points: number): string {
  return `${points}점`;
}

/** Words a band of months as the official form does. */
export function formatPeriodBand({ min, max }: { min: number; max: number | null }): string {
  if (max === null) return `${formatMonths(min)} 이상`;
  return min === 0 ? `${formatMonths(max)} 미만` : `${formatMonths(min)} 이상 ~ ${formatMonths(max)} 미만`;
}

export function formatDependentBand({ min, max }: { min: number; max: number | null }): string {
  return max === null ? `${min}명 이상` : `${min}명`;
}

export function formatWon(amount: number): string {
  const units = [
    [Math.floor(amount / 100_000_000), '억'],
    [Math.floor(amount / 10_000) % 10_000, '만'],
    [amount % 10_000, ''],
  ] as const;
  const groups = units
    .filter(([count]) => count > 0)
    .map(([count, unit]) => count.toLocaleString('ko-KR') + unit);
  return `${groups.join(' ')} 원`;
}
