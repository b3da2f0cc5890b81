import { buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';
import { buildPolyline, measureBruteForceDistanceM } from '@tests/support/geometry';

import { simplifyPolyline } from './simplify';

it('reduces a straight line of 150,000 points to its ends', async () => {
  const points = buildStraightPolyline({ lengthM: 1_500_000, pointCount: 150_000 });

  expect(await simplifyPolyline(points, 1)).toEqual([points[0], points.at(-1)]);
});

it('keeps the turning point of an out-and-back', async () => {
  const points = buildPolyline([0, 0], [500, 0], [1000, 0], [500, 0], [0, 0]);

  expect(await simplifyPolyline(points, 10)).toEqual(buildPolyline([0, 0], [1000, 0], [0, 0]));
});

it.each([1, 20, 300])('passes within %d m of every point', async (toleranceM) => {
  const points = Array.from({ length: 500 }, (_, index) =>
    offsetCoordinate({ northM: 900 * Math.sin(index / 23), eastM: 400 * Math.cos(index / 7) }),
  );

  const actual = await simplifyPolyline(points, toleranceM);

  const distancesM = points.map((point) => measureBruteForceDistanceM(actual, point));
  expect(Math.max(...distancesM)).toBeLessThanOrEqual(toleranceM);
});
