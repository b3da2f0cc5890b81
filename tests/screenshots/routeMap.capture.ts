import { FREE_CATEGORIES } from '@core/models';
import { buildPlace, buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';
import { buildGpx } from '@tests/support/routeFiles';

import {
  importRoute,
  openApp,
  pressButton,
  pressTab,
  SAMPLE_ROUTES,
  setOnline,
} from '../browser/support/flows';
import { toggleCategories } from '../browser/support/map';
import { addListedStop, searchAlongRoute } from '../browser/support/planning';
import { expect, test } from '../browser/support/test';
import { captureMapState } from './support/captureMapState';
import { captureState } from './support/captureState';

const ANSWERED_SAMPLE_COUNT = 9;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test.use({ geolocation: { latitude: 42.5075, longitude: 1.5365 }, permissions: ['geolocation'] });

test('search, results and gaps', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await captureMapState(page, '04-before-search');

  let requestCount = 0;
  await page.route('**/places', (route) => {
    if (++requestCount <= ANSWERED_SAMPLE_COUNT) void route.continue();
  });
  await pressButton(page, 'Search along route');
  await expect.poll(() => requestCount).toBeGreaterThan(ANSWERED_SAMPLE_COUNT + 4);
  await captureMapState(page, '04-searching');
  await pressButton(page, 'Cancel');
  await page.unroute('**/places');

  await searchAlongRoute(page);
  await pressTab(page, 'Places');
  await addListedStop(page, /km [4-6]\.\d, Groceries/);
  await addListedStop(page, /km 1[4-9]\.\d, Water/);
  await addListedStop(page, /km [23]\d\.\d, Food/);
  await pressTab(page, 'Map');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureMapState(page, '04-results');

  await pressButton(page, /^No water for/);
  await captureMapState(page, '04-gap-selected');
  await pressButton(page, 'Close');

  await setOnline(page, false);
  await expect(page.getByText(/^You're offline/).first()).toBeVisible();
  await captureMapState(page, '08-offline');
});

test('empty and failed searches, location and panel heights', async ({ page }) => {
  await openApp(page);
  await importRoute(page, SAMPLE_ROUTES.madriu);

  await page.route('**/places', (route) =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: { code: 'internal', message: 'stub failure' },
    }),
  );
  await pressButton(page, 'Search along route');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureMapState(page, '08-search-failed');

  await page.route('**/places', (route) => route.fulfill({ headers: CORS_HEADERS, json: [] }));
  await pressButton(page, 'Try again');
  await expect(page.getByText(/^No places found here/)).toBeVisible();
  await captureMapState(page, '08-empty-search');
  await page.unroute('**/places');

  await toggleCategories(page, ['Toilets', 'Fuel', 'Bike shops']);
  await searchAlongRoute(page);
  await pressButton(page, 'Expand panel');
  await captureMapState(page, '04-panel-expanded');

  await pressButton(page, 'Collapse panel');
  await pressButton(page, 'My location');
  await expect(page.getByRole('button', { name: 'My location' })).toBeVisible();
  await captureMapState(page, '04-my-location');
});

test('a long route in miles without a basemap', async ({ page }) => {
  const name = 'From the Massif Central to the Norwegian Sea by every back road and cattle track';
  const points = buildStraightPolyline({ lengthM: 1_499_900, pointCount: 1500 }).map((point) => ({
    ...point,
    ele: null,
  }));
  const waypoints = Array.from({ length: 60 }, (_, index) => ({
    name: `Checkpoint ${index + 1}`,
    ...offsetCoordinate({ northM: 24_000 * (index + 1) }),
  }));
  await page.route('**/styles/*.json', (route) => route.abort());

  await openApp(page, 'subscribed');
  await pressTab(page, 'Settings');
  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await pressTab(page, 'Routes');
  await importRoute(page, 'long.gpx', buildGpx({ name, points, waypoints }));
  await captureMapState(page, '04-long-route');

  await page.goto('/routes/deleted');
  await expect(page.getByText('This route is gone')).toBeVisible();
  await captureState(page, '08-route-deleted');
});

test('more places than markers', async ({ page }) => {
  await page.route('**/places', (route) => {
    const [lat, lon] = route.request().postDataJSON().center;
    const json = Array.from({ length: 100 }, (_, index) =>
      buildPlace({
        placeId: `${lat},${lon},${index}`,
        category: FREE_CATEGORIES[index % 3],
        ...offsetCoordinate(
          { northM: 9 * index * Math.cos(index), eastM: 9 * index * Math.sin(index) },
          { lat, lon },
        ),
      }),
    );
    return route.fulfill({ headers: CORS_HEADERS, json });
  });
  await openApp(page);
  await importRoute(page);
  await searchAlongRoute(page);
  await captureMapState(page, '04-marker-limit');
});
