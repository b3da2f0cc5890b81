import {
  DETOUR_PLACE_NAME,
  getLineFeatures,
  openPlaceSheet,
  readLengthKm,
  startDrag,
  VILLAGES,
  waitUntilRouted,
} from './support/editor';
import { importRoute, openApp, pressButton } from './support/flows';
import { moveMapCamera, pressMap } from './support/map';
import { searchAlongRoute } from './support/planning';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openApp(page));

test('draws and saves a route that follows paths', async ({ page }) => {
  await pressButton(page, 'Draw route');
  await moveMapCamera(page, VILLAGES.laCortinada, 11.5);
  await pressMap(page, VILLAGES.laMassana);
  await pressMap(page, VILLAGES.llorts);
  await waitUntilRouted(page);

  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Name' }).fill('Up the valley');
  await pressButton(page, 'Save route');

  await expect(page.getByRole('heading', { name: 'Up the valley' })).toBeVisible();
  // The villages are 5.8 km apart in a straight line.
  expect(await readLengthKm(page)).toBeGreaterThan(6.5);
});

test.describe('a dragged point of an imported route', () => {
  let importedLine: unknown;

  test.beforeEach(async ({ page }) => {
    await importRoute(page);
    importedLine = await getLineFeatures(page);
    await pressButton(page, 'Edit route');
    await expect(page.getByText('Tap the line to add a point')).toBeVisible();
    await moveMapCamera(page, VILLAGES.laMassana, 12.5);
    await pressMap(page, VILLAGES.laMassana);
    await startDrag(page, VILLAGES.aldosa);
    await page.mouse.up();
    await waitUntilRouted(page);
  });

  test('changes the saved line', async ({ page }) => {
    const editedLine = await getLineFeatures(page);

    await pressButton(page, 'Save');

    await expect(page.getByText('Route saved')).toBeVisible();
    expect(editedLine).not.toEqual(importedLine);
    expect(await getLineFeatures(page)).toEqual(editedLine);
  });

  test('returns to the imported line when the drag and the insertion are undone', async ({
    page,
  }) => {
    await pressButton(page, 'Undo');
    await pressButton(page, 'Undo');

    expect(await getLineFeatures(page)).toEqual(importedLine);
  });
});

test('a detour adds the distance that its preview shows', async ({ page }) => {
  await importRoute(page);
  const oldLengthKm = await readLengthKm(page);
  await searchAlongRoute(page);
  await openPlaceSheet(page, DETOUR_PLACE_NAME);

  await pressButton(page, 'Add with detour');
  const extraKm = parseFloat(await page.getByLabel(/^Distance: \+[\d.]+ km$/).innerText());
  await pressButton(page, 'Confirm');

  await expect(page.getByText(`${DETOUR_PLACE_NAME} added with a detour`)).toBeVisible();
  // Each of the three figures is rounded to 0.1 km.
  expect(Math.abs((await readLengthKm(page)) - oldLengthKm - extraKm)).toBeLessThan(0.15);
});
