import type { ReactNode } from 'react';

import type { DependentRow } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { type Dependent, isAscendant } from '@/shared/profile';
import { YesNoField } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { EntryDateField } from './entry-date-field';

export function getDependentFieldId(dependent: Dependent, field: keyof Dependent): string {
  return `${dependent.id}-${field}`;
}

export function DependentBirthDateField({ row }: { row: DependentRow }): ReactNode {
  const { dependents } = useMessages();
  const referenceDate = useCalculation((state) => state.referenceDate);
  const { updateDependent } = useCalculatorActions();
  const { dependent } = row;
  const isOptional = isAscendant(dependent.relation) && !dependent.ownsHome;
  return (
    <EntryDateField
      fieldId={getDependentFieldId(dependent, 'birthDate')}
      label={dependents.birthDateLabel}
      hint={isOptional ? dependents.optionalBirthDateHint : dependents.birthDateHint}
      value={dependent.birthDate}
      onChange={(birthDate) => updateDependent(dependent.id, { birthDate })}
      error={row.dateErrors.birthDate}
      ageOn={referenceDate}
    />
  );
}

export function RegisterDateField({ row }: { row: DependentRow }): ReactNode {
  const { dependents } = useMessages();
  const { updateDependent } = useCalculatorActions();
  const { dependent } = row;
  return (
    <EntryDateField
      fieldId={getDependentFieldId(dependent, 'sameRegisterSince')}
      label={dependents.registerDateLabel}
      hint={dependents.registerDateHint}
      value={dependent.sameRegisterSince}
      onChange={(sameRegisterSince) => updateDependent(dependent.id, { sameRegisterSince })}
      error={row.dateErrors.sameRegisterSince}
    />
  );
}

type DependentQuestionProps = {
  dependent: Dependent;
  field: 'ownsHome' | 'spouseOwnsHome' | 'isMarried' | 'childParentsDeceased';
};

export function DependentQuestion({ dependent, field }: DependentQuestionProps): ReactNode {
  const { dependents } = useMessages();
  const questionDate = useCalculation((state) => state.questionDate);
  const { updateDependent } = useCalculatorActions();
  const questions = {
    ownsHome: dependents.askOwnsHome,
    spouseOwnsHome: dependents.askSpouseOwnsHome,
    isMarried: dependents.askEverMarried,
    childParentsDeceased: dependents.askParentsDeceased,
  };
  return (
    <YesNoField
      testID={`dependent-${field}`}
      label={questions[field](questionDate)}
      hint={field === 'spouseOwnsHome' ? dependents.spouseOwnsHomeHint : undefined}
      value={dependent[field]}
      onChange={(value) => updateDependent(dependent.id, { [field]: value })}
    />
  );
}
