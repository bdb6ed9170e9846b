export type QuantityError = 'areaUnreadable' | 'areaInPyeong' | 'priceUnreadable' | 'priceUnitUnclear';

/** Both fields are null for empty text. */
export type QuantityInput = { value: number | null; error: QuantityError | null };

const WON_PER_MAN = 10_000;
const MAN_PER_EOK = 10_000;

/** A bare number in this range is in 만 원. Below it, 억 is as likely; above it, won is. */
const BARE_PRICE_RANGE_IN_MAN = { min: 100, max: 999_999 };
/** A bare number from this up is in won, as official price notices print it. */
const MIN_BARE_PRICE_IN_WON = 10_000_000;

const AREA_PATTERN = /^(\d+(?:\.\d*)?)(?:m2|sqm|제곱미터)?$/;
/** `1억6천만원`, `1.6억`, `1억6000`, `9500만`. Everything after 억 is in 만 원, as it is spoken. */
const KOREAN_PRICE_PATTERN = /^(?:(\d+(?:\.\d+)?)억)?(?:(\d)천)?(?:(\d)백)?(?:(\d)십)?(\d{1,6})?만?원?$/;

const EMPTY_INPUT: QuantityInput = { value: null, error: null };

function compactText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\u200B]/g, '');
}

/** Parses an area in square metres. A comma is a decimal mark, as on some keypads. */
export function parseArea(text: string): QuantityInput {
  const compactedText = compactText(text).replace(',', '.');
  if (compactedText === '') return EMPTY_INPUT;
  // A size in 평 is usually 공급면적, so converting it would not give 전용면적.
  if (compactedText.includes('평')) return { value: null, error: 'areaInPyeong' };
  const area = Number(AREA_PATTERN.exec(compactedText)?.[1]);
  return area > 0 ? { value: area, error: null } : { value: null, error: 'areaUnreadable' };
}

function parseBarePrice(digits: string, hasWonUnit: boolean): QuantityInput {
  const amount = Number(digits);
  const { min, max } = BARE_PRICE_RANGE_IN_MAN;
  const isInWon = hasWonUnit ? amount > max : amount >= MIN_BARE_PRICE_IN_WON;
  if (isInWon) return { value: amount, error: null };
  const isInMan = !hasWonUnit && !digits.includes('.') && amount >= min && amount <= max;
  if (isInMan) return { value: amount * WON_PER_MAN, error: null };
  return { value: null, error: 'priceUnitUnclear' };
}

/** Parses a price into won. The field's unit is 만 원. */
export function parsePrice(text: string): QuantityInput {
  const compactedText = compactText(text).replace(/[,₩]/g, '');
  if (compactedText === '') return EMPTY_INPUT;

  const [, digits, wonUnit] = /^(\d+(?:\.\d+)?)(원|won)?$/.exec(compactedText) ?? [];
  if (digits !== undefined) return parseBarePrice(digits, wonUnit !== undefined);

  const groups = KOREAN_PRICE_PATTERN.exec(compactedText)?.slice(1) ?? [];
  const [eok = 0, thousands = 0, hundreds = 0, tens = 0, ones = 0] = groups.map((group) =>
    Number(group ?? 0),
  );
  const amountInMan = eok * MAN_PER_EOK + thousands * 1000 + hundreds * 100 + tens * 10 + ones;
  return amountInMan > 0
    ? { value: Math.round(amountInMan * WON_PER_MAN), error: null }
    : { value: null, error: 'priceUnreadable' };
}
