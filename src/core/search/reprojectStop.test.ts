import { measurePolyline, measureRetainedSpans } from '@core/geometry';
import type { RoutePoint, Stop } from '@core/models';
import { buildStop, offsetCoordinate } from '@tests/support/fixtures';
import { buildPolyline, indexPolyline, type Splice, spliceLine } from '@tests/support/geometry';

import { reprojectStop } from './reprojectStop';

async function reprojectAfterSplice(
  stop: Stop,
  points: RoutePoint[],
  { isDetourChange = false, ...splice }: Splice & { isDetourChange?: boolean },
) {
  const change = spliceLine(points, splice);
  const index = await indexPolyline(change.points);
  const oldPolyline = await measurePolyline(points);
  const retainedSpans = measureRetainedSpans(change.retainedSpans, oldPolyline, index.polyline);
  const line = { index, retainedSpans, oldLengthM: oldPolyline.lengthM, isDetourChange };
  return reprojectStop(stop, line, 1000);
}

describe('a stop on the return half of an out-and-back', () => {
  const points = buildPolyline([0, 0], [1000, 0], [6000, 0], [4000, 0], [2000, 0], [0, 0]);
  const stop = buildStop({ distAlongM: 9000 });

  it('shifts by the length that an earlier edit adds', async () => {
    const splice = { startIndex: 0, deleteCount: 1, insertedPoints: buildPolyline([-7000, 0]) };

    const actual = await reprojectAfterSplice(stop, points, splice);

    expect(actual).toEqual({ ...stop, distAlongM: expect.closeTo(16_000) });
  });

  it('stays on the return half when that half moves farther away than the outward one', async () => {
    const insertedPoints = buildPolyline([4000, -500], [2000, -500]);

    const actual = await reprojectAfterSplice(stop, points, {
      startIndex: 4,
      deleteCount: 0,
      insertedPoints,
    });

    expect(actual.distAlongM).toBeCloseTo(9500, 0);
    expect(actual.distFromRouteM).toBeCloseTo(600, 0);
  });

  it('moves to the outward half when the return half is deleted', async () => {
    const splice = { startIndex: 3, deleteCount: 3, insertedPoints: [] };

    const actual = await reprojectAfterSplice(stop, points, splice);

    expect(actual.distAlongM).toBeCloseTo(3000, 0);
  });

  it('stays on the return half when the whole line is rerouted', async () => {
    const insertedPoints = buildPolyline([0, 0], [0, 20], [6000, 20], [6000, -20], [0, -20]);

    const actual = await reprojectAfterSplice(stop, points, {
      startIndex: 0,
      deleteCount: points.length,
      insertedPoints,
    });

    expect(actual.distAlongM).toBeCloseTo(9060, 0);
  });
});

it('follows a new span of the same pass that comes nearer', async () => {
  const points = buildPolyline([0, 0], [3100, 0], [6000, 0]);
  const insertedPoints = buildPolyline([3000, 100]);

  const actual = await reprojectAfterSplice(buildStop(), points, {
    startIndex: 2,
    deleteCount: 0,
    insertedPoints,
  });

  expect(actual.distFromRouteM).toBeCloseTo(0);
});

describe('a detour stop', () => {
  const points = buildPolyline([0, 0], [3000, 0], [3000, 400], [3000, 800], [3000, 0], [6000, 0]);
  const stop = buildStop({
    ...offsetCoordinate({ northM: 3000, eastM: 800 }),
    distAlongM: 3800,
    distFromRouteM: 0,
    detour: true,
    detourSpan: { startIndex: 1, endIndex: 4 },
  });
  const spliceInsideSpur = {
    startIndex: 3,
    deleteCount: 0,
    insertedPoints: buildPolyline([3200, 400], [3000, 400]),
  };

  it('keeps its span, shifted, after an edit elsewhere', async () => {
    const splice = { startIndex: 1, deleteCount: 0, insertedPoints: buildPolyline([1000, -300]) };

    const actual = await reprojectAfterSplice(stop, points, splice);

    expect(actual.detourSpan).toEqual({ startIndex: 2, endIndex: 5 });
  });

  it('loses its span after an edit inside it', async () => {
    const actual = await reprojectAfterSplice(stop, points, spliceInsideSpur);

    expect(actual).toMatchObject({ detour: true, detourSpan: null });
  });

  it('extends its span over another detour that branches off it', async () => {
    const splice = { ...spliceInsideSpur, isDetourChange: true };

    const actual = await reprojectAfterSplice(stop, points, splice);

    expect(actual.detourSpan).toEqual({ startIndex: 1, endIndex: 6 });
  });

  it('becomes a plain stop when the line no longer reaches it', async () => {
    const splice = { startIndex: 1, deleteCount: 4, insertedPoints: [] };

    const actual = await reprojectAfterSplice(stop, points, splice);

    expect(actual).toMatchObject({ detour: false, distFromRouteM: expect.closeTo(800, 0) });
  });
});
