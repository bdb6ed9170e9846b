import { toDay } from '@/shared/calendar';

import type { Dated } from './dated';

/** The promulgation day of 국토교통부령 제1635호, the latest amendment implemented. */
export const RULES_VERSION = toDay('2026-11-24');

/** Amendments are implemented back to this day. Earlier reference dates get this day's rules. */
export const EARLIEST_RULES_DAY = toDay('2019-11-01');

/** 별표 1 제1호가목3): the age at which the count starts for an applicant who has not married. */
export const COUNT_START_AGE = 30;

/** 제53조제6호: the age from which an ascendant's home does not block the count. */
export const EXEMPT_OWNER_AGE = 60;

/** A marriage date before this age is treated as a typing error. */
export const MIN_MARRIAGE_AGE = 16;

/** 별표 1 제1호나목2): how long an ascendant must have been on the register. */
export const ASCENDANT_REGISTER_MONTHS = 36;

/** 별표 1 제1호나목3): the age from which a descendant needs a period on the register. */
export const ADULT_DESCENDANT_AGE = 30;

/** 별표 1 제1호나목3) and 부칙 제1635호: the length of that period. */
export const ADULT_DESCENDANT_REGISTER_MONTHS = {
  initial: 12,
  changes: [{ from: toDay('2027-11-25'), value: 36 }],
} as const satisfies Dated<number>;

/** 민법 제4조. */
export const AGE_OF_MAJORITY = 19;

/** 제10조제6항: of the months held as a minor before `until`, at most `months` count. */
export const EARLY_MINOR_CAP = { until: toDay('2024-01-01'), months: 24 } as const;

/** 제10조제6항: the cap on all months held as a minor. */
export const MINOR_CAP_MONTHS = {
  initial: 24,
  changes: [{ from: toDay('2024-07-01'), value: 60 }],
} as const satisfies Dated<number>;

/** 별표 1 비고 2: the cap on points from the spouse's account. */
export const MAX_SPOUSE_BONUS = {
  initial: 0,
  changes: [{ from: toDay('2024-03-25'), value: 3 }],
} as const satisfies Dated<number>;

/** 별표 1 비고 2: the fraction of the spouse's period that is scored. */
export const SPOUSE_PERIOD_RATIO = 0.5;
