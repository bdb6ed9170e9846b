import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';
import { CloseRoute } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { DependentForm } from './dependent-form';
import { PersonSheet } from './person-sheet';

export function DependentSheet({ dependentId }: { dependentId: string }): ReactNode {
  const { dependents } = useMessages();
  const rows = useCalculation((state) => state.score.dependents.rows);
  const { removeDependent } = useCalculatorActions();
  const row = rows.find(({ dependent }) => dependent.id === dependentId);
  if (row === undefined) return <CloseRoute />;
  return (
    <PersonSheet
      title={dependents.relations[row.dependent.relation]}
      assessment={row}
      deletionEffect={dependents.deleteBody}
      onDelete={() => removeDependent(dependentId)}
    >
      <DependentForm row={row} />
    </PersonSheet>
  );
}

export function EditDependentSheet(): ReactNode {
  const { dependentId } = useLocalSearchParams<{ dependentId: string }>();
  return <DependentSheet dependentId={dependentId} />;
}
