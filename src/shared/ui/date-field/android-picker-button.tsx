import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';

import { getLocalDay } from '@/shared/calendar';

import { IconButton } from '../button';
import { getNativePickerOptions, type PickerProps } from './picker-props';

export function AndroidPickerButton({ label, value, today, onPick }: PickerProps): ReactNode {
  function openPicker(): void {
    DateTimePickerAndroid.open({
      ...getNativePickerOptions(value ?? today),
      onValueChange: (_event, instant) => onPick(getLocalDay(instant)),
    });
  }

  return <IconButton label={label} icon="calendar" onPress={openPicker} />;
}
