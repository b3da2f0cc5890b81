import { expect, type Page } from '@playwright/test';

import type { Coordinate } from '@core/models';

import { pressTab } from './flows';
import {
  getFeatureCoordinate,
  getPagePoint,
  getSourceFeatures,
  pressMap,
  waitUntilMapIdle,
} from './map';
import { scrollToButton } from './planning';

export const VILLAGES = {
  laMassana: { lat: 42.5449, lon: 1.5148 },
  aldosa: { lat: 42.5445, lon: 1.5235 },
  ordino: { lat: 42.5562, lon: 1.5332 },
  laCortinada: { lat: 42.5765, lon: 1.5183 },
  llorts: { lat: 42.5962, lon: 1.5266 },
} satisfies Record<string, Coordinate>;

/** A restaurant about 500 m from the sample route over Coll d'Ordino. */
export const DETOUR_PLACE_NAME = 'Restaurant del Prat Gran';

const DRAG_STEP_COUNT = 5;

export async function waitUntilRouted(page: Page): Promise<void> {
  await expect.poll(() => getLineFeatures(page, 'drag-guide')).toEqual([]);
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeEnabled();
}

export async function getLineFeatures(page: Page, sourceId = 'route') {
  const features = await getSourceFeatures(page, sourceId);
  return features.filter(({ geometry }) => geometry.type === 'LineString');
}

/** Reads the length from the editor's panel or from the route's header, whichever is visible. */
export async function readLengthKm(page: Page): Promise<number> {
  const length = page.getByText(/^\d+\.\d km$/).filter({ visible: true });
  return parseFloat(await length.first().innerText());
}

/** Presses the first marker of `sourceId` whose `property` has `value`. */
export async function pressMarker(page: Page, sourceId: string, property: string, value: unknown) {
  const features = await getSourceFeatures(page, sourceId);
  const marker = features.find(({ properties }) => properties?.[property] === value);
  await pressMap(page, getFeatureCoordinate(marker!));
}

/** Drags the selected point to `coordinate`. `page.mouse.up()` drops it. */
export async function startDrag(page: Page, coordinate: Coordinate): Promise<void> {
  const { x, y } = await getPagePoint(page, coordinate);
  await page.getByLabel(/^Selected point/).hover();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
}

/** Opens the sheet of a place from the Places tab. */
export async function openPlaceSheet(page: Page, name: string): Promise<void> {
  await pressTab(page, 'Places');
  const row = await scrollToButton(page, new RegExp(`^${name},`));
  await row.click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await waitUntilMapIdle(page);
}
