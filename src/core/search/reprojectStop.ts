import {
  containsDistance,
  EQUAL_DISTANCE_TOLERANCE_M,
  findPasses,
  findRetainedSpan,
  findRetainedSpanAtDistance,
  getIndexOffset,
  type MeasuredRetainedSpan,
  measureSpan,
  projectCoordinate,
  projectOntoSpan,
  remapDistance,
  type SegmentIndex,
} from '@core/geometry';
import type { Projection, Span, Stop } from '@core/models';

// A stop is no longer a detour once an edit moves the line this much farther from it.
const DETOUR_TOLERANCE_M = 25;

export interface ChangedLine {
  index: SegmentIndex;
  retainedSpans: readonly MeasuredRetainedSpan[];
  oldLengthM: number;
  /** True when the change only inserts or removes the spur of a detour. */
  isDetourChange: boolean;
}

/** Projects `stop` onto a changed line, on the pass through `corridorM` that it was on before. */
export function reprojectStop(stop: Stop, line: ChangedLine, corridorM: number): Stop {
  const anchor = findAnchor(stop, line, corridorM);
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

/** Returns the old projection if it is retained, else one on the span that replaces it. */
function findAnchor(stop: Stop, line: ChangedLine, corridorM: number): Projection {
  const { distAlongM, distFromRouteM } = stop;
  const span = findRetainedSpanAtDistance(line.retainedSpans, distAlongM);
  if (span) return { distAlongM: remapDistance(span, distAlongM), distFromRouteM };
  return projectOntoReplacingSpan(stop, line, corridorM);
}

/** Of several passes in the new span, takes the one at the most similar fraction of its length. */
function projectOntoReplacingSpan(stop: Stop, line: ChangedLine, corridorM: number): Projection {
  const { index, retainedSpans, oldLengthM } = line;
  const previousSpan = retainedSpans.findLast((span) => span.oldInterval.endM < stop.distAlongM);
  const nextSpan = retainedSpans.find((span) => span.oldInterval.startM > stop.distAlongM);
  const newSpan = {
    startIndex: previousSpan?.newEndIndex ?? 0,
    endIndex: nextSpan?.newStartIndex ?? index.polyline.points.length - 1,
  };
  const newInterval = measureSpan(index.polyline, newSpan);

  const oldStartM = previousSpan?.oldInterval.endM ?? 0;
  const oldEndM = nextSpan?.oldInterval.startM ?? oldLengthM;
  const fraction = oldEndM > oldStartM ? (stop.distAlongM - oldStartM) / (oldEndM - oldStartM) : 0;
  const expectedM = newInterval.startM + fraction * (newInterval.endM - newInterval.startM);
  const measureErrorM = ({ distAlongM }: Projection) => Math.abs(distAlongM - expectedM);

  const nearest = projectOntoSpan(index, stop, newSpan);
  return projectCoordinate(index, stop, widenCorridor(corridorM, nearest))
    .filter(({ distAlongM }) => containsDistance(newInterval, distAlongM))
    .reduce((best, next) => (measureErrorM(next) < measureErrorM(best) ? next : best), nearest);
}

/** Moves to the nearest point of the anchor's pass, but never from one retained point to another. */
function refineAnchor(
  stop: Stop,
  anchor: Projection,
  { index, retainedSpans }: ChangedLine,
  corridorM: number,
): Projection {
  const nearest = findPasses(index, stop, widenCorridor(corridorM, anchor)).find((pass) =>
    containsDistance(measureSpan(index.polyline, pass), anchor.distAlongM),
  )?.projection;
  if (!nearest) return anchor;

  const isNearer = nearest.distFromRouteM < anchor.distFromRouteM - EQUAL_DISTANCE_TOLERANCE_M;
  const areBothRetained =
    retainedSpans.some((span) => containsDistance(span.oldInterval, stop.distAlongM)) &&
    retainedSpans.some((span) => containsDistance(span.newInterval, nearest.distAlongM));
  return isNearer && !areBothRetained ? nearest : anchor;
}

/** Returns a width of at least `corridorM` that includes `projection`. */
function widenCorridor(corridorM: number, projection: Projection): number {
  return Math.max(corridorM, projection.distFromRouteM + EQUAL_DISTANCE_TOLERANCE_M);
}
