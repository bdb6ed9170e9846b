import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { ACCOUNT_CASES } from '../../../test/cases/account';
import { DEPENDENTS_CASES } from '../../../test/cases/dependents';
import { HOME_CASES } from '../../../test/cases/home';
import { TOTAL_CASES } from '../../../test/cases/total';
import { anyHousehold, assertProperty, unconstrainedHousehold } from '../../../test/support/arbitraries';
import { scoreHousehold } from '../../../test/support/score-household';

describe.each([
  ['home', HOME_CASES],
  ['dependents', DEPENDENTS_CASES],
  ['account', ACCOUNT_CASES],
  ['total', TOTAL_CASES],
])('%s', (_part, cases) => {
  test.each(cases)('$name', (testCase) => {
    expect(scoreHousehold(testCase)).toMatchObject(testCase.expected);
  });
});

test('no entries make scoring throw', () => {
  assertProperty(
    unconstrainedHousehold,
    (household) => {
      expect(() => scoreHousehold(household)).not.toThrow();
    },
    2000,
  );
});

test('the total is the sum of its parts', () => {
  assertProperty(anyHousehold, (household) => {
    const score = scoreHousehold(household);
    expect(score.total).toBe(score.homelessPoints + score.dependentPoints + score.accountPoints);
  });
});

test('the total is at most 84', () => {
  assertProperty(anyHousehold, (household) => {
    expect(scoreHousehold(household).total).toBeLessThanOrEqual(84);
  });
});

test('the total does not depend on the order of rows', () => {
  const householdAndPermutation = anyHousehold.chain((household) =>
    fc.tuple(
      fc.constant(household),
      fc.shuffledSubarray(household.dependents, { minLength: household.dependents.length }),
    ),
  );
  assertProperty(householdAndPermutation, ([household, dependents]) => {
    expect(scoreHousehold({ ...household, dependents }).total).toBe(scoreHousehold(household).total);
  });
});

test.each([
  'ownsHomeNow',
  'everOwnedHome',
  'spouseOwnsHomeNow',
  'spouseEverOwnedHome',
  'relativeOwnsHomeNow',
])('setting profile.%s never raises the home points', (field) => {
  assertProperty(anyHousehold, (household) => {
    const getPoints = (value) =>
      scoreHousehold({ ...household, profile: { ...household.profile, [field]: value } }).homelessPoints;
    expect(getPoints(true)).toBeLessThanOrEqual(getPoints(false));
  });
});

test.each(['ownsHome', 'spouseOwnsHome'])("setting a row's %s never raises the total", (field) => {
  assertProperty(anyHousehold, (household) => {
    const [firstRow, ...otherRows] = household.dependents;
    const getTotal = (value) =>
      scoreHousehold({ ...household, dependents: [{ ...firstRow, [field]: value }, ...otherRows] }).total;
    expect(getTotal(true)).toBeLessThanOrEqual(getTotal(false));
  });
});
