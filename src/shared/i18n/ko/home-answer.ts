import type { Day } from '@/shared/calendar';

import { formatDay } from './formats';

export const homeAnswer = {
  jumpToAnswer: '점수와 이유 보기',
  startDate: '세기 시작한 날',
  futureStartDate: '세기 시작하는 날',
  countedPeriod: '인정 기간',
  zeroBand: '만30세 미만 미혼자 또는 유주택자',
  dateNeededTitle: '날짜가 더 필요해요',
  dateNeededBody: '규칙에 따른 0점이 아니에요. 필요한 날짜를 입력하거나 고치면 바로 계산해요.',
  describeFieldLink: (label: string): string => `${label} 입력하기`,
  describeOwnerBirthDate: (relation: string): string => `${relation} 생년월일`,
  ownsHomeTitle: '세대에 집이 있어요',
  ownsHomeBody: '세대원 모두 집이 없어야 무주택기간을 세요.',
  owners: {
    applicant: '본인에게 집이 있어요. 처분하면 그다음 날부터 새로 셀 수 있어요.',
    spouse: '배우자에게 집이 있어요. 등본이 달라도 같은 세대라서, 처분한 다음 날부터 새로 셀 수 있어요.',
    relative:
      '자녀, 손자녀나 그 배우자에게 집이 있어요. 처분하거나 등본을 분리하면 그동안의 기간을 그대로 인정받아요.',
  },
  under30Title: '만 30세가 되거나 혼인신고를 하면 세기 시작해요',
  ownedUntilSaleTitle: '집을 처분한 다음 날부터 세기 시작해요',
  describeStartAfterPlannedMarriage: (day: Day): string =>
    `입력한 날에 혼인신고를 하면 더 이른 ${formatDay(day)}부터 세요.`,
  reasonTitle: '왜 이날부터 세나요?',
  describeStart: {
    turned30: (day: Day): string => `만 30세 생일인 ${formatDay(day)}부터 세요.`,
    marriage: (day: Day): string => `만 30세 전에 혼인해서, 혼인신고일인 ${formatDay(day)}부터 세요.`,
    firstMarriage: (day: Day): string =>
      `만 30세 전에 처음 혼인해서, 최초 혼인신고일인 ${formatDay(day)}부터 세요.`,
    ownSale: (saleDay: Day, startDay: Day): string =>
      `본인이 ${formatDay(saleDay)}에 집을 처분해서, 다음 날인 ${formatDay(startDay)}부터 세요.`,
    spouseSale: (saleDay: Day, startDay: Day): string =>
      `배우자가 ${formatDay(saleDay)}에 집을 처분해서, 다음 날인 ${formatDay(startDay)}부터 세요.`,
  },
  leapDayNote: '2월 29일생은 그날이 없는 해에는 3월 1일에 만 나이가 올라가요.',
  candidates: {
    turned30: '만 30세 생일',
    marriage: '혼인신고일',
    firstMarriage: '최초 혼인신고일',
    ownSale: '본인의 처분 다음 날',
    spouseSale: '배우자의 처분 다음 날',
  },
  selectedBadge: '이날부터',
  selectionReasons: {
    turned30: '이보다 이른 혼인신고일도, 반영할 더 늦은 처분일도 없어요.',
    marriage: '만 30세 전에 혼인하면 신고한 날부터 세요.',
    firstMarriage: '이미 끝난 혼인도, 만 30세 전이라면 신고한 날부터 세요.',
    ownSale: '집을 가졌던 적이 있으면 가장 최근에 무주택이 된 날부터 새로 세요.',
    spouseSale: '혼인 후 배우자가 가졌던 집도 반영해서, 가장 최근에 무주택이 된 날부터 세요.',
  },
  rejectionReasons: {
    marriedBefore30: '이날보다 먼저 혼인해서 쓰지 않아요.',
    marriageNotBefore30: '만 30세 전에 한 혼인이 아니라서 쓰지 않아요.',
    notFirstMarriage: '최초 혼인신고일이 더 빨라서 쓰지 않아요.',
    restartedBySale: '이날 이후에 집을 처분해서, 처분 다음 날부터 새로 세요.',
    saleBeforeStart: '세기 시작하는 날보다 앞서서 영향이 없어요.',
    sameDayAsStart: '세기 시작하는 날과 같은 날이라 결과가 같아요.',
    saleBeforeMarriage: '배우자가 혼인신고 전에 처분한 집은 영향이 없어요.',
  },
  sources: {
    annex: '주택공급에 관한 규칙 별표 1',
    firstMarriage: '주택공급에 관한 규칙 별표 1 · 청약홈 FAQ 68',
    sale: '주택공급에 관한 규칙 별표 1, 제23조제4항',
    premaritalSale: '청약홈 FAQ 66, 71',
  },
  describeTimeline: (startDay: Day, referenceDay: Day): string =>
    `시간 순서 그림. 세기 시작하는 날은 ${formatDay(startDay)}, 기준일은 ${formatDay(referenceDay)}이에요.`,
  timelineReference: '기준일',
  premisesTitle: '이 답을 바탕으로 계산했어요',
  premises: {
    noOwner: '세대원 누구에게도 주택으로 보는 집이 없어요.',
    saleAfterReference: '기준일에는 아직 집을 처분하기 전이에요.',
    ownerExemptByAge: '만 60세 이상인 부모나 조부모의 집은 없는 것으로 봐요(제53조제6호).',
    ownerOutsideHousehold: '기준일에 세대원이 아닌 가족의 집은 보지 않아요.',
    neverOwned: '본인은 집을 가졌던 적이 없어요.',
    spouseNeverOwned: '배우자는 집을 가졌던 적이 없어요.',
    neverMarried: '혼인한 적이 없어요.',
    noLongerMarried: '기준일에는 배우자가 없어요. 전 배우자의 집은 보지 않아요.',
    notYetMarried: '기준일에는 아직 혼인신고 전이라, 배우자의 집은 보지 않아요.',
    noEarlierMarriage: '이전에 끝난 혼인이 없어요.',
    marriageDateIgnored: '혼인신고일이 없거나 맞지 않아서 그 날짜는 빼고 계산했어요.',
    firstMarriageDateIgnored: '최초 혼인신고일이 없거나 맞지 않아서 그 날짜는 빼고 계산했어요.',
    spouseSaleAssumedAfterMarriage: '혼인신고일을 알 수 없어서, 배우자가 혼인 후에 처분한 것으로 봤어요.',
  },
  disputedTitle: '해석이 갈리는 하루예요',
  describeDispute: (points: number, disputedPoints: number): string =>
    `처분 다음 날부터 세면 ${points}점, 국토교통부 FAQ 54처럼 처분한 날부터 세면 ${disputedPoints}점이에요. 여기서는 낮은 쪽을 보여 드려요. ${disputedPoints}점으로 신청하려면 청약홈에 먼저 확인해 주세요.`,
};
