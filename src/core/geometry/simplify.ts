import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import type { Coordinate } from '@core/models';

import { buildStripTree } from './stripTree';

/** Returns a subset of `points`, with both ends, that passes within `toleranceM` of every point. */
export async function simplifyPolyline<Point extends Coordinate>(
  points: readonly Point[],
  toleranceM: number,
  slicer: TimeSlicer = createTimeSlicer(),
): Promise<Point[]> {
  const { deviationsM } = await buildStripTree(points, slicer);
  await slicer.yieldIfDue();
  // No node deviates less than its children, so the ancestors of a kept point are kept too.
  return points.filter(
    (_, index) =>
      index === 0 || index === points.length - 1 || (deviationsM[index] ?? 0) > toleranceM,
  );
}
