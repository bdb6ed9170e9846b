import { FAMILY, SAMPLE_HOUSEHOLDS } from '../../dev/sample-households';

const single = { birthDate: '1990-05-01' };
const married = { ...single, isMarried: true, marriageRegDate: '2018-06-09' };
const owner = { ...married, ownsHomeNow: true };
const LONG_NAME = '가나다라마바사아자차'.repeat(4);

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

function createCalculatorState(name, route, profile, dependents = [], prepare = undefined) {
  return {
    name,
    path: `/profile/p1/${route}`,
    households: [{ profile: { name: '우리 집', ...profile, id: 'p1' }, dependents }],
    prepare,
  };
}

function createListState(name, path, prepare = undefined) {
  return { name, path, households: SAMPLE_HOUSEHOLDS, prepare };
}

async function breakStorage(page, method) {
  await page.addInitScript((methodName) => {
    const originalMethod = Storage.prototype[methodName];
    Storage.prototype[methodName] = function (...args) {
      if (this === localStorage) throw new Error('Injected storage failure');
      return originalMethod.apply(this, args);
    };
  }, method);
  await page.reload();
}

/** Every screen, sheet and kind of answer. `prepare(page, messages)` runs after the path has loaded. */
export const SCREEN_STATES = [
  { name: 'notice' },
  { name: 'profiles-empty', households: [] },
  createListState('profiles', '/'),
  {
    name: 'profiles-damaged',
    households: [{ profile: { name: LONG_NAME } }],
    extraEntries: { 'profile:x': '{' },
  },
  createListState('profile-actions', '/manage/family'),
  createListState('profile-rename', '/manage/family', async (page, { profiles }) => {
    await clickButton(page, profiles.rename);
    await page.getByTestId('profile-name').fill(`${LONG_NAME}!`);
    await clickButton(page, profiles.save);
  }),
  createListState('profile-delete', '/manage/family', (page, { common }) => clickButton(page, common.delete)),
  createListState('menu', '/menu'),
  createListState('about', '/about'),
  createListState('rules', '/rules'),
  createListState('unknown-route', '/nowhere'),
  createListState('unknown-profile', '/profile/deleted/home'),
  createListState('load-error', '/', async (page, { common }) => {
    await breakStorage(page, 'getItem');
    await page.getByText(common.loadFailedTitle).waitFor();
  }),
  createCalculatorState('save-error', 'home', single, [], async (page, { common }) => {
    await breakStorage(page, 'setItem');
    await page.getByTestId('isMarried-yes').click();
    await page.getByText(common.saveFailed).waitFor();
  }),
  createCalculatorState('home-new', 'home', {}),
  createCalculatorState('home-bad-date', 'home', {}, [], (page) =>
    page.getByTestId('birthDate').fill('19900230'),
  ),
  createCalculatorState('home-age', 'home', single),
  createCalculatorState('home-marriage', 'home', married),
  createCalculatorState('home-first-marriage', 'home', {
    birthDate: '1984-02-29',
    wasMarriedBefore: true,
    firstMarriageRegDate: '2009-09-09',
  }),
  createCalculatorState('home-spouse-sale', 'home', FAMILY.profile, FAMILY.dependents),
  createCalculatorState('home-disputed', 'home', {
    ...married,
    wasMarriedBefore: true,
    firstMarriageRegDate: '2013-03-01',
    everOwnedHome: true,
    lastDisposalDate: '2022-09-30',
    spouseEverOwnedHome: true,
    spouseLastDisposalDate: '2018-01-15',
    referenceDate: '2027-09-30',
  }),
  createCalculatorState('home-under-30', 'home', { birthDate: '2000-05-01' }),
  createCalculatorState('home-future-sale', 'home', {
    ...single,
    everOwnedHome: true,
    lastDisposalDate: '2027-02-01',
  }),
  createCalculatorState('home-marriage-date-needed', 'home', { birthDate: '2000-05-01', isMarried: true }),
  createCalculatorState('home-owner', 'home', owner),
  createCalculatorState('home-relative-owners', 'home', single, [
    { relation: 'parent', birthDate: '1968-05-01', ownsHome: true },
    { relation: 'child', birthDate: '2015-05-01', ownsHome: true, exclusion: 'otherRegister' },
  ]),
  createCalculatorState('home-new-owner', 'home', FAMILY.profile, FAMILY.dependents, (page) =>
    page.getByTestId('ascendantOwnsHome-yes').click(),
  ),
  createCalculatorState('reference-date', 'reference-date', single),
  createCalculatorState('sale-preview', 'sale-preview', owner, [], (page) =>
    page.getByTestId('plannedSaleDate').fill('20270331'),
  ),
  createCalculatorState('home-check-empty', 'home-check', owner),
  createCalculatorState('home-check', 'home-check', owner, [], async (page) => {
    for (const testId of [
      'choice-nonApartmentRight',
      'isRecentRight-yes',
      'isOnlyHome-yes',
      'isCapitalArea-yes',
    ]) {
      await page.getByTestId(testId).click();
    }
    await page.getByTestId('area').fill('59.9');
    await page.getByTestId('price').fill('32500');
  }),
  createCalculatorState('dependents-empty', 'dependents', single),
  createCalculatorState('dependents', 'dependents', FAMILY.profile, FAMILY.dependents),
  createCalculatorState('dependents-incomplete', 'dependents', single, [
    { relation: 'parent', sameRegisterSince: '2020-01-01' },
    { relation: 'grandparent', birthDate: '1940-01-01', ownsHome: true },
    { relation: 'child' },
  ]),
  createCalculatorState('add-dependent', 'add-dependent', single),
  createCalculatorState('spouse-form', 'spouse', married),
  createCalculatorState(
    'parent-form',
    'dependent/d3',
    FAMILY.profile,
    FAMILY.dependents,
    (page, { dependents }) => clickButton(page, dependents.showRareExclusions),
  ),
  createCalculatorState(
    'grandchild-form',
    'dependent/d1',
    single,
    [{ relation: 'grandchild' }],
    (page, { dependents }) => clickButton(page, dependents.changeRelation),
  ),
  createCalculatorState('account-no-birth-date', 'account', {}),
  createCalculatorState('account-empty', 'account', single),
  createCalculatorState('account', 'account', FAMILY.profile),
  createCalculatorState('account-capped', 'account', {
    ...married,
    accountOpenDate: '2003-01-01',
    spouseAccountOpenDate: '2015-01-01',
  }),
];
