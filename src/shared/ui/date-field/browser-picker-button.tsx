import { type CSSProperties, type ReactNode, useRef } from 'react';

import { isDay, MAX_DAY, MIN_DAY } from '@/shared/calendar';

import { IconButton } from '../button';
import type { PickerProps } from './picker-props';

/** The input only anchors the browser's calendar popup. */
const ANCHOR_STYLE: CSSProperties = { position: 'absolute', left: 0, bottom: 0, visibility: 'hidden' };

export function BrowserPickerButton({ label, value, onPick }: PickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <IconButton label={label} icon="calendar" onPress={() => inputRef.current?.showPicker()} />
      <input
        ref={inputRef}
        type="date"
        min={MIN_DAY}
        max={MAX_DAY}
        value={value ?? ''}
        onChange={({ target }) => {
          if (isDay(target.value)) onPick(target.value);
        }}
        style={ANCHOR_STYLE}
      />
    </>
  );
}
