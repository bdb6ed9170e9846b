import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';

import { type Day, getLocalDay } from '@/shared/calendar';
import { useMessages } from '@/shared/i18n';

import { Button, IconButton } from '../button';
import { Sheet } from '../sheet';
import { getNativePickerOptions, type PickerProps } from './picker-props';

/** The iOS picker is an inline view that reports every wheel movement, so a sheet confirms the choice. */
export function IosPickerButton({ label, value, today, onPick }: PickerProps): ReactNode {
  const { common } = useMessages();
  const [selectedDay, setSelectedDay] = useState<Day | null>(null);
  const closePicker = (): void => setSelectedDay(null);

  function confirmDay(day: Day): void {
    closePicker();
    onPick(day);
  }

  return (
    <>
      <IconButton label={label} icon="calendar" onPress={() => setSelectedDay(value ?? today)} />
      {selectedDay !== null && (
        <Modal transparent animationType="fade" onRequestClose={closePicker}>
          <Sheet
            title={label}
            onClose={closePicker}
            footer={<Button label={common.done} onPress={() => confirmDay(selectedDay)} />}
          >
            <DateTimePicker
              {...getNativePickerOptions(selectedDay)}
              testID="ios-date-picker"
              display="spinner"
              locale={common.locale}
              onValueChange={(_event, instant) => setSelectedDay(getLocalDay(instant))}
              style={styles.picker}
            />
          </Sheet>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
