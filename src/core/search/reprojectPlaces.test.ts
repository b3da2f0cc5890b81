import * as fc from 'fast-check';

import { createTimeSlicer } from '@core/async/timeSlicer';
import { measureRetainedSpans } from '@core/geometry';
import type { Place, RoutePoint } from '@core/models';
import { buildPlace, buildStraightPolyline } from '@tests/support/fixtures';
import { buildPolyline, indexPolyline, type Splice, spliceLine } from '@tests/support/geometry';

import { reprojectPlaces } from './reprojectPlaces';
import { projectPlaces } from './searchCorridor';

const getCorridorM = () => 1000;

/** Projects `places` onto `points`, and then onto the spliced line. */
async function reprojectAfterSplice(places: Place[], points: RoutePoint[], splice: Splice) {
  const change = spliceLine(points, splice);
  const oldIndex = await indexPolyline(points);
  const index = await indexPolyline(change.points);
  const line = {
    index,
    retainedSpans: measureRetainedSpans(change.retainedSpans, oldIndex.polyline, index.polyline),
    oldLengthM: oldIndex.polyline.lengthM,
    isDetourChange: false,
  };
  const oldPlaces = await projectPlaces(oldIndex, places, getCorridorM);
  const newPlaces = await reprojectPlaces(oldPlaces, line, getCorridorM, createTimeSlicer());
  return { index, oldPlaces, newPlaces };
}

it('agrees with projecting every place again, after any splice of a figure-eight', async () => {
  const offsetsM = Array.from({ length: 61 }, (_, index): [number, number] => {
    const angle = (2 * Math.PI * index) / 60;
    return [8000 * Math.sin(angle), 4000 * Math.sin(2 * angle)];
  });
  const points = buildPolyline(...offsetsM);
  const places = offsetsM
    .flatMap(([northM, eastM]) => buildPolyline([northM + 500, eastM + 700]))
    .map(({ lat, lon }, index) => buildPlace({ placeId: `water:node:${index}`, lat, lon }));
  const offsetM = fc.integer({ min: -8000, max: 8000 });
  const splices = fc.record({
    startIndex: fc.nat(points.length),
    deleteCount: fc.nat(10),
    insertedPoints: fc
      .array(fc.tuple(offsetM, offsetM), { maxLength: 2 })
      .map((offsets) => buildPolyline(...offsets)),
  });

  const property = fc.asyncProperty(splices, async (splice) => {
    const { index, newPlaces } = await reprojectAfterSplice(places, points, splice);

    const expected = (await projectPlaces(index, places, getCorridorM)).map((place) => ({
      ...place,
      projections: place.projections.map(({ distAlongM, distFromRouteM }) => ({
        distAlongM: expect.closeTo(distAlongM),
        distFromRouteM: expect.closeTo(distFromRouteM),
      })),
    }));
    expect(newPlaces).toEqual(expected);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

it('projects a place onto a line that retains nothing', async () => {
  const insertedPoints = buildPolyline([1000, 0], [5000, 0]);
  const splice = { startIndex: 0, deleteCount: 101, insertedPoints };

  const { newPlaces } = await reprojectAfterSplice([buildPlace()], buildStraightPolyline(), splice);

  expect(newPlaces[0]?.projections[0]?.distAlongM).toBeCloseTo(2000);
});

it('returns the same object for a place that lies well before the change', async () => {
  const splice = { startIndex: 90, insertedPoints: buildPolyline([8950, 200]) };

  const actual = await reprojectAfterSplice([buildPlace()], buildStraightPolyline(), splice);

  expect(actual.newPlaces).toHaveLength(1);
  expect(actual.newPlaces[0]).toBe(actual.oldPlaces[0]);
});
