import { offsetCoordinate } from '@tests/support/fixtures';
import { buildPolyline } from '@tests/support/geometry';

import {
  getBearingAtDistance,
  getPointAtDistance,
  measurePolyline,
  resamplePolyline,
  slicePolyline,
} from './measuredPolyline';
import { measureLengthM } from './points';
import { measureDistanceM } from './sphere';

// 1 km north, then 1 km east.
const POINTS = buildPolyline([0, 0], [1000, 0], [1000, 1000]);

it('sums the lengths of the segments', async () => {
  const { lengthM } = await measurePolyline(POINTS);

  expect(lengthM).toBeCloseTo(2000);
});

it('refuses a single point', async () => {
  await expect(measurePolyline(POINTS.slice(0, 1))).rejects.toThrow('at least 2, got 1');
});

it('interpolates a point inside a segment', async () => {
  const actual = getPointAtDistance(await measurePolyline(POINTS), 250);

  expect(measureDistanceM(actual, offsetCoordinate({ northM: 250 }))).toBeCloseTo(0);
});

it.each([
  { distAlongM: -5, expected: POINTS[0] },
  { distAlongM: 9000, expected: POINTS[2] },
])('clamps the distance $distAlongM to an end', async ({ distAlongM, expected }) => {
  expect(getPointAtDistance(await measurePolyline(POINTS), distAlongM)).toEqual(expected);
});

it('returns the only position of a polyline without length', async () => {
  const points = buildPolyline([0, 0], [0, 0]);

  expect(getPointAtDistance(await measurePolyline(points), 0)).toEqual(points[0]);
});

it('measures the bearing at a repeated point', async () => {
  const polyline = await measurePolyline(buildPolyline([0, 0], [0, 500], [0, 500]));

  expect(getBearingAtDistance(polyline, polyline.lengthM)).toBeCloseTo(90, 1);
});

it('slices an interval around a corner', async () => {
  const actual = slicePolyline(await measurePolyline(POINTS), { startM: 400, endM: 1300 });

  expect(actual).toHaveLength(3);
  expect(measureLengthM(actual)).toBeCloseTo(900);
});

it('resamples at even distances from end to end', async () => {
  const actual = resamplePolyline(await measurePolyline(POINTS), 5);

  expect(actual.map((point) => Math.round(point.distAlongM))).toEqual([0, 500, 1000, 1500, 2000]);
});
