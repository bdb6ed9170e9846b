import { expect } from '@playwright/test';

import { test } from './fixtures';
import { openApp, openCalculator } from './open-app';

const single = { profile: { birthDate: '1990-05-01' } };

test('the answer appears without moving the field being typed in', async ({ page }) => {
  await openCalculator(page, { profile: { ...single.profile, everOwnedHome: true } });
  const field = page.getByTestId('lastDisposalDate');
  await field.pressSequentially('2024060');
  const boxBefore = await field.boundingBox();
  await field.press('1');
  await expect(page.getByTestId('home-reason')).toBeAttached();
  expect(await field.boundingBox()).toEqual(boxBefore);
});

test('the shortcut scrolls the answer into view', async ({ page }) => {
  await openCalculator(page, single);
  await page.getByTestId('jump-to-answer').click();
  await expect(page.getByTestId('home-points')).toBeInViewport();
});

test('hiding the shortcut does not move content scrolled to its end', async ({ page }) => {
  await openCalculator(page, single);
  const lastCard = page.getByTestId('next-point');
  const topBefore = await lastCard.evaluate((element) => {
    element.scrollIntoView();
    return element.getBoundingClientRect().top;
  });
  await expect(page.getByTestId('jump-to-answer')).toBeHidden();
  expect((await lastCard.boundingBox()).y).toBe(topBefore);
});

test('a 0 for lack of a date leads to the field', async ({ page }) => {
  await openCalculator(page, { profile: { ...single.profile, everOwnedHome: true } });
  await page.getByRole('button', { name: 'Enter your last sale date' }).click();
  await expect(page.getByTestId('lastDisposalDate')).toBeFocused();
});

test('the Account tab leads to a missing birth date', async ({ page }) => {
  await openCalculator(page, {}, 'account');
  await page.getByRole('button', { name: 'Enter birth date' }).click();
  await expect(page.getByTestId('birthDate')).toBeInViewport();
});

test('the Enter key applies a two-digit year', async ({ page }) => {
  await openCalculator(page, {});
  await page.getByTestId('birthDate').fill('90.5.1');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('total')).toHaveText('19');
});

test("a day chosen in the browser's picker fills the field", async ({ page }) => {
  await openCalculator(page, single);
  await page.getByRole('button', { name: 'Birth date: open the calendar' }).click();
  await expect(page.locator('input:open')).toBeAttached();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('birthDate')).toHaveValue('1990-05-02');
});

test("the browser's Back closes a sheet, then returns to Profiles", async ({ page }) => {
  await openApp(page, { households: [single] });
  await page.getByTestId('profile-card').click();
  await page.getByTestId('tab-account').click();
  await page.getByTestId('reference-chip').click();
  await expect(page).toHaveURL(/reference-date/);
  await page.goBack();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Account');
  await page.goBack();
  await expect(page.getByTestId('profile-card')).toBeVisible();
});

test('Escape closes a sheet opened by a deep link', async ({ page }) => {
  await openCalculator(page, single, 'reference-date');
  await page.getByTestId('referenceDate').press('Escape');
  await expect(page).toHaveURL(/\/profile\/p1\/home/);
});

test('the last of 30 rows can be scrolled to', async ({ page }) => {
  const dependents = [...Array(29).fill({ relation: 'child' }), { relation: 'grandchild' }];
  await openCalculator(page, { ...single, dependents }, 'dependents');
  await page.getByTestId('dependent-points').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(page.getByText('Grandchild', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

for (const [path, expectedUrl] of [
  ['/manage/deleted', /\/(\?.*)?$/],
  ['/profile/p1/dependent/deleted', /\/profile\/p1\/home/],
]) {
  test(`the sheet at ${path} closes because its subject does not exist`, async ({ page }) => {
    await openApp(page, { households: [single], path });
    await expect(page).toHaveURL(expectedUrl);
  });
}
