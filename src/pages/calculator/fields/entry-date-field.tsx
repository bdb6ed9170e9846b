import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProfileDateErrors } from '@/features/score';
import { useToday } from '@/features/today';
import type { Day } from '@/shared/calendar';
import { type Messages, useMessages } from '@/shared/i18n';
import { Button, DateField, type NoteProps } from '@/shared/ui';

import { useCalculatorActions } from '../calculator-context';
import { useFieldFocus } from './field-focus';

type MessageKey = keyof Messages['calculator']['dateErrors'];

/** The two errors whose effect on the score, and therefore wording, depends on the field. */
export type ErrorWording = { missing?: MessageKey; afterReference?: MessageKey };

type EntryDateFieldProps = {
  fieldId: string;
  label: string;
  hint: string;
  value: Day | null;
  onChange(day: Day | null): void;
  error: ProfileDateErrors[keyof ProfileDateErrors];
  wording?: ErrorWording;
  ageOn?: Day;
  autoFocus?: boolean;
};

/** A date field for a stored entry, with the entry's scoring error. */
export function EntryDateField({
  fieldId,
  error,
  wording,
  ...dateFieldProps
}: EntryDateFieldProps): ReactNode {
  const { dateErrors, reference } = useMessages().calculator;
  const { openRoute, getUnparsedText, setUnparsedText } = useCalculatorActions();
  const fieldFocus = useFieldFocus();
  const today = useToday();

  function getValueMessage(): NoteProps | null {
    if (error === null) return null;
    if (error === 'missing')
      return wording?.missing ? { kind: 'warning', text: dateErrors[wording.missing] } : null;
    const messageKey = error === 'afterReference' ? (wording?.afterReference ?? error) : error;
    return { kind: 'error', text: dateErrors[messageKey] };
  }

  return (
    <View>
      <DateField
        {...dateFieldProps}
        testID={fieldId}
        today={today}
        valueMessage={getValueMessage()}
        initialText={getUnparsedText(fieldId)}
        onUnparsedTextChange={(text) => setUnparsedText(fieldId, text)}
        inputRef={(input) => fieldFocus?.registerInput(fieldId, input)}
      />
      {error === 'afterReference' && (
        <Button
          variant="link"
          icon="otherDay"
          label={reference.change}
          onPress={() => openRoute('reference-date')}
        />
      )}
    </View>
  );
}
