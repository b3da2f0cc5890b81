import { buildGpx } from '@tests/support/routeFiles';

import { importRoute, openApp, pickFile } from './support/flows';
import {
  getFeatureCoordinate,
  getMapZoom,
  getPagePoint,
  getRenderedFeatures,
  pressMap,
  waitUntilMapIdle,
} from './support/map';
import { searchAlongRoute } from './support/planning';
import { expect, test } from './support/test';

const CLUSTER_LAYER_ID = 'cluster-capsule-wide-0';

test('the track and its markers draw without a basemap style', async ({ page }) => {
  await page.route('**/styles/*.json', (route) => route.abort());
  await openApp(page);
  await importRoute(page);
  await searchAlongRoute(page);

  for (const layerId of ['route-line', 'finish-glyph', CLUSTER_LAYER_ID]) {
    expect(await getRenderedFeatures(page, layerId), layerId).not.toEqual([]);
  }
});

test('a press on a cluster zooms in', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await searchAlongRoute(page);
  const [cluster] = await getRenderedFeatures(page, CLUSTER_LAYER_ID);
  const initialZoom = await getMapZoom(page);

  await pressMap(page, getFeatureCoordinate(cluster!));

  await expect.poll(() => getMapZoom(page)).toBeGreaterThan(initialZoom + 0.5);
});

test('the results panel collapses when it is dragged down', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await searchAlongRoute(page);
  await waitUntilMapIdle(page);

  await page.getByRole('heading', { name: /\d places$/ }).hover();
  await page.mouse.down();
  await page.mouse.move(60, page.viewportSize()!.height - 20, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Expand panel' })).toBeVisible();
});

test('a route across the antimeridian fills the map', async ({ page }) => {
  const points = [179.9, 179.98, -179.9].map((lon) => ({ lat: -16.8, lon, ele: null }));
  await openApp(page);

  await pickFile(page, 'taveuni.gpx', buildGpx({ points }));

  const start = await getPagePoint(page, { lat: -16.8, lon: 179.9 });
  const finish = await getPagePoint(page, { lat: -16.8, lon: 180.1 });
  expect(finish.x - start.x).toBeGreaterThan(page.viewportSize()!.width / 2);
  for (const layerId of ['start-disc', 'route-line', 'finish-disc']) {
    expect(await getRenderedFeatures(page, layerId), layerId).not.toEqual([]);
  }
});
