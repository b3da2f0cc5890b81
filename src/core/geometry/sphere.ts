import type { Coordinate } from '@core/models';

// Hermes has no JIT, so it would look these up again for each point.
const { asin, atan2, cos, hypot, PI, round, sin, sqrt } = Math;

/** The IUGG mean radius. The server uses the same value. */
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = PI / 180;

/** A position on the unit sphere. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Returns the haversine distance. */
export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * asin(haversine < 1 ? sqrt(haversine) : 1);
}

/** Returns the initial bearing in [0, 360), clockwise from north. */
export function measureBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const { x, y, z } = convertToVector({ lat: to.lat, lon: to.lon - from.lon });
  const north = cos(fromLat) * z - sin(fromLat) * x;
  return (atan2(y, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function convertToVector(coordinate: Coordinate): Vector {
  const lat = coordinate.lat * RADIANS_PER_DEGREE;
  const lon = coordinate.lon * RADIANS_PER_DEGREE;
  const latCosine = cos(lat);
  return { x: latCosine * cos(lon), y: latCosine * sin(lon), z: sin(lat) };
}

/** Returns the coordinate at `fraction` of the great-circle arc. Both ends are returned exactly. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  const angle = measureDistanceM(from, to) / EARTH_RADIUS_M;
  if (fraction <= 0 || angle === 0) return { lat: from.lat, lon: from.lon };
  if (fraction >= 1) return { lat: to.lat, lon: to.lon };

  const start = convertToVector(from);
  const end = convertToVector(to);
  const startWeight = sin((1 - fraction) * angle);
  const endWeight = sin(fraction * angle);
  const x = startWeight * start.x + endWeight * end.x;
  const y = startWeight * start.y + endWeight * end.y;
  const z = startWeight * start.z + endWeight * end.z;
  return {
    lat: atan2(z, hypot(x, y)) / RADIANS_PER_DEGREE,
    lon: atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

/** Adds the multiple of 360 that brings `lon` within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  const difference = referenceLon - lon;
  return difference > 180 || difference < -180 ? lon + 360 * round(difference / 360) : lon;
}
