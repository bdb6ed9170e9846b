import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { pressButton, pressTestId, renderCalculator, typeText } from './render-app';

const profile = { birthDate: '1970-05-01' };
const child = { relation: 'child', birthDate: '2015-01-01' };

test('the empty state gives the base points', async () => {
  await renderCalculator({ profile }, 'dependents');
  expect(screen.getByText('No dependents — 5 points')).toBeOnTheScreen();
});

test.each([
  [5, /Depends on household change/],
  [6, /Maximum reached/],
])('the next point with %i dependents', async (count, expected) => {
  await renderCalculator({ profile, dependents: Array(count).fill(child) }, 'dependents');
  expect(screen.getByTestId('next-point')).toHaveTextContent(expected);
});

test("a parent's open questions can be answered in the list", async () => {
  await renderCalculator(
    { profile, dependents: [{ relation: 'parent', sameRegisterSince: '2015-01-01' }] },
    'dependents',
  );
  await pressTestId('isHouseholdHead-yes');
  await pressTestId('dependent-spouseOwnsHome-no');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Counted');
});

test('a row that lacks only time names the day it will count', async () => {
  const parent = { relation: 'parent', sameRegisterSince: '2024-10-20', spouseOwnsHome: false };
  await renderCalculator(
    { profile: { ...profile, isHouseholdHead: true }, dependents: [parent] },
    'dependents',
  );
  expect(screen.getByText('Will count from October 20, 2027.')).toBeOnTheScreen();
});

test('a child is asked for a register date only from age 30', async () => {
  await renderCalculator({ profile, dependents: [child] }, 'dependent/d1');
  expect(screen.queryByTestId('d1-sameRegisterSince')).toBeNull();
  typeText('d1-birthDate', '19961020');
  expect(screen.getByTestId('d1-sameRegisterSince')).toBeOnTheScreen();
  expect(screen.getByTestId('verdict')).toHaveTextContent('Not counted — date missing');
});

test('a child who lives elsewhere is not counted', async () => {
  await renderCalculator({ profile, dependents: [child] }, 'dependent/d1');
  await pressTestId('choice-livesElsewhere');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Not counted');
});

test('changing the relation drops an exclusion that no longer applies', async () => {
  await renderCalculator(
    { profile, dependents: [{ ...child, relation: 'parent', exclusion: 'careFacility' }] },
    'dependent/d1',
  );
  await pressButton('Change the relation');
  await pressTestId('choice-child');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Counted');
});

test('an owning row states its effect on the home points', async () => {
  await renderCalculator({ profile, dependents: [{ ...child, ownsHome: true }] }, 'dependents');
  expect(screen.getByTestId('person-card')).toHaveTextContent(/makes your home points 0/);
});

async function deleteOnlyPerson() {
  await pressTestId('edit-person');
  await pressButton('Delete');
  await pressButton('Delete');
}

test('deleting a row returns to the list without it', async () => {
  await renderCalculator({ profile, dependents: [child] }, 'dependents');
  await deleteOnlyPerson();
  expect(screen.getByTestId('dependent-count')).toHaveTextContent('0');
});

test('deleting the spouse answers no to married on the Home tab', async () => {
  await renderCalculator({ profile: { ...profile, isMarried: true } }, 'dependents');
  await deleteOnlyPerson();
  await pressTestId('tab-home');
  expect(screen.getByTestId('isMarried-no')).toBeChecked();
});

test('a second spouse is not offered', async () => {
  await renderCalculator({ profile: { ...profile, isMarried: true } }, 'add-dependent');
  expect(screen.getByRole('button', { name: 'Child' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Spouse' })).toBeNull();
});

test('the 31st row is refused with the limit', async () => {
  await renderCalculator({ profile, dependents: Array(30).fill(child) }, 'add-dependent');
  await pressButton('Child');
  expect(screen.getByRole('alert')).toHaveTextContent(/up to 30 people/);
});
