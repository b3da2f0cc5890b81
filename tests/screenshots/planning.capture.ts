import type { Page } from '@playwright/test';

import {
  importRoute,
  openApp,
  pressButton,
  pressTab,
  SAMPLE_ROUTES,
  setOnline,
} from '../browser/support/flows';
import { waitUntilMapIdle } from '../browser/support/map';
import { addListedStop, scrollToButton, searchAlongRoute } from '../browser/support/planning';
import { expect, test } from '../browser/support/test';
import { buildStraightPolyline, offsetCoordinate } from '../support/fixtures';
import { buildGpx } from '../support/routeFiles';
import { captureState } from './support/captureState';

const PLACES_REQUEST = '**/places';
const LAST_WATER_BEFORE_PASS = /km (19|20)\.\d, Water/;
const LONG_NAME =
  'Refugi guardat de muntanya de la Vall del Madriu, Perafita i Claror, porta sud 2';

const toggleCategory = (page: Page, name: string) =>
  page.getByRole('checkbox', { name }).last().click();

const waitUntilSnackbarHidden = (page: Page) =>
  expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();

/** A real click on a card below the fold would also scroll the tab pager sideways. */
async function openStop(page: Page, number: number) {
  await page
    .getByRole('button', { name: `Stop ${number},` })
    .last()
    .dispatchEvent('click');
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
}

async function closeSheet(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

test('Places tab', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await pressTab(page, 'Places');
  await captureState(page, '05-places-before-search');

  await pressButton(page, /^Search options/);
  await captureState(page, '05-places-options');
  await pressButton(page, 'Close');

  await page.route(PLACES_REQUEST, (route) => route.abort());
  await pressButton(page, 'Search along route');
  await expect(page.getByRole('button', { name: 'Try again' }).last()).toBeVisible();
  await captureState(page, '05-places-failed');

  // Later requests stay unanswered, which holds the search in progress.
  let requestCount = 0;
  await page.route(PLACES_REQUEST, (route) => (++requestCount <= 10 ? route.continue() : null));
  await pressButton(page, 'Try again');
  await expect(page.getByText(/\d\d places so far/).last()).toBeVisible();
  await captureState(page, '05-places-searching');
  await pressButton(page, 'Cancel');
  await page.unroute(PLACES_REQUEST);

  await searchAlongRoute(page);
  await toggleCategory(page, 'Toilets');
  await captureState(page, '05-places-not-searched');
  await toggleCategory(page, 'Toilets');

  await setOnline(page, false);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await captureState(page, '05-places-offline');
  await setOnline(page, true);

  await addListedStop(page, LAST_WATER_BEFORE_PASS);
  await captureState(page, '05-places');
});

test('gap chart with a category that was not searched', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await toggleCategory(page, 'Food');
  await searchAlongRoute(page);
  await toggleCategory(page, 'Food');
  await waitUntilMapIdle(page);
  await captureState(page, '04-gaps-not-searched');
});

test('Places tab without results', async ({ page }) => {
  await openApp(page);
  await importRoute(page, 'route.gpx', buildGpx());
  await pressTab(page, 'Places');
  await pressButton(page, 'Search along route');
  await expect(page.getByRole('heading', { name: 'No places found here' })).toBeVisible();
  await captureState(page, '05-places-empty');
});

test('Stops tabs', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Stops');
  await captureState(page, '06-root-stops-no-routes');
  await pressTab(page, 'Routes');
  await importRoute(page, SAMPLE_ROUTES.madriu);
  await pressButton(page, 'Back');
  await importRoute(page);
  await searchAlongRoute(page);
  await waitUntilMapIdle(page);
  await pressTab(page, 'Stops');
  await captureState(page, '06-stops-empty');

  await pressButton(page, 'Find places');
  await (await scrollToButton(page, /km [1-9]\.\d, Groceries, [2-9]\d0 m off.*Open when/)).click();
  await pressButton(page, 'Add with detour');
  await pressButton(page, 'Confirm');
  await waitUntilMapIdle(page);
  await pressTab(page, 'Places');
  await addListedStop(page, /km 1\d\.\d, Food.*Closed when/);
  await addListedStop(page, LAST_WATER_BEFORE_PASS);
  await pressTab(page, 'Stops');

  await openStop(page, 3);
  await page.getByRole('textbox', { name: 'Note' }).fill('Fill both bottles before the pass.');
  await waitUntilSnackbarHidden(page);
  await captureState(page, '06-edit-stop');
  await closeSheet(page, 'Save');
  await captureState(page, '06-timeline');

  await pressButton(page, /^Start .* 08:30$/);
  await captureState(page, '06-start-and-pace');
  await closeSheet(page, 'Done');

  await openStop(page, 2);
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await captureState(page, '06-edit-stop-empty-name');
  await pressButton(page, 'Close');
  await captureState(page, '06-edit-stop-discard');
  await closeSheet(page, 'Discard');

  await openStop(page, 2);
  await page.getByRole('switch', { name: 'Overnight stop' }).click();
  await captureState(page, '06-edit-stop-overnight');
  await closeSheet(page, 'Save');
  await captureState(page, '06-timeline-overnight');

  await pressButton(page, 'Back');
  await pressTab(page, 'Stops');
  await captureState(page, '06-root-stops');
  await pressButton(page, /change route$/);
  await captureState(page, '08-route-switcher');
});

test('Stops tab with 60 stops on a long route, in miles', async ({ page }) => {
  const waypoints = Array.from({ length: 60 }, (_, index) => ({
    ...offsetCoordinate({ northM: (index + 1) * 24_500 }),
    name: index % 2 === 0 ? LONG_NAME : `Checkpoint ${index + 1}`,
  }));
  const points = buildStraightPolyline({ lengthM: 1_499_900, pointCount: 1500 });

  await openApp(page, 'subscribed');
  await pressTab(page, 'Settings');
  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await pressTab(page, 'Routes');
  await importRoute(page, 'long.gpx', buildGpx({ name: LONG_NAME, points, waypoints }));
  await pressTab(page, 'Stops');
  await captureState(page, '06-timeline-long-start');

  await pressButton(page, /^Start .* 08:30$/);
  await captureState(page, '06-start-and-pace-long');
  await pressButton(page, 'Close');

  await scrollToButton(page, /^Stop 60,/);
  await captureState(page, '06-timeline-long-finish');
});
