import { getPoint, type LineChange } from '@core/geometry';
import type { RoutePoint, Span, Stop, ViaPoint } from '@core/models';

export type RouteLine = Pick<LineChange, 'points' | 'viaPoints'>;

/** An out-and-back path that starts and ends on the segment `segmentIndex` of a route. */
export interface Spur {
  points: readonly RoutePoint[];
  segmentIndex: number;
  /** Index in `points` at which the spur turns back. */
  turnaroundIndex: number;
  placeId: string;
}

/** Inserts `spur`, with a via point at its turnaround. Every point of `line` is retained. */
export function insertSpur(line: RouteLine, spur: Spur): { change: LineChange; span: Span } {
  const startIndex = spur.segmentIndex + 1;
  const pointCount = spur.points.length;
  const viaPointsBefore = line.viaPoints.filter(({ pointIndex }) => pointIndex < startIndex);
  const viaPointsAfter = line.viaPoints.slice(viaPointsBefore.length);
  const { lat, lon } = getPoint(spur.points, spur.turnaroundIndex);
  const turnaround: ViaPoint = {
    lat,
    lon,
    pointIndex: startIndex + spur.turnaroundIndex,
    nextLegKind: getPoint(viaPointsBefore, viaPointsBefore.length - 1).nextLegKind,
    placeId: spur.placeId,
  };
  return {
    span: { startIndex, endIndex: startIndex + pointCount - 1 },
    change: {
      points: line.points.slice(0, startIndex).concat(spur.points, line.points.slice(startIndex)),
      viaPoints: [...viaPointsBefore, turnaround, ...shiftViaPoints(viaPointsAfter, pointCount)],
      retainedSpans: [
        { startIndex: 0, endIndex: startIndex - 1, newStartIndex: 0 },
        { startIndex, endIndex: line.points.length - 1, newStartIndex: startIndex + pointCount },
      ],
    },
  };
}

/** A spur has to stay while the route ends on it, or another stop's spur branches from it. */
export function canRemoveSpur(
  line: Pick<RouteLine, 'points'>,
  span: Span,
  stops: readonly Stop[],
): boolean {
  const hasBranch = stops.some(
    ({ detourSpan }) =>
      detourSpan && span.startIndex < detourSpan.startIndex && detourSpan.endIndex < span.endIndex,
  );
  return !hasBranch && span.startIndex > 0 && span.endIndex < line.points.length - 1;
}

/** Deletes the points and via points in `span`: the inverse of `insertSpur`. */
export function removeSpur(line: RouteLine, { startIndex, endIndex }: Span): LineChange {
  const viaPointsBefore = line.viaPoints.filter(({ pointIndex }) => pointIndex < startIndex);
  const viaPointsAfter = line.viaPoints.filter(({ pointIndex }) => pointIndex > endIndex);

  // The legs that touch the spur become one, which is imported if any of them is.
  const legStarts = line.viaPoints.slice(viaPointsBefore.length - 1, -viaPointsAfter.length);
  const isImported = legStarts.some(({ nextLegKind }) => nextLegKind === 'imported');
  const mergedLegStart: ViaPoint = {
    ...getPoint(legStarts, 0),
    nextLegKind: isImported ? 'imported' : 'routed',
  };
  return {
    points: line.points.slice(0, startIndex).concat(line.points.slice(endIndex + 1)),
    viaPoints: [
      ...viaPointsBefore.slice(0, -1),
      mergedLegStart,
      ...shiftViaPoints(viaPointsAfter, startIndex - endIndex - 1),
    ],
    retainedSpans: [
      { startIndex: 0, endIndex: startIndex - 1, newStartIndex: 0 },
      { startIndex: endIndex + 1, endIndex: line.points.length - 1, newStartIndex: startIndex },
    ],
  };
}

function shiftViaPoints(viaPoints: readonly ViaPoint[], offset: number): ViaPoint[] {
  return viaPoints.map((viaPoint) => ({ ...viaPoint, pointIndex: viaPoint.pointIndex + offset }));
}
