import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createRecord } from '../support/households';
import {
  pressButton,
  pressTestId,
  readStoredRecord,
  renderCalculator,
  setReferenceDate,
  typeText,
} from './render-app';

const family = {
  profile: {
    birthDate: '1980-01-01',
    isMarried: true,
    marriageRegDate: '2012-05-05',
    everOwnedHome: true,
    lastDisposalDate: '2020-06-01',
    accountOpenDate: '2016-09-01',
  },
  dependents: [{ relation: 'child', birthDate: '2014-01-01' }],
};

test('moving the date before every entry and back changes no entry', async () => {
  const { storage } = await renderCalculator(family);
  await setReferenceDate('19750101');
  expect(screen.getByTestId('total')).toHaveTextContent('5');
  await pressTestId('reference-chip');
  await pressButton('Today');
  expect(screen.getByTestId('total')).toHaveTextContent('41');
  await pressButton('Back');
  const { profile, dependents } = createRecord(family);
  expect(readStoredRecord(storage)).toEqual({
    version: 1,
    profile: { ...profile, cachedTotal: 41, updatedAt: expect.any(String) },
    dependents,
  });
});

test('an unfinished date leaves the previous one in force', async () => {
  await renderCalculator({ profile: { ...family.profile, referenceDate: '2027-10-20' } }, 'reference-date');
  typeText('referenceDate', '2027-10-2');
  typeText('referenceDate', '2027-10-');
  await pressButton('Done');
  expect(screen.getByTestId('reference-chip')).toHaveTextContent(/October 20, 2027/);
});

test('questions name a reference date other than today', async () => {
  await renderCalculator(family);
  await setReferenceDate('20271020');
  expect(screen.getByText('Do you own a home that counts, as of October 20, 2027?')).toBeOnTheScreen();
});

test('the list marks a profile that is not on today', async () => {
  await renderCalculator(family);
  await setReferenceDate('20251020');
  await pressButton('Back');
  expect(screen.getByTestId('profile-card')).toHaveTextContent(/As of a past date.*October 20, 2025/);
});

test('a date after the reference date links to the reference date sheet', async () => {
  await renderCalculator(family);
  typeText('lastDisposalDate', '20270101');
  await pressButton('Change the reference date');
  expect(screen.getByTestId('referenceDate')).toHaveDisplayValue('2026-10-20');
});
