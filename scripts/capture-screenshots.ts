import { chromium } from '@playwright/test';

import { SAMPLE_HOUSEHOLDS } from '../dev/sample-households';
import { openApp } from '../test/browser/open-app';
import { getChromiumPath } from './chromium';
import { serveDirectory } from './serve-directory';

const SCROLL_ANIMATION_MS = 1500;

const SCREENSHOTS = [
  { name: 'profiles', path: '/', locale: 'ko-KR', colorScheme: 'light' },
  { name: 'questions', path: '/profile/family/home', locale: 'ko-KR', colorScheme: 'light' },
  { name: 'answer', path: '/profile/family/home', locale: 'ko-KR', colorScheme: 'light' },
  { name: 'dependents', path: '/profile/family/dependents', locale: 'en-US', colorScheme: 'dark' },
] as const;

async function captureScreenshots(): Promise<void> {
  const baseURL = await serveDirectory('dist/web');
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5, timezoneId: 'Asia/Seoul' };
  for (const { name, path, locale, colorScheme } of SCREENSHOTS) {
    const page = await browser.newPage({ ...phone, baseURL, locale, colorScheme });
    await openApp(page, { households: SAMPLE_HOUSEHOLDS, path });
    if (name === 'answer') await page.getByTestId('jump-to-answer').click();
    await page.waitForTimeout(SCROLL_ANIMATION_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await browser.close();
}

void captureScreenshots();
