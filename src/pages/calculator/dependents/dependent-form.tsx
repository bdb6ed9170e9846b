import { type ReactNode, useState } from 'react';

import type { DependentRow } from '@/features/score';
import { isAscendant } from '@/shared/profile';
import { Card } from '@/shared/ui';

import { DependentBirthDateField, DependentQuestion, RegisterDateField } from '../fields/dependent-fields';
import { OwnerSpousePrompts } from '../fields/owner-spouse-prompts';
import { ProfileQuestion } from '../fields/profile-question';
import { OwnershipNote } from '../summary/ownership-note';
import { ExclusionFields } from './exclusion-fields';
import { RelationField } from './relation-field';

function AscendantFields({ row }: { row: DependentRow }): ReactNode {
  return (
    <>
      <RegisterDateField row={row} />
      <ProfileQuestion field="isHouseholdHead" />
      <DependentQuestion dependent={row.dependent} field="ownsHome" />
      <DependentQuestion dependent={row.dependent} field="spouseOwnsHome" />
      <DependentBirthDateField row={row} />
    </>
  );
}

function DescendantFields({ row }: { row: DependentRow }): ReactNode {
  const { dependent } = row;
  // A stored register date affects the score at any age, so its field stays mounted even while it is cleared.
  const [hasHadRegisterDate, setHasHadRegisterDate] = useState(false);
  if (dependent.sameRegisterSince !== null && !hasHadRegisterDate) setHasHadRegisterDate(true);
  return (
    <>
      <DependentBirthDateField row={row} />
      {(row.needsRegisterDate || hasHadRegisterDate) && <RegisterDateField row={row} />}
      <DependentQuestion dependent={dependent} field="isMarried" />
      {dependent.relation === 'grandchild' && (
        <DependentQuestion dependent={dependent} field="childParentsDeceased" />
      )}
      <DependentQuestion dependent={dependent} field="ownsHome" />
    </>
  );
}

export function DependentForm({ row }: { row: DependentRow }): ReactNode {
  const { dependent } = row;
  return (
    <>
      <Card gap="md">
        <ExclusionFields dependent={dependent} />
      </Card>
      <Card>
        {isAscendant(dependent.relation) ? <AscendantFields row={row} /> : <DescendantFields row={row} />}
        <OwnershipNote effect={row.ownershipEffect} />
        <OwnerSpousePrompts dependent={dependent} />
      </Card>
      <RelationField dependent={dependent} />
    </>
  );
}
