import type { Page } from '@playwright/test';

import { DETOUR_PLACE_NAME, openPlaceSheet } from '../browser/support/editor';
import {
  openApp,
  pickFile,
  pressButton,
  pressTab,
  readSampleRoute,
  SAMPLE_ROUTES,
} from '../browser/support/flows';
import { searchAlongRoute } from '../browser/support/planning';
import { expect, test } from '../browser/support/test';
import { captureMapState } from './support/captureMapState';

const METRIC_QUANTITY_PATTERN = /\d\s?k?m\b|\bkm\s\d/;

async function captureInMiles(page: Page, name: string): Promise<void> {
  await captureMapState(page, `${name}-miles`);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(METRIC_QUANTITY_PATTERN);
}

test('the route screens in miles', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Settings');
  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await pressTab(page, 'Routes');

  await pickFile(page, SAMPLE_ROUTES.ordino, readSampleRoute(SAMPLE_ROUTES.ordino));
  await captureInMiles(page, '02-preview');
  await pressButton(page, 'Confirm');

  await pressButton(page, /^Search options/);
  await captureInMiles(page, '04-options');
  await searchAlongRoute(page);
  await pressButton(page, /^No water for/);
  await captureInMiles(page, '04-gap-selected');
  await pressButton(page, 'Close');

  await openPlaceSheet(page, 'Water point');
  await captureInMiles(page, '05-place-unnamed');
  await pressButton(page, 'Add as stop');

  await openPlaceSheet(page, DETOUR_PLACE_NAME);
  await pressButton(page, 'Add with detour');
  await expect(page.getByText('Route length')).toBeVisible();
  await captureInMiles(page, '05-detour-preview');
  await pressButton(page, 'Cancel');

  await pressTab(page, 'Places');
  await captureInMiles(page, '05-places');

  await pressButton(page, 'Export');
  await captureInMiles(page, '07-export');
  await pressButton(page, 'Close');

  await pressButton(page, 'Edit route');
  await captureInMiles(page, '07-edit');
});
