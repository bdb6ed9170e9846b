import { router } from 'expo-router';
import { createContext, type ReactNode, useDeferredValue, useMemo } from 'react';

import { type ProfileEditor, useProfileManager } from '@/features/profiles';
import { scoreProfile, type ScoreResult } from '@/features/score';
import { useToday } from '@/features/today';
import type { Day } from '@/shared/calendar';
import { useRequiredContext } from '@/shared/context';
import type { ProfileRecord } from '@/shared/profile';

type Calculation = ProfileRecord & {
  score: ScoreResult;
  referenceDate: Day;
  /** The date that questions name: `referenceDate`, or null when that is today. */
  questionDate: Day | null;
};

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
  openRoute(route: CalculatorRoute): void;
  /** Text that is not a date is never stored. It is kept here, by field id, while its field is unmounted. */
  getUnparsedText(fieldId: string): string | undefined;
  setUnparsedText(fieldId: string, text: string): void;
};

const CalculationContext = createContext<Calculation | null>(null);
const DeferredCalculationContext = createContext<Calculation | null>(null);
const ActionsContext = createContext<CalculatorActions | null>(null);

function createActions(editor: ProfileEditor, profileId: string): CalculatorActions {
  const unparsedTexts = new Map<string, string>();
  return {
    ...editor,
    openRoute: (route) => router.navigate(`/profile/${profileId}/${route}`),
    getUnparsedText: (fieldId) => unparsedTexts.get(fieldId),
    setUnparsedText: (fieldId, text) => unparsedTexts.set(fieldId, text),
  };
}

export function CalculatorProvider({
  record,
  children,
}: {
  record: ProfileRecord;
  children: ReactNode;
}): ReactNode {
  const manager = useProfileManager();
  const today = useToday();
  const { profile, dependents } = record;
  const profileId = profile.id;
  const actions = useMemo(
    () => createActions(manager.createEditor(profileId), profileId),
    [manager, profileId],
  );

  const referenceDate = profile.referenceDate ?? today;
  const calculation: Calculation = {
    ...record,
    score: scoreProfile(profile, dependents, referenceDate),
    referenceDate,
    questionDate: referenceDate === today ? null : referenceDate,
  };
  const deferredCalculation = useDeferredValue(calculation);
  return (
    <ActionsContext value={actions}>
      <CalculationContext value={calculation}>
        <DeferredCalculationContext value={deferredCalculation}>{children}</DeferredCalculationContext>
      </CalculationContext>
    </ActionsContext>
  );
}

export function useCalculation(): Calculation {
  return useRequiredContext(CalculationContext);
}

/** For read-only explanations, which render right after the edited field and the points have painted. */
export function useDeferredCalculation(): Calculation {
  return useRequiredContext(DeferredCalculationContext);
}

export function useCalculatorActions(): CalculatorActions {
  return useRequiredContext(ActionsContext);
}
