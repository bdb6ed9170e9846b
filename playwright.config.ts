import { defineConfig } from '@playwright/test';

import { getChromiumPath } from './scripts/chromium';

const PORT = 4173;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    launchOptions: { executablePath: getChromiumPath() },
  },
  webServer: { command: `sirv dist/web --single --quiet --host 127.0.0.1 --port ${PORT}`, url: baseURL },
});
