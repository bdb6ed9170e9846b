import { MONTHS_PER_YEAR } from '@/shared/calendar';

/** One row of a scoring table, covering `min <= value < max`. The last row has a null `max`. */
export type Band = { min: number; max: number | null; points: number };

export type ScoringTable = { bands: readonly Band[]; maxPoints: number };

/** In each official table the first band scores `pointsPerBand`, and each later band adds as much. */
function createTable(lowerBounds: readonly number[], pointsPerBand: number): ScoringTable {
  return {
    bands: lowerBounds.map((min, index) => ({
      min,
      max: lowerBounds[index + 1] ?? null,
      points: pointsPerBand * (index + 1),
    })),
    maxPoints: pointsPerBand * lowerBounds.length,
  };
}

const ONE_TO_FIFTEEN_YEARS = Array.from({ length: 15 }, (_, index) => (index + 1) * MONTHS_PER_YEAR);

/** 별표 1 제2호나목 ①, by full months without a home. */
export const HOME_TABLE = createTable([0, ...ONE_TO_FIFTEEN_YEARS], 2);

/** 별표 1 제2호나목 ②, by the number of dependents. */
export const DEPENDENTS_TABLE = createTable([0, 1, 2, 3, 4, 5, 6], 5);

/** 별표 1 제2호나목 ③, by full months of the account. */
export const ACCOUNT_TABLE = createTable([0, 6, ...ONE_TO_FIFTEEN_YEARS], 1);

export const MAX_TOTAL = HOME_TABLE.maxPoints + DEPENDENTS_TABLE.maxPoints + ACCOUNT_TABLE.maxPoints;

export function findBand(table: ScoringTable, value: number): Band {
  const band = table.bands.findLast(({ min }) => min <= value);
  if (band === undefined) throw new RangeError(`value must be at least 0, received ${value}`);
  return band;
}
