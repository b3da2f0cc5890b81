import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import type { LineString } from 'geojson';

import { interpolateCoordinate, measureDistanceM } from '@core/geometry';
import type { Coordinate } from '@core/models';

import { importRoute, openApp, pressButton } from './support/flows';
import {
  getPlaceMarkers,
  getRenderedFeatures,
  getSourceFeatures,
  pressPlaceMarker,
  toggleCategories,
} from './support/map';
import { searchAlongRoute } from './support/planning';
import { expect, test } from './support/test';

const POINTS_PER_SEGMENT = 20;

const testDataDirectory = process.env.TEST_DATA_DIRECTORY;

/** Measures against a dense sample of the track, independently of the app's projection. */
function measureDistanceToTrackM(coordinate: Coordinate, track: Coordinate[]): number {
  let nearestM = Infinity;
  track.slice(1).forEach((end, startIndex) => {
    for (let step = 0; step <= POINTS_PER_SEGMENT; step++) {
      const point = interpolateCoordinate(track[startIndex]!, end, step / POINTS_PER_SEGMENT);
      nearestM = Math.min(nearestM, measureDistanceM(coordinate, point));
    }
  });
  return nearestM;
}

async function getTrack(page: Page): Promise<Coordinate[]> {
  return (await getSourceFeatures(page, 'route'))
    .flatMap((feature) => (feature.geometry as LineString).coordinates)
    .map(([lon, lat]) => ({ lat: lat!, lon: lon! }));
}

// Without a GPU, the frames of each camera move delay the search's responses by seconds.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a route is imported, given two water stops and exported', async ({ page }) => {
  const glyphStatuses = new Set<number>();
  page.context().on('response', (response) => {
    if (/\/fonts\/.+\.pbf$/.test(response.url())) glyphStatuses.add(response.status());
  });
  await openApp(page);
  await importRoute(page);

  await test.step('the basemap draws roads and labels from served glyphs', async () => {
    expect(await getRenderedFeatures(page, 'road-primary-fill')).not.toEqual([]);
    const towns = await getRenderedFeatures(page, 'town-label');
    expect(towns.map((town) => town.properties?.['name:latin'])).toContain('Encamp');
    // MapLibre GL JS falls back to a local font after a failed request. A phone does not.
    expect(glyphStatuses).toEqual(new Set([200]));
  });

  await toggleCategories(page, ['Groceries', 'Food']);
  await searchAlongRoute(page);
  const markers = await getPlaceMarkers(page);

  await test.step('every marker is water within 1 km of the track', async () => {
    const track = await getTrack(page);
    expect(markers.length).toBeGreaterThan(2);
    for (const marker of markers) {
      expect(marker.placeId).toMatch(/^water/);
      expect(measureDistanceToTrackM(marker, track)).toBeLessThanOrEqual(1000);
    }
  });

  for (const [index, marker] of markers.slice(0, 2).entries()) {
    await pressPlaceMarker(page, marker);
    await pressButton(page, 'Add as stop');
    await expect(page.getByRole('tab', { name: 'Stops' }).last()).toHaveText(`Stops${index + 1}`);
  }

  await pressButton(page, 'Export');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share GPX file');
  const filePath = await (await download).path();

  const waypointTypes = readFileSync(filePath, 'utf8').match(
    /(?<=<type>)\w+(?=<\/type>\s*<\/wpt>)/g,
  );
  expect(waypointTypes).toEqual(['water', 'water']);

  await test.step('the file is valid GPX 1.1', (step) => {
    step.skip(!testDataDirectory, 'set TEST_DATA_DIRECTORY to run');
    const schemaPath = path.resolve(testDataDirectory!, 'route-files/schemas/gpx11.xsd');
    const result = spawnSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, filePath]);
    expect(result.status, String(result.error ?? result.stderr)).toBe(0);
  });
});
