import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NAME_LENGTH } from './limits';

/** Control characters, zero-width spaces and Hangul fillers. U+200D is kept because it joins emoji. */
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000E-\u001F\u007F\u200B\u200E\u200F\u202A-\u202E\u2060\u3164\uFEFF]/g;
/** At most three digits, so that a year in parentheses stays part of the name. */
const COUNTER_SUFFIX = / \(\d{1,3}\)$/;

export function normalizeName(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

export type NameError = 'empty' | 'tooLong';

export function validateName(text: string): NameError | null {
  const length = countGraphemes(normalizeName(text));
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

function appendCounter(name: string, counter: number): string {
  const suffix = ` (${counter})`;
  const graphemes = [...splitGraphemes(name.replace(COUNTER_SUFFIX, ''))];
  const stem = graphemes.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
  return stem.trimEnd() + suffix;
}

/** Appends the lowest free counter to `name` if it is in `takenNames`, truncating to fit the limit. */
export function makeNameUnique(name: string, takenNames: readonly string[]): string {
  let uniqueName = name;
  for (let counter = 2; takenNames.includes(uniqueName); counter += 1) {
    uniqueName = appendCounter(name, counter);
  }
  return uniqueName;
}
