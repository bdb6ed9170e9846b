import { type ReactNode, useState } from 'react';

import { MAX_DEPENDENT_COUNT } from '@/features/profiles';
import { useMessages } from '@/shared/i18n';
import { type Relation, RELATIONS } from '@/shared/profile';
import { Column, MenuItem, Note, Sheet } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { DependentSheet } from './dependent-sheet';
import { SpouseSheet } from './spouse-sheet';

type Step =
  { name: 'pickRelation' | 'refused' | 'editSpouse' } | { name: 'editDependent'; dependentId: string };

/** Picks a relation, then shows the new person's form in the same route. */
export function AddDependentSheet(): ReactNode {
  const { dependents } = useMessages();
  const isMarried = useCalculation((state) => state.profile.isMarried);
  const { addDependent, updateProfile } = useCalculatorActions();
  const [step, setStep] = useState<Step>({ name: 'pickRelation' });

  function addSpouse(): void {
    updateProfile({ isMarried: true });
    setStep({ name: 'editSpouse' });
  }

  function addRow(relation: Relation): void {
    const dependentId = addDependent(relation);
    setStep(dependentId === null ? { name: 'refused' } : { name: 'editDependent', dependentId });
  }

  if (step.name === 'editSpouse') return <SpouseSheet />;
  if (step.name === 'editDependent') return <DependentSheet dependentId={step.dependentId} />;
  const footer =
    step.name === 'refused' ? (
      <Note kind="error" text={dependents.describeLimit(MAX_DEPENDENT_COUNT)} />
    ) : undefined;
  return (
    <Sheet title={dependents.add} footer={footer}>
      <Column gap="xs">
        {!isMarried && <MenuItem icon="add" label={dependents.relations.spouse} onPress={addSpouse} />}
        {RELATIONS.map((relation) => (
          <MenuItem
            key={relation}
            icon="add"
            label={dependents.relations[relation]}
            onPress={() => addRow(relation)}
          />
        ))}
      </Column>
      <Note kind="info" text={dependents.neverCounted} />
    </Sheet>
  );
}
