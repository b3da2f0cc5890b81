import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import type { DistanceInterval, MeasuredPoint, RoutePoint } from '@core/models';

import { type ElevationSeries, measureElevation } from './elevation';
import { getPoint } from './points';
import { interpolateCoordinate, measureBearingDeg, measureDistanceM } from './sphere';

// A bearing is measured over this distance to each side, which spans repeated points.
const BEARING_WINDOW_M = 10;

export interface MeasuredPolyline {
  points: readonly RoutePoint[];
  /** The distance of each point from the start. */
  distancesM: Float64Array;
  lengthM: number;
  /** Null when no point has an elevation. */
  elevation: ElevationSeries | null;
  ascentM: number | null;
}

export interface Climb {
  ascentM: number;
  descentM: number;
}

/** A position at `fraction` of the segment from point `segmentIndex` to the next point. */
export interface SegmentPosition {
  segmentIndex: number;
  fraction: number;
}

export async function measurePolyline(
  points: readonly RoutePoint[],
  slicer: TimeSlicer = createTimeSlicer(),
): Promise<MeasuredPolyline> {
  if (points.length < 2) {
    throw new RangeError(`points.length must be at least 2, got ${points.length}`);
  }
  const distancesM = new Float64Array(points.length);
  let lengthM = 0;
  let previousPoint = getPoint(points, 0);
  await slicer.forEachRange(points.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const point = getPoint(points, index);
      lengthM += measureDistanceM(previousPoint, point);
      distancesM[index] = lengthM;
      previousPoint = point;
    }
  });
  const elevation = await measureElevation(points, distancesM, slicer);
  const ascentM = elevation?.ascentsM[points.length - 1] ?? null;
  return { points, distancesM, lengthM, elevation, ascentM };
}

/** Finds the segment at `distAlongM`, which is clamped to the polyline. */
export function locateDistance(polyline: MeasuredPolyline, distAlongM: number): SegmentPosition {
  const { distancesM } = polyline;
  let startIndex = 0;
  let endIndex = distancesM.length - 1;
  while (endIndex - startIndex > 1) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if ((distancesM[middleIndex] ?? 0) <= distAlongM) startIndex = middleIndex;
    else endIndex = middleIndex;
  }
  const startM = distancesM[startIndex] ?? 0;
  const segmentLengthM = (distancesM[endIndex] ?? 0) - startM;
  const fraction = segmentLengthM > 0 ? (distAlongM - startM) / segmentLengthM : 0;
  return { segmentIndex: startIndex, fraction: Math.min(Math.max(fraction, 0), 1) };
}

export function getDistanceAtIndex({ distancesM }: MeasuredPolyline, pointIndex: number): number {
  const distanceM = distancesM[pointIndex];
  if (distanceM === undefined) {
    throw new RangeError(`pointIndex must be in [0, ${distancesM.length}), got ${pointIndex}`);
  }
  return distanceM;
}

function interpolateValue(values: Float64Array, position: SegmentPosition): number {
  const startValue = values[position.segmentIndex] ?? 0;
  const endValue = values[position.segmentIndex + 1] ?? 0;
  return startValue + position.fraction * (endValue - startValue);
}

/** Interpolates the point at `distAlongM`, which is clamped to the polyline. */
export function getPointAtDistance(polyline: MeasuredPolyline, distAlongM: number): RoutePoint {
  const { points, elevation } = polyline;
  const position = locateDistance(polyline, distAlongM);
  const { lat, lon } = interpolateCoordinate(
    getPoint(points, position.segmentIndex),
    getPoint(points, position.segmentIndex + 1),
    position.fraction,
  );
  return { lat, lon, ele: elevation && interpolateValue(elevation.elevationsM, position) };
}

/** Returns the direction of travel in degrees, clockwise from north. */
export function getBearingAtDistance(polyline: MeasuredPolyline, distAlongM: number): number {
  return measureBearingDeg(
    getPointAtDistance(polyline, distAlongM - BEARING_WINDOW_M),
    getPointAtDistance(polyline, distAlongM + BEARING_WINDOW_M),
  );
}

/** Returns the points inside the interval, with an interpolated point at each end. */
export function slicePolyline(
  polyline: MeasuredPolyline,
  { startM, endM }: DistanceInterval,
): RoutePoint[] {
  const start = locateDistance(polyline, startM);
  const end = locateDistance(polyline, endM);
  const endIndex = end.fraction > 0 ? end.segmentIndex + 1 : end.segmentIndex;
  return [getPointAtDistance(polyline, startM)].concat(
    polyline.points.slice(start.segmentIndex + 1, endIndex),
    getPointAtDistance(polyline, endM),
  );
}

/** Returns the noise-filtered climb inside the interval. Without elevation, both values are 0. */
export function measureClimb(polyline: MeasuredPolyline, interval: DistanceInterval): Climb {
  if (!polyline.elevation) return { ascentM: 0, descentM: 0 };
  const { ascentsM, descentsM } = polyline.elevation;
  const start = locateDistance(polyline, interval.startM);
  const end = locateDistance(polyline, interval.endM);
  return {
    ascentM: interpolateValue(ascentsM, end) - interpolateValue(ascentsM, start),
    descentM: interpolateValue(descentsM, end) - interpolateValue(descentsM, start),
  };
}

/** Returns `pointCount` evenly spaced points, both ends included, for a chart or a thumbnail. */
export function resamplePolyline(polyline: MeasuredPolyline, pointCount: number): MeasuredPoint[] {
  if (pointCount < 2) throw new RangeError(`pointCount must be at least 2, got ${pointCount}`);
  return Array.from({ length: pointCount }, (_, index) => {
    const distAlongM = polyline.lengthM * (index / (pointCount - 1));
    return { ...getPointAtDistance(polyline, distAlongM), distAlongM };
  });
}
