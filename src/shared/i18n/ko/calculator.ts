import type { Day, Duration } from '@/shared/calendar';

import { formatDay, formatDependentBand, formatDuration, formatPeriodBand } from './formats';

export const calculator = {
  tabs: { home: '무주택', dependents: '부양가족', account: '청약통장' },
  parts: { home: '무주택기간', dependents: '부양가족', account: '청약통장 가입기간' },
  footer: '예상 점수예요. 청약홈에서 꼭 확인해 주세요.',
  totalUnknown: '생년월일을 입력하면 총점이 나와요',
  describeTotal: (total: number, maxTotal: number): string => `총점 ${maxTotal}점 만점에 ${total}점`,
  formatOutOf: (maxPoints: number): string => `/ ${maxPoints}점`,
  officialBand: '청약홈에서 고를 항목',
  formatOfficialPeriodBand: (band: { min: number; max: number | null }): string => formatPeriodBand(band),
  formatOfficialDependentBand: (band: { min: number; max: number | null }): string =>
    formatDependentBand(band),
  reference: {
    title: '기준일',
    change: '기준일 바꾸기',
    hint: '입주자모집공고일을 입력하면 그날의 규칙으로 그날의 점수를 계산해요. 지난 날짜도, 앞으로의 날짜도 괜찮아요.',
    asOfToday: '오늘 기준',
    asOfPast: '지난 날짜 기준',
    asOfFuture: '미래 날짜 기준',
  },
  nextPoint: {
    title: '다음 점수',
    describeIncrease: (day: Day, points: number): string => `${formatDay(day)}에 ${points}점이 돼요`,
    describeTimeLeft: (duration: Duration): string => `${formatDuration(duration)} 남았어요.`,
    describeTimeAfterReference: (duration: Duration): string =>
      `기준일로부터 ${formatDuration(duration)} 뒤예요.`,
    describeMaximumDay: (day: Day, maxPoints: number): string =>
      `이대로라면 ${formatDay(day)}에 만점인 ${maxPoints}점이 돼요.`,
    unscheduled: {
      maximum: '이미 만점이에요',
      householdChange: '가족 구성이 바뀌면 달라져요',
      dateNeeded: '필요한 날짜를 입력하면 알 수 있어요',
      ownsHome: '세대에 집이 있는 동안에는 오르지 않아요',
      futureOwner: '집이 있는 가족이 세대에 들어올 예정이라 오르지 않아요',
      noAccount: '청약통장에 가입하면 점수가 생겨요',
    },
  },
  dateErrors: {
    birthMissing: '생년월일이 있어야 점수를 계산할 수 있어요.',
    marriageMissing: '이 날짜가 없으면 무주택기간에 이 혼인을 반영할 수 없어요.',
    saleMissing: '처분일이 있어야 무주택기간을 셀 수 있어요.',
    beforeBirth: '생년월일보다 이른 날짜라서 계산에 넣지 않았어요.',
    underage: '만 16세가 되기 전의 날짜라서 계산에 넣지 않았어요. 연도를 확인해 주세요.',
    notBeforeCurrentMarriage:
      '최초 혼인신고일은 지금 배우자와의 혼인신고일보다 빨라야 해요. 계산에 넣지 않았어요.',
    afterReference: '기준일보다 뒤의 날짜라서 점수에 넣지 않았어요.',
    marriageAfterReference: '기준일보다 뒤의 날짜예요. 기준일에는 아직 혼인하지 않은 것으로 계산해요.',
    saleAfterReference: '기준일보다 뒤의 날짜예요. 기준일에는 아직 집이 있는 것으로 계산해요.',
    spouseAccountAfterReference: '기준일보다 뒤의 날짜라서 배우자 가산점이 없어요.',
  },
};
