import type { ReactNode } from 'react';

import { Divider } from '@/shared/ui';

import { useCalculation } from '../calculator-context';
import { ProfileDateField } from './profile-date-field';
import { ProfileQuestion } from './profile-question';

const OWNERSHIP_FIELDS = {
  applicant: { ownsNow: 'ownsHomeNow', everOwned: 'everOwnedHome', lastSale: 'lastDisposalDate' },
  spouse: {
    ownsNow: 'spouseOwnsHomeNow',
    everOwned: 'spouseEverOwnedHome',
    lastSale: 'spouseLastDisposalDate',
  },
} as const;

export function OwnershipQuestions({ person }: { person: keyof typeof OWNERSHIP_FIELDS }): ReactNode {
  const { profile } = useCalculation();
  const fields = OWNERSHIP_FIELDS[person];
  const ownsNow = profile[fields.ownsNow];
  const hasSold = !ownsNow && profile[fields.everOwned];
  return (
    <>
      <Divider />
      <ProfileQuestion field={fields.ownsNow} />
      {!ownsNow && <ProfileQuestion field={fields.everOwned} />}
      {hasSold && <ProfileDateField field={fields.lastSale} />}
    </>
  );
}
