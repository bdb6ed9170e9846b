import { scoreProfile } from '@/features/score';

import { createRecord } from './households';

export function scoreHousehold(household, referenceDate = household.referenceDate ?? '2027-01-07') {
  const { profile, dependents } = createRecord(household);
  return scoreProfile(profile, dependents, referenceDate);
}
