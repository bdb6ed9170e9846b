import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import formatOneSample from '../fixtures/format-1.json';
import { createTestServices } from '../support/test-services';
import { createServicesWith, pressButton, pressTestId, renderApp } from './render-app';

test('a deep link on a fresh install shows the notice first', async () => {
  await renderApp(createTestServices(), '/rules');
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

describe.each([
  ['the notice', () => renderApp()],
  ['About', () => renderApp(createServicesWith([]), '/about')],
])('%s', (_name, renderPage) => {
  test.each([
    /not legal advice/,
    /not affiliated/,
    /Each announcement decides/,
    /Nothing leaves this device/,
  ])('states %s', async (statement) => {
    await renderPage();
    expect(screen.getByText(statement)).toBeOnTheScreen();
  });
});

test('the language chosen in About survives a restart', async () => {
  const services = createServicesWith([]);
  await renderApp(services, '/about');
  await pressTestId('choice-ko');
  screen.unmount();
  await renderApp(services);
  expect(screen.getByText('아직 프로필이 없어요')).toBeOnTheScreen();
});

test('the settings in the frozen sample of format 1 are applied', async () => {
  await renderApp(createTestServices({ settings: JSON.stringify(formatOneSample.settings) }));
  expect(screen.getByText('아직 프로필이 없어요')).toBeOnTheScreen();
});

test('the menu leads to the rules and their version', async () => {
  await renderApp(createServicesWith([]));
  await pressButton('Menu');
  await pressButton('Rules and sources');
  expect(screen.getByText('Rules version: November 24, 2026')).toBeOnTheScreen();
});

test.each(['/nowhere', '/profile/deleted/home'])('%s leads back to Profiles', async (url) => {
  await renderApp(createServicesWith([{}]), url);
  await pressButton('Go to Profiles');
  expect(screen.getByTestId('profile-card')).toBeOnTheScreen();
});
