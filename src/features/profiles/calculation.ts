import { scoreProfile, type ScoreResult } from '@/features/score';
import type { Day } from '@/shared/calendar';
import type { ProfileRecord } from '@/shared/profile';

export type Calculation = ProfileRecord & {
  score: ScoreResult;
  referenceDate: Day;
  /** The date that questions name: `referenceDate`, or null when that is today. */
  questionDate: Day | null;
};

/** Records are immutable, so an entry stays valid until `today` changes. */
const cache = new WeakMap<ProfileRecord, { today: Day; calculation: Calculation }>();

/** Scores `record` once, however many callers read the result. */
export function getCalculation(record: ProfileRecord, today: Day): Calculation {
  const cached = cache.get(record);
  if (cached?.today === today) return cached.calculation;

  const referenceDate = record.profile.referenceDate ?? today;
  const calculation: Calculation = {
    ...record,
    score: scoreProfile(record.profile, record.dependents, referenceDate),
    referenceDate,
    questionDate: referenceDate === today ? null : referenceDate,
  };
  cache.set(record, { today, calculation });
  return calculation;
}
