import { type Day, getLocalNoon, MAX_DAY, MIN_DAY } from '@/shared/calendar';

export type PickerProps = { label: string; value: Day | null; today: Day; onPick(day: Day): void };

/** Both bounds are required: on Android, `maximumDate` alone blocks days before 1970. */
export function getNativePickerOptions(day: Day): {
  mode: 'date';
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
} {
  return {
    mode: 'date',
    value: getLocalNoon(day),
    minimumDate: getLocalNoon(MIN_DAY),
    maximumDate: getLocalNoon(MAX_DAY),
  };
}
