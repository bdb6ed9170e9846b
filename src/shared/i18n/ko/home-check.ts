import type { Day } from '@/shared/calendar';

import { formatDay, formatWon } from './formats';

export const homeCheck = {
  title: '이 집도 주택으로 볼까요?',
  intro: '지금 가진 집도, 이미 처분한 집도 확인할 수 있어요. 여기에 입력한 내용은 저장하지 않아요.',
  kindLabel: '어떤 집인가요?',
  kinds: {
    apartment: { label: '아파트' },
    nonApartment: { label: '빌라나 단독주택', description: '연립, 다세대, 다가구, 도시형 생활주택 포함' },
    officetel: { label: '오피스텔' },
    apartmentRight: { label: '아파트 분양권·입주권' },
    nonApartmentRight: { label: '빌라 등의 분양권·입주권' },
  },
  askRecentRight: (day: Day): string =>
    `사업 승인 신청일이나, 사들인 경우의 매매대금 완납일이 ${formatDay(day)} 이후인가요?`,
  recentRightHint: '그날도 포함해요. 둘 중 하나라도 해당하거나 잘 모르겠다면 ‘예’를 골라 주세요.',
  onlyHomeQuestion: '같은 등본의 부모님 집까지 합쳐서, 세대에 이 집 한 채뿐인가요?',
  onlyHomeHint:
    '만 60세 이상인 분의 집과 예외에 해당하는 집도 포함해요. 처분한 집이라면 처분할 때를 기준으로 답해 주세요.',
  areaLabel: '전용면적(㎡)',
  areaHint: '공급면적이 아니에요. 지분만 있어도 집 전체 면적을 입력해 주세요.',
  priceLabel: '공시가격(만 원)',
  priceHint:
    '시세가 아니라 기준일에 가장 가까운, 집 전체의 공시가격이에요. 처분한 집은 처분 전 마지막 공시가격, 분양권은 옵션을 뺀 공급가격이에요.',
  capitalAreaQuestion: '수도권(서울, 인천, 경기)에 있나요?',
  inputErrors: {
    areaUnreadable: '면적을 읽을 수 없어요. 59.98처럼 0보다 큰 숫자로 입력해 주세요.',
    areaInPyeong: '평수는 보통 공급면적이라 쓸 수 없어요. 등기부의 전용면적을 ㎡로 입력해 주세요.',
    priceUnreadable: '가격을 읽을 수 없어요. 1억 6천만 원이라면 16000으로 입력해 주세요.',
    priceUnitUnclear: '단위가 분명하지 않아요. 1억 6천만 원이라면 16000으로 입력해 주세요.',
  },
  missingFacts: {
    kind: '집의 종류를 고르면 결과가 나와요.',
    isRecentRight: '언제의 분양권·입주권인지 답해 주세요.',
    isOnlyHome: '세대에 이 집 한 채뿐인지 답해 주세요.',
    area: '전용면적을 입력해 주세요.',
    price: '공시가격을 입력해 주세요.',
    isCapitalArea: '수도권에 있는지 답해 주세요.',
  },
  verdicts: { counts: '주택으로 봐요', exempt: '주택으로 보지 않아요' },
  howToAnswer: {
    counts:
      '아직 가지고 있다면 집이 있는지 묻는 질문에 ‘예’라고 답해 주세요. 처분했다면 가졌던 적이 있는지 묻는 질문에 ‘예’라고 답하고 처분일을 입력해 주세요.',
    exempt:
      '다른 집이 없었다면, 집이 있는지와 가졌던 적이 있는지를 묻는 두 질문에 모두 ‘아니요’라고 답해 주세요.',
  },
  reasons: {
    officetel: '오피스텔은 그 안에 살고 있어도 주택이 아니에요.',
    earlyRight:
      '분양권·입주권을 주택으로 보기 전에 생긴 권리예요. 완공되어 소유권을 얻으면 그때부터는 주택이에요.',
    notOnlyHome:
      '작거나 값이 낮은 집의 예외는 세대에 한 채뿐일 때만 적용돼요. 20㎡ 이하 한 채와 소형·저가주택 한 채만 있다면 해석이 갈리니 청약홈에 문의해 주세요.',
  },
  describeTinyHome: (maxArea: number): string => `세대에 한 채뿐이고 전용면적이 ${maxArea}㎡ 이하예요.`,
  describeOverArea: (maxArea: number): string => `전용면적이 소형·저가주택 기준인 ${maxArea}㎡를 넘어요.`,
  describeOverPrice: (maxPrice: number): string =>
    `가격이 소형·저가주택 기준인 ${formatWon(maxPrice)}을 넘어요.`,
  describeSmallLowPriced: (maxArea: number, maxPrice: number): string =>
    `세대에 한 채뿐이고 ${maxArea}㎡ 이하, ${formatWon(maxPrice)} 이하인 소형·저가주택이에요.`,
  sources: {
    officetel: '청약홈 FAQ 84',
    earlyRight: '청약홈 FAQ 85',
    notOnlyHome: '주택공급에 관한 규칙 제53조제5호, 제9호',
    tinyHome: '주택공급에 관한 규칙 제53조제5호',
    overArea: '주택공급에 관한 규칙 제53조제9호',
    overPrice: '주택공급에 관한 규칙 제53조제9호',
    smallLowPriced: '주택공급에 관한 규칙 제53조제9호',
  },
  exceptionsMarkdown: `
## 그 밖에 주택으로 보지 않는 경우

- 토지, 그리고 당첨됐지만 계약하지 않은 집
- 상속받은 공유지분을 늦어도 부적격 통보 후 3개월 안에 처분한 경우(제53조제1호)
- 수도권 밖 비도시지역이나 면의 단독주택에 살다가 다른 지역으로 이주한 경우. 20년 이상 됐거나, 85㎡ 이하이거나, 최초 등록기준지에서 물려받은 집이어야 해요(제2호)
- 미분양 주택을 선착순으로 처음 공급받은 분양권. 완공되어 주택이 되기 전까지만이에요(제10호)
- 보증금을 돌려받지 못한 세입자가 경매나 공매로 산 그 집. 85㎡ 이하, 1억 5천만 원(수도권 3억 원) 이하여야 해요(제11호)
- 본인이 1년 이상 세 들어 살다가 2024년에 생애 최초로 산, 아파트가 아닌 집. 60㎡ 이하, 취득가격 2억 원(수도권 3억 원) 이하여야 해요(제12호)
- 분양하려고 지은 집, 근로자 숙소, 폐가나 다른 용도로 쓰는 건물, 적법한 옛 무허가건물. 증빙이 필요해요(제3호, 제4호, 제7호, 제8호)
`,
};
