import { expect, test } from '@jest/globals';

import { EXCLUSIONS } from '@/shared/profile';

import { scoreHousehold } from '../../../../test/support/score-household';

const parent = { relation: 'parent', sameRegisterSince: '2020-01-01', spouseOwnsHome: false };
const adultChild = { relation: 'child', birthDate: '1990-01-01' };

function assessRow(dependent, profile = {}) {
  const household = {
    profile: { birthDate: '1965-01-01', isHouseholdHead: true, ...profile },
    dependents: [dependent],
  };
  return scoreHousehold(household, '2027-01-07').dependents.rows[0];
}

test.each(EXCLUSIONS)('exclusion %s rejects an otherwise eligible parent', (exclusion) => {
  expect(assessRow({ ...parent, exclusion }).verdict).toEqual({ status: 'notCounted', reason: exclusion });
});

test.each([
  ['registerDateMissing', { ...parent, sameRegisterSince: null }, {}],
  ['registerDateMissing', adultChild, {}],
  ['birthDateMissing', { relation: 'child' }, {}],
  ['householdHeadUnanswered', parent, { isHouseholdHead: null }],
  ['spouseHomeUnanswered', { ...parent, spouseOwnsHome: null }, {}],
  ['notHouseholdHead', parent, { isHouseholdHead: false }],
  ['applicantNotMarried', { ...parent, relation: 'spouseGrandparent' }, {}],
  ['parentAlive', { relation: 'grandchild', birthDate: '2020-01-01' }, {}],
])('gives reason %s for row %j', (reason, dependent, profile) => {
  expect(assessRow(dependent, profile).verdict.reason).toBe(reason);
});

test.each([
  ['a parent after 3 years', { ...parent, sameRegisterSince: '2024-02-29' }, '2027-03-01'],
  [
    'an adult child who completes 1 year before the amendment',
    { ...adultChild, sameRegisterSince: '2026-06-01' },
    '2027-06-01',
  ],
  [
    'an adult child who completes 1 year after the amendment',
    { ...adultChild, sameRegisterSince: '2026-12-01' },
    '2029-12-01',
  ],
  ['an unborn child', { relation: 'child', birthDate: '2027-05-01' }, '2027-05-01'],
  ['an owning parent', { ...parent, sameRegisterSince: '2026-01-01', ownsHome: true }, null],
])('forecasts countsFrom for %s', (_name, dependent, expected) => {
  expect(assessRow(dependent).countsFrom).toBe(expected);
});

test('a future spouse counts from the marriage date', () => {
  const profile = { birthDate: '1990-01-01', isMarried: true, marriageRegDate: '2027-05-01' };
  expect(scoreHousehold({ profile }, '2027-01-07').dependents.spouse.countsFrom).toBe('2027-05-01');
});
