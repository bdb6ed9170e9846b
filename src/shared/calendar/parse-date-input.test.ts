import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { assertProperty, createDayArbitrary } from '../../../test/support/arbitraries';
import { parseDateInput } from './parse-date-input';

const TODAY = '2027-01-07';

function parseWhileTyping(text) {
  return parseDateInput(text, { today: TODAY, isBirthDate: false, isFinal: false });
}

function parseOnBlur(text, isBirthDate = false) {
  return parseDateInput(text, { today: TODAY, isBirthDate, isFinal: true });
}

test.each([
  '19900501',
  '1990-05-01',
  '1990.5.1',
  '1990. 5. 1.',
  '1990/5/1',
  '1990 5 1',
  '1990,5,1',
  '1990 0501',
  '1990년 5월 1일',
  '1990년05월01일생',
  '1990년 5월 1일'.normalize('NFD'),
  '1990.05.01.(화)',
  '1990년 5월 1일 화요일',
  '１９９００５０１',
  '１９９０－０５－０１',
  '1990–05–01',
  '  1990-05-01\n',
  '\u200E1990.\u00A05.\u00A01\uFEFF',
  'May 1, 1990',
  '1 May 1990',
])('reads %j as 1990-05-01 while typing', (text) => {
  expect(parseWhileTyping(text)).toEqual({ status: 'valid', day: '1990-05-01' });
});

describe('a two-digit year', () => {
  test.each(['900501', '90.5.1'])('%s is pending while typing', (text) => {
    expect(parseWhileTyping(text)).toEqual({ status: 'pending' });
  });

  test.each([
    ['900501', '1990-05-01'],
    ['90.5.1', '1990-05-01'],
    ['270107', '2027-01-07'],
    ['270108', '1927-01-08'],
    ['000229', '2000-02-29'],
    ['200115', '2020-01-15'],
  ])('birth date %s resolves to the latest day not in the future, %s', (text, day) => {
    expect(parseOnBlur(text, true)).toEqual({ status: 'valid', day });
  });

  test.each([
    ['280301', '2028-03-01'],
    ['’24.6.1.', '2024-06-01'],
    ['900501', '1990-05-01'],
    ['600501', '2060-05-01'],
  ])('other date %s resolves to the nearest day, %s', (text, day) => {
    expect(parseOnBlur(text)).toEqual({ status: 'valid', day });
  });
});

test.each([
  ['201205', { kind: 'ambiguous', year: 2012, month: 5, alternative: '2020-12-05' }],
  ['05/01/1990', { kind: 'yearLast' }],
  ['1990-02-30', { kind: 'invalidDay', year: 1990, month: 2, daysInMonth: 28 }],
  ['1990-05-00', { kind: 'invalidDay', year: 1990, month: 5, daysInMonth: 31 }],
  ['900230', { kind: 'invalidDay', year: 1990, month: 2, daysInMonth: 28 }],
  ['1990-13-01', { kind: 'invalidMonth', month: 13 }],
  ['1899-12-31', { kind: 'yearOutOfRange' }],
  ['2101-01-01', { kind: 'yearOutOfRange' }],
  ['1990-05', { kind: 'dayMissing' }],
  ['199005', { kind: 'dayMissing' }],
  ['199051', { kind: 'incomplete' }],
  ['1990111', { kind: 'incomplete' }],
  ['199005011', { kind: 'tooManyDigits' }],
  ['yesterday', { kind: 'unreadable' }],
])('names the error in %j', (text, error) => {
  expect(parseOnBlur(text)).toEqual({ status: 'invalid', error });
});

test('reports an impossible complete date without waiting for blur', () => {
  expect(parseWhileTyping('19900230').status).toBe('invalid');
});

test('treats whitespace as empty', () => {
  expect(parseOnBlur('  ')).toEqual({ status: 'empty' });
});

test('no prefix of a valid date is an error while typing', () => {
  const separator = fc.constantFrom('', '-', '.', '. ', '/');
  assertProperty(fc.tuple(createDayArbitrary('1900-01-01', '2100-12-31'), separator), ([day, delimiter]) => {
    const text = day.replaceAll('-', delimiter);
    const statuses = [...text].map((_, index) => parseWhileTyping(text.slice(0, index + 1)).status);
    expect(statuses).not.toContain('invalid');
  });
});

test('any text resolves to a final status on blur', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9./ -]{0,12}$/),
    fc.stringMatching(/^\d{6}$/),
  );
  assertProperty(
    text,
    (value) => {
      expect(parseOnBlur(value, true).status).not.toBe('pending');
    },
    3000,
  );
});
