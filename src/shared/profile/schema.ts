import * as v from 'valibot';

import { type Day, isDay, MAX_DAY, MIN_DAY } from '@/shared/calendar';

import { EXCLUSIONS } from './exclusion';
import { RELATIONS } from './relation';

const optionalDaySchema = v.nullable(
  v.custom<Day>((value) => isDay(value) && value >= MIN_DAY && value <= MAX_DAY),
);
const instantSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((value) => !Number.isNaN(Date.parse(value))),
);

/** Every boolean describes the reference date, including the fields named `…Now`. */
export const profileSchema = v.object({
  id: v.string(),
  name: v.string(),
  birthDate: optionalDaySchema,
  isMarried: v.boolean(),
  marriageRegDate: optionalDaySchema,
  wasMarriedBefore: v.boolean(),
  firstMarriageRegDate: optionalDaySchema,
  ownsHomeNow: v.boolean(),
  everOwnedHome: v.boolean(),
  lastDisposalDate: optionalDaySchema,
  spouseOwnsHomeNow: v.boolean(),
  spouseEverOwnedHome: v.boolean(),
  spouseLastDisposalDate: optionalDaySchema,
  /** A descendant, or a descendant's spouse, in the household owns a home. */
  relativeOwnsHomeNow: v.boolean(),
  /** Null until answered. */
  isHouseholdHead: v.nullable(v.boolean()),
  accountOpenDate: optionalDaySchema,
  spouseAccountOpenDate: optionalDaySchema,
  /** Null means the device's current day. */
  referenceDate: optionalDaySchema,
  /** The total at the last edit. Never displayed, because totals change as days pass. */
  cachedTotal: v.number(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const dependentSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  relation: v.picklist(RELATIONS),
  birthDate: optionalDaySchema,
  sameRegisterSince: optionalDaySchema,
  /** Is or has ever been married. */
  isMarried: v.boolean(),
  ownsHome: v.boolean(),
  /** An ascendant's own spouse owns a home. Null until answered. */
  spouseOwnsHome: v.nullable(v.boolean()),
  childParentsDeceased: v.boolean(),
  exclusion: v.nullable(v.picklist(EXCLUSIONS)),
  sortOrder: v.number(),
});

export type Profile = v.InferOutput<typeof profileSchema>;
export type Dependent = v.InferOutput<typeof dependentSchema>;
export type ProfileRecord = { profile: Profile; dependents: readonly Dependent[] };
