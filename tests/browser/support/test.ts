import { test as baseTest, expect } from '@playwright/test';

export interface AppOptions {
  safeAreaInsets: { top: number; bottom: number };
}

// Chromium itself logs this for each request that a test fails on purpose.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Emulates a phone's safe area, and fails a test whose page logs an error. */
export const test = baseTest.extend<AppOptions>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  page: async ({ page, safeAreaInsets }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    // Under PREVIEW_URL, this keeps Fast Refresh from reloading the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});

    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith(FAILED_REQUEST_PREFIX)) {
        consoleErrors.push(message.text());
      }
    });

    await runTest(page);

    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
