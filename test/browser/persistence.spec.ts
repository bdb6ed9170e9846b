import { expect } from '@playwright/test';

import { test } from './fixtures';
import { openApp, openCalculator } from './open-app';

test('two profiles survive a reload, and a deleted one stays deleted', async ({ page }) => {
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await openApp(page);
  await clickButton('I understand');
  for (const birthDate of ['19800101', '19900501']) {
    await clickButton('New profile');
    await page.getByTestId('birthDate').fill(birthDate);
    await clickButton('Back');
  }
  await expect(page).toHaveURL('/');

  await page.reload();
  await expect(page.getByTestId('profile-total')).toHaveCount(2);
  expect((await page.getByTestId('profile-total').allTextContents()).sort()).toEqual(['19', '37']);

  await clickButton('Actions for My score');
  await clickButton('Delete');
  await clickButton('Delete');
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(page.getByTestId('profile-total')).toHaveText(['19']);
});

test('a reload straight after a keystroke keeps the edit', async ({ page }) => {
  await openCalculator(page, {});
  await page.getByTestId('birthDate').pressSequentially('19900501');
  await page.reload();
  await expect(page.getByTestId('birthDate')).toHaveValue('1990-05-01');
});

test('the calculator and the rules open after the network is lost', async ({ page, context }) => {
  await openApp(page, { households: [{ profile: { birthDate: '1990-05-01' } }] });
  await page.getByTestId('profile-card').waitFor();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await page.getByTestId('profile-card').click();
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Rules and sources' }).click();
  await expect(page.getByRole('heading', { name: 'Our readings' })).toBeAttached();
});
