import { expect, test } from '@jest/globals';

import { makeNameUnique, normalizeName, validateName } from './names';

const FAMILY_EMOJI = '👨‍👩‍👧';

test.each([
  ['  우리\u3000 집\n', '우리 집'],
  ['우리 집'.normalize('NFD'), '우리 집'],
  ['\u200B집\uFEFF', '집'],
  [FAMILY_EMOJI, FAMILY_EMOJI],
])('normalizeName(%j) is %j', (text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});

test.each([
  ['invisible characters only', ' \u3164\u200B', 'empty'],
  ['40 syllables', '가'.repeat(40), null],
  ['41 syllables', '가'.repeat(41), 'tooLong'],
  ['40 compound emoji', FAMILY_EMOJI.repeat(40), null],
])('validateName for %s', (_name, text, expected) => {
  expect(validateName(text)).toBe(expected);
});

test.each([
  ['집', [], '집'],
  ['집', ['집'], '집 (2)'],
  ['집', ['집', '집 (2)'], '집 (3)'],
  ['집 (2)', ['집', '집 (2)'], '집 (3)'],
  ['Plan (2027)', ['Plan (2027)'], 'Plan (2027) (2)'],
])('makeNameUnique(%j, %j) is %j', (name, takenNames, expected) => {
  expect(makeNameUnique(name, takenNames)).toBe(expected);
});

test('makeNameUnique truncates between graphemes to fit the suffix', () => {
  const name = FAMILY_EMOJI.repeat(40);
  expect(makeNameUnique(name, [name])).toBe(`${FAMILY_EMOJI.repeat(36)} (2)`);
});
