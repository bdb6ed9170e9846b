import * as fc from 'fast-check';

import { addDays, countDays } from '@/shared/calendar';
import { EXCLUSIONS, RELATIONS } from '@/shared/profile';

export const SEED = 20261124;

/** Month ends, leap days and the days on which the rules changed. */
const BOUNDARY_DAYS = [
  '1968-02-29',
  '1996-02-29',
  '2008-02-29',
  '2020-02-29',
  '2023-08-31',
  '2023-12-31',
  '2024-01-01',
  '2024-02-28',
  '2024-02-29',
  '2024-03-25',
  '2024-06-30',
  '2025-02-28',
  '2026-01-31',
  '2027-11-24',
];

export function createDayArbitrary(from, to) {
  const uniformDay = fc.noBias(fc.nat(countDays(from, to))).map((offset) => addDays(from, offset));
  const boundaryDay = fc.constantFrom(from, to, ...BOUNDARY_DAYS.filter((day) => day >= from && day <= to));
  return fc.oneof({ arbitrary: uniformDay, weight: 4 }, { arbitrary: boundaryDay, weight: 1 });
}

function createHouseholdArbitrary(createDay) {
  const createOptionalDay = (from, to) => fc.option(createDay(from, to), { freq: 10 });
  const rareBoolean = fc.noBias(fc.nat(11)).map((value) => value === 0);
  const optionalBoolean = fc.option(fc.boolean());
  const dependent = fc.record({
    relation: fc.constantFrom(...RELATIONS),
    birthDate: createOptionalDay('1955-01-01', '2030-12-31'),
    sameRegisterSince: createOptionalDay('2018-01-01', '2030-12-31'),
    isMarried: rareBoolean,
    ownsHome: rareBoolean,
    spouseOwnsHome: optionalBoolean,
    childParentsDeceased: fc.boolean(),
    exclusion: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, fc.constantFrom(...EXCLUSIONS)),
  });
  return fc.record({
    referenceDate: createDay('2022-01-01', '2029-12-31'),
    dependents: fc.array(dependent, { maxLength: 8 }),
    profile: fc.record({
      birthDate: createOptionalDay('1975-01-01', '2014-12-31'),
      isMarried: fc.boolean(),
      marriageRegDate: createOptionalDay('2010-01-01', '2030-12-31'),
      wasMarriedBefore: fc.boolean(),
      firstMarriageRegDate: createOptionalDay('2005-01-01', '2030-12-31'),
      ownsHomeNow: rareBoolean,
      everOwnedHome: fc.boolean(),
      lastDisposalDate: createOptionalDay('2005-01-01', '2030-12-31'),
      spouseOwnsHomeNow: rareBoolean,
      spouseEverOwnedHome: fc.boolean(),
      spouseLastDisposalDate: createOptionalDay('2005-01-01', '2030-12-31'),
      relativeOwnsHomeNow: rareBoolean,
      isHouseholdHead: optionalBoolean,
      accountOpenDate: createOptionalDay('2005-01-01', '2030-12-31'),
      spouseAccountOpenDate: createOptionalDay('2020-01-01', '2030-12-31'),
    }),
  });
}

/** Dates cluster around the reference date, where the rules interact. */
export const plausibleHousehold = createHouseholdArbitrary(createDayArbitrary);

/** Every date is drawn from the whole accepted range. */
export const unconstrainedHousehold = createHouseholdArbitrary(() =>
  createDayArbitrary('1900-01-01', '2100-12-31'),
);

export const anyHousehold = fc.oneof({ arbitrary: plausibleHousehold, weight: 3 }, unconstrainedHousehold);

export function assertProperty(arbitrary, predicate, numRuns = 500) {
  fc.assert(fc.property(arbitrary, predicate), { seed: SEED, numRuns });
}
