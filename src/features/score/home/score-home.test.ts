import { describe, expect, test } from '@jest/globals';

import { createRecord } from '../../../../test/support/households';
import { scoreHousehold } from '../../../../test/support/score-household';
import { previewSale } from './preview-sale';

const birthDate = '1990-05-01';

function getHomeScore(profile, referenceDate = '2027-01-07') {
  return scoreHousehold({ profile: { birthDate, ...profile } }, referenceDate).home;
}

const createMarriage = (day) => ({ isMarried: true, marriageRegDate: day });
const createFirstMarriage = (day) => ({ wasMarriedBefore: true, firstMarriageRegDate: day });
const createOwnSale = (day) => ({ everOwnedHome: true, lastDisposalDate: day });
const createSpouseSale = (day) => ({ spouseEverOwnedHome: true, spouseLastDisposalDate: day });

describe('candidate outcomes', () => {
  test.each([
    [
      'a marriage before 30',
      createMarriage('2018-01-01'),
      { marriage: 'selected', turned30: 'marriedBefore30' },
    ],
    [
      'a marriage on the 16th birthday',
      createMarriage('2006-05-01'),
      { marriage: 'selected', turned30: 'marriedBefore30' },
    ],
    [
      'a marriage on the 30th birthday',
      createMarriage('2020-05-01'),
      { turned30: 'selected', marriage: 'marriageNotBefore30' },
    ],
    [
      'two marriages before 30',
      { ...createFirstMarriage('2014-01-01'), ...createMarriage('2018-01-01') },
      { firstMarriage: 'selected', marriage: 'notFirstMarriage', turned30: 'marriedBefore30' },
    ],
    ['a sale after 30', createOwnSale('2022-01-01'), { turned30: 'restartedBySale', ownSale: 'selected' }],
    ['a sale before 30', createOwnSale('2019-01-01'), { ownSale: 'saleBeforeStart', turned30: 'selected' }],
    [
      'a sale on the day before the 30th birthday',
      createOwnSale('2020-04-30'),
      { turned30: 'selected', ownSale: 'sameDayAsStart' },
    ],
    [
      'a joint sale',
      { ...createMarriage('2018-01-01'), ...createOwnSale('2023-01-01'), ...createSpouseSale('2023-01-01') },
      {
        marriage: 'restartedBySale',
        turned30: 'marriedBefore30',
        ownSale: 'selected',
        spouseSale: 'sameDayAsStart',
      },
    ],
    [
      "a spouse's sale between two marriages",
      {
        ...createFirstMarriage('2014-01-01'),
        ...createMarriage('2023-01-01'),
        ...createSpouseSale('2022-12-31'),
      },
      {
        firstMarriage: 'selected',
        turned30: 'marriedBefore30',
        marriage: 'marriageNotBefore30',
        spouseSale: 'saleBeforeMarriage',
      },
    ],
    [
      "a spouse's sale with no marriage date",
      { ...createMarriage(null), ...createSpouseSale('2021-01-01') },
      { turned30: 'restartedBySale', spouseSale: 'selected' },
    ],
  ])('%s', (_name, profile, expected) => {
    const outcomes = getHomeScore(profile).candidates.map(({ cause, outcome }) => [cause, outcome]);
    expect(outcomes).toEqual(Object.entries(expected));
  });
});

describe('disputedPoints', () => {
  test.each([
    ['2024-05-31', null],
    ['2024-06-01', 2],
    ['2026-05-31', null],
    ['2026-06-01', 6],
    ['2026-06-02', null],
    ['2039-06-01', 32],
    ['2040-06-01', null],
  ])('on %s, for a sale on 2024-06-01, is %p', (referenceDate, expected) => {
    expect(getHomeScore(createOwnSale('2024-06-01'), referenceDate).disputedPoints).toBe(expected);
  });

  test('is null when the sale does not decide the start', () => {
    expect(getHomeScore(createOwnSale('2020-04-30'), '2026-04-30').disputedPoints).toBeNull();
  });
});

describe('premises', () => {
  test.each([
    [{}, ['noOwner', 'neverOwned', 'neverMarried']],
    [createMarriage('2028-01-01'), ['noOwner', 'neverOwned', 'notYetMarried', 'noEarlierMarriage']],
    [createOwnSale('2028-01-01'), ['saleAfterReference', 'neverMarried']],
    [createFirstMarriage(null), ['noOwner', 'neverOwned', 'noLongerMarried', 'firstMarriageDateIgnored']],
    [
      { ...createMarriage(null), ...createSpouseSale('2021-01-01') },
      ['noOwner', 'neverOwned', 'noEarlierMarriage', 'marriageDateIgnored', 'spouseSaleAssumedAfterMarriage'],
    ],
  ])('of %j are %j', (profile, expected) => {
    expect(getHomeScore(profile).premises).toEqual(expected);
  });
});

test('names every owner', () => {
  const profile = {
    birthDate,
    isMarried: true,
    ownsHomeNow: true,
    spouseOwnsHomeNow: true,
    relativeOwnsHomeNow: true,
  };
  const { owners } = scoreHousehold({ profile, dependents: [{ relation: 'child', ownsHome: true }] }).home;
  expect(owners.map(({ kind }) => kind)).toEqual(['applicant', 'spouse', 'relative', 'dependent']);
});

test.each([
  ['2028-04-30', 0],
  ['2028-05-01', 18],
])('with an owning parent born on 1968-05-01, %s scores %i', (referenceDate, expected) => {
  const dependents = [{ relation: 'parent', birthDate: '1968-05-01', ownsHome: true }];
  expect(scoreHousehold({ profile: { birthDate }, dependents }, referenceDate).homelessPoints).toBe(expected);
});

test('an owner on the register blocks the count even when living elsewhere', () => {
  const dependents = [{ relation: 'child', ownsHome: true, exclusion: 'livesElsewhere' }];
  expect(scoreHousehold({ profile: { birthDate }, dependents }).homelessReason).toBe('ownsHome');
});

describe('previewSale', () => {
  test("restarts the count after the applicant's sale", () => {
    const record = createRecord({ profile: { birthDate, ownsHomeNow: true } });
    expect(previewSale(record, '2027-03-31')).toMatchObject({
      on: '2027-04-01',
      home: { points: 2, maximumOn: '2042-04-01' },
    });
  });

  test("restores the whole count after a parent's sale", () => {
    const dependents = [{ relation: 'parent', birthDate: '1970-01-01', ownsHome: true }];
    expect(previewSale(createRecord({ profile: { birthDate }, dependents }), '2027-03-31').home.points).toBe(
      14,
    );
  });
});
