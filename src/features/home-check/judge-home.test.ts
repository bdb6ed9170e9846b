import { describe, expect, test } from '@jest/globals';

import { judgeHome } from './judge-home';

const onlyHome = {
  kind: 'apartment',
  isRecentRight: true,
  isOnlyHome: true,
  area: null,
  isCapitalArea: null,
  price: null,
};

function getVerdict(facts, referenceDate = '2027-01-07') {
  return judgeHome({ ...onlyHome, ...facts }, referenceDate);
}

describe.each([
  ['apartment', '2023-11-09', true, 60, 130_000_000],
  ['apartment', '2023-11-09', false, 60, 80_000_000],
  ['apartment', '2023-11-10', true, 60, 160_000_000],
  ['apartment', '2027-01-07', false, 60, 100_000_000],
  ['apartmentRight', '2027-01-07', true, 60, 160_000_000],
  ['nonApartment', '2023-11-09', false, 60, 80_000_000],
  ['nonApartment', '2024-12-17', true, 60, 160_000_000],
  ['nonApartment', '2024-12-18', true, 85, 500_000_000],
  ['nonApartment', '2024-12-18', false, 85, 300_000_000],
  ['nonApartmentRight', '2027-01-07', true, 85, 500_000_000],
])('%s on %s, isCapitalArea %s', (kind, referenceDate, isCapitalArea, area, price) => {
  const atLimits = { kind, isCapitalArea, area, price };

  test('is exempt at both limits', () => {
    expect(getVerdict(atLimits, referenceDate)).toMatchObject({ status: 'exempt', reason: 'smallLowPriced' });
  });

  test('counts just past the area limit', () => {
    expect(getVerdict({ ...atLimits, area: area + 0.01 }, referenceDate)).toMatchObject({
      status: 'counts',
      reason: 'overArea',
    });
  });

  test('counts one won past the price limit', () => {
    expect(getVerdict({ ...atLimits, price: price + 1 }, referenceDate)).toMatchObject({
      status: 'counts',
      reason: 'overPrice',
    });
  });
});

test.each([
  ['20 m² at any price', { area: 20, price: 900_000_000, isCapitalArea: true }, 'exempt'],
  ['20.01 m² above the price limit', { area: 20.01, price: 900_000_000, isCapitalArea: true }, 'counts'],
  ['20 m² beside another home', { area: 20, isOnlyHome: false }, 'counts'],
  ['an officetel beside another home', { kind: 'officetel', isOnlyHome: false }, 'exempt'],
  ['a right from before 2018-12-11', { kind: 'apartmentRight', isRecentRight: false, area: 120 }, 'exempt'],
  ['an apartment with a leftover isRecentRight answer', { isRecentRight: false, area: 120 }, 'counts'],
])('judges %s', (_name, facts, expected) => {
  expect(getVerdict(facts).status).toBe(expected);
});

test.each(Object.keys(onlyHome))('gives no exemption while %s is unanswered', (missingFact) => {
  const exemptRight = { kind: 'apartmentRight', area: 40, price: 90_000_000, isCapitalArea: true };
  expect(getVerdict({ ...exemptRight, [missingFact]: null })).toEqual({ status: 'incomplete', missingFact });
});
