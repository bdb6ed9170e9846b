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
  const fields = OWNERSHIP_FIELDS[person];
  const ownsNow = useCalculation((state) => state.profile[fields.ownsNow]);
  const hasEverOwned = useCalculation((state) => state.profile[fields.everOwned]);
  return (
    <>
      <Divider />
      <ProfileQuestion field={fields.ownsNow} />
      {!ownsNow && <ProfileQuestion field={fields.everOwned} />}
      {!ownsNow && hasEverOwned && <ProfileDateField field={fields.lastSale} />}
    </>
  );
}
