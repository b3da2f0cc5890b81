import type { Bounds, Coordinate, MeasuredPoint } from './geometry';

export const ACTIVITIES = ['hike', 'bike', 'walk', 'travel'] as const;

export type Activity = (typeof ACTIVITIES)[number];
export type Profile = 'hike' | 'bike';
export type RouteSource = 'gpx' | 'fit' | 'kml' | 'link' | 'drawn';

export const PROFILE_BY_ACTIVITY: Record<Activity, Profile> = {
  hike: 'hike',
  walk: 'hike',
  bike: 'bike',
  travel: 'bike',
};

/** The user's start and pace. A null field takes the default of the route's activity. */
export interface ScheduleSettings {
  /** Wall-clock time on the route, `YYYY-MM-DDTHH:mm`, with no time zone. */
  startTime: string | null;
  speedKmh: number | null;
  stopDurationMin: number | null;
}

export interface Route extends ScheduleSettings {
  id: string;
  name: string;
  activity: Activity;
  source: RouteSource;
  lengthM: number;
  /** Null when no point has an elevation. */
  ascentM: number | null;
  bounds: Bounds;
  /** Enough points for a thumbnail and a small elevation profile. */
  simplifiedPolyline: MeasuredPoint[];
  createdAt: string;
  updatedAt: string;
  countedForQuota: boolean;
}

export type LegKind = 'routed' | 'imported';

/** A leg boundary. The first and the last point of every route are via points. */
export interface ViaPoint extends Coordinate {
  /** Index of this via point in the route's points. */
  pointIndex: number;
  /** Null on the last via point. */
  nextLegKind: LegKind | null;
  placeId: string | null;
}
