import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function changeAppState(appState) {
  return act(async () => listeners.forEach((listener) => listener(appState)));
}
