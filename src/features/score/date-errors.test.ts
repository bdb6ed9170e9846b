import { expect, test } from '@jest/globals';

import { PROFILE_DATE_ERROR_CASES, ROW_DATE_ERROR_CASES } from '../../../test/cases/date-errors';
import { scoreHousehold } from '../../../test/support/score-household';

test.each(PROFILE_DATE_ERROR_CASES)('$field with error $error has its stated effect', (testCase) => {
  expect(scoreHousehold(testCase)).toMatchObject({
    ...testCase.expected,
    dateErrors: { [testCase.field]: testCase.error },
  });
});

test.each(ROW_DATE_ERROR_CASES)('row: $name', (testCase) => {
  expect(scoreHousehold(testCase)).toMatchObject({
    ...testCase.expected,
    dependents: { rows: [{ dateErrors: { [testCase.field]: testCase.error } }] },
  });
});

test('dates behind questions answered no have no errors', () => {
  const profile = {
    birthDate: '1990-05-01',
    marriageRegDate: '1950-01-01',
    firstMarriageRegDate: '1950-01-01',
    lastDisposalDate: '2050-01-01',
    spouseLastDisposalDate: '2050-01-01',
    spouseAccountOpenDate: '2050-01-01',
  };
  expect(Object.values(scoreHousehold({ profile }).dateErrors).filter(Boolean)).toEqual([]);
});
