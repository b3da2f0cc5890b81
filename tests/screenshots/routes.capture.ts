import type { Page } from '@playwright/test';

import {
  importRoute,
  openApp,
  pickFile,
  pressButton,
  pressTab,
  readSampleRoute,
  SAMPLE_ROUTES,
  setBillingScenario,
} from '@tests/browser/support/flows';
import { expect, test } from '@tests/browser/support/test';

import { captureState } from './support/captureState';

const LONG_NAME =
  'Grand traverse of the eastern Pyrenees by the high passes and every mountain lake';

/** From the Route map, adds a stop before each category toggle. Ends on the Routes list. */
async function addStops(page: Page, categoryNames: string[]) {
  await pressButton(page, 'Search along route');
  await expect(page.getByText(/^[\d,]+ (of [\d,]+ )?places$/).first()).toBeVisible();
  await pressTab(page, 'Places');
  for (const [index, name] of categoryNames.entries()) {
    // Scrolling a button into view can cancel the press on it.
    await expect(async () => {
      await pressButton(page, /^Add .* as a stop$/);
      await expect(page.getByRole('tab', { name: 'Stops' }).last()).toContainText(`${index + 1}`, {
        timeout: 5000,
      });
    }).toPass();
    await page.getByRole('checkbox', { name }).last().click();
  }
  await pressButton(page, 'Back');
}

async function chooseMenuItem(page: Page, itemName: string) {
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await pressButton(page, /^Options for Madriu/);
  await page.getByRole('menuitem', { name: itemName }).click();
}

// Without a GPU, leaving a route blocks until the map's queued frames are drawn.
test.use({ actionTimeout: 90_000, contextOptions: { reducedMotion: 'reduce' } });

test('Routes list', async ({ page }) => {
  test.slow();
  await openApp(page);
  await captureState(page, '01-empty');

  await importRoute(page, SAMPLE_ROUTES.arcalis);
  await pressButton(page, 'Back');
  await importRoute(page, SAMPLE_ROUTES.madriu);
  await addStops(page, ['Food', 'Food']);
  await importRoute(page, SAMPLE_ROUTES.ordino);
  await addStops(page, ['Food', 'Groceries', 'Food']);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureState(page, '01-saved-routes');

  await pressButton(page, 'New route');
  await captureState(page, '01-new-route');
  await pressButton(page, 'Close');

  await pressButton(page, /^Options for Madriu/);
  await captureState(page, '01-menu');
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await captureState(page, '01-delete');
  await pressButton(page, 'Cancel');

  await chooseMenuItem(page, 'Duplicate');
  await captureState(page, '01-duplicated');
  await expect(page.getByRole('alert')).toBeHidden();

  await chooseMenuItem(page, 'Rename');
  await captureState(page, '01-rename');
  await page.getByRole('textbox').fill('');
  await captureState(page, '01-rename-empty');
  await page.getByRole('textbox').fill(LONG_NAME);
  await pressButton(page, 'Save');

  await pickFile(page, SAMPLE_ROUTES.ordino, readSampleRoute(SAMPLE_ROUTES.ordino));
  await pressButton(page, 'Confirm');
  await expect(page.getByText('No new routes left')).toBeVisible();
  await captureState(page, '03-quota');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Close');

  await pressTab(page, 'Settings');
  await captureState(page, '08-settings');
  await pressButton(page, 'Delete all my data');
  await captureState(page, '08-delete-all');
  await pressButton(page, 'Cancel');

  await setBillingScenario(page, 'subscribed');
  await page.getByRole('radio', { name: 'mi' }).click();
  await pressTab(page, 'Routes');
  await captureState(page, '01-pro-miles-long-name');
});
