import type { ReactNode } from 'react';

import { useMessages } from '@/shared/i18n';
import { YesNoField } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from '../calculator-context';

type ProfileQuestionProps = {
  field:
    | 'isMarried'
    | 'wasMarriedBefore'
    | 'ownsHomeNow'
    | 'everOwnedHome'
    | 'spouseOwnsHomeNow'
    | 'spouseEverOwnedHome'
    | 'isHouseholdHead';
  hint?: string;
};

export function ProfileQuestion({ field, hint }: ProfileQuestionProps): ReactNode {
  const { homeQuestions, dependents } = useMessages();
  const answer = useCalculation((state) => state.profile[field]);
  const questionDate = useCalculation((state) => state.questionDate);
  const { updateProfile } = useCalculatorActions();
  const questions = {
    isMarried: homeQuestions.askMarried,
    wasMarriedBefore: homeQuestions.askMarriedBefore,
    ownsHomeNow: homeQuestions.askOwnsHome,
    everOwnedHome: homeQuestions.askEverOwned,
    spouseOwnsHomeNow: homeQuestions.askSpouseOwnsHome,
    spouseEverOwnedHome: homeQuestions.askSpouseEverOwned,
    isHouseholdHead: dependents.askHouseholdHead,
  };
  return (
    <YesNoField
      testID={field}
      label={questions[field](questionDate)}
      hint={hint}
      value={answer}
      onChange={(value) => updateProfile({ [field]: value })}
    />
  );
}
