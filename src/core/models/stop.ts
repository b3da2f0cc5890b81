import type { StopCategory } from './category';
import type { Coordinate, Projection, Span } from './geometry';

export interface Stop extends Coordinate, Projection {
  id: string;
  routeId: string;
  placeId: string | null;
  name: string;
  category: StopCategory;
  detour: boolean;
  note: string | null;
  /** The place's OSM `opening_hours` value, copied so that it outlives the place cache. */
  hours: string | null;
  /** For an overnight stop, the departure time in minutes after midnight. Otherwise null. */
  overnightDepartureMin: number | null;
  /** The points that the stop's detour inserted. Null without a detour, or once they are edited. */
  detourSpan: Span | null;
}

/** A named position in an imported file. It becomes a stop when the route is saved. */
export interface Waypoint extends Coordinate {
  name: string | null;
  note: string | null;
}
