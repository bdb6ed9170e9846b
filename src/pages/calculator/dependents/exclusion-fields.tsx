import { type ReactNode, useState } from 'react';

import { useMessages } from '@/shared/i18n';
import {
  canApplyExclusion,
  type Dependent,
  isAscendant,
  RARE_EXCLUSIONS,
  RESIDENCE_EXCLUSIONS,
} from '@/shared/profile';
import { Button, ChoiceField } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';

function RareExclusionField({ dependent }: { dependent: Dependent }): ReactNode {
  const { dependents } = useMessages();
  const questionDate = useCalculation((state) => state.questionDate);
  const { updateDependent } = useCalculatorActions();
  const [isExpanded, setIsExpanded] = useState(dependent.exclusion !== null);
  if (!isExpanded) {
    return (
      <Button
        variant="link"
        icon="expand"
        label={dependents.showRareExclusions}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  const exclusions = RARE_EXCLUSIONS.filter((exclusion) => canApplyExclusion(exclusion, dependent.relation));
  return (
    <ChoiceField
      label={dependents.askRareExclusion(questionDate)}
      options={(['none', ...exclusions] as const).map((value) => ({
        value,
        ...dependents.rareExclusions[value],
      }))}
      value={exclusions.find((exclusion) => exclusion === dependent.exclusion) ?? 'none'}
      onChange={(value) => updateDependent(dependent.id, { exclusion: value === 'none' ? null : value })}
    />
  );
}

/** Both controls write the single `exclusion` field, so the rare cases show only when residence excludes nobody. */
export function ExclusionFields({ dependent }: { dependent: Dependent }): ReactNode {
  const { dependents } = useMessages();
  const questionDate = useCalculation((state) => state.questionDate);
  const { updateDependent } = useCalculatorActions();
  const residence = RESIDENCE_EXCLUSIONS.find((exclusion) => exclusion === dependent.exclusion) ?? 'together';
  return (
    <>
      <ChoiceField
        label={dependents.askResidence(questionDate)}
        hint={isAscendant(dependent.relation) ? undefined : dependents.residenceHint}
        options={(['together', ...RESIDENCE_EXCLUSIONS] as const).map((value) => ({
          value,
          label: dependents.residences[value],
        }))}
        value={residence}
        onChange={(value) =>
          updateDependent(dependent.id, { exclusion: value === 'together' ? null : value })
        }
      />
      {residence === 'together' && <RareExclusionField dependent={dependent} />}
    </>
  );
}
