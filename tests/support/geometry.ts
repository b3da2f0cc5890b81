import {
  buildSegmentIndex,
  type LineChange,
  measurePolyline,
  type SegmentIndex,
} from '@core/geometry';
import type { Coordinate, RoutePoint } from '@core/models';

import { offsetCoordinate } from './fixtures';

const RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Builds a polyline from `[northM, eastM]` offsets of the fixtures' origin. */
export function buildPolyline(...offsetsM: [northM: number, eastM: number][]): RoutePoint[] {
  return offsetsM.map(([northM, eastM]) => ({ ...offsetCoordinate({ northM, eastM }), ele: null }));
}

export async function indexPolyline(points: readonly RoutePoint[]): Promise<SegmentIndex> {
  return buildSegmentIndex(await measurePolyline(points));
}

/** The arguments of `Array.splice`. */
export interface Splice {
  startIndex: number;
  deleteCount?: number;
  insertedPoints?: RoutePoint[];
}

/** Describes a splice of `points` as a change of the line, without via points. */
export function spliceLine(points: readonly RoutePoint[], splice: Splice): LineChange {
  const { startIndex, deleteCount = 0, insertedPoints = [] } = splice;
  const spanBefore = { startIndex: 0, endIndex: startIndex - 1, newStartIndex: 0 };
  const spanAfter = {
    startIndex: startIndex + deleteCount,
    endIndex: points.length - 1,
    newStartIndex: startIndex + insertedPoints.length,
  };
  return {
    points: points.slice(0, startIndex).concat(insertedPoints, points.slice(spanAfter.startIndex)),
    viaPoints: [],
    retainedSpans: [spanBefore, spanAfter].filter((span) => span.startIndex <= span.endIndex),
  };
}

/** Returns the coordinate `distanceM` from `origin` along the initial bearing `bearingDeg`. */
export function moveCoordinate(origin: Coordinate, bearingDeg: number, distanceM: number) {
  const { sin, cos, asin, atan2 } = Math;
  const [originLat, bearing] = [origin.lat * RADIANS, bearingDeg * RADIANS];
  const angle = distanceM / RADIUS_M;
  const lat = asin(sin(originLat) * cos(angle) + cos(originLat) * sin(angle) * cos(bearing));
  const lonChange = atan2(
    sin(bearing) * sin(angle) * cos(originLat),
    cos(angle) - sin(originLat) * sin(lat),
  );
  return { lat: lat / RADIANS, lon: ((origin.lon + lonChange / RADIANS + 540) % 360) - 180 };
}

function measureCourse(from: Coordinate, to: Coordinate) {
  const { sin, cos, atan2, hypot } = Math;
  const [fromLat, toLat] = [from.lat * RADIANS, to.lat * RADIANS];
  const lonChange = (to.lon - from.lon) * RADIANS;
  const east = cos(toLat) * sin(lonChange);
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(lonChange);
  const up = sin(fromLat) * sin(toLat) + cos(fromLat) * cos(toLat) * cos(lonChange);
  return { angle: atan2(hypot(east, north), up), bearing: atan2(east, north) };
}

/**
 * The reference distance to a polyline. It checks every segment with the cross-track formulas of
 * navigation, and shares no code with src/core/geometry.
 */
export function measureBruteForceDistanceM(points: readonly Coordinate[], target: Coordinate) {
  const angles = points.map((start, index) => {
    const toTarget = measureCourse(start, target);
    const toEnd = measureCourse(start, points[index + 1] ?? start);
    const turn = toTarget.bearing - toEnd.bearing;
    const sine = Math.sin(toTarget.angle);
    const alongTrack = Math.atan2(sine * Math.cos(turn), Math.cos(toTarget.angle));
    const isBesideSegment = alongTrack > 0 && alongTrack < toEnd.angle;
    return isBesideSegment ? Math.abs(Math.asin(sine * Math.sin(turn))) : toTarget.angle;
  });
  return Math.min(...angles) * RADIUS_M;
}
