import type { Activity, RoutePoint, Stop } from '@core/models';

/** Garmin Connect is reported to drop a waypoint that is further than this from the line. */
export const MAX_ON_ROUTE_DISTANCE_M = 35;

/** Garmin and Coros devices are reported to hold about this many stops on one route. */
export const DEVICE_STOP_LIMIT = 200;

export type ExportStop = Pick<
  Stop,
  'name' | 'category' | 'lat' | 'lon' | 'distAlongM' | 'distFromRouteM' | 'note'
> &
  Partial<Stop>;

export interface ExportRoute {
  name: string;
  activity: Activity;
  points: readonly RoutePoint[];
  stops: readonly ExportStop[];
}

export function isOffRoute(stop: ExportStop): boolean {
  return stop.distFromRouteM > MAX_ON_ROUTE_DISTANCE_M;
}
