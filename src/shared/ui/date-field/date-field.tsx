import type { ReactNode, Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

import { countFullYears, type Day, parseDateInput } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';

import type { NoteProps } from '../note';
import { TextField } from '../text-field';
import { AndroidPickerButton } from './android-picker-button';
import { BrowserPickerButton } from './browser-picker-button';
import { describeInputError } from './describe-input-error';
import { IosPickerButton } from './ios-picker-button';
import { type DateDraftOptions, useDateDraft } from './use-date-draft';

const PickerButton = Platform.select({
  ios: IosPickerButton,
  android: AndroidPickerButton,
  default: BrowserPickerButton,
});

type DateFieldProps = Omit<DateDraftOptions, 'isBirthDate'> &
  Pick<TextInputProps, 'autoFocus' | 'selectTextOnFocus'> & {
    label: string;
    hint: string;
    testID: string;
    /** Marks a birth date: the field also shows the age on this day. */
    ageOn?: Day;
    /** A problem with `value` itself. An error in the text takes precedence. */
    valueMessage?: NoteProps | null;
    inputRef?: Ref<TextInput>;
  };

export function DateField({
  label,
  hint,
  testID,
  ageOn,
  valueMessage = null,
  inputRef,
  autoFocus,
  selectTextOnFocus,
  ...draftOptions
}: DateFieldProps): ReactNode {
  const messages = useMessages();
  const { value, today } = draftOptions;
  const isBirthDate = ageOn !== undefined;
  const { text, changeText, finishEditing } = useDateDraft({ ...draftOptions, isBirthDate });

  function describeDay(day: Day): string {
    return ageOn !== undefined && day <= ageOn
      ? messages.dateField.describeBirthDate(day, countFullYears(day, ageOn))
      : messages.formats.formatDay(day);
  }

  function getMessage(isFocused: boolean): NoteProps | null {
    const input = parseDateInput(text, { today, isBirthDate, isFinal: !isFocused });
    if (input.status === 'invalid') return { kind: 'error', text: describeInputError(input.error, messages) };
    if (input.status === 'valid') return valueMessage ?? { kind: 'success', text: describeDay(input.day) };
    return isFocused ? null : valueMessage;
  }

  return (
    <TextField
      label={label}
      hint={hint}
      testID={testID}
      inputRef={inputRef}
      autoFocus={autoFocus}
      selectTextOnFocus={selectTextOnFocus}
      keyboardType="number-pad"
      placeholder={messages.dateField.placeholder}
      value={text}
      onChangeText={changeText}
      onBlur={finishEditing}
      getMessage={getMessage}
      accessory={
        <PickerButton
          label={messages.dateField.describePicker(label)}
          value={value}
          today={today}
          onPick={changeText}
        />
      }
    />
  );
}
