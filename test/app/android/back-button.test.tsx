import { beforeEach, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { createServicesWith, pressButton, pressTestId, renderApp, renderCalculator } from '../render-app';

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

beforeEach(() => {
  exitApp.mockClear();
});

function pressSystemBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('closes a sheet before leaving the calculator', async () => {
  const { getPathname } = await renderCalculator({});
  await pressTestId('reference-chip');
  await pressSystemBack();
  expect(getPathname()).toBe('/profile/p1/home');
});

test('returns to Profiles from a later tab', async () => {
  const { getPathname } = await renderApp(createServicesWith([{}]));
  await pressTestId('profile-card');
  await pressTestId('tab-account');
  await pressSystemBack();
  expect(getPathname()).toBe('/');
  expect(exitApp).not.toHaveBeenCalled();
});

test('returns from the rules to the tab that opened them', async () => {
  const { getPathname } = await renderCalculator({});
  await pressTestId('tab-account');
  await pressButton('Menu');
  await pressButton('Rules and sources');
  await pressSystemBack();
  expect(getPathname()).toBe('/profile/p1/account');
});

test('leaves the app from Profiles instead of returning to the notice', async () => {
  await renderApp();
  await pressButton('I understand');
  await pressSystemBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
