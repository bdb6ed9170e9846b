import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton, pressTestId, readStoredRecord, renderCalculator, typeText } from './render-app';

const single = { birthDate: '1990-05-01' };
const owner = { profile: { ...single, ownsHomeNow: true } };
const countedParent = {
  relation: 'parent',
  birthDate: '1955-01-01',
  sameRegisterSince: '2015-01-01',
  spouseOwnsHome: false,
};

test('the reason lists each date with its outcome', async () => {
  const profile = {
    ...single,
    isMarried: true,
    marriageRegDate: '2022-05-05',
    spouseEverOwnedHome: true,
    spouseLastDisposalDate: '2025-11-10',
  };
  await renderCalculator({ profile });
  expect(screen.getByTestId('candidate-turned30')).toHaveTextContent(/May 1, 2020.*restarted the count/);
  expect(screen.getByTestId('candidate-marriage')).toHaveTextContent(/May 5, 2022.*already 30/);
  expect(screen.getByTestId('candidate-spouseSale')).toHaveTextContent(/November 11, 2025Start.*Annex 1/);
});

test('the next point names the day of 32', async () => {
  await renderCalculator({ profile: single });
  expect(screen.getByTestId('next-point')).toHaveTextContent(/16 points on May 1, 2027.*32 on May 1, 2035/);
});

test('the disputed day gives both figures', async () => {
  await renderCalculator({ profile: { ...single, everOwnedHome: true, lastDisposalDate: '2024-10-20' } });
  expect(screen.getByText(/gives 4 points.*gives 6/)).toBeOnTheScreen();
});

test('a missing marriage date under 30 is shown as a needed date', async () => {
  await renderCalculator({ profile: { birthDate: '2000-05-01', isMarried: true } });
  expect(screen.getByRole('button', { name: 'Enter marriage registration date' })).toBeOnTheScreen();
});

test('a planned marriage under 30 is shown as an earlier start', async () => {
  await renderCalculator({
    profile: { birthDate: '2000-05-01', isMarried: true, marriageRegDate: '2027-03-01' },
  });
  expect(screen.getByText(/starts sooner, on March 1, 2027/)).toBeOnTheScreen();
});

test.each([
  ['19661020', '14'],
  ['19661021', '0'],
])('an owning parent born on %s leaves %s points', async (birthDate, expected) => {
  await renderCalculator({ profile: single });
  await pressTestId('ascendantOwnsHome-yes');
  typeText(/-birthDate$/, birthDate);
  expect(screen.getByTestId('home-points')).toHaveTextContent(expected);
});

test('choosing an existing parent as the owner stops counting that parent', async () => {
  await renderCalculator({ profile: { ...single, isHouseholdHead: true }, dependents: [countedParent] });
  await pressTestId('ascendantOwnsHome-yes');
  await pressButton('Parent · born January 1, 1955');
  await pressTestId('tab-dependents');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Not counted');
});

test("confirming that an owner is a counted parent's spouse stops counting that parent", async () => {
  await renderCalculator({ profile: { ...single, isHouseholdHead: true }, dependents: [countedParent] });
  await pressTestId('ascendantOwnsHome-yes');
  await pressButton('They are a couple');
  expect(screen.getByTestId('tab-dependents')).toHaveTextContent('Dependents5 points');
});

test('answering yes and then no about parents leaves no row', async () => {
  const { storage } = await renderCalculator({ profile: single });
  await pressTestId('ascendantOwnsHome-yes');
  await pressTestId('ascendantOwnsHome-no');
  await pressButton('Back');
  expect(readStoredRecord(storage).dependents).toEqual([]);
});

test("answering no about parents keeps a row's other entries", async () => {
  const { storage } = await renderCalculator({
    profile: single,
    dependents: [{ ...countedParent, ownsHome: true }],
  });
  await pressTestId('ascendantOwnsHome-no');
  await pressButton('Back');
  expect(readStoredRecord(storage).dependents).toMatchObject([{ ...countedParent, ownsHome: false }]);
});

test("an owning child's row answers the question about descendants", async () => {
  await renderCalculator({ profile: single, dependents: [{ relation: 'child', ownsHome: true }] });
  expect(screen.getByTestId('relativeOwnsHomeNow-yes')).toBeChecked();
});

test("an owner's card previews a planned sale", async () => {
  await renderCalculator(owner);
  await pressButton('Preview a planned sale');
  typeText('plannedSaleDate', '20270331');
  expect(screen.getByTestId('home-start')).toHaveTextContent('April 1, 2027');
  expect(screen.getByTestId('preview-points')).toHaveTextContent('2');
});

async function checkVilla(price) {
  for (const testId of ['choice-nonApartment', 'isOnlyHome-yes', 'isCapitalArea-yes'])
    await pressTestId(testId);
  typeText('area', '85');
  typeText('price', price);
}

test.each([
  ['50000', /does not count.*Article 53, no. 9.*answer No/],
  ['50001', /home counts.*Article 53, no. 9.*answer Yes/],
])('the home check judges a villa priced at %s', async (price, expected) => {
  await renderCalculator(owner, 'home-check');
  await checkVilla(price);
  expect(screen.getByTestId('home-verdict')).toHaveTextContent(expected);
});

test('the home check stores nothing', async () => {
  const { storage } = await renderCalculator(owner, 'home-check');
  const entriesBefore = new Map(storage.entries);
  await checkVilla('50000');
  await pressButton('Done');
  await pressButton('Back');
  expect(storage.entries).toEqual(entriesBefore);
});
