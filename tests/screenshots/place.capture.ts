import type { Page } from '@playwright/test';

import { DETOUR_PLACE_NAME, openPlaceSheet } from '../browser/support/editor';
import {
  importRoute,
  openApp,
  pressButton,
  readSampleRoute,
  SAMPLE_ROUTES,
  setBillingScenario,
  setOnline,
} from '../browser/support/flows';
import { searchAlongRoute } from '../browser/support/planning';
import { expect, test } from '../browser/support/test';
import { captureMapState } from './support/captureMapState';
import { captureState } from './support/captureState';

const LONG_SEARCH_TIMEOUT_MS = 240_000;
const PLACE_WITH_HOURS = 'Burger King';
const PLACE_ON_ROUTE = 'Versió Original';
const LONG_NAME =
  'Lunch with Marta at the little place with the blue door beside the bridge and chapel';

/** Returns the sample route ridden out and back `lapCount` times. */
function buildOutAndBackGpx(lapCount: number): string {
  const gpx = readSampleRoute(SAMPLE_ROUTES.ordino).toString();
  const points = gpx.match(/<trkpt.*<\/trkpt>/g)!;
  const lap = [...points, ...points.toReversed()].join('');
  return gpx.replace(/<trkseg>.*<\/trkseg>/s, `<trkseg>${lap.repeat(lapCount)}</trkseg>`);
}

async function previewDetour(page: Page): Promise<void> {
  await pressButton(page, 'Add with detour');
  await expect(page.getByText('Route length')).toBeVisible();
}

test('a place and its stop', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await searchAlongRoute(page);
  await openPlaceSheet(page, PLACE_WITH_HOURS);
  await captureMapState(page, '05-place');

  await pressButton(page, 'Add as stop');
  await openPlaceSheet(page, PLACE_WITH_HOURS);
  await pressButton(page, 'Edit stop');
  await page.getByRole('textbox', { name: 'Note' }).fill('Fill both bottles before the pass.');
  await pressButton(page, 'Save');
  await captureMapState(page, '05-place-stop');

  await pressButton(page, 'Edit stop');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await pressButton(page, 'Save');
  await captureMapState(page, '05-place-stop-long-name');

  await openPlaceSheet(page, PLACE_ON_ROUTE);
  await pressButton(page, 'Add with detour');
  await expect(page.getByText('No detour needed')).toBeVisible();
  await captureMapState(page, '05-detour-not-needed');
});

test('a detour', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await searchAlongRoute(page);
  await openPlaceSheet(page, DETOUR_PLACE_NAME);

  await page.route('**/route', () => {});
  await pressButton(page, 'Add with detour');
  await captureState(page, '05-detour-routing');
  await page.unroute('**/route');
  await expect(page.getByText('Route length')).toBeVisible();
  await captureMapState(page, '05-detour-preview');
  await pressButton(page, 'Cancel');

  await page.route('**/route', (route) =>
    route.fulfill({ status: 422, json: { code: 'notConnected', message: '', pointIndex: 1 } }),
  );
  await pressButton(page, 'Add with detour');
  await captureMapState(page, '05-detour-no-path');
  await page.unroute('**/route');

  // Moving the destination 200 m along the road makes the path end short of the place.
  await page.route('**/route', (route) => {
    const request = route.request().postDataJSON();
    request.points[1] = [42.5478, 1.5135];
    return route.continue({ postData: request });
  });
  await previewDetour(page);
  await captureMapState(page, '05-detour-path-ends-early');
  await page.unroute('**/route');

  await pressButton(page, 'Confirm');
  await expect(page.getByText(/added with a detour$/)).toBeVisible();
  await captureMapState(page, '05-detour-added');
  await openPlaceSheet(page, DETOUR_PLACE_NAME);
  await pressButton(page, 'Remove stop');
  await captureState(page, '05-detour-remove');

  await setOnline(page, false);
  await pressButton(page, 'Remove stop and detour');
  await expect(page.getByText(/^You're offline/).first()).toBeVisible();
  await openPlaceSheet(page, DETOUR_PLACE_NAME);
  await pressButton(page, 'Add with detour');
  await captureMapState(page, '05-detour-offline');
});

test('a place that the route passes twice', async ({ page }) => {
  await openApp(page);
  await importRoute(page, 'out-and-back.gpx', buildOutAndBackGpx(1));
  await searchAlongRoute(page);
  await openPlaceSheet(page, PLACE_WITH_HOURS);
  await captureMapState(page, '05-place-passed-twice');
});

test('a long route after Pro lapses', async ({ page }) => {
  test.slow();
  await openApp(page, 'subscribed');
  await importRoute(page, 'four-laps.gpx', buildOutAndBackGpx(4));
  await setBillingScenario(page, 'lapsed');
  await pressButton(page, 'Search along route');
  await expect(page.getByRole('heading', { name: /^\d+ places$/ })).toBeVisible({
    timeout: LONG_SEARCH_TIMEOUT_MS,
  });
  await openPlaceSheet(page, 'Water point');
  await pressButton(page, 'Add with detour');
  await captureMapState(page, '05-detour-pro-lapsed');

  await pressButton(page, 'Edit route');
  await expect(page.getByText('Tap the line to add a point')).toBeVisible();
  await captureMapState(page, '07-edit-pro-lapsed');
});
