import type { Day } from '@/shared/calendar';

import { formatDay, formatMonths } from './formats';

/** Figures from the scoring constants. */
type RuleFigures = {
  ascendantMonths: number;
  adultChild: { months: number; amendedOn: Day; amendedMonths: number };
  earlyMinorCap: { until: Day; months: number };
  minorCap: { months: number; amendedOn: Day; amendedMonths: number };
  spouseBonus: { from: Day; value: number };
};

export const rules = {
  title: '규칙과 출처',
  scope:
    '민영주택 일반공급 1순위 가점제를 기준으로 해요. 노부모부양 특별공급은 계산법이 달라서 다루지 않아요.',
  describeVersion: (day: Day): string => `${formatDay(day)} 개정 규칙 기준`,
  describeHistory: (earliestDay: Day): string =>
    `기준일에 시행 중인 규칙으로 계산해요. 개정 내용은 ${formatDay(earliestDay)}부터 반영했고, 더 이른 기준일에는 그중 가장 오래된 규칙을 써요.`,
  describePart: (part: string, maxPoints: number): string => `${part} · 최대 ${maxPoints}점`,
  homeMarkdown: `
- 세대원 모두 집이 없어야 해요. 세대원은 본인과 배우자, 그리고 두 사람의 주민등록표등본에 있는 직계존속, 직계비속과 직계비속의 배우자예요.
- 만 60세 이상인 직계존속의 집은 없는 것으로 봐요.
- 만 30세 생일부터 세요. 그 전에 혼인했다면 최초 혼인신고일부터 세요.
- 본인이 집을 처분했거나 배우자가 혼인 후에 처분했다면, 마지막 처분 다음 날과 비교해서 더 늦은 날부터 세요.
- 만 30세 미만이면서 혼인한 적이 없거나, 세대에 집이 있으면 0점이에요.
`,
  formatDependentsMarkdown: ({ ascendantMonths, adultChild }: RuleFigures): string => `
- 배우자는 등본이 달라도 인정돼요. 다른 가족은 본인이나 배우자의 등본에 있고 실제로 함께 살아야 해요.
- 부모와 조부모는 본인이 세대주이고 ${formatMonths(ascendantMonths)} 이상 계속 같은 등본에 있어야 해요. 그분이나 그분의 배우자에게 집이 있으면 나이와 상관없이 인정되지 않아요.
- 자녀는 혼인한 적이 없어야 해요. 손자녀는 여기에 더해 부모가 모두 사망한 경우여야 해요.
- 만 30세 이상인 자녀와 손자녀는 ${formatMonths(adultChild.months)} 이상 계속 같은 등본에 있어야 해요. ${formatDay(adultChild.amendedOn)} 공고부터는 ${formatMonths(adultChild.amendedMonths)} 이상이에요.
- 외국 국적이거나 90일 넘게 계속 해외에 머문 직계존비속, 노인요양시설에 주민등록을 둔 직계존속은 제외돼요.
`,
  formatAccountMarkdown: ({ earlyMinorCap, minorCap, spouseBonus }: RuleFigures): string => `
- 은행의 순위기산일부터 세요. 통장의 종류, 금액, 명의를 바꿔도 이어지지만, 청약저축을 종합저축으로 바꾸면 그날부터 새로 세요.
- 만 19세 전의 기간은 ${formatMonths(minorCap.amendedMonths)}까지 인정돼요. 그중 ${formatDay(earlyMinorCap.until)} 전의 기간은 ${formatMonths(earlyMinorCap.months)}까지예요. ${formatDay(minorCap.amendedOn)} 전의 공고에서는 모두 합쳐 ${formatMonths(minorCap.months)}까지예요.
- ${formatDay(spouseBonus.from)} 공고부터 배우자 가입기간의 절반에 해당하는 점수를 ${spouseBonus.value}점까지 더해요. 1년 미만이면 1점, 2년 미만이면 2점, 2년 이상이면 3점이에요. 더해도 이 항목의 최대 점수를 넘지 않아요.
`,
  readingsMarkdown: `
## 이 앱의 해석

출처에 분명히 적혀 있지 않은 부분이에요. 두 가지로 읽히면 점수가 낮은 쪽을 따라요.

- 처분 다음 날부터 세요. 국토교통부 FAQ 54는 처분한 날부터 세기 때문에, 1년에 하루는 2점 차이가 나요.
- 1년은 다음 해 같은 날에 채워져요. 그 달에 같은 날이 없으면 다음 달 1일이에요.
- 사별했거나 만 30세 전에 이혼했어도 최초 혼인신고일부터 세요.
- 배우자가 혼인신고 당일에 처분했거나 혼인신고일을 알 수 없으면, 혼인 후의 처분으로 봐요.
- 태아는 부양가족에 넣지 않아요.
- 2026년 개정 뒤에도 배우자는 등본과 상관없이 부양가족으로 봐요.
- 만 30세 이상 자녀의 3년 요건은 공포 1년 뒤의 다음 날부터 적용하고, 해외 체류도 같은 기간으로 따져요.

## 점수 밖에서 알아 둘 점

- 최근 2년 안에 가점제로 당첨된 세대는 추첨제로만 신청할 수 있어요.
- 집이 있는 세대도 추첨제 대상이에요. 다만 투기과열지구, 청약과열지역, 일부 수도권 공공주택지구 밖의 85㎡ 이하 주택은 가점제로 신청할 수 있어요.
- 점수가 같으면 청약통장 가입기간이 긴 사람이 먼저예요.
- 점수를 높게 입력해 당첨되면, 바른 점수로도 당첨권일 때만 유지돼요. 그렇지 않으면 취소되고 최대 1년 동안 당첨이 제한돼요.
`,
  sourcesMarkdown: `
## 출처

- 국토교통부 「주택공급에 관한 규칙」(국토교통부령 제1635호) 제2조, 제10조, 제23조, 제28조, 제53조, 제58조
- 같은 규칙의 별표 1 가점제 적용기준
- 한국부동산원 청약홈 FAQ
- 국토교통부 주택청약 FAQ(2024)
- 국토교통부 주택공급 업무 매뉴얼(2017)
- 2026년 11월 27일 자 입주자모집공고(2026000573)
- 「민법」 제4조, 제157조부터 제160조까지
`,
};
