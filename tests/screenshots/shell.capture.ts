// These states log errors, so the tests do not use the fixture that fails on a console error.
import { expect, test } from '@playwright/test';

import { pressButton } from '@tests/browser/support/flows';
import { createDeferred } from '@tests/support/deferred';

import { captureState } from './support/captureState';

test('database that opens slowly and then fails', async ({ page }) => {
  const failure = createDeferred();
  await page.context().route(/\.wasm/, async (route) => {
    await failure.promise;
    await route.abort();
  });
  await page.goto('/');
  await expect(page.getByLabel('Loading your routes')).toBeVisible();
  await captureState(page, '01-loading');

  failure.resolve();
  await expect(page.getByText("Couldn't open your routes")).toBeVisible();
  await captureState(page, '01-database-failed');
});

test('unknown link and rendering error', async ({ page }) => {
  await page.goto('/unknown');
  await expect(page.getByText('This link leads nowhere')).toBeVisible();
  await captureState(page, '01-unknown-link');
  await pressButton(page, 'Go to Routes');

  // The map throws without a WebGL context.
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await pressButton(page, 'Draw route');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureState(page, '01-rendering-error');
});
