import { type ReactNode, useState } from 'react';

import { MAX_DEPENDENT_COUNT } from '@/features/profiles';
import { useMessages } from '@/shared/i18n';
import { isAscendant } from '@/shared/profile';
import { Button, Note, YesNoField } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../../calculator-context';
import { AscendantOwnerCard, DescendantOwnerCard } from './owner-cards';
import { clearOwnership, isOwnerInHousehold, useOwnerRows } from './owner-rows';

/** The answer is derived from the rows: "yes" adds an owning row, to which the age-60 rule applies. */
export function AscendantOwners(): ReactNode {
  const { homeQuestions, dependents } = useMessages();

  const questionDate = useCalculation((state) => state.questionDate);
  const actions = useCalculatorActions();
  const [isRefused, setIsRefused] = useState(false);
  const rows = useOwnerRows().filter(({ dependent }) => isAscendant(dependent.relation));
  const householdRows = rows.filter(isOwnerInHousehold);

  function addOwner(): void {
    setIsRefused(actions.addDependent('parent', { ownsHome: true }) === null);
  }

  function changeAnswer(hasOwner: boolean): void {
    if (hasOwner) addOwner();
    else householdRows.forEach(({ dependent }) => clearOwnership(dependent, actions));
  }

  return (
    <>
      <YesNoField
        testID="ascendantOwnsHome"
        label={homeQuestions.askAscendantOwns(questionDate)}
        hint={homeQuestions.registerHint}
        value={householdRows.length > 0}
        onChange={changeAnswer}
      />
      {rows.map((row) => (
        <AscendantOwnerCard key={row.dependent.id} row={row} />
      ))}
      {householdRows.length > 0 && (
        <Button variant="link" icon="add" label={homeQuestions.addOwner} onPress={addOwner} />
      )}
      {isRefused && <Note kind="error" text={dependents.describeLimit(MAX_DEPENDENT_COUNT)} />}
    </>
  );
}

/** The answer is "yes" if `relativeOwnsHomeNow` is set or a descendant's row in the household owns a home. */
export function DescendantOwners(): ReactNode {
  const { homeQuestions } = useMessages();
  const relativeOwnsHomeNow = useCalculation((state) => state.profile.relativeOwnsHomeNow);

  const questionDate = useCalculation((state) => state.questionDate);
  const actions = useCalculatorActions();
  const rows = useOwnerRows().filter(({ dependent }) => !isAscendant(dependent.relation));
  const householdRows = rows.filter(isOwnerInHousehold);

  function changeAnswer(hasOwner: boolean): void {
    actions.updateProfile({ relativeOwnsHomeNow: hasOwner });
    if (!hasOwner) householdRows.forEach(({ dependent }) => clearOwnership(dependent, actions));
  }

  return (
    <>
      <YesNoField
        testID="relativeOwnsHomeNow"
        label={homeQuestions.askDescendantOwns(questionDate)}
        value={relativeOwnsHomeNow || householdRows.length > 0}
        onChange={changeAnswer}
      />
      {rows.map((row) => (
        <DescendantOwnerCard key={row.dependent.id} row={row} />
      ))}
    </>
  );
}
