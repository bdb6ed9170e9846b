/** The lexical form of a typed date. Digit groups stay strings because their length is significant. */
type DateTokens =
  | { kind: 'fields'; year: string; month: string; day: string }
  | { kind: 'sixDigits'; digits: string }
  | { kind: 'empty' | 'incomplete' | 'dayMissing' | 'yearLast' | 'tooManyDigits' | 'unreadable' };

const MONTH_NAME_PATTERNS = [
  /^jan(uary)?$/,
  /^feb(ruary)?$/,
  /^mar(ch)?$/,
  /^apr(il)?$/,
  /^may$/,
  /^june?$/,
  /^july?$/,
  /^aug(ust)?$/,
  /^sep(t|tember)?$/,
  /^oct(ober)?$/,
  /^nov(ember)?$/,
  /^dec(ember)?$/,
];

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** Announcements print dates as `2026.11.27.(금)`. */
const WEEKDAY_SUFFIX = /(\([월화수목금토일](요일)?\)|[월화수목금토일]요일)$/;
const SEPARATORS = /[\s.,/'‘’·\u2010-\u2015\u2212년월일생-]+/;
const DIGITS = /^\d+$/;

function splitGroups(text: string): string[] {
  return text
    .replace(WEEKDAY_SUFFIX, '')
    .toLowerCase()
    .split(SEPARATORS)
    .filter((group) => group !== '');
}

function tokenizeDigitRun(digits: string): DateTokens {
  if (digits.length > 8) return { kind: 'tooManyDigits' };
  if (digits.length === 6) return { kind: 'sixDigits', digits };
  if (digits.length < 8) return { kind: 'incomplete' };
  return { kind: 'fields', year: digits.slice(0, 4), month: digits.slice(4, 6), day: digits.slice(6) };
}

function tokenizeTwoGroups(first: string, second: string): DateTokens {
  // One separator was omitted: `1990 0501` or `199005 01`.
  const hasEightDigits = first.length + second.length === 8;
  if (hasEightDigits && (first.length === 4 || first.length === 6)) return tokenizeDigitRun(first + second);
  return first.length === 4 && second.length <= 2 ? { kind: 'dayMissing' } : { kind: 'incomplete' };
}

/** An English month name makes any field order unambiguous: `May 1, 1990` or `1 May 1990`. */
function tokenizeWithMonthName(groups: string[]): DateTokens {
  const monthIndex = MONTH_NAME_PATTERNS.findIndex((pattern) => groups.some((group) => pattern.test(group)));
  const year = groups.find((group) => /^\d{4}$/.test(group));
  const day = groups.find((group) => /^\d{1,2}$/.test(group));
  if (groups.length !== 3 || monthIndex === -1 || year === undefined || day === undefined) {
    return { kind: 'unreadable' };
  }
  return { kind: 'fields', year, month: String(monthIndex + 1), day };
}

export function tokenizeDate(text: string): DateTokens {
  const normalizedText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();
  if (normalizedText === '') return { kind: 'empty' };

  const groups = splitGroups(normalizedText);
  const [first, second, third] = groups;
  if (first === undefined || groups.length > 3) return { kind: 'unreadable' };
  if (!groups.every((group) => DIGITS.test(group))) return tokenizeWithMonthName(groups);
  if (second === undefined) return tokenizeDigitRun(first);
  if (third === undefined) return tokenizeTwoGroups(first, second);
  if (first.length <= 2 && third.length === 4) return { kind: 'yearLast' };
  if (first.length > 4 || second.length > 2 || third.length > 2) return { kind: 'tooManyDigits' };
  if (first.length !== 2 && first.length !== 4) return { kind: 'incomplete' };
  return { kind: 'fields', year: first, month: second, day: third };
}
