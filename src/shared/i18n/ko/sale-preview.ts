import type { Day } from '@/shared/calendar';

import { formatDay } from './formats';

export const salePreview = {
  title: '집을 처분하면 몇 점일까요?',
  intro: '세대의 집을 이날 모두 처분한다고 가정해요. 프로필은 바뀌지 않아요.',
  dateLabel: '처분 예정일',
  dateHint: '소유권 이전 등기를 접수할 날을 입력해 주세요.',
  beforeReference: '기준일보다 이른 날짜예요. 이미 처분했다면 무주택 탭의 답을 고쳐 주세요.',
  describeResult: (day: Day): string => `${formatDay(day)}의 무주택기간 점수`,
  dateNeeded: '무주택 탭에서 빠졌거나 맞지 않는 날짜를 먼저 고쳐 주세요.',
};
