import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DependentRow } from '@/features/score';
import { useMessages } from '@/shared/i18n';
import { type Dependent, isAscendant, isSpouseAscendant, RELATIONS } from '@/shared/profile';
import { Button, Card, ChoiceField, Text } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../../calculator-context';
import { describePerson } from '../../describe-dependent';
import { DependentBirthDateField } from '../../fields/dependent-fields';
import { OwnerSpousePrompts } from '../../fields/owner-spouse-prompts';
import { OwnershipNote } from '../../summary/ownership-note';
import { clearOwnership, hasOnlyHomeTabEntries } from './owner-rows';

/** Offers existing rows in place of `newOwner`. A second row for one person would leave the first counted. */
function ExistingAscendants({ newOwner }: { newOwner: Dependent }): ReactNode {
  const messages = useMessages();
  const dependents = useCalculation((state) => state.dependents);
  const { updateDependent, removeDependent } = useCalculatorActions();
  const candidates = dependents.filter(({ relation, ownsHome }) => isAscendant(relation) && !ownsHome);

  function selectOwner({ id, birthDate }: Dependent): void {
    updateDependent(id, { ownsHome: true, birthDate: birthDate ?? newOwner.birthDate });
    removeDependent(newOwner.id);
  }

  if (candidates.length === 0) return null;
  return (
    <View>
      <Text variant="hint" color="textMuted">
        {messages.homeQuestions.existingPersonHint}
      </Text>
      {candidates.map((candidate) => (
        <Button
          key={candidate.id}
          variant="link"
          icon="forward"
          label={describePerson(candidate, messages)}
          onPress={() => selectOwner(candidate)}
        />
      ))}
    </View>
  );
}

export function AscendantOwnerCard({ row }: { row: DependentRow }): ReactNode {
  const { homeQuestions, dependents } = useMessages();
  const isMarried = useCalculation((state) => state.profile.isMarried);
  const actions = useCalculatorActions();
  const { dependent } = row;
  const relations = RELATIONS.filter(isAscendant).filter(
    (relation) => isMarried || !isSpouseAscendant(relation) || relation === dependent.relation,
  );
  return (
    <Card gap="sm" testID="owner-card">
      {hasOnlyHomeTabEntries(dependent) && <ExistingAscendants newOwner={dependent} />}
      <ChoiceField
        label={dependents.relationLabel}
        options={relations.map((value) => ({ value, label: dependents.relations[value] }))}
        value={dependent.relation}
        onChange={(relation) => actions.updateDependent(dependent.id, { relation })}
      />
      <DependentBirthDateField row={row} />
      <OwnershipNote effect={row.ownershipEffect} />
      <OwnerSpousePrompts dependent={dependent} />
      <Button
        variant="link"
        icon="close"
        label={homeQuestions.notAnOwner}
        onPress={() => clearOwnership(dependent, actions)}
      />
    </Card>
  );
}

export function DescendantOwnerCard({ row }: { row: DependentRow }): ReactNode {
  const messages = useMessages();
  const { openRoute } = useCalculatorActions();
  return (
    <Card gap="sm" testID="owner-card">
      <Text variant="label">{describePerson(row.dependent, messages)}</Text>
      <OwnershipNote effect={row.ownershipEffect} />
      <Button
        variant="link"
        icon="edit"
        label={messages.homeQuestions.editOwner}
        onPress={() => openRoute(`dependent/${row.dependent.id}`)}
      />
    </Card>
  );
}
