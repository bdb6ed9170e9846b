import type { ReactNode } from 'react';

import type { ProfileDateErrors } from '@/features/score';
import { useMessages } from '@/shared/i18n';

import { useCalculation, useCalculatorActions } from '../calculator-context';
import { EntryDateField, type ErrorWording } from './entry-date-field';

const ERROR_WORDINGS: Record<keyof ProfileDateErrors, ErrorWording> = {
  birthDate: { missing: 'birthMissing' },
  marriageRegDate: { missing: 'marriageMissing', afterReference: 'marriageAfterReference' },
  firstMarriageRegDate: { missing: 'marriageMissing' },
  lastDisposalDate: { missing: 'saleMissing', afterReference: 'saleAfterReference' },
  spouseLastDisposalDate: { missing: 'saleMissing', afterReference: 'saleAfterReference' },
  accountOpenDate: {},
  spouseAccountOpenDate: { afterReference: 'spouseAccountAfterReference' },
};

type ProfileDateFieldProps = { field: keyof ProfileDateErrors; autoFocus?: boolean };

export function ProfileDateField({ field, autoFocus }: ProfileDateFieldProps): ReactNode {
  const { homeQuestions, account } = useMessages();
  const { profile, score, referenceDate } = useCalculation();
  const { updateProfile } = useCalculatorActions();
  const fieldTexts = { ...homeQuestions.dates, ...account.dates };
  return (
    <EntryDateField
      fieldId={field}
      label={fieldTexts[field].label}
      hint={fieldTexts[field].hint}
      value={profile[field]}
      onChange={(day) => updateProfile({ [field]: day })}
      error={score.dateErrors[field]}
      wording={ERROR_WORDINGS[field]}
      ageOn={field === 'birthDate' ? referenceDate : undefined}
      autoFocus={autoFocus}
    />
  );
}
