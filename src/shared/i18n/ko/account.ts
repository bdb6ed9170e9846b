import type { Day } from '@/shared/calendar';

import { formatDay } from './formats';

export const account = {
  ownGroup: '본인 통장',
  spouseGroup: '배우자 통장',
  marriedHint: '무주택 탭과 같은 질문이에요. 배우자의 집에 대해서는 그 탭에서 답해 주세요.',
  dates: {
    accountOpenDate: {
      label: '청약통장 가입일',
      hint: '은행의 가입(순위)증명서에 적힌 순위기산일이에요. 청약저축을 종합저축으로 바꿨다면 전환한 날이에요.',
    },
    spouseAccountOpenDate: {
      label: '배우자의 청약통장 가입일',
      hint: '배우자의 가입(순위)증명서에 적힌 날짜예요. 통장이 없거나 이미 당첨된 통장이면 비워 두세요.',
    },
  },
  rawPeriod: '전체 가입기간',
  excludedPeriod: '제외한 미성년 기간',
  effectivePeriod: '인정 기간',
  basePoints: '본인 점수',
  spouseBonus: '배우자 가산점',
  none: '없음',
  describeCap: (sum: number, maxPoints: number): string =>
    `합하면 ${sum}점이지만 ${maxPoints}점까지만 인정돼요.`,
  describeBonusStart: (day: Day): string => `배우자 가산점은 ${formatDay(day)} 공고부터 적용돼요.`,
  notMarriedOnReference: '기준일에는 혼인신고 전이라 배우자 가산점이 없어요.',
  zeroReasons: {
    birthDateNeeded: '미성년 기간을 따지려면 생년월일이 필요해요.',
    noAccount: '본인의 청약통장 가입일을 입력하면 점수가 나와요.',
    openDateInvalid: '입력한 가입일로는 기간을 셀 수 없어요. 위의 안내를 확인해 주세요.',
  },
};
