import { type Dated, getValueOn } from '@/features/score';
import { type Day, toDay } from '@/shared/calendar';

/** Inclusive limits, in square metres and won. */
type SmallHomeLimits = { area: number; capitalAreaPrice: number; otherPrice: number };

/** A 분양권 or 입주권 is a home only if it dates from this day or later. */
export const RIGHTS_COUNT_FROM = toDay('2018-12-11');

/** 제53조제5호, in square metres. */
export const TINY_HOME_MAX_AREA = 20;

/** 제53조제9호가목. */
const APARTMENT_LIMITS: Dated<SmallHomeLimits> = {
  initial: { area: 60, capitalAreaPrice: 130_000_000, otherPrice: 80_000_000 },
  changes: [
    {
      from: toDay('2023-11-10'),
      value: { area: 60, capitalAreaPrice: 160_000_000, otherPrice: 100_000_000 },
    },
  ],
};

/** 제53조제9호나목. Null while non-apartments had no limits of their own. */
const NON_APARTMENT_LIMITS: Dated<SmallHomeLimits | null> = {
  initial: null,
  changes: [
    {
      from: toDay('2024-12-18'),
      value: { area: 85, capitalAreaPrice: 500_000_000, otherPrice: 300_000_000 },
    },
  ],
};

export function getSmallHomeLimits(isApartment: boolean, referenceDate: Day): SmallHomeLimits {
  const apartmentLimits = getValueOn(APARTMENT_LIMITS, referenceDate);
  return isApartment ? apartmentLimits : (getValueOn(NON_APARTMENT_LIMITS, referenceDate) ?? apartmentLimits);
}
