import type { DistanceInterval, RoutePoint, Span, ViaPoint } from '@core/models';

import { getDistanceAtIndex, type MeasuredPolyline } from './measuredPolyline';
import { getPoint } from './points';
import { measureDistanceM } from './sphere';

// A point lies on a segment when the path through it is longer than the segment by less than this.
const COLLINEARITY_TOLERANCE_M = 1e-6;

/** A span of the old line whose points appear unchanged in the new line, from `newStartIndex`. */
export interface RetainedSpan extends Span {
  newStartIndex: number;
}

/** A route's new line, and how it relates to the old one. */
export interface LineChange {
  points: readonly RoutePoint[];
  viaPoints: readonly ViaPoint[];
  /** In route order. Spans may share an end point, as consecutive legs do. */
  retainedSpans: readonly RetainedSpan[];
}

/** The distances of an unchanged part on the old and on the new line. */
export interface SharedInterval {
  oldInterval: DistanceInterval;
  newInterval: DistanceInterval;
}

export interface MeasuredRetainedSpan extends RetainedSpan, SharedInterval {
  newEndIndex: number;
}

/** Measures `retainedSpans`, after joining those that are contiguous in both lines. */
export function measureRetainedSpans(
  retainedSpans: readonly RetainedSpan[],
  oldPolyline: MeasuredPolyline,
  newPolyline: MeasuredPolyline,
): MeasuredRetainedSpan[] {
  return joinContiguousSpans(retainedSpans).map((span) => {
    const newEndIndex = span.endIndex + getIndexOffset(span);
    return {
      ...span,
      newEndIndex,
      oldInterval: measureSpan(oldPolyline, span),
      newInterval: measureSpan(newPolyline, {
        startIndex: span.newStartIndex,
        endIndex: newEndIndex,
      }),
    };
  });
}

/**
 * Extends each retained span into the segments at its ends, as far as both lines follow them. A
 * point that is inserted on a segment, such as the junction of a spur, leaves its shape unchanged.
 */
export function findSharedIntervals(
  retainedSpans: readonly MeasuredRetainedSpan[],
  oldPoints: readonly RoutePoint[],
  newPoints: readonly RoutePoint[],
): SharedInterval[] {
  return retainedSpans.map((span) => {
    const beforeM = measureOverlapM(
      getPoint(oldPoints, span.startIndex),
      oldPoints[span.startIndex - 1],
      newPoints[span.newStartIndex - 1],
    );
    const afterM = measureOverlapM(
      getPoint(oldPoints, span.endIndex),
      oldPoints[span.endIndex + 1],
      newPoints[span.newEndIndex + 1],
    );
    const extendInterval = ({ startM, endM }: DistanceInterval) => ({
      startM: startM - beforeM,
      endM: endM + afterM,
    });
    return {
      oldInterval: extendInterval(span.oldInterval),
      newInterval: extendInterval(span.newInterval),
    };
  });
}

/** Returns the length that two segments from `origin` have in common. */
function measureOverlapM(
  origin: RoutePoint,
  firstEnd: RoutePoint | undefined,
  secondEnd: RoutePoint | undefined,
): number {
  if (!firstEnd || !secondEnd) return 0;
  const firstM = measureDistanceM(origin, firstEnd);
  const secondM = measureDistanceM(origin, secondEnd);
  const excessM = measureDistanceM(firstEnd, secondEnd) - Math.abs(firstM - secondM);
  return excessM < COLLINEARITY_TOLERANCE_M ? Math.min(firstM, secondM) : 0;
}

export function containsDistance({ startM, endM }: DistanceInterval, distanceM: number): boolean {
  return startM <= distanceM && distanceM <= endM;
}

export function measureSpan(polyline: MeasuredPolyline, span: Span): DistanceInterval {
  return {
    startM: getDistanceAtIndex(polyline, span.startIndex),
    endM: getDistanceAtIndex(polyline, span.endIndex),
  };
}

/** Converts a distance inside `shared` from the old line to the new one. Both ends map exactly. */
export function remapDistance(shared: SharedInterval, oldDistanceM: number): number {
  const { oldInterval, newInterval } = shared;
  if (oldDistanceM >= oldInterval.endM) return newInterval.endM;
  return newInterval.startM + (oldDistanceM - oldInterval.startM);
}

export function findRetainedSpan(
  retainedSpans: readonly MeasuredRetainedSpan[],
  oldIndex: number,
): MeasuredRetainedSpan | undefined {
  return retainedSpans.find((span) => span.startIndex <= oldIndex && oldIndex <= span.endIndex);
}

export function findRetainedSpanAtDistance(
  retainedSpans: readonly MeasuredRetainedSpan[],
  oldDistanceM: number,
): MeasuredRetainedSpan | undefined {
  return retainedSpans.find(({ oldInterval }) => containsDistance(oldInterval, oldDistanceM));
}

export function getIndexOffset(span: RetainedSpan): number {
  return span.newStartIndex - span.startIndex;
}

function joinContiguousSpans(spans: readonly RetainedSpan[]): RetainedSpan[] {
  const joinedSpans: RetainedSpan[] = [];
  for (const span of spans) {
    const previous = joinedSpans.at(-1);
    if (
      previous &&
      span.startIndex <= previous.endIndex + 1 &&
      getIndexOffset(span) === getIndexOffset(previous)
    ) {
      previous.endIndex = span.endIndex;
    } else {
      joinedSpans.push({ ...span });
    }
  }
  return joinedSpans;
}
