import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { changeAppState } from './app-state';
import { createServicesWith, getFieldError, pressButton, renderApp, typeText } from './render-app';

const household = { profile: { name: '집', birthDate: '1996-10-21' } };

async function renameProfile(currentName, text) {
  await pressButton(`Actions for ${currentName}`);
  await pressButton('Rename');
  typeText('profile-name', text);
  await pressButton('Save');
}

test('a long press leads to a duplicate with a numbered name', async () => {
  await renderApp(createServicesWith([household]));
  fireEvent(screen.getByTestId('profile-card'), 'longPress');
  await pressButton('Duplicate');
  expect(screen.getByText('집 (2)')).toBeOnTheScreen();
});

test('a name is shown as plain text', async () => {
  await renderApp(createServicesWith([household]));
  await renameProfile('집', '**우리** <b>집</b> 🏡');
  expect(screen.getByText('**우리** <b>집</b> 🏡')).toBeOnTheScreen();
});

test('a name over the limit is refused and stays in the field', async () => {
  await renderApp(createServicesWith([household]));
  await renameProfile('집', '가'.repeat(41));
  expect(getFieldError('profile-name')).toHaveTextContent(/up to 40 characters/);
  expect(screen.getByTestId('profile-name')).toHaveDisplayValue('가'.repeat(41));
});

test('cancelling a deletion keeps the profile', async () => {
  await renderApp(createServicesWith([household]));
  await pressButton('Actions for 집');
  await pressButton('Delete');
  await pressButton('Cancel');
  expect(screen.getByTestId('profile-card')).toBeOnTheScreen();
});

test('the 201st profile is refused with the limit', async () => {
  await renderApp(
    createServicesWith(Array.from({ length: 200 }, (_, index) => ({ profile: { id: `p${index}` } }))),
  );
  await pressButton('New profile');
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 200 profiles/);
});

test('a list left open past midnight on a 30th birthday shows the new total', async () => {
  const services = createServicesWith([household]);
  services.clock.setTime('2026-10-20T23:59:59');
  await renderApp(services);
  expect(screen.getByTestId('profile-total')).toHaveTextContent('5');
  services.clock.setTime('2026-10-21T00:00:00');
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByTestId('profile-total')).toHaveTextContent('7');
});

test('returning to the app on a later day shows the new total', async () => {
  const { clock } = await renderApp(createServicesWith([household]));
  clock.setTime('2027-10-21T08:00:00');
  await changeAppState('active');
  expect(screen.getByTestId('profile-total')).toHaveTextContent('9');
});
