import { test as baseTest, expect } from '@playwright/test';

/** Fails any test in which the page throws, or sends a request outside the app's own origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const requestUrls = [];
    const pageErrors = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    page.on('websocket', (socket) => requestUrls.push(socket.url()));
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(page);
    expect(requestUrls.filter((url) => !url.startsWith(`${baseURL}/`))).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});
