import {
  EQUAL_DISTANCE_TOLERANCE_M,
  findPasses,
  findRetainedSpan,
  getIndexOffset,
  type MeasuredRetainedSpan,
  measureSpan,
  projectOntoSpan,
  remapDistance,
  type SegmentIndex,
} from '@core/geometry';
import type { DistanceInterval, Projection, Span, Stop } from '@core/models';

// A stop is no longer a detour once an edit moves the line this much farther from it.
const DETOUR_TOLERANCE_M = 25;

export interface ChangedLine {
  index: SegmentIndex;
  retainedSpans: readonly MeasuredRetainedSpan[];
  /** True when the change only inserts or removes the spur of a detour. */
  isDetourChange: boolean;
}

/** Projects `stop` onto a changed line, on the pass through `corridorM` that it was on before. */
export function reprojectStop(stop: Stop, line: ChangedLine, corridorM: number): Stop {
  const anchor = findAnchor(stop, line);
  const detourSpan = stop.detourSpan && remapDetourSpan(stop.detourSpan, line);
  const projection = detourSpan ? anchor : refineAnchor(stop, anchor, line, corridorM);
  const isLineStillNear = projection.distFromRouteM <= stop.distFromRouteM + DETOUR_TOLERANCE_M;
  return { ...stop, ...projection, detourSpan, detour: stop.detour && isLineStillNear };
}

/** A spur stays removable until it is edited. Another detour that branches off it is no edit. */
function remapDetourSpan(span: Span, line: ChangedLine): Span | null {
  const startSpan = findRetainedSpan(line.retainedSpans, span.startIndex);
  const endSpan = findRetainedSpan(line.retainedSpans, span.endIndex);
  if (!startSpan || !endSpan || (startSpan !== endSpan && !line.isDetourChange)) return null;
  return {
    startIndex: span.startIndex + getIndexOffset(startSpan),
    endIndex: span.endIndex + getIndexOffset(endSpan),
  };
}

/** Returns the old projection if it is retained, else the nearest one on the replacing span. */
function findAnchor(stop: Stop, { index, retainedSpans }: ChangedLine): Projection {
  const { distAlongM, distFromRouteM } = stop;
  const retainedSpan = retainedSpans.find((span) => containsDistance(span.oldInterval, distAlongM));
  if (retainedSpan) return { distAlongM: remapDistance(retainedSpan, distAlongM), distFromRouteM };

  const previousSpan = retainedSpans.findLast((span) => span.oldInterval.endM < distAlongM);
  const nextSpan = retainedSpans.find((span) => span.oldInterval.startM > distAlongM);
  return projectOntoSpan(index, stop, {
    startIndex: previousSpan?.newEndIndex ?? 0,
    endIndex: nextSpan?.newStartIndex ?? index.polyline.points.length - 1,
  });
}

/** Moves to the nearest point of the anchor's pass, but never from one retained point to another. */
function refineAnchor(
  stop: Stop,
  anchor: Projection,
  { index, retainedSpans }: ChangedLine,
  corridorM: number,
): Projection {
  const radiusM = Math.max(corridorM, anchor.distFromRouteM + EQUAL_DISTANCE_TOLERANCE_M);
  const nearest = findPasses(index, stop, radiusM).find((pass) =>
    containsDistance(measureSpan(index.polyline, pass), anchor.distAlongM),
  )?.projection;
  if (!nearest) return anchor;

  const isNearer = nearest.distFromRouteM < anchor.distFromRouteM - EQUAL_DISTANCE_TOLERANCE_M;
  const areBothRetained =
    retainedSpans.some((span) => containsDistance(span.oldInterval, stop.distAlongM)) &&
    retainedSpans.some((span) => containsDistance(span.newInterval, nearest.distAlongM));
  return isNearer && !areBothRetained ? nearest : anchor;
}

function containsDistance({ startM, endM }: DistanceInterval, distanceM: number): boolean {
  return startM <= distanceM && distanceM <= endM;
}
