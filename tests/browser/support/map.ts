import { expect, type Page } from '@playwright/test';
import type { Feature, FeatureCollection, Point } from 'geojson';
import type { GeoJSONSource } from 'maplibre-gl';

import type { Coordinate } from '@core/models';
import type { MapElement } from '@dev/browser/BrowserMapView';

// Longer than the delay between a change of the panel's height and the camera's move.
const IDLE_DURATION_MS = 300;

const getMapElement = (page: Page) => page.getByTestId('map').last();

/** Waits until the topmost map has stopped moving and has drawn every tile and overlay. */
export async function waitUntilMapIdle(page: Page): Promise<void> {
  const checkIdle = () =>
    getMapElement(page).evaluate(async ({ map }: MapElement, durationMs) => {
      const isIdle = () => Boolean(map?.getSource('route') && map.loaded() && !map.isMoving());
      if (!isIdle()) return false;
      let hasRendered = false;
      map!.once('render', () => (hasRendered = true));
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      // Chromium can postpone an idle callback indefinitely unless it has a timeout.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
      return !hasRendered && isIdle();
    }, IDLE_DURATION_MS);
  await expect.poll(checkIdle, { timeout: 60_000, intervals: [100] }).toBe(true);
}

/** Returns the data of an overlay source, on screen or not. */
export async function getSourceFeatures(page: Page, sourceId: string): Promise<Feature[]> {
  await waitUntilMapIdle(page);
  const data = await getMapElement(page).evaluate(
    ({ map }: MapElement, id) => map!.getSource<GeoJSONSource>(id)!.getData(),
    sourceId,
  );
  return (data as FeatureCollection).features;
}

/** Returns the features that a layer draws on screen. */
export async function getRenderedFeatures(page: Page, layerId: string): Promise<Feature[]> {
  await waitUntilMapIdle(page);
  return getMapElement(page).evaluate(
    ({ map }: MapElement, id) =>
      map!
        .queryRenderedFeatures({ layers: [id] })
        .map(({ type, geometry, properties }) => ({ type, geometry, properties })),
    layerId,
  );
}

export function getFeatureCoordinate(feature: Feature): Coordinate {
  const [lon, lat] = (feature.geometry as Point).coordinates;
  return { lat: lat!, lon: lon! };
}

/** Returns the position of `coordinate` on the page. */
export async function getPagePoint(page: Page, coordinate: Coordinate) {
  await waitUntilMapIdle(page);
  return getMapElement(page).evaluate((element: MapElement, { lat, lon }) => {
    const { left, top } = element.getBoundingClientRect();
    const { x, y } = element.map!.project([lon, lat]);
    return { x: left + x, y: top + y };
  }, coordinate);
}

export async function pressMap(page: Page, coordinate: Coordinate): Promise<void> {
  const { x, y } = await getPagePoint(page, coordinate);
  await page.mouse.click(x, y);
}

/** Moves the camera as the user's gesture would, so the screen stops fitting its own bounds. */
export async function moveMapCamera(page: Page, center: Coordinate, zoom: number): Promise<void> {
  await waitUntilMapIdle(page);
  await getMapElement(page).evaluate(
    ({ map }: MapElement, camera) =>
      void map!.jumpTo(camera, { originalEvent: new Event('touchmove') }),
    { center, zoom },
  );
  await waitUntilMapIdle(page);
}

/** Zooms in until a place's marker has left its cluster, and presses it. */
export async function pressPlaceMarker(page: Page, coordinate: Coordinate): Promise<void> {
  await moveMapCamera(page, coordinate, 17.5);
  await pressMap(page, coordinate);
}

export async function getPlaceMarkers(page: Page): Promise<(Coordinate & { placeId: string })[]> {
  return (await getSourceFeatures(page, 'places'))
    .filter((feature) => feature.properties?.placeId)
    .map((feature) => ({ ...getFeatureCoordinate(feature), placeId: feature.properties!.placeId }));
}

export async function getMapZoom(page: Page): Promise<number> {
  await waitUntilMapIdle(page);
  return getMapElement(page).evaluate(({ map }: MapElement) => map!.getZoom());
}

/** Toggles chips in the bar above the map. */
export async function toggleCategories(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name }).first().click();
}
