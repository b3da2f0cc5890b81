import type { Feature, Polygon, Position } from 'geojson';

import {
  EARTH_RADIUS_M,
  getPointAtDistance,
  measureBearingDeg,
  type MeasuredPolyline,
  RADIANS_PER_DEGREE,
  unwrapLongitude,
} from '@core/geometry';
import type { Coordinate } from '@core/models';

import { convertToPosition, type FeatureBatch } from './geojson';

const SECTIONS_PER_CORRIDOR_WIDTH = 4;
const MAX_SECTION_COUNT = 3000;
const SECTIONS_PER_BATCH = 200;
const SEMICIRCLE_POINT_COUNT = 11;

/**
 * Covers the area within `corridorM` of a polyline with overlapping capsules. The `endM` property
 * of each is the distance along the polyline at which its section ends.
 */
export function buildCorridorBatches(
  polyline: MeasuredPolyline,
  corridorM: number,
): FeatureBatch[] {
  const sectionCount = Math.min(
    MAX_SECTION_COUNT,
    Math.floor((polyline.lengthM / corridorM) * SECTIONS_PER_CORRIDOR_WIDTH) + 1,
  );
  const sectionLengthM = polyline.lengthM / sectionCount;

  function buildSection(sectionIndex: number): Feature<Polygon> {
    const endM = (sectionIndex + 1) * sectionLengthM;
    const start = getPointAtDistance(polyline, endM - sectionLengthM);
    const end = getPointAtDistance(polyline, endM);
    return {
      type: 'Feature',
      properties: { endM: Math.floor(endM) },
      geometry: { type: 'Polygon', coordinates: [buildCapsuleRing(start, end, corridorM)] },
    };
  }

  const batches: FeatureBatch[] = [];
  for (let firstIndex = 0; firstIndex < sectionCount; firstIndex += SECTIONS_PER_BATCH) {
    const length = Math.min(SECTIONS_PER_BATCH, sectionCount - firstIndex);
    batches.push(() => Array.from({ length }, (_, offset) => buildSection(firstIndex + offset)));
  }
  return batches;
}

function buildCapsuleRing(start: Coordinate, end: Coordinate, radiusM: number): Position[] {
  const bearingDeg = measureBearingDeg(start, end);
  const unwrappedEnd = { lat: end.lat, lon: unwrapLongitude(end.lon, start.lon) };
  const ring = [
    ...buildSemicircle(unwrappedEnd, radiusM, bearingDeg),
    ...buildSemicircle(start, radiusM, bearingDeg + 180),
  ];
  return ring.concat(ring.slice(0, 1));
}

/** Returns the half of a circle that faces `bearingDeg`, counterclockwise. */
function buildSemicircle(center: Coordinate, radiusM: number, bearingDeg: number): Position[] {
  const latRadiusDeg = radiusM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const lonRadiusDeg = latRadiusDeg / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return Array.from({ length: SEMICIRCLE_POINT_COUNT }, (_, index) => {
    const angleDeg = bearingDeg + 90 - (180 * index) / (SEMICIRCLE_POINT_COUNT - 1);
    return convertToPosition(
      center.lat + latRadiusDeg * Math.cos(angleDeg * RADIANS_PER_DEGREE),
      center.lon + lonRadiusDeg * Math.sin(angleDeg * RADIANS_PER_DEGREE),
    );
  });
}
