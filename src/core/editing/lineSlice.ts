import {
  getDistanceAtIndex,
  getPoint,
  getPointAtDistance,
  locateDistance,
  type MeasuredPolyline,
  type SegmentIndex,
} from '@core/geometry';
import type { DistanceInterval, RoutePoint, Span } from '@core/models';

/** A split moves to an existing point within this distance, so that it adds none to the line. */
const SPLIT_SNAP_DISTANCE_M = 50;

/**
 * A range of a polyline that is already measured. Splitting and joining slices copies no points,
 * so the cost of an edit does not depend on the length of the route.
 *
 * A position is a point index plus a fraction of the segment that follows that point.
 */
export interface LineSlice {
  source: SegmentIndex;
  startPosition: number;
  endPosition: number;
}

/** Returns the distances of the slice's ends along its source. */
export function getSliceInterval(slice: LineSlice): DistanceInterval {
  const { polyline } = slice.source;
  return {
    startM: getDistanceAtPosition(polyline, slice.startPosition),
    endM: getDistanceAtPosition(polyline, slice.endPosition),
  };
}

/** Returns the source's points inside the slice. The span is inverted when there are none. */
export function getInnerSpan(slice: LineSlice): Span {
  return { startIndex: Math.ceil(slice.startPosition), endIndex: Math.floor(slice.endPosition) };
}

export function getSliceStart(slice: LineSlice): RoutePoint {
  return getPointAtPosition(slice.source.polyline, slice.startPosition);
}

export function getSliceEnd(slice: LineSlice): RoutePoint {
  return getPointAtPosition(slice.source.polyline, slice.endPosition);
}

/** Appends every point of `slice` but its first to `points`. */
export function appendPointsAfterStart(points: RoutePoint[], slice: LineSlice): void {
  const { source, startPosition, endPosition } = slice;
  const sourcePoints = source.polyline.points;
  // Each edit runs this loop over the whole route, so it makes no call and no intermediate copy.
  let pointCount = points.length;
  for (let index = Math.floor(startPosition) + 1; index < endPosition; index++) {
    const point = sourcePoints[index];
    if (point) points[pointCount++] = point;
  }
  if (endPosition > startPosition) points.push(getSliceEnd(slice));
}

/** Returns the position in `slice` at which to split it, near `distAlongM` of its source. */
export function findSplitPosition(slice: LineSlice, distAlongM: number): number {
  const { source, startPosition, endPosition } = slice;
  const { segmentIndex, fraction } = locateDistance(source.polyline, distAlongM);
  const nearestIndex = segmentIndex + Math.round(fraction);
  const snapDistanceM = Math.abs(getDistanceAtIndex(source.polyline, nearestIndex) - distAlongM);
  const isInsideSlice = startPosition < nearestIndex && nearestIndex < endPosition;
  if (isInsideSlice && snapDistanceM <= SPLIT_SNAP_DISTANCE_M) return nearestIndex;
  return Math.min(Math.max(segmentIndex + fraction, startPosition), endPosition);
}

/** Concatenates two lists of slices. The two halves of a split slice become one again. */
export function joinSlices(first: readonly LineSlice[], second: readonly LineSlice[]): LineSlice[] {
  const before = first.at(-1);
  const [after] = second;
  if (before && before.source === after?.source && before.endPosition === after.startPosition) {
    const joinedSlice = { ...before, endPosition: after.endPosition };
    return [...first.slice(0, -1), joinedSlice, ...second.slice(1)];
  }
  return [...first, ...second];
}

function getDistanceAtPosition(polyline: MeasuredPolyline, position: number): number {
  const beforeM = getDistanceAtIndex(polyline, Math.floor(position));
  const afterM = getDistanceAtIndex(polyline, Math.ceil(position));
  return beforeM + (position % 1) * (afterM - beforeM);
}

function getPointAtPosition(polyline: MeasuredPolyline, position: number): RoutePoint {
  return Number.isInteger(position)
    ? getPoint(polyline.points, position)
    : getPointAtDistance(polyline, getDistanceAtPosition(polyline, position));
}
