import { createContext, type ReactNode, useContext, useState } from 'react';
import type { TextInput } from 'react-native';

type FieldFocus = {
  registerInput(fieldId: string, input: TextInput | null): void;
  focusField(fieldId: string): void;
};

const FieldFocusContext = createContext<FieldFocus | null>(null);

function createFieldFocus(): FieldFocus {
  const inputs = new Map<string, TextInput | null>();
  return {
    registerInput(fieldId, input) {
      inputs.set(fieldId, input);
    },
    focusField: (fieldId) => inputs.get(fieldId)?.focus(),
  };
}

/** Lets a descendant focus another descendant's date field by its id. */
export function FieldFocusProvider({ children }: { children: ReactNode }): ReactNode {
  const [fieldFocus] = useState(createFieldFocus);
  return <FieldFocusContext value={fieldFocus}>{children}</FieldFocusContext>;
}

/** Returns null outside a FieldFocusProvider. */
export function useFieldFocus(): FieldFocus | null {
  return useContext(FieldFocusContext);
}
