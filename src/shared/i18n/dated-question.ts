import type { Day } from '@/shared/calendar';

/** A question about the reference date. `day` is null when that is today; otherwise the text names it. */
export type DatedQuestion = (day: Day | null) => string;
