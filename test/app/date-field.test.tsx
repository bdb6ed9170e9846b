import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { PROFILE_DATE_ERROR_CASES, ROW_DATE_ERROR_CASES } from '../cases/date-errors';
import {
  blurField,
  getFieldError,
  pressButton,
  pressTestId,
  readStoredRecord,
  renderCalculator,
  typeText,
} from './render-app';

const single = { profile: { birthDate: '1990-05-01' } };
const TAB_BY_RESULT_FIELD = {
  homelessPoints: 'home',
  dependentPoints: 'dependents',
  accountPoints: 'account',
};

function expectTabPoints(expected) {
  for (const [field, tab] of Object.entries(TAB_BY_RESULT_FIELD).filter(([name]) => name in expected)) {
    const tabElement = screen.getByTestId(`tab-${tab}`, { includeHiddenElements: true });
    expect(tabElement).toHaveTextContent(new RegExp(`\\D${expected[field]} points$`));
  }
}

test.each(PROFILE_DATE_ERROR_CASES)(
  '$field with error $error shows its message and effect',
  async (testCase) => {
    await renderCalculator(testCase, /account/i.test(testCase.field) ? 'account' : 'home');
    expect(screen.getByTestId(`${testCase.field}-field`)).toHaveTextContent(testCase.message);
    expectTabPoints(testCase.expected);
  },
);

test.each(ROW_DATE_ERROR_CASES)('row: $name', async (testCase) => {
  await renderCalculator(testCase, 'dependent/d1');
  expect(getFieldError(`d1-${testCase.field}`)).toHaveTextContent(testCase.message);
  expectTabPoints(testCase.expected);
});

test('repeats the understood date with the age', async () => {
  await renderCalculator({});
  typeText('birthDate', '1990년 5월 1일');
  expect(screen.getByText('May 1, 1990 · age 36')).toBeOnTheScreen();
});

test('an unfinished date shows its error only after blur', async () => {
  await renderCalculator({});
  typeText('birthDate', '1990-05');
  expect(getFieldError('birthDate')).toBeNull();
  blurField('birthDate');
  expect(getFieldError('birthDate')).toHaveTextContent(/day is missing/);
});

test('an unfinished date stops scoring at once', async () => {
  await renderCalculator(single);
  typeText('birthDate', '1990-05-');
  expect(screen.getByTestId('total')).toHaveTextContent('–');
});

test('a two-digit year is applied on blur', async () => {
  await renderCalculator({});
  typeText('birthDate', '900501');
  blurField('birthDate');
  expect(screen.getByTestId('birthDate')).toHaveDisplayValue('1990-05-01');
  expect(screen.getByTestId('home-points')).toHaveTextContent('14');
});

test('a two-digit year is applied when its sheet closes without a blur', async () => {
  await renderCalculator({ ...single, dependents: [{ relation: 'child' }] }, 'dependent/d1');
  typeText('d1-birthDate', '150301');
  await pressButton('Done');
  expect(screen.getByTestId('total')).toHaveTextContent('24');
});

test('invalid text is still there when its sheet reopens', async () => {
  await renderCalculator({ ...single, dependents: [{ relation: 'child' }] }, 'dependents');
  await pressTestId('edit-person');
  typeText('d1-birthDate', '2015-02-30');
  await pressButton('Done');
  await pressTestId('edit-person');
  expect(screen.getByTestId('d1-birthDate')).toHaveDisplayValue('2015-02-30');
});

test('invalid text is not stored', async () => {
  const { storage } = await renderCalculator(single);
  typeText('birthDate', '1990-02-30');
  await pressButton('Back');
  expect(readStoredRecord(storage).profile.birthDate).toBeNull();
});

test("the Home tab shows a marriage date edited in the spouse's sheet", async () => {
  await renderCalculator({ profile: { ...single.profile, isMarried: true, marriageRegDate: '2018-01-01' } });
  await pressTestId('tab-dependents');
  await pressTestId('edit-person');
  typeText('marriageRegDate', '20190202');
  await pressButton('Done');
  await pressTestId('tab-home');
  expect(screen.getByTestId('marriageRegDate')).toHaveDisplayValue('2019-02-02');
});
