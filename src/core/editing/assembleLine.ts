import {
  getPoint,
  type LineChange,
  type MeasuredPolyline,
  type RetainedSpan,
} from '@core/geometry';
import type { RoutePoint, ViaPoint } from '@core/models';

import { isViaPointAtLegStart, type ResolvedDraft } from './draft';
import { appendPointsAfterStart, getInnerSpan, getSliceStart, type LineSlice } from './lineSlice';

/**
 * Joins the legs of `draft` into one line. Its retained spans are the parts that come from
 * `savedPolyline`. A draft without a leg gives no points.
 */
export function assembleLine(draft: ResolvedDraft, savedPolyline?: MeasuredPolyline): LineChange {
  const points: RoutePoint[] = [];
  const viaPoints: ViaPoint[] = [];
  const retainedSpans: RetainedSpan[] = [];

  /** Returns the index of the slice's first point. */
  function appendSlice(slice: LineSlice): number {
    const isSaved = slice.source.polyline === savedPolyline;
    const start = getSliceStart(slice);
    const previous = points.at(-1);
    const sharesStart = previous?.lat === start.lat && previous.lon === start.lon;
    const firstIndex = sharesStart ? points.length - 1 : points.length;
    // A point that two slices share keeps the elevation that it has in the saved line.
    if (isSaved || !sharesStart) points[firstIndex] = start;
    appendPointsAfterStart(points, slice);

    const span = getInnerSpan(slice);
    if (isSaved && span.startIndex <= span.endIndex) {
      const newStartIndex = span.startIndex === slice.startPosition ? firstIndex : firstIndex + 1;
      retainedSpans.push({ ...span, newStartIndex });
    }
    return firstIndex;
  }

  function appendViaPoint(pointIndex: number): void {
    const viaIndex = viaPoints.length;
    const { lat, lon } = getPoint(points, pointIndex);
    const { placeId } = getPoint(draft.targets, viaIndex);
    const nextLegKind = draft.legs[viaIndex]?.kind ?? null;
    viaPoints.push({ lat, lon, pointIndex, nextLegKind, placeId });
  }

  draft.legs.forEach((leg, legIndex) => {
    const previousEndIndex = points.length - 1;
    const [startIndex = 0] = leg.slices.map(appendSlice);
    appendViaPoint(isViaPointAtLegStart(draft.legs, legIndex) ? startIndex : previousEndIndex);
  });
  if (points.length > 0) appendViaPoint(points.length - 1);
  return { points, viaPoints, retainedSpans };
}
