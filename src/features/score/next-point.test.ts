import { describe, expect, test } from '@jest/globals';

import { addDays, addYears } from '@/shared/calendar';

import { anyHousehold, assertProperty, plausibleHousehold } from '../../../test/support/arbitraries';
import { createRecord } from '../../../test/support/households';
import { scoreHousehold } from '../../../test/support/score-household';
import { countAccountPeriod } from './account/period';
import { judgeDependent } from './dependents/verdict';
import { countYearsWithoutHome } from './home/count';
import { getHouseholdOn } from './household';

const SCAN_DAY_COUNT = 400;

/** The oracle for forecasts: evaluates every day in the scan window instead of selected candidates. */
function scanForFirstDay(household, predicate) {
  const record = createRecord(household);
  for (let offset = 1; offset <= SCAN_DAY_COUNT; offset += 1) {
    const day = addDays(household.referenceDate, offset);
    if (predicate(getHouseholdOn(record, day))) return day;
  }
  return null;
}

function limitToScanWindow(day, referenceDate) {
  return day !== null && day <= addDays(referenceDate, SCAN_DAY_COUNT) ? day : null;
}

describe.each([
  ['home', countYearsWithoutHome],
  ['account', countAccountPeriod],
])('the next %s point', (part, countPart) => {
  test('equals the result of a day-by-day scan', () => {
    assertProperty(
      plausibleHousehold,
      (household) => {
        const score = scoreHousehold(household);
        const expected = scanForFirstDay(household, (later) => countPart(later).points > score[part].points);
        expect(limitToScanWindow(score.nextPointDates[part], household.referenceDate)).toBe(expected);
      },
      200,
    );
  });

  test('has more points than the reference date, unlike the day before it', () => {
    assertProperty(
      anyHousehold.filter((household) => scoreHousehold(household).nextPointDates[part] !== null),
      (household) => {
        const score = scoreHousehold(household);
        const hasMorePointsOn = (day) => scoreHousehold(household, day)[part].points > score[part].points;
        const nextDay = score.nextPointDates[part];
        expect([addDays(nextDay, -1), nextDay].map(hasMorePointsOn)).toEqual([false, true]);
      },
    );
  });

  test('is null only when later years bring no increase', () => {
    assertProperty(
      anyHousehold.filter((household) => scoreHousehold(household).nextPointDates[part] === null),
      (household) => {
        const laterPoints = [1, 2, 5, 20, 70, 240].map(
          (yearCount) => scoreHousehold(household, addYears(household.referenceDate, yearCount))[part].points,
        );
        expect(Math.max(...laterPoints)).toBeLessThanOrEqual(scoreHousehold(household)[part].points);
      },
      300,
    );
  });
});

test('maximumOn is the day on which the home points become 32', () => {
  assertProperty(
    anyHousehold.filter((household) => scoreHousehold(household).home.maximumOn !== null),
    (household) => {
      const { maximumOn } = scoreHousehold(household).home;
      const isMaximumOn = (day) => scoreHousehold(household, day).homelessPoints === 32;
      expect([addDays(maximumOn, -1), maximumOn].map(isMaximumOn)).toEqual([false, true]);
    },
  );
});

test("a row's countsFrom equals the result of a day-by-day scan", () => {
  const hasUncountedFirstRow = (household) =>
    scoreHousehold(household).dependents.rows[0]?.verdict.status === 'notCounted';
  assertProperty(
    plausibleHousehold.filter(hasUncountedFirstRow),
    (household) => {
      const [row] = scoreHousehold(household).dependents.rows;
      const expected = scanForFirstDay(
        household,
        (later) => judgeDependent(row.dependent, later).status === 'counted',
      );
      expect(limitToScanWindow(row.countsFrom, household.referenceDate)).toBe(expected);
    },
    150,
  );
});

test.each([
  ['maximum', { birthDate: '1980-01-01' }],
  ['dateNeeded', {}],
  ['ownsHome', { birthDate: '1990-01-01', ownsHomeNow: true }],
  [
    'futureOwner',
    { birthDate: '1990-12-01', isMarried: true, marriageRegDate: '2027-03-01', spouseOwnsHomeNow: true },
  ],
  [
    'dateNeeded',
    { birthDate: '1990-12-01', isMarried: true, marriageRegDate: '2027-03-01', spouseEverOwnedHome: true },
  ],
])('a null home date is tagged %s for %j', (kind, profile) => {
  expect(scoreHousehold({ profile }).home.nextPoint).toEqual({ kind });
});

test.each([
  ['maximum', { birthDate: '1980-01-01', accountOpenDate: '2005-01-01' }],
  ['noAccount', { birthDate: '1980-01-01' }],
  ['dateNeeded', { accountOpenDate: '2020-01-01' }],
  ['dateNeeded', { birthDate: '1980-01-01', accountOpenDate: '1979-01-01' }],
])('a null account date is tagged %s for %j', (kind, profile) => {
  expect(scoreHousehold({ profile }).account.nextPoint).toEqual({ kind });
});

test('the next account point anticipates the higher minor cap of 2024-07-01', () => {
  const profile = { birthDate: '2010-01-01', accountOpenDate: '2015-01-01' };
  expect(scoreHousehold({ profile }, '2024-06-30').nextPointDates.account).toBe('2025-01-01');
});
