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

type ProfileDateFieldProps = { field: keyof ProfileDateErrors; autoFocusIfEmpty?: boolean };

export function ProfileDateField({ field, autoFocusIfEmpty }: ProfileDateFieldProps): ReactNode {
  const { homeQuestions, account } = useMessages();
  const value = useCalculation((state) => state.profile[field]);
  const error = useCalculation((state) => state.score.dateErrors[field]);
  const referenceDate = useCalculation((state) => state.referenceDate);
  const { updateProfile } = useCalculatorActions();
  const fieldTexts = { ...homeQuestions.dates, ...account.dates };
  return (
    <EntryDateField
      fieldId={field}
      label={fieldTexts[field].label}
      hint={fieldTexts[field].hint}
      value={value}
      onChange={(day) => updateProfile({ [field]: day })}
      error={error}
      wording={ERROR_WORDINGS[field]}
      ageOn={field === 'birthDate' ? referenceDate : undefined}
      autoFocus={autoFocusIfEmpty && value === null}
    />
  );
}
