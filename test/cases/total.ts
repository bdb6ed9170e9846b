// Entries omitted from a case keep their defaults. See README.md in this directory for provenance.
export const TOTAL_CASES = [
  {
    name: 'sums 32, 20 and 12',
    source: '이데일리 worked example, 2007',
    referenceDate: '2027-01-07',
    profile: {
      birthDate: '1980-01-01',
      isMarried: true,
      marriageRegDate: '2012-05-05',
      accountOpenDate: '2016-09-01',
    },
    dependents: [
      { relation: 'child', birthDate: '2014-01-01' },
      { relation: 'child', birthDate: '2016-01-01' },
    ],
    expected: { homelessPoints: 32, dependentPoints: 20, accountPoints: 12, total: 64 },
  },
  {
    name: 'sums 0, 5 and 9',
    source: '이데일리 worked example, 2007',
    referenceDate: '2027-01-07',
    profile: { birthDate: '1997-06-01', accountOpenDate: '2019-09-01' },
    expected: { homelessPoints: 0, dependentPoints: 5, accountPoints: 9, total: 14 },
  },
  {
    name: 'reaches 84',
    referenceDate: '2027-01-07',
    profile: {
      birthDate: '1980-01-01',
      isMarried: true,
      marriageRegDate: '2012-05-05',
      isHouseholdHead: true,
      accountOpenDate: '2005-01-01',
      spouseAccountOpenDate: '2005-01-01',
    },
    dependents: [
      { relation: 'child', birthDate: '2014-01-01' },
      { relation: 'child', birthDate: '2016-01-01' },
      { relation: 'child', birthDate: '2018-01-01' },
      { relation: 'parent', sameRegisterSince: '2019-01-01', spouseOwnsHome: false },
      { relation: 'parent', sameRegisterSince: '2019-01-01', spouseOwnsHome: false },
    ],
    expected: { total: 84 },
  },
];
