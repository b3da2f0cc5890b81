/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RoutePoint extends Coordinate {
  /** Metres above sea level, or null when unknown. */
  ele: number | null;
}

/** A point with its distance from the start of the full polyline. */
export interface MeasuredPoint extends RoutePoint {
  distAlongM: number;
}

/** `east` is never less than `west`: across the antimeridian it exceeds 180. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** An index range of a polyline. Both ends are included. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

/** A range of distances from the start of a route. */
export interface DistanceInterval {
  startM: number;
  endM: number;
}

/** The nearest point to a coordinate within one contiguous span inside the corridor. */
export interface Projection {
  distAlongM: number;
  distFromRouteM: number;
}
