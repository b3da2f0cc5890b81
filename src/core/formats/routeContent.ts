import { measureDistanceM } from '@core/geometry';
import type { Activity, Coordinate, RoutePoint, Waypoint } from '@core/models';

// Values outside this range are "no data" markers, such as -32768 and 1e25.
const MIN_ELEVATION_M = -1000;
const MAX_ELEVATION_M = 20_000;

/** What the reader of one format finds in a file. */
export interface RouteContent {
  name: string | null;
  activity: Activity | null;
  polyline: PolylineBuilder;
  /** Their coordinates are not validated yet. */
  waypoints: Waypoint[];
}

/** Returns `lon` in [-180, 180). A value inside that range is returned exactly. */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Rejects NaN, a latitude beyond a pole, and 0,0, which a receiver without a fix writes. */
export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return lat >= -90 && lat <= 90 && Number.isFinite(lon) && (lat !== 0 || lon !== 0);
}

/** Joins the sections of a file (tracks, segments, routes or lines) into one polyline. */
export class PolylineBuilder {
  readonly points: RoutePoint[] = [];
  /** The total length of the straight lines between sections. */
  gapLengthM = 0;
  skippedPointCount = 0;
  private previousSectionEnd: RoutePoint | undefined;

  /** Pass NaN for a value that is missing or unreadable. */
  addPoint(lat: number, lon: number, ele: number): void {
    const point = {
      lat,
      lon: normalizeLongitude(lon),
      ele: ele >= MIN_ELEVATION_M && ele <= MAX_ELEVATION_M ? ele : null,
    };
    if (!isValidCoordinate(point)) {
      this.skippedPointCount++;
      return;
    }
    if (this.previousSectionEnd) {
      this.gapLengthM += measureDistanceM(this.previousSectionEnd, point);
      this.previousSectionEnd = undefined;
    }
    this.points.push(point);
  }

  endSection(): void {
    this.previousSectionEnd = this.points.at(-1);
  }
}

/** Returns `preferred`, unless it is too short to be a route and `fallback` is longer. */
export function selectPolyline(
  preferred: PolylineBuilder,
  fallback: PolylineBuilder,
): PolylineBuilder {
  return preferred.points.length >= Math.min(2, fallback.points.length) ? preferred : fallback;
}
