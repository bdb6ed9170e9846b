import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { ENGLISH_MESSAGES } from '@/shared/i18n/en';
import { KOREAN_MESSAGES } from '@/shared/i18n/ko';

import { test } from './fixtures';
import { doubleTextSize, findClippedTexts } from './large-text';
import { openApp } from './open-app';
import { SCREEN_STATES } from './screen-states';

const VARIANTS = [
  { locale: 'ko-KR', colorScheme: 'light', messages: KOREAN_MESSAGES },
  { locale: 'en-US', colorScheme: 'dark', messages: ENGLISH_MESSAGES },
];

for (const { locale, colorScheme, messages } of VARIANTS) {
  test.describe(`${locale}, ${colorScheme}, 320 points wide`, () => {
    test.use({ locale, colorScheme, viewport: { width: 320, height: 2400 } });

    async function openState(page, state) {
      await openApp(page, state);
      await page.getByRole('heading').first().waitFor();
      await state.prepare?.(page, messages);
    }

    for (const state of SCREEN_STATES) {
      test(`${state.name} has no serious or critical axe violation`, async ({ page }) => {
        await openState(page, state);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const failures = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect(failures).toEqual([]);
      });

      test(`${state.name} clips no text at 200%`, async ({ page }) => {
        await openState(page, state);
        await doubleTextSize(page);
        expect(await findClippedTexts(page)).toEqual([]);
      });
    }

    for (const state of SCREEN_STATES.filter(({ name }) =>
      ['notice', 'rules', 'home-check'].includes(name),
    )) {
      test(`${state.name} shows no Markdown syntax`, async ({ page }) => {
        await openState(page, state);
        expect(await page.locator('#root').innerText()).not.toMatch(/\*\*|##|^- /m);
      });
    }
  });
}
