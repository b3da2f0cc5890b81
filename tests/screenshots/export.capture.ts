import {
  disableSharing,
  importRoute,
  openApp,
  pressButton,
  readSampleRoute,
  SAMPLE_ROUTES,
} from '../browser/support/flows';
import { waitUntilMapIdle } from '../browser/support/map';
import { expect, test } from '../browser/support/test';
import { captureState } from './support/captureState';

function buildRouteWithStops(stopCount: number): string {
  const waypoints = Array.from({ length: stopCount }, (_, index) => {
    const fraction = index / stopCount;
    return `<wpt lat="${42.545 + fraction * 0.04}" lon="${1.52 + fraction * 0.13}"/>`;
  });
  return readSampleRoute(SAMPLE_ROUTES.ordino)
    .toString()
    .replace('<trk>', `${waypoints.join('')}<trk>`);
}

test('export', async ({ page }) => {
  const selectOption = (name: string) => page.getByRole('radio', { name }).click();
  await openApp(page);
  await importRoute(page, 'route.gpx', buildRouteWithStops(4));
  await waitUntilMapIdle(page);
  await pressButton(page, 'Export');
  await captureState(page, '07-export-gpx');
  await selectOption('Garmin');
  await captureState(page, '07-export-garmin');
  await selectOption('FIT course');
  await captureState(page, '07-export-fit');

  await selectOption('KML');
  await disableSharing(page);
  await pressButton(page, 'Share KML file');
  await expect(page.getByText("Sharing isn't available")).toBeVisible();
  await captureState(page, '07-export-sharing-unavailable');

  await selectOption('GPX');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await importRoute(page, 'route.gpx', buildRouteWithStops(200));
  await pressButton(page, 'Export');
  await captureState(page, '07-export-many-stops');
});
