import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMessages } from '@/shared/i18n';
import { type Dependent, isAscendant } from '@/shared/profile';
import { Button, Note } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { describePerson } from '../describe-dependent';

/**
 * An ascendant's home also disqualifies that person's spouse. Rows do not record who is married to whom,
 * so this asks about each row of the same relation whose `spouseOwnsHome` answer is still false.
 */
export function OwnerSpousePrompts({ dependent }: { dependent: Dependent }): ReactNode {
  const messages = useMessages();
  const dependents = useCalculation((state) => state.dependents);
  const { updateDependent } = useCalculatorActions();
  if (!dependent.ownsHome || !isAscendant(dependent.relation)) return null;
  return dependents
    .filter(
      ({ relation, ownsHome, spouseOwnsHome }) =>
        relation === dependent.relation && !ownsHome && spouseOwnsHome === false,
    )
    .map((candidate) => (
      <View key={candidate.id}>
        <Note
          kind="warning"
          icon="question"
          text={messages.dependents.askOwnerSpouse(describePerson(candidate, messages))}
        />
        <Button
          variant="link"
          icon="check"
          label={messages.dependents.confirmOwnerSpouse}
          onPress={() => updateDependent(candidate.id, { spouseOwnsHome: true })}
        />
      </View>
    ));
}
