import type { DistanceInterval, RoutePoint, Span, ViaPoint } from '@core/models';

import { getDistanceAtIndex, type MeasuredPolyline } from './measuredPolyline';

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

/** A retained span with its distances on the old and on the new line. */
export interface MeasuredRetainedSpan extends RetainedSpan {
  newEndIndex: number;
  oldInterval: DistanceInterval;
  newInterval: DistanceInterval;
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

export function measureSpan(polyline: MeasuredPolyline, span: Span): DistanceInterval {
  return {
    startM: getDistanceAtIndex(polyline, span.startIndex),
    endM: getDistanceAtIndex(polyline, span.endIndex),
  };
}

/** Converts a distance inside `span` from the old line to the new one. Both ends map exactly. */
export function remapDistance(span: MeasuredRetainedSpan, oldDistanceM: number): number {
  const { oldInterval, newInterval } = span;
  if (oldDistanceM >= oldInterval.endM) return newInterval.endM;
  return newInterval.startM + (oldDistanceM - oldInterval.startM);
}

export function findRetainedSpan(
  retainedSpans: readonly MeasuredRetainedSpan[],
  oldIndex: number,
): MeasuredRetainedSpan | undefined {
  return retainedSpans.find((span) => span.startIndex <= oldIndex && oldIndex <= span.endIndex);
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
