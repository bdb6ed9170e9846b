import type { ReactNode } from 'react';

import { MAX_SPOUSE_BONUS } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { Note, ScrollBody, Section } from '@/shared/ui';

import { useCalculation } from '../calculator-context';
import { ProfileDateField } from '../fields/profile-date-field';
import { ProfileQuestion } from '../fields/profile-question';
import { NextPointCard } from '../summary/next-point-card';
import { AccountPointsCard } from './account-points-card';

const BONUS_START_DAY = MAX_SPOUSE_BONUS.changes[0].from;

export function AccountPage(): ReactNode {
  const { account } = useMessages();
  const { profile, score, referenceDate } = useCalculation((state) => state);
  return (
    <ScrollBody>
      <Section title={account.ownGroup}>
        <ProfileDateField field="accountOpenDate" />
      </Section>
      <Section title={account.spouseGroup}>
        <ProfileQuestion field="isMarried" hint={account.marriedHint} />
        {profile.isMarried && <ProfileDateField field="spouseAccountOpenDate" />}
        {score.dateErrors.marriageRegDate === 'afterReference' && (
          <Note kind="info" text={account.notMarriedOnReference} />
        )}
        {profile.isMarried && referenceDate < BONUS_START_DAY && (
          <Note kind="info" text={account.describeBonusStart(BONUS_START_DAY)} />
        )}
      </Section>
      <AccountPointsCard score={score.account} />
      <NextPointCard nextPoint={score.account.nextPoint} referenceDate={referenceDate} />
    </ScrollBody>
  );
}
