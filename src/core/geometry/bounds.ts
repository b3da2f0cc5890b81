import type { Bounds, Coordinate } from '@core/models';

import { getPoint } from './points';
import { unwrapLongitude } from './sphere';

/** Returns the bounds of a polyline whose segments take the short way across the antimeridian. */
export function measureBounds(points: readonly Coordinate[]): Bounds {
  let { lat: south, lon } = getPoint(points, 0);
  let north = south;
  let west = lon;
  let east = lon;
  for (const point of points) {
    lon = unwrapLongitude(point.lon, lon);
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (point.lat < south) south = point.lat;
    if (point.lat > north) north = point.lat;
  }
  const lonOffset = west < -180 ? 360 : 0;
  return { west: west + lonOffset, south, east: east + lonOffset, north };
}
