import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { changeAppState } from './app-state';
import {
  createServicesWith,
  pressButton,
  readStoredRecord,
  renderApp,
  renderCalculator,
  typeText,
} from './render-app';

const SAVE_ERROR = "Couldn't save; try again";

test.each([
  ['after the debounce', () => act(() => jest.advanceTimersByTimeAsync(500))],
  ['when the app leaves the foreground', () => changeAppState('background')],
  ['when the calculator is left', () => pressButton('Back')],
])('an edit is written %s', async (_name, triggerWrite) => {
  const { storage } = await renderCalculator({});
  typeText('birthDate', '19900501');
  await triggerWrite();
  expect(readStoredRecord(storage).profile.birthDate).toBe('1990-05-01');
});

async function failSave() {
  const { storage } = await renderCalculator({});
  storage.faults.rejectsWrites = true;
  typeText('birthDate', '19900501');
  await pressButton('Back');
  return storage;
}

test('a failed save is reported while the edit stays in memory', async () => {
  await failSave();
  expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
  expect(screen.getByTestId('profile-total')).toHaveTextContent('19');
});

test('Retry completes a failed save', async () => {
  const storage = await failSave();
  storage.faults.rejectsWrites = false;
  await pressButton('Retry');
  expect(readStoredRecord(storage).profile.birthDate).toBe('1990-05-01');
  expect(screen.queryByText(SAVE_ERROR)).toBeNull();
});

test('unreadable storage shows an error whose Retry loads the profiles', async () => {
  const services = createServicesWith([{}]);
  services.storage.faults.rejectsReads = true;
  await renderApp(services);
  expect(screen.getByText("Couldn't load your profiles")).toBeOnTheScreen();
  services.storage.faults.rejectsReads = false;
  await pressButton('Retry');
  expect(screen.getByTestId('profile-card')).toBeOnTheScreen();
});

test('a sole damaged record is reported instead of the empty state', async () => {
  const services = createServicesWith([{}]);
  services.storage.entries.set('profile:p1', '{');
  await renderApp(services);
  expect(screen.getByText(/1 profile could not be read/)).toBeOnTheScreen();
  expect(screen.queryByText('No profiles yet')).toBeNull();
});

test('damaged settings do not look like a fresh install', async () => {
  const services = createServicesWith([{}]);
  services.storage.entries.set('settings', '{');
  await renderApp(services);
  expect(screen.getByTestId('profile-card')).toBeOnTheScreen();
});
