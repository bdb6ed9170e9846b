// All cases use the reference date 2026-10-20. `message` matches the English inline error.
const referenceDate = '2026-10-20';
const single = { birthDate: '1990-05-01', accountOpenDate: '2021-01-01', isHouseholdHead: true };
const married = { ...single, isMarried: true, marriageRegDate: '2018-06-01' };
const formerlyMarried = { ...single, wasMarriedBefore: true };
const formerOwner = { ...single, everOwnedHome: true };
const spouseOfFormerOwner = { ...married, spouseEverOwnedHome: true };

const countedFromAge30 = { homelessPoints: 14, homelessStart: '2020-05-01' };
const notCounted = { homelessPoints: 0, homelessStart: null };

export const PROFILE_DATE_ERROR_CASES = [
  ['birthDate', null, single, 'missing', /A birth date is needed/, { ...notCounted, accountPoints: 0 }],
  [
    'birthDate',
    '2026-10-21',
    single,
    'afterReference',
    /after the reference date/,
    { ...notCounted, accountPoints: 0 },
  ],
  [
    'marriageRegDate',
    null,
    married,
    'missing',
    /Without this date/,
    { ...countedFromAge30, dependentPoints: 10 },
  ],
  [
    'marriageRegDate',
    '1985-01-01',
    married,
    'beforeBirth',
    /before the birth date/,
    { ...countedFromAge30, dependentPoints: 10 },
  ],
  [
    'marriageRegDate',
    '2006-04-30',
    married,
    'underage',
    /before your 16th birthday/,
    { ...countedFromAge30, dependentPoints: 10 },
  ],
  [
    'marriageRegDate',
    '2026-10-21',
    { ...married, spouseOwnsHomeNow: true, spouseAccountOpenDate: '2015-01-01' },
    'afterReference',
    /scored as not married/,
    { ...countedFromAge30, dependentPoints: 5, accountPoints: 7 },
  ],
  ['firstMarriageRegDate', null, formerlyMarried, 'missing', /Without this date/, countedFromAge30],
  [
    'firstMarriageRegDate',
    '2006-04-30',
    formerlyMarried,
    'underage',
    /before your 16th birthday/,
    countedFromAge30,
  ],
  [
    'firstMarriageRegDate',
    '2026-10-21',
    formerlyMarried,
    'afterReference',
    /after the reference date/,
    countedFromAge30,
  ],
  [
    'firstMarriageRegDate',
    '2018-06-01',
    { ...married, wasMarriedBefore: true },
    'notBeforeCurrentMarriage',
    /before your current marriage/,
    { homelessPoints: 18 },
  ],
  ['lastDisposalDate', null, formerOwner, 'missing', /A sale date is needed/, notCounted],
  ['lastDisposalDate', '1990-04-30', formerOwner, 'beforeBirth', /before the birth date/, notCounted],
  [
    'lastDisposalDate',
    '2026-10-21',
    formerOwner,
    'afterReference',
    /still owned/,
    { homelessPoints: 0, homelessStart: '2026-10-22' },
  ],
  ['spouseLastDisposalDate', null, spouseOfFormerOwner, 'missing', /A sale date is needed/, notCounted],
  [
    'spouseLastDisposalDate',
    '2026-10-21',
    spouseOfFormerOwner,
    'afterReference',
    /still owned/,
    { homelessPoints: 0, homelessStart: '2026-10-22' },
  ],
  ['accountOpenDate', '1990-04-30', single, 'beforeBirth', /before the birth date/, { accountPoints: 0 }],
  [
    'accountOpenDate',
    '2026-10-21',
    single,
    'afterReference',
    /after the reference date/,
    { accountPoints: 0 },
  ],
  ['spouseAccountOpenDate', '2026-10-21', married, 'afterReference', /no bonus/, { accountPoints: 7 }],
].map(([field, value, profile, error, message, expected]) => ({
  field,
  error,
  message,
  expected,
  referenceDate,
  profile: { ...profile, [field]: value },
}));

const parent = {
  relation: 'parent',
  birthDate: '1970-01-01',
  sameRegisterSince: '2015-01-01',
  spouseOwnsHome: false,
};
const owningParent = { ...parent, ownsHome: true };

export const ROW_DATE_ERROR_CASES = [
  [
    'a future birth date is not counted',
    'birthDate',
    '2026-10-21',
    { relation: 'child' },
    'afterReference',
    { dependentPoints: 5 },
  ],
  [
    'an owner with a future birth date is not yet 60',
    'birthDate',
    '2026-10-21',
    owningParent,
    'afterReference',
    notCounted,
  ],
  [
    'a future register date is not counted',
    'sameRegisterSince',
    '2026-10-21',
    { relation: 'child', birthDate: '2020-01-01' },
    'afterReference',
    { dependentPoints: 5 },
  ],
  [
    'an owner with a future register date is outside the household',
    'sameRegisterSince',
    '2026-10-21',
    owningParent,
    'afterReference',
    countedFromAge30,
  ],
  [
    'a register date before birth is treated as missing',
    'sameRegisterSince',
    '1969-12-31',
    parent,
    'beforeBirth',
    { dependentPoints: 5 },
  ],
].map(([name, field, value, dependent, error, expected]) => ({
  name,
  field,
  error,
  message: error === 'beforeBirth' ? /before the birth date/ : /after the reference date/,
  expected,
  referenceDate,
  profile: single,
  dependents: [{ ...dependent, [field]: value }],
}));
