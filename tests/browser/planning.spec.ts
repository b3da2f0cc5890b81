import { readFile } from 'node:fs/promises';

import { buildPlace, buildStraightPolyline, offsetCoordinate } from '../support/fixtures';
import { buildGpx } from '../support/routeFiles';
import { importRoute, openApp, pressButton, pressTab } from './support/flows';
import { getSourceFeatures } from './support/map';
import { addListedStop, pressButtonRepeatedly, searchAlongRoute } from './support/planning';
import { expect, test } from './support/test';

// Times along a route in Andorra must not depend on where the phone is.
test.use({ timezoneId: 'America/Los_Angeles' });

test('a resupply plan goes from the search to a FIT course', async ({ page }) => {
  await openApp(page);
  await importRoute(page);
  await searchAlongRoute(page);

  await test.step('the longest water gap is highlighted on the map', async () => {
    await pressButton(page, /^No water for/);

    await expect(page.getByRole('heading', { name: /^No water for [\d.]+ km$/ })).toBeVisible();
    expect(await getSourceFeatures(page, 'gap')).toHaveLength(1);
  });

  // In OpenStreetMap, this bakery has the hours "Mo-Su 08:00-13:30, 16:00-20:00".
  const bakeryCard = page.getByRole('button', { name: /^Stop 1, Fleca Font/ }).last();

  await test.step('a bakery is open after the default start', async () => {
    await pressTab(page, 'Places');
    await addListedStop(page, /^Fleca Font,.*Open when you arrive/);
    await pressTab(page, 'Stops');

    await expect(bakeryCard).toContainText('until 13:30');
  });

  await test.step('an earlier start reaches it before it opens', async () => {
    await pressButton(page, /^Start .* 08:30$/);
    await pressButtonRepeatedly(page, 'Decrease Start time', 8);
    await pressButton(page, 'Done');

    await expect(bakeryCard).toContainText('Closed at arrival · opens 08:00');
  });

  await test.step('the FIT course has the bakery as a course point', async () => {
    const { Decoder, Stream } = await import('@garmin/fitsdk');
    await pressButton(page, 'Export');
    await page.getByRole('radio', { name: 'FIT course' }).click();
    const download = page.waitForEvent('download');
    await pressButton(page, 'Share FIT file');

    const bytes = await readFile(await (await download).path());
    const { messages, errors } = new Decoder(Stream.fromBuffer(bytes)).read();
    expect(errors).toEqual([]);
    expect(messages.coursePointMesgs).toMatchObject([{ type: 'store' }]);
  });
});

test('a list of 20,000 places scrolls to its end with few rows rendered', async ({ page }) => {
  const places = Array.from({ length: 20_000 }, (_, index) =>
    buildPlace({
      placeId: `water:node:${index}`,
      name: `Tap ${index + 1}`,
      hours: 'Mo-Sa 08:00-13:00,15:00-20:00',
      ...offsetCoordinate({ northM: index, eastM: index % 900 }),
    }),
  );
  const points = buildStraightPolyline({ lengthM: 20_000 });
  // The route has 11 samples. The app projects each place, whichever sample returns it.
  await page.route('**/places', (route) => route.fulfill({ json: places.splice(0, 2000) }));
  await openApp(page);
  await importRoute(page, 'city.gpx', buildGpx({ points }));
  await pressTab(page, 'Places');
  await searchAlongRoute(page);

  await page.getByRole('button', { name: /^Tap 1,/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    await expect(page.getByText('Tap 20000')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await page.getByRole('button', { name: /^Tap / }).count()).toBeLessThan(60);
});
