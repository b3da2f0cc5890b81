import type { Page } from '@playwright/test';

import {
  importRoute,
  openApp,
  pickFile,
  pressButton,
  setBillingScenario,
} from '@tests/browser/support/flows';
import { expect, test } from '@tests/browser/support/test';
import { buildStraightPolyline } from '@tests/support/fixtures';
import { buildGpx } from '@tests/support/routeFiles';

import { captureState } from './support/captureState';

const ANDORRA_LA_VELLA = { lat: 42.507, lon: 1.522 };

async function captureBlockedImport(page: Page, lengthM: number, stateName: string) {
  const points = buildStraightPolyline({ lengthM, origin: ANDORRA_LA_VELLA });
  await pickFile(page, 'north.gpx', buildGpx({ name: 'Due north', points }));
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Nothing was saved.')).toBeVisible();
  await captureState(page, stateName);
  await pressButton(page, /^(Not now|Close)$/);
  await pressButton(page, 'Close');
}

test('length and region limits', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await pressButton(page, 'Back');

  await captureBlockedImport(page, 320_000, '03-length');
  await captureBlockedImport(page, 25_000, '03-region');
  await setBillingScenario(page, 'subscribed');
  await captureBlockedImport(page, 1_640_000, '03-length-pro');
});

test('Paywall', async ({ page }) => {
  await openApp(page, 'unresponsive');
  await pressButton(page, /new routes left/);
  await captureState(page, '03-paywall-loading');
  await pressButton(page, 'Close');

  await setBillingScenario(page, 'unavailable');
  await pressButton(page, /new routes left/);
  await captureState(page, '03-paywall-prices-failed');

  await setBillingScenario(page, 'fail');
  await pressButton(page, 'Try again');
  await captureState(page, '03-paywall');
  await pressButton(page, 'Subscribe');
  await captureState(page, '03-paywall-failed');

  await setBillingScenario(page, 'pending');
  await pressButton(page, 'Restore');
  await captureState(page, '03-paywall-nothing-to-restore');
  await pressButton(page, 'Subscribe');
  await captureState(page, '03-paywall-pending');

  await setBillingScenario(page, 'unresponsive');
  await pressButton(page, 'Subscribe');
  await captureState(page, '03-paywall-purchasing');
  await pressButton(page, 'Close');

  await setBillingScenario(page, 'succeed');
  await pressButton(page, /new routes left/);
  await pressButton(page, 'Subscribe');
  await expect(page.getByText('You have Wayside Pro')).toBeVisible();
  await captureState(page, '03-purchased');
});
