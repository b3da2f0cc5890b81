import type { Coordinate } from '@core/models';

import { getRange } from './scales';
import type { Point } from './svgPath';

const FILL_RATIO = 0.7;

/** Centres `polyline` in a square of side `size`, north up, scaled to FILL_RATIO of that side. */
export function fitPolyline(polyline: readonly Coordinate[], size: number): Point[] {
  const [origin] = polyline;
  if (!origin) return [];
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  const points = polyline.map(({ lat, lon }) => ({
    // The difference is wrapped to [-180, 180), so that the line can cross the antimeridian.
    x: (((lon - origin.lon + 540) % 360) - 180) * longitudeScale,
    y: origin.lat - lat,
  }));
  const xRange = getRange(points.map(({ x }) => x));
  const yRange = getRange(points.map(({ y }) => y));
  const extent = Math.max(xRange.max - xRange.min, yRange.max - yRange.min);
  const scale = extent > 0 ? (size * FILL_RATIO) / extent : 0;
  return points.map(({ x, y }) => ({
    x: size / 2 + (x - (xRange.min + xRange.max) / 2) * scale,
    y: size / 2 + (y - (yRange.min + yRange.max) / 2) * scale,
  }));
}
