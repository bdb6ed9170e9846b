import type { Day } from '@/shared/calendar';

import { formatDay, formatYearMonth } from './formats';

export const dateField = {
  placeholder: '연월일 8자리',
  describePicker: (label: string): string => `달력에서 ${label} 고르기`,
  describeBirthDate: (day: Day, age: number): string => `${formatDay(day)} · 만 ${age}세`,
  errors: {
    incomplete: '날짜를 끝까지 입력해 주세요. 19900501처럼 8자리예요.',
    dayMissing: '며칠인지가 빠졌어요. 19900501처럼 8자리로 입력해 주세요.',
    yearLast: '연도가 뒤에 오면 월과 일의 순서를 알 수 없어요. 19900501처럼 연, 월, 일 순서로 입력해 주세요.',
    tooManyDigits: '숫자가 너무 많아요. 19900501처럼 8자리로 입력해 주세요.',
    unreadable: '날짜로 읽을 수 없어요. 19900501처럼 숫자 8자리로 입력해 주세요.',
  },
  describeYearRange: (minYear: number, maxYear: number): string =>
    `${minYear}년부터 ${maxYear}년까지만 입력할 수 있어요.`,
  describeInvalidMonth: (month: number): string => `${month}월은 없어요. 월은 1부터 12까지예요.`,
  describeInvalidDay: (year: number, month: number, daysInMonth: number): string =>
    `${formatYearMonth(year, month)}은 1일부터 ${daysInMonth}일까지 있어요.`,
  describeAmbiguity: (year: number, month: number, alternative: Day): string =>
    `${formatYearMonth(year, month)}인지 ${formatDay(alternative)}인지 알 수 없어요. 8자리를 모두 입력해 주세요.`,
};
