import { expect, test } from '@jest/globals';
import nativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { screen } from '@testing-library/react-native';

import { pressButton, renderCalculator } from '../render-app';

async function openPicker(nativeResult) {
  nativeDatePicker.open.mockResolvedValue(nativeResult);
  await renderCalculator({ profile: { birthDate: '1990-05-01' } });
  await pressButton('Birth date: open the calendar');
}

const getNoonTimestamp = (day) => new Date(`${day}T12:00:00`).getTime();

test('opens at local noon of the current value, with a minimum before 1970', async () => {
  await openPicker({ action: 'dismissedAction' });
  expect(nativeDatePicker.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      value: getNoonTimestamp('1990-05-01'),
      minimumDate: getNoonTimestamp('1900-01-01'),
    }),
  );
});

test.each(['1958-06-15', '1988-05-08', '1996-02-29'])('applies %s', async (day) => {
  await openPicker({ action: 'dateSetAction', timestamp: getNoonTimestamp(day), utcOffset: 0 });
  expect(screen.getByTestId('birthDate')).toHaveDisplayValue(day);
});

test('dismissal keeps the current value', async () => {
  await openPicker({ action: 'dismissedAction' });
  expect(screen.getByTestId('birthDate')).toHaveDisplayValue('1990-05-01');
});
