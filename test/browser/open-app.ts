import type { Page } from '@playwright/test';

import { createRecord, createStorageEntries, type HouseholdOverrides } from '../support/households';

type AppSetup = {
  /** Stored profiles. Omit for a fresh install. */
  households?: HouseholdOverrides[];
  extraEntries?: Record<string, string>;
  path?: string;
};

/** Falls on 2026-10-20 in both Seoul and Los Angeles. */
const FIXED_TIME = '2026-10-20T10:00:00Z';

/** Seeds localStorage once per tab, so that a reload sees only what the app itself stored. */
async function seedStorage(page: Page, { households, extraEntries }: AppSetup): Promise<void> {
  const entries = { ...(households && createStorageEntries(households.map(createRecord))), ...extraEntries };
  await page.addInitScript((seedEntries) => {
    if (sessionStorage.getItem('isSeeded') !== null) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [key, value] of Object.entries(seedEntries)) localStorage.setItem(key, value);
  }, entries);
}

export async function openApp(page: Page, setup: AppSetup = {}): Promise<void> {
  await page.clock.setFixedTime(FIXED_TIME);
  await seedStorage(page, setup);
  await page.goto(setup.path ?? '/');
}

export async function openCalculator(
  page: Page,
  household: HouseholdOverrides,
  route = 'home',
): Promise<void> {
  await openApp(page, { households: [household], path: `/profile/p1/${route}` });
}
