import { useEffect, useEffectEvent, useState } from 'react';

import { type Day, parseDateInput } from '@/shared/calendar';

export type DateDraftOptions = {
  value: Day | null;
  /** Called when the day that the text denotes changes. Null means that it denotes none. */
  onChange(day: Day | null): void;
  today: Day;
  isBirthDate: boolean;
  /** Text to show on mount if `value` is null. */
  initialText?: string;
  /** Receives the text that denotes no day, or an empty string, so that the parent can restore it. */
  onUnparsedTextChange?(text: string): void;
};

type DateDraft = { text: string; changeText(text: string): void; finishEditing(): void };

/** Holds a date field's text and keeps `value` equal to the day that the text denotes. */
export function useDateDraft({
  value,
  onChange,
  today,
  isBirthDate,
  initialText = '',
  onUnparsedTextChange,
}: DateDraftOptions): DateDraft {
  const [draft, setDraft] = useState({ text: value ?? initialText, day: value });
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    // Another field bound to the same entry changed it.
    if (value !== draft.day) setDraft({ text: value ?? '', day: value });
  }

  function applyText(text: string, isFinal: boolean): void {
    const input = parseDateInput(text, { today, isBirthDate, isFinal });
    const day = input.status === 'valid' ? input.day : null;
    setDraft({ text: isFinal && day !== null ? day : text, day });
    onUnparsedTextChange?.(day === null ? text : '');
    if (day !== draft.day) onChange(day);
  }

  const finishEditing = (): void => applyText(draft.text, true);

  // A field that unmounts while focused gets no blur event, which would drop a two-digit year.
  const handleUnmount = useEffectEvent(finishEditing);
  useEffect(() => {
    return () => handleUnmount();
  }, []);

  return { text: draft.text, changeText: (text) => applyText(text, false), finishEditing };
}
