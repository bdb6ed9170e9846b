import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppRoot, startApp } from '@/pages/root';

import { createRecord, createStorageEntries } from '../support/households';
import { createTestServices } from '../support/test-services';

/** Returns services whose storage holds `households` and whose clock reads 2026-10-20. */
export function createServicesWith(households) {
  return createTestServices(createStorageEntries(households.map(createRecord)));
}

function flushPromises() {
  return act(async () => {});
}

export async function renderApp(services = createTestServices(), initialUrl = '/') {
  const startup = startApp(services);
  const wrapper = ({ children }) => <AppRoot startup={startup}>{children}</AppRoot>;
  const { getPathname } = renderRouter('./src/app', { wrapper, initialUrl });
  await flushPromises();
  return { ...services, getPathname };
}

export function renderCalculator(household, route = 'home') {
  return renderApp(createServicesWith([household]), `/profile/p1/${route}`);
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

export async function pressTestId(testId) {
  fireEvent.press(screen.getByTestId(testId));
  await flushPromises();
}

/** Replaces the field's text and leaves it focused. */
export function typeText(testId, text) {
  const input = screen.getByTestId(testId);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
}

export function blurField(testId) {
  fireEvent(screen.getByTestId(testId), 'blur');
}

export function getFieldError(testId) {
  return within(screen.getByTestId(`${testId}-field`)).queryByRole('alert');
}

export async function setReferenceDate(text) {
  await pressTestId('reference-chip');
  typeText('referenceDate', text);
  await pressButton('Done');
}

export function readStoredRecord(storage, profileId = 'p1') {
  return JSON.parse(storage.entries.get(`profile:${profileId}`));
}
