import { type ReactNode, useRef, useState } from 'react';

import { useToday } from '@/features/today';
import type { Day } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';
import { Button, ButtonPair, DateField, goBack, Sheet } from '@/shared/ui';

import { useCalculation, useCalculatorActions } from './calculator-context';

export function ReferenceDateSheet(): ReactNode {
  const { common, calculator } = useMessages();
  const storedReferenceDate = useCalculation((state) => state.profile.referenceDate);
  const referenceDate = useCalculation((state) => state.referenceDate);
  const { updateProfile } = useCalculatorActions();
  const today = useToday();
  const [previousReferenceDate] = useState(storedReferenceDate);
  const [typedDay, setTypedDay] = useState<Day | null>(referenceDate);
  const hasResetRef = useRef(false);

  function changeDay(day: Day | null): void {
    // The field commits a two-digit year on blur, which can arrive after the reset.
    if (hasResetRef.current) return;
    setTypedDay(day);
    updateProfile({ referenceDate: day ?? previousReferenceDate });
  }

  function resetToToday(): void {
    hasResetRef.current = true;
    updateProfile({ referenceDate: null });
    goBack();
  }

  return (
    <Sheet
      title={calculator.reference.change}
      footer={
        <ButtonPair
          secondary={<Button variant="secondary" label={common.today} onPress={resetToToday} />}
          primary={<Button label={common.done} onPress={goBack} />}
        />
      }
    >
      <DateField
        testID="referenceDate"
        label={calculator.reference.title}
        hint={calculator.reference.hint}
        autoFocus
        selectTextOnFocus
        today={today}
        value={typedDay}
        onChange={changeDay}
      />
    </Sheet>
  );
}
