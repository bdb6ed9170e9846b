import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { assertProperty, createDayArbitrary } from '../../../test/support/arbitraries';
import { addDays, addMonths, countFullMonths, isDay, toDay } from './day';
import { getTimeLeft } from './duration';
import { getLocalDay, getLocalNoon, getMillisecondsUntilMidnight } from './local-time';

const anyDay = createDayArbitrary('1900-01-01', '2100-12-31');

test.each([
  ['2026-01-15', 1, '2026-02-15'],
  ['2026-10-31', 6, '2027-05-01'],
  ['2026-01-31', 1, '2026-03-01'],
  ['2026-01-31', 2, '2026-03-31'],
  ['1996-02-29', 360, '2026-03-01'],
  ['1996-02-29', 48, '2000-02-29'],
])('addMonths(%s, %i) is %s', (day, monthCount, expected) => {
  expect(addMonths(day, monthCount)).toBe(expected);
});

test('addDays crosses a year boundary', () => {
  expect(addDays('2024-12-31', 1)).toBe('2025-01-01');
});

describe('countFullMonths', () => {
  test('is 0 when from is after to', () => {
    expect(countFullMonths('2027-01-01', '2026-01-01')).toBe(0);
  });

  test('is the largest month count whose addition does not pass the end', () => {
    assertProperty(fc.tuple(anyDay, anyDay), (days) => {
      const [from, to] = [...days].sort();
      const monthCount = countFullMonths(from, to);
      expect(addMonths(from, monthCount) <= to && addMonths(from, monthCount + 1) > to).toBe(true);
    });
  });
});

test.each(['2026-02-29', '2026-13-01', '2026-00-10', '2026-1-1', '0000-01-01', '', null, 20260101])(
  'isDay rejects %p',
  (value) => {
    expect(isDay(value)).toBe(false);
  },
);

test('toDay throws for a day that does not exist', () => {
  expect(() => toDay('2100-02-29')).toThrow(RangeError);
});

test.each([
  ['2026-10-20', '2026-12-20', { years: 0, months: 2, days: 0 }],
  ['2026-10-20', '2026-10-21', { years: 0, months: 0, days: 1 }],
  ['2026-10-20', '2027-06-02', { years: 0, months: 7, days: 13 }],
  ['2026-10-20', '2027-12-25', { years: 1, months: 2, days: 0 }],
])('getTimeLeft(%s, %s) is %j', (from, to, expected) => {
  expect(getTimeLeft(from, to)).toEqual(expected);
});

test('a day survives the round trip through local noon', () => {
  assertProperty(anyDay, (day) => {
    expect(getLocalDay(getLocalNoon(day))).toBe(day);
  });
});

test('getMillisecondsUntilMidnight measures to local midnight', () => {
  expect(getMillisecondsUntilMidnight(new Date(2026, 9, 20, 23, 59, 30))).toBe(30_000);
});
