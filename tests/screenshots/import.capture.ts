import type { Page } from '@playwright/test';

import {
  importRoute,
  openApp,
  pickFile,
  pressButton,
  readSampleRoute,
  SAMPLE_ROUTES,
  setOnline,
} from '../browser/support/flows';
import { waitUntilMapIdle } from '../browser/support/map';
import { expect, test } from '../browser/support/test';
import { captureState } from './support/captureState';

const ONE_POINT_GPX = '<gpx><trk><trkseg><trkpt lat="42.5" lon="1.5"/></trkseg></trk></gpx>';
const JOINED_TRACKS_GPX = `<gpx>
  <metadata><name>From the main station along the river and over both passes to the reservoir</name></metadata>
  <wpt lat="42.51" lon="1.53"/><wpt lat="42.57" lon="1.6"/>
  <trk><trkseg><trkpt lat="42.46" lon="1.49"/><trkpt lat="0" lon="0"/><trkpt lat="42.51" lon="1.53"/></trkseg></trk>
  <trk><trkseg><trkpt lat="42.57" lon="1.6"/><trkpt lat="42.58" lon="1.66"/></trkseg></trk>
</gpx>`;
const LARGE_GPX = ONE_POINT_GPX.replace(/<trkpt.*?>/, (point) => point.repeat(600_000));

async function capturePreview(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
  await waitUntilMapIdle(page);
  await captureState(page, name);
}

async function captureMessage(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureState(page, name);
}

test('import a file', async ({ page }) => {
  await openApp(page);
  await pickFile(page, 'car-park.gpx', ONE_POINT_GPX);
  await captureMessage(page, 'No route found in file', '02-file-error');
  await pressButton(page, 'Close');

  await pickFile(page, 'pyrenees-traverse.gpx', Buffer.alloc(21 * 1024 * 1024));
  await captureMessage(page, 'File too large', '02-file-too-large');
  await pressButton(page, 'Close');

  await pickFile(page, 'pyrenees-traverse.gpx', LARGE_GPX);
  await captureMessage(page, 'Reading route', '02-progress');
  await pressButton(page, 'Cancel');

  await pickFile(page, 'two-days.gpx', JOINED_TRACKS_GPX);
  await capturePreview(page, '02-preview-notes');
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await captureMessage(page, 'Enter a name', '02-preview-empty-name');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await pickFile(page, SAMPLE_ROUTES.ordino, readSampleRoute(SAMPLE_ROUTES.ordino));
  await capturePreview(page, '02-preview');
  await setOnline(page, false);
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await capturePreview(page, '02-preview-offline');
  await setOnline(page, true);

  await page.route('**/geocode/country*', (route) => route.abort());
  await pressButton(page, 'Confirm');
  await captureMessage(page, "Couldn't save the route", '02-save-failed');
  await page.route('**/geocode/country*', () => {});
  await pressButton(page, 'Try again');
  await captureState(page, '02-saving');
});

test('paste a link', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'New route');
  await pressButton(page, /^Paste link/);
  await captureState(page, '02-link-empty');
  const field = page.getByRole('textbox', { name: 'Route link' });
  await field.fill('https://example.org/trips/ordino');
  await captureState(page, '02-link');

  const body = '<html></html>';
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': '*',
    'Wayside-Size-Bytes': String(body.length),
  };
  await page.route('**/fetch?*', (route) => route.fulfill({ body, headers }));
  await pressButton(page, 'Continue');
  await captureMessage(page, "This link isn't supported", '02-link-unsupported');

  await field.fill('https://example.org/ordino.gpx');
  await page.route('**/fetch?*', (route) => route.abort());
  await pressButton(page, 'Continue');
  await captureMessage(page, "Couldn't get the route", '02-link-failed');
  await page.route('**/fetch?*', () => {});
  await pressButton(page, 'Try again');
  await captureState(page, '02-link-fetching');

  await field.fill('https://example.org/madriu.gpx');
  await setOnline(page, false);
  await captureMessage(page, "You're offline", '02-link-offline');
});
