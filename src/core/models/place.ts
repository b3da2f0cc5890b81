import type { Category } from './category';
import type { Coordinate, DistanceInterval, Projection } from './geometry';

export interface Place extends Coordinate {
  placeId: string;
  category: Category;
  name: string | null;
  /** The value of the OSM `opening_hours` tag. */
  hours: string | null;
}

export interface ProjectedPlace extends Place {
  /** One projection for each time that the route passes the place, by ascending `distAlongM`. */
  projections: Projection[];
}

/** A part of a route along which `category` was searched with the width `corridorM`. */
export interface SearchCoverage extends DistanceInterval {
  category: Category;
  corridorM: number;
}
