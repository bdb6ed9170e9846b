import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../support/test-services';
import { getFieldError, pressButton, pressTestId, renderApp, setReferenceDate, typeText } from './render-app';

async function createFirstProfile(birthDate, services = createTestServices()) {
  await renderApp(services);
  await pressButton('I understand');
  await pressButton('New profile');
  typeText('birthDate', birthDate);
}

async function addPerson(relation) {
  await pressButton('Add a person');
  await pressButton(relation);
}

test('1. a fresh install shows an empty list after the notice', async () => {
  await renderApp();
  await pressButton('I understand');
  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
});

test('2. the count has not started under 30', async () => {
  await createFirstProfile('20000501');
  expect(screen.getByTestId('home-points')).toHaveTextContent('0');
  expect(screen.getByText('Count starts at age 30 or at marriage registration')).toBeOnTheScreen();
});

test('3. fifteen years without a home score 32', async () => {
  await createFirstProfile('19800101');
  expect(screen.getByTestId('home-points')).toHaveTextContent('32');
});

test('4. a later sale restarts the count', async () => {
  await createFirstProfile('19800101');
  await pressTestId('everOwnedHome-yes');
  typeText('lastDisposalDate', '20240601');
  expect(screen.getByTestId('home-start')).toHaveTextContent('June 2, 2024');
  expect(screen.getByTestId('home-points')).toHaveTextContent('6');
});

test('5. a spouse and six children count as 7 and score 35', async () => {
  await createFirstProfile('19800101');
  await pressTestId('tab-dependents');
  await addPerson('Spouse');
  await pressButton('Done');
  for (const year of [2008, 2010, 2012, 2014, 2016, 2018]) {
    await addPerson('Child');
    typeText(/-birthDate$/, `${year}0301`);
    await pressButton('Done');
  }
  expect(screen.getByTestId('dependent-count')).toHaveTextContent('7');
  expect(screen.getByTestId('dependent-points')).toHaveTextContent('35');
});

test('6. a parent counts after 4 years on the register, not after 2', async () => {
  await createFirstProfile('19800101');
  await pressTestId('tab-dependents');
  await addPerson('Parent');
  await pressTestId('isHouseholdHead-yes');
  await pressTestId('dependent-spouseOwnsHome-no');
  typeText(/-sameRegisterSince$/, '20241020');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Not counted');
  typeText(/-sameRegisterSince$/, '20221020');
  expect(screen.getByTestId('verdict')).toHaveTextContent('Counted');
});

test('7. excess months as a minor are excluded', async () => {
  await createFirstProfile('20000101');
  await pressTestId('tab-account');
  typeText('accountOpenDate', '20050101');
  expect(screen.getByTestId('account-excluded')).toHaveTextContent('12 years');
  expect(screen.getByTestId('account-effective')).toHaveTextContent('9 years 9 months');
  expect(screen.getByTestId('account-base')).toHaveTextContent('11 points');
});

test('8. base points plus the spouse bonus are capped at 17', async () => {
  await createFirstProfile('19800101');
  await pressTestId('tab-account');
  typeText('accountOpenDate', '20120601');
  await pressTestId('isMarried-yes');
  typeText('spouseAccountOpenDate', '20161020');
  expect(screen.getByTestId('account-base')).toHaveTextContent('16 points');
  expect(screen.getByTestId('account-bonus')).toHaveTextContent('3 points');
  expect(screen.getByTestId('account-points')).toHaveTextContent('17');
});

test('9. a later reference date changes the total until Today resets it', async () => {
  await createFirstProfile('19900501');
  await setReferenceDate('20271020');
  expect(screen.getByTestId('total')).toHaveTextContent('21');
  await pressTestId('reference-chip');
  await pressButton('Today');
  expect(screen.getByTestId('total')).toHaveTextContent('19');
});

test('10. the next account point is 2 months after 5 years 10 months', async () => {
  await createFirstProfile('19800101');
  await pressTestId('tab-account');
  typeText('accountOpenDate', '20201220');
  expect(screen.getByTestId('next-point')).toHaveTextContent(/December 20, 2026.*2 months to go/);
});

test('11. two profiles survive a restart, and one can then be deleted', async () => {
  const services = createTestServices();
  await createFirstProfile('19800101', services);
  await pressButton('Back');
  await pressButton('New profile');
  typeText('birthDate', '19900501');
  await pressButton('Back');
  screen.unmount();

  await renderApp(services);
  expect(screen.getAllByTestId('profile-total').map(({ props }) => props.children)).toEqual([37, 19]);
  await pressButton('Actions for My score');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByTestId('profile-card')).toHaveTextContent(/^My score \(2\)/);
});

test('12. a marriage before birth shows an error and is ignored', async () => {
  await createFirstProfile('19900501');
  await pressTestId('isMarried-yes');
  typeText('marriageRegDate', '19850101');
  expect(getFieldError('marriageRegDate')).toHaveTextContent(/before the birth date/);
  expect(screen.getByTestId('home-points')).toHaveTextContent('14');
});
