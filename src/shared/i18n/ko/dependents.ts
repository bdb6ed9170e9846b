import type { Day } from '@/shared/calendar';

import { createDatedQuestion } from './dated-question';
import { formatDay, formatMonths } from './formats';

export const dependents = {
  add: '가족 추가',
  describeEmpty: (points: number): string => `부양가족이 없어요 — ${points}점`,
  emptyBody: '배우자, 자녀, 부모님을 추가하면 한 분씩 인정 여부와 이유를 알려 드려요.',
  neverCounted: '본인, 형제자매, 자녀의 배우자, 계부모, 태아는 부양가족이 아니에요.',
  countLabel: '인정되는 부양가족',
  formatHeadcount: (count: number): string => `${count}명`,
  describeLimit: (maxCount: number): string =>
    `배우자 외의 가족은 ${maxCount}명까지 입력할 수 있어요. 먼저 한 명을 삭제해 주세요.`,
  describePerson: (relation: string, birthDate: Day): string => `${relation} · ${formatDay(birthDate)}생`,
  describeEdit: (person: string): string => `${person} 수정`,
  relationLabel: '관계',
  changeRelation: '관계 바꾸기',
  relations: {
    spouse: '배우자',
    child: '자녀',
    parent: '부모',
    spouseParent: '배우자의 부모',
    grandparent: '조부모',
    spouseGrandparent: '배우자의 조부모',
    grandchild: '손자녀',
  },
  birthDateLabel: '가족의 생년월일',
  birthDateHint: '주민등록표등본에 적힌 날짜예요.',
  optionalBirthDateHint: '주민등록표등본에 적힌 날짜예요. 집이 없는 분은 비워 둬도 돼요.',
  registerDateLabel: '같은 등본에 오른 날',
  registerDateHint: '주민등록표초본에서 확인해요. 중간에 분리했다면 다시 합친 날이에요.',
  askResidence: createDatedQuestion('본인이나 배우자의 등본에 올라 있고, 실제로 그곳에 살고 있나요?'),
  residenceHint: '배우자의 전혼 자녀는 본인의 등본에 있어야 해요.',
  residences: {
    together: '예, 같은 등본이고 함께 살아요',
    livesElsewhere: '등본에는 있지만 따로 살아요',
    otherRegister: '다른 등본에 있어요',
  },
  askHouseholdHead: createDatedQuestion('신청자 본인이 세대주인가요?'),
  askOwnsHome: createDatedQuestion('이분 명의의 집이 있나요?'),
  askSpouseOwnsHome: createDatedQuestion('이분의 배우자에게 집이 있나요?'),
  spouseOwnsHomeHint: '따로 살아도 해당해요. 집이 있는 그분이 같은 등본에 있다면 가족으로도 추가해 주세요.',
  askOwnerSpouse: (person: string): string =>
    `이분이 ‘${person}’의 배우자인가요? 부부라면 두 분 모두 부양가족에서 빠져요.`,
  confirmOwnerSpouse: '두 분은 부부예요',
  askEverMarried: createDatedQuestion('이분이 혼인 중이거나 혼인한 적이 있나요?'),
  askParentsDeceased: createDatedQuestion('이 손자녀의 부모가 모두 사망했나요?'),
  showRareExclusions: '외국 국적, 해외 체류 등 드문 경우',
  askRareExclusion: createDatedQuestion('아래에 해당하는 것이 있나요?'),
  rareExclusions: {
    none: { label: '해당 없음' },
    foreignNational: { label: '대한민국 국적이 아니에요' },
    longStayAbroad: {
      label: '90일 넘게 계속 해외에 머물렀어요',
      description:
        '부모·조부모는 최근 3년을, 만 30세 이상 자녀는 등본에 함께 있어야 하는 기간을 봐요. 만 30세 미만 자녀는 기준일에 체류 중일 때만 해당해요.',
    },
    careFacility: { label: '최근 3년 안에 노인요양시설에 주민등록을 둔 적이 있어요' },
    spouseNotHead: { label: '배우자의 분리된 등본에 있는데, 배우자가 세대주가 아니에요' },
  },
  deleteTitle: '이 가족을 삭제할까요?',
  deleteBody: '이분에 대해 입력한 내용이 사라져요.',
  deleteSpouseBody: '무주택 탭의 혼인 여부도 ‘아니요’로 바뀌어요.',
  statuses: {
    counted: '인정',
    notCounted: '인정 안 됨',
    dateMissing: '인정 안 됨 — 날짜 필요',
    unanswered: '인정 안 됨 — 답변 필요',
  },
  describeRegisterPeriod: {
    registerPeriodMet: (months: number): string => `${formatMonths(months)} 이상 계속 같은 등본에 있어요.`,
    registerPeriodShort: (months: number): string =>
      `같은 등본에 오른 지 아직 ${formatMonths(months)}이 안 됐어요.`,
  },
  reasons: {
    spouse: '배우자는 등본이 달라도 인정돼요.',
    youngDescendant: '만 30세 미만이고 혼인한 적이 없어요.',
    otherRegister: '본인이나 배우자의 등본에 함께 있지 않아요.',
    livesElsewhere: '등본에 있어도 실제로 함께 살아야 해요.',
    foreignNational: '외국 국적인 가족은 배우자만 인정돼요.',
    longStayAbroad: '90일 넘게 계속 해외에 머물렀어요.',
    careFacility: '최근 3년 안에 노인요양시설에 주민등록을 둔 적이 있어요.',
    spouseNotHead: '배우자의 분리된 등본에 있다면 배우자도 세대주여야 해요.',
    bornAfterReference: '기준일에는 아직 태어나기 전이에요.',
    registeredAfterReference: '기준일에는 아직 같은 등본에 오르기 전이에요.',
    applicantNotMarried: '기준일에 본인이 혼인한 상태가 아니에요.',
    ownsHome: '집이 있는 부모나 조부모는 나이와 상관없이 인정되지 않아요.',
    spouseOwnsHome: '이분의 배우자에게 집이 있어요.',
    notHouseholdHead: '부모나 조부모는 본인이 세대주일 때만 인정돼요.',
    everMarried: '혼인한 적이 있으면 이혼했더라도 인정되지 않아요.',
    parentAlive: '손자녀는 그 부모가 모두 사망한 경우에만 인정돼요.',
    birthDateMissing: '생년월일을 입력해 주세요.',
    registerDateMissing: '같은 등본에 오른 날을 입력해 주세요.',
    householdHeadUnanswered: '본인이 세대주인지 답해 주세요.',
    spouseHomeUnanswered: '이분의 배우자에게 집이 있는지 답해 주세요.',
  },
  describeCountsFrom: (day: Day): string => `${formatDay(day)}부터 인정돼요.`,
  ownershipEffects: {
    outsideHousehold: '집이 있지만 기준일에 세대원이 아니라서 무주택기간에는 영향이 없어요.',
    exemptByAge: '집이 있지만 만 60세 이상이라 무주택기간에는 영향이 없어요.',
    descendant: '이분에게 집이 있어서 무주택기간이 0점이에요. 처분하거나 등본을 분리해야 해요.',
    birthDateNeeded:
      '집이 있는 분이라 생년월일이 필요해요. 만 60세 이상인지 알기 전에는 무주택기간이 0점이에요.',
  },
  describeExemptFrom: (day: Day): string =>
    `이분에게 집이 있어서 무주택기간이 0점이에요. 만 60세가 되는 ${formatDay(day)}부터는 영향이 없어요.`,
};
