import { pressMarker, startDrag, VILLAGES, waitUntilRouted } from '../browser/support/editor';
import { importRoute, openApp, pressButton, setOnline } from '../browser/support/flows';
import { moveMapCamera, pressMap } from '../browser/support/map';
import { expect, test } from '../browser/support/test';
import { captureMapState } from './support/captureMapState';
import { captureState } from './support/captureState';

test('Draw route', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Draw route');
  await captureMapState(page, '07-draw-empty');

  await moveMapCamera(
    page,
    { lat: 42.558, lon: 1.525 },
    page.viewportSize()!.height < 700 ? 11 : 11.8,
  );
  await pressMap(page, VILLAGES.laMassana);
  await captureMapState(page, '07-draw-start');

  await pressMap(page, VILLAGES.ordino);
  await pressMap(page, VILLAGES.laCortinada);
  await waitUntilRouted(page);
  await page.route('**/route', () => {});
  await pressMap(page, VILLAGES.llorts);
  await captureMapState(page, '07-draw-routing');
  await page.unroute('**/route');
  await waitUntilRouted(page);
  await captureMapState(page, '07-draw-live-distance');

  await pressMarker(page, 'route-points', 'viaIndex', 0);
  await captureMapState(page, '07-draw-start-selected');

  await pressButton(page, 'Close');
  await captureState(page, '07-draw-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Save');
  await captureState(page, '07-draw-name');
  await page.route('**/geocode/**', (route) => route.abort());
  await pressButton(page, 'Save route');
  await expect(page.getByText(/^Couldn't reach Wayside/)).toBeVisible();
  await captureState(page, '07-draw-save-failed');
});

test('Edit route', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await pressButton(page, 'Edit route');
  await expect(page.getByText('Tap the line to add a point')).toBeVisible();
  await captureMapState(page, '07-edit-opened');

  await moveMapCamera(page, { lat: 42.541, lon: 1.519 }, 13);
  await pressMap(page, VILLAGES.laMassana);
  await captureMapState(page, '07-edit-selected');

  await startDrag(page, VILLAGES.aldosa);
  await captureMapState(page, '07-edit-dragging');
  await page.mouse.up();
  await waitUntilRouted(page);
  await captureMapState(page, '07-edit-rerouted');

  await pressMap(page, { lat: 42.539, lon: 1.511 });
  await captureMapState(page, '07-edit-finish-here');
  await page.route('**/route', (route) =>
    route.fulfill({ status: 422, json: { code: 'noPathNearby', message: '', pointIndex: 1 } }),
  );
  await pressButton(page, 'Finish here');
  await expect(page.getByText(/^No path near that point/)).toBeVisible();
  await captureMapState(page, '07-edit-no-path');

  await setOnline(page, false);
  await expect(page.getByText(/^You're offline/).last()).toBeVisible();
  await captureMapState(page, '07-edit-offline');
});
