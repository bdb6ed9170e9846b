import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderCalculator } from '../render-app';

async function openPicker() {
  await renderCalculator({ profile: { birthDate: '1990-05-01' } });
  await pressButton('Birth date: open the calendar');
  return screen.getByTestId('ios-date-picker');
}

function selectInstant(picker, localTime) {
  fireEvent(picker, 'change', { nativeEvent: { timestamp: new Date(localTime).getTime(), utcOffset: 0 } });
}

test('opens at local noon of the current value', async () => {
  const picker = await openPicker();
  expect(new Date(picker.props.date)).toEqual(new Date('1990-05-01T12:00:00'));
});

// Seoul's UTC offset differed from today's on the first two days.
test.each(['1958-06-15', '1988-05-08', '1996-02-29'])('Done applies %s', async (day) => {
  selectInstant(await openPicker(), `${day}T12:00:00`);
  await pressButton('Done');
  expect(screen.getByTestId('birthDate')).toHaveDisplayValue(day);
});

test('Close keeps the current value', async () => {
  selectInstant(await openPicker(), '1980-01-01T12:00:00');
  await pressButton('Close');
  expect(screen.getByTestId('birthDate')).toHaveDisplayValue('1990-05-01');
});
