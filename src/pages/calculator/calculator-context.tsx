import { router } from 'expo-router';
import { createContext, type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import {
  type Calculation,
  findRecord,
  getCalculation,
  type ProfileEditor,
  useProfileManager,
} from '@/features/profiles';
import { useToday } from '@/features/today';
import { useRequiredContext } from '@/shared/context';

type CalculatorRoute =
  | 'home'
  | 'reference-date'
  | 'home-check'
  | 'sale-preview'
  | 'add-dependent'
  | 'spouse'
  | `dependent/${string}`;

/** Stable for the life of the calculator, so its consumers do not re-render on edits. */
type CalculatorActions = ProfileEditor & {
  profileId: string;
  openRoute(route: CalculatorRoute): void;
  /** Text that is not a date is never stored. It is kept here, by field id, while its field is unmounted. */
  getUnparsedText(fieldId: string): string | undefined;
  setUnparsedText(fieldId: string, text: string): void;
};

const ActionsContext = createContext<CalculatorActions | null>(null);

function createActions(editor: ProfileEditor, profileId: string): CalculatorActions {
  const unparsedTexts = new Map<string, string>();
  return {
    ...editor,
    profileId,
    openRoute: (route) => router.navigate(`/profile/${profileId}/${route}`),
    getUnparsedText: (fieldId) => unparsedTexts.get(fieldId),
    setUnparsedText: (fieldId, text) => unparsedTexts.set(fieldId, text),
  };
}

export function CalculatorProvider({
  profileId,
  children,
}: {
  profileId: string;
  children: ReactNode;
}): ReactNode {
  const manager = useProfileManager();
  const actions = useMemo(
    () => createActions(manager.createEditor(profileId), profileId),
    [manager, profileId],
  );
  return <ActionsContext value={actions}>{children}</ActionsContext>;
}

export function useCalculatorActions(): CalculatorActions {
  return useRequiredContext(ActionsContext);
}

/** Re-renders only when the selected value changes. `select` must not return a newly created object. */
export function useCalculation<Value>(select: (calculation: Calculation) => Value): Value {
  const { profileId } = useCalculatorActions();
  const today = useToday();
  return useStore(useProfileManager().state, (state) => {
    const record = findRecord(state, profileId);
    if (record === undefined) throw new Error(`useCalculation: no record has profileId "${profileId}"`);
    return select(getCalculation(record, today));
  });
}
