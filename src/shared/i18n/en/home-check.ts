import type { Messages } from '../ko';
import { formatDay, formatWon } from './formats';

export const homeCheck: Messages['homeCheck'] = {
  title: 'Does this home count?',
  intro: 'Check a home that is owned now or one that was sold. Nothing entered here is saved.',
  kindLabel: 'What kind of home is it?',
  kinds: {
    apartment: { label: 'Apartment (아파트)' },
    nonApartment: {
      label: 'Villa (빌라) or house',
      description: '단독, 다가구, 연립, 다세대 or 도시형 생활주택',
    },
    officetel: { label: 'Officetel (오피스텔)' },
    apartmentRight: { label: '분양권 or 입주권 for an apartment' },
    nonApartmentRight: { label: '분양권 or 입주권 for a villa or house' },
  },
  askRecentRight: (day) =>
    `Did the project apply for approval, or a buyer of the right pay in full, on or after ${formatDay(day)}?`,
  recentRightHint: 'Choose Yes if either is true, or if you are not sure.',
  onlyHomeQuestion: "Is it the household's only home, parents' included?",
  onlyHomeHint:
    'Include exempt homes, and those of anyone on the register aged 60 or over. For a sold home, answer as of its sale.',
  areaLabel: 'Exclusive area (㎡)',
  areaHint: '전용면적, not the advertised size. For a share, enter the whole home.',
  priceLabel: 'Official price (in 10,000 won)',
  priceHint:
    "The whole home's 공시가격 nearest the reference date, not its market price. For a sold home, the last one before the sale. For a right, the contract price without options.",
  capitalAreaQuestion: 'Is it in Seoul, Incheon or Gyeonggi?',
  inputErrors: {
    areaUnreadable: 'This cannot be read as an area. Type a number above 0, like 59.98.',
    areaInPyeong:
      'A size in 평 usually includes shared space. Type the 전용면적 in ㎡ from the title register.',
    priceUnreadable: 'This cannot be read as a price. For 160 million won, type 16000.',
    priceUnitUnclear: 'The unit is unclear. For 160 million won, type 16000.',
  },
  missingFacts: {
    kind: 'Choose the kind of home to get a verdict.',
    isRecentRight: 'Say when the right dates from.',
    isOnlyHome: "Say whether it is the household's only home.",
    area: 'Enter the exclusive area.',
    price: 'Enter the official price.',
    isCapitalArea: 'Say where the home is.',
  },
  verdicts: { counts: 'This home counts', exempt: 'This home does not count' },
  howToAnswer: {
    counts:
      'If it is still owned, answer Yes to owning a home. If it was sold, answer Yes to having ever owned one, and enter the sale date.',
    exempt: 'Unless there was another home, answer No both to owning a home and to having ever owned one.',
  },
  reasons: {
    officetel: 'An officetel is not a home, even when someone lives in it.',
    earlyRight:
      'The right dates from before such rights counted. Once the home is built and owned, it counts.',
    notOnlyHome:
      "A small or low-priced home is exempt only as the household's sole home. With just one of 20㎡ or less plus one small, low-priced one, readings differ: ask 청약홈.",
  },
  describeTinyHome: (maxArea) => `It is the household's only home, and ${maxArea}㎡ or less.`,
  describeOverArea: (maxArea) => `It is over the ${maxArea}㎡ limit for a small, low-priced home.`,
  describeOverPrice: (maxPrice) =>
    `It is over the limit of ${formatWon(maxPrice)} for a small, low-priced home.`,
  describeSmallLowPriced: (maxArea, maxPrice) =>
    `It is the household's only home, within ${maxArea}㎡ and ${formatWon(maxPrice)}.`,
  sources: {
    officetel: '청약홈 FAQ 84',
    earlyRight: '청약홈 FAQ 85',
    notOnlyHome: 'Rules on Housing Supply, Article 53, nos. 5 and 9',
    tinyHome: 'Rules on Housing Supply, Article 53, no. 5',
    overArea: 'Rules on Housing Supply, Article 53, no. 9',
    overPrice: 'Rules on Housing Supply, Article 53, no. 9',
    smallLowPriced: 'Rules on Housing Supply, Article 53, no. 9',
  },
  exceptionsMarkdown: `
## Rarer cases that do not count

- Land, or a win that was never signed
- An inherited share, once disposed of, at the latest 3 months after an ineligibility notice (Article 53, no. 1)
- A detached house in a non-urban area or a 면 outside the capital area, whose owner lived there and moved away. It must be 20 years old, or 85㎡ or less, or inherited at the first 등록기준지 (no. 2)
- A right to an unsold unit taken first-come, in its first holder's hands, until it becomes a home (no. 10)
- A home bought at auction by its tenant whose deposit was not returned: up to 85㎡ and 150 million won, or 300 million in the capital area (no. 11)
- Your first home, not an apartment, bought in 2024 after a year or more as its resident tenant: up to 60㎡ and 200 million won paid, or 300 million in the capital area (no. 12)
- With proof: a builder's stock, staff housing, a derelict or converted building, or a lawful old unpermitted one (nos. 3, 4, 7 and 8)
`,
};
