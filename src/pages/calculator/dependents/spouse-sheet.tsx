import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';
import { Card, CloseRoute } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { OwnershipQuestions } from '../fields/ownership-questions';
import { ProfileDateField } from '../fields/profile-date-field';
import { PersonSheet } from './person-sheet';

/** The spouse has no stored row: this sheet edits the same profile fields as the Home tab. */
export function SpouseSheet(): ReactNode {
  const { dependents } = useMessages();
  const spouse = useCalculation((state) => state.score.dependents.spouse);
  const { updateProfile } = useCalculatorActions();
  if (spouse === null) return <CloseRoute />;
  return (
    <PersonSheet
      title={dependents.relations.spouse}
      assessment={spouse}
      deletionEffect={dependents.deleteSpouseBody}
      onDelete={() => updateProfile({ isMarried: false })}
    >
      <Card>
        <ProfileDateField field="marriageRegDate" />
        <OwnershipQuestions person="spouse" />
      </Card>
    </PersonSheet>
  );
}
