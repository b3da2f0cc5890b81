import { test as baseTest, expect } from '@playwright/test';

export interface AppOptions {
  safeAreaInsets: { top: number; bottom: number };
}

// Chromium itself logs this for each request that a test fails on purpose.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Playwright scrolls clipped containers to reach a control that is sliding in. A user cannot. */
function preventScrollingOfClippedViews(): void {
  const resetScrollOffset = ({ target }: Event) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollLeft = 0;
      target.scrollTop = 0;
    }
  };
  document.addEventListener('scroll', resetScrollOffset, { capture: true });
}

/** Emulates a phone's safe area, and fails a test whose page logs an error. */
export const test = baseTest.extend<AppOptions>({
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  page: async ({ page, safeAreaInsets }, runTest) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await page.addInitScript(preventScrollingOfClippedViews);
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
