import type { HouseholdOverrides } from '../test/support/households';

export const FAMILY: HouseholdOverrides = {
  profile: {
    id: 'family',
    name: '네 식구와 어머니',
    birthDate: '1984-03-12',
    isMarried: true,
    marriageRegDate: '2012-05-05',
    spouseEverOwnedHome: true,
    spouseLastDisposalDate: '2017-11-10',
    isHouseholdHead: true,
    accountOpenDate: '2015-08-20',
    spouseAccountOpenDate: '2020-02-03',
  },
  dependents: [
    { relation: 'child', birthDate: '2014-09-01' },
    { relation: 'child', birthDate: '2018-01-22' },
    { relation: 'parent', birthDate: '1957-06-30', sameRegisterSince: '2024-12-01', spouseOwnsHome: false },
  ],
};

export const SAMPLE_HOUSEHOLDS: HouseholdOverrides[] = [
  FAMILY,
  {
    profile: {
      id: 'announcement',
      name: '내년 봄 공고',
      birthDate: '1991-02-14',
      accountOpenDate: '2005-03-02',
      referenceDate: '2027-04-16',
    },
  },
  {
    profile: {
      id: 'under-30',
      name: '스물여덟, 부모님 집',
      birthDate: '1998-05-01',
      accountOpenDate: '2021-07-01',
    },
    dependents: [{ relation: 'parent', birthDate: '1968-09-15', ownsHome: true }],
  },
];
