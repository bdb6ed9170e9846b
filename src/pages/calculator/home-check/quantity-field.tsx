import type { ReactNode } from 'react';

import type { QuantityInput } from '@/features/home-check';
import { useMessages } from '@/shared/i18n';
import { type NoteProps, TextField } from '@/shared/ui';

type QuantityFieldProps = {
  label: string;
  hint: string;
  testID: string;
  value: string;
  onChangeText(text: string): void;
  /** The parse result of `value`. */
  input: QuantityInput;
  formatQuantity(quantity: number): string;
};

export function QuantityField({ input, formatQuantity, ...textFieldProps }: QuantityFieldProps): ReactNode {
  const { homeCheck } = useMessages();

  function getMessage(isFocused: boolean): NoteProps | null {
    if (input.value !== null) return { kind: 'success', text: formatQuantity(input.value) };
    if (input.error === null || isFocused) return null;
    return { kind: 'error', text: homeCheck.inputErrors[input.error] };
  }

  return <TextField {...textFieldProps} keyboardType="decimal-pad" getMessage={getMessage} />;
}
