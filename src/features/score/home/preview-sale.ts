import type { Day } from '@/shared/calendar';
import type { Profile, ProfileRecord } from '@/shared/profile';

import { getHouseholdOn } from '../household';
import { type HomeScore, scoreHome } from './score-home';
import { createStart } from './start-date';

type SalePreview = { on: Day; home: HomeScore };

/** Scores the first day without a home, assuming that every owner in `record` sells on `saleDate`. */
export function previewSale({ profile, dependents }: ProfileRecord, saleDate: Day): SalePreview {
  const profileAfterSale: Profile = {
    ...profile,
    ...(profile.ownsHomeNow && { everOwnedHome: true, lastDisposalDate: saleDate }),
    ...(profile.spouseOwnsHomeNow && { spouseEverOwnedHome: true, spouseLastDisposalDate: saleDate }),
    ownsHomeNow: false,
    spouseOwnsHomeNow: false,
    relativeOwnsHomeNow: false,
  };
  const recordAfterSale: ProfileRecord = {
    profile: profileAfterSale,
    dependents: dependents.map((dependent) => ({ ...dependent, ownsHome: false })),
  };
  const { on } = createStart('ownSale', saleDate);
  return { on, home: scoreHome(getHouseholdOn(recordAfterSale, on)) };
}
