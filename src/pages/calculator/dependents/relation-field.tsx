import { type ReactNode, useState } from 'react';

import { useMessages } from '@/shared/i18n';
import { canApplyExclusion, type Dependent, type Relation, RELATIONS } from '@/shared/profile';
import { Button, Card, ChoiceField } from '@/shared/ui';

import { useCalculatorActions } from '../calculator-context';

export function RelationField({ dependent }: { dependent: Dependent }): ReactNode {
  const { dependents } = useMessages();
  const { updateDependent } = useCalculatorActions();
  const [isExpanded, setIsExpanded] = useState(false);

  function changeRelation(relation: Relation): void {
    const exclusion = canApplyExclusion(dependent.exclusion, relation) ? dependent.exclusion : null;
    updateDependent(dependent.id, { relation, exclusion });
  }

  if (!isExpanded)
    return (
      <Button
        variant="link"
        icon="edit"
        label={dependents.changeRelation}
        onPress={() => setIsExpanded(true)}
      />
    );
  return (
    <Card>
      <ChoiceField
        label={dependents.relationLabel}
        options={RELATIONS.map((value) => ({ value, label: dependents.relations[value] }))}
        value={dependent.relation}
        onChange={changeRelation}
      />
    </Card>
  );
}
