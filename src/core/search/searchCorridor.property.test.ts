import * as fc from 'fast-check';

import { getPointAtDistance, measureDistanceM } from '@core/geometry';
import { CORRIDOR_WIDTHS_M, type RoutePoint } from '@core/models';
import { createFakeApiClient } from '@dev/fakes/fakeApiClient';
import { buildPlace } from '@tests/support/fixtures';
import { indexPolyline, measureBruteForceDistanceM, moveCoordinate } from '@tests/support/geometry';

import { searchCorridor } from './searchCorridor';

const RUN_OPTIONS = { seed: 20270302, numRuns: 60 };

const START_COORDINATES = [
  { lat: 45, lon: 2 },
  { lat: 0.001, lon: -0.001 },
  { lat: 78.2, lon: 15.6 },
  { lat: 89.97, lon: 40 },
  { lat: -16.8, lon: 179.99 },
  { lat: -77.8, lon: -179.95 },
];

// Steps between track points, across a pause in recording, and between joined tracks.
const stepLengthsM = fc.oneof(
  { arbitrary: fc.integer({ min: 0, max: 300 }), weight: 12 },
  { arbitrary: fc.integer({ min: 300, max: 8000 }), weight: 6 },
  { arbitrary: fc.integer({ min: 8000, max: 200_000 }), weight: 1 },
);
const bearingsDeg = fc.integer({ min: 0, max: 359 });

/** Generates a route, and places on both sides of the edge of its corridor. */
function generateScenes(corridorM: number) {
  // The half metre keeps a place off the edge itself, where rounding would decide.
  const offsetsM = fc
    .oneof(fc.nat(2 * corridorM), fc.integer({ min: corridorM - 3, max: corridorM + 3 }))
    .map((offsetM) => offsetM + 0.5);
  return fc.record({
    start: fc.constantFrom(...START_COORDINATES),
    steps: fc.array(fc.tuple(bearingsDeg, stepLengthsM), {
      minLength: 1,
      maxLength: 60,
      size: 'max',
    }),
    placePositions: fc.array(fc.tuple(fc.nat(1000), bearingsDeg, offsetsM), { minLength: 40 }),
  });
}

type Scene = ReturnType<typeof generateScenes> extends fc.Arbitrary<infer Value> ? Value : never;

async function searchScene({ start, steps, placePositions }: Scene, corridorM: number) {
  const points: RoutePoint[] = [{ ...start, ele: null }];
  for (const [bearingDeg, lengthM] of steps) {
    points.push({ ...moveCoordinate(points.at(-1) ?? start, bearingDeg, lengthM), ele: null });
  }
  const index = await indexPolyline(points);
  const places = placePositions.map(([perMille, bearingDeg, offsetM], placeIndex) => {
    const origin = getPointAtDistance(index.polyline, (index.polyline.lengthM * perMille) / 1000);
    return buildPlace({ ...moveCoordinate(origin, bearingDeg, offsetM), placeId: `${placeIndex}` });
  });
  const { findPlaces } = createFakeApiClient({ places });
  const results = await searchCorridor({ index, categories: ['water'], corridorM, findPlaces });
  return { polyline: index.polyline, places, results };
}

function checkSearches(
  corridorM: number,
  checkSearch: (search: Awaited<ReturnType<typeof searchScene>>) => void,
): Promise<void> {
  const checkScene = (scene: Scene) => searchScene(scene, corridorM).then(checkSearch);
  return fc.assert(fc.asyncProperty(generateScenes(corridorM), checkScene), RUN_OPTIONS);
}

describe.each(CORRIDOR_WIDTHS_M)('with a corridor of %d m', (corridorM) => {
  it('returns exactly the places that a brute-force distance check returns', async () => {
    await checkSearches(corridorM, ({ polyline, places, results }) => {
      const expectedIds = places
        .filter((place) => measureBruteForceDistanceM(polyline.points, place) <= corridorM)
        .map((place) => place.placeId);
      expect(results.map((place) => place.placeId).sort()).toEqual(expectedIds.sort());
    });
  });

  it('gives a place one projection for each time that the route enters its corridor', async () => {
    await checkSearches(corridorM, ({ polyline, results }) => {
      for (const place of results) {
        const isInside = (startIndex: number, pointCount: number) => {
          const points = polyline.points.slice(startIndex, startIndex + pointCount);
          return measureBruteForceDistanceM(points, place) <= corridorM;
        };
        const entries = polyline.points.filter(
          (_, index) => isInside(index, 2) && (index === 0 || !isInside(index, 1)),
        );
        expect(place.projections).toHaveLength(entries.length);
      }
    });
  });

  it('gives the nearest pass the brute-force distance', async () => {
    await checkSearches(corridorM, ({ polyline, results }) => {
      for (const place of results) {
        const actualM = Math.min(...place.projections.map((pass) => pass.distFromRouteM));
        expect(actualM).toBeCloseTo(measureBruteForceDistanceM(polyline.points, place), 2);
      }
    });
  });

  it('gives each projection a distAlongM that lies distFromRouteM from the place', async () => {
    await checkSearches(corridorM, ({ polyline, results }) => {
      for (const place of results) {
        for (const { distAlongM, distFromRouteM } of place.projections) {
          const actualM = measureDistanceM(place, getPointAtDistance(polyline, distAlongM));
          expect(actualM).toBeCloseTo(distFromRouteM, 2);
        }
      }
    });
  });
});
