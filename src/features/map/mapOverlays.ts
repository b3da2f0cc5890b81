import type { MeasuredPolyline } from '@core/geometry';
import type { Category, Coordinate, Place, Stop } from '@core/models';

export type PlaceMarker = Pick<Place, 'placeId' | 'category' | 'lat' | 'lon'>;
export type StopMarker = Pick<Stop, 'id' | 'category' | 'lat' | 'lon'>;

export interface CorridorOverlay {
  polyline: MeasuredPolyline;
  corridorM: number;
  /** How far along the route the running search has come. Null when none runs. */
  searchedM: number | null;
}

interface GapOverlay {
  category: Category;
  points: readonly Coordinate[];
}

interface SelectedPlaceOverlay {
  place: PlaceMarker;
  /** The end of the dotted line from the place. Null draws no line. */
  routeCoordinate: Coordinate | null;
}

interface InsertHandle extends Coordinate {
  legIndex: number;
}

export interface EditingOverlay {
  /** The first is drawn as the start and the last as the finish, in place of the route's ends. */
  viaPoints: readonly Coordinate[];
  insertHandles: readonly InsertHandle[];
  /** This via point gets a halo. */
  selectedIndex: number | null;
  /** Fades the selected via point, while a drag handle stands in for it. */
  isDragging: boolean;
}

/** What a map draws over the basemap. An overlay is redrawn when its identity changes. */
export interface MapOverlays {
  route?: readonly Coordinate[];
  corridor?: CorridorOverlay | null;
  gap?: GapOverlay | null;
  detourLine?: readonly Coordinate[] | null;
  dragGuide?: readonly Coordinate[] | null;
  places?: readonly PlaceMarker[];
  selectedPlace?: SelectedPlaceOverlay | null;
  /** In route order, which gives their numbers. */
  stops?: readonly StopMarker[];
  selectedStopId?: string | null;
  editing?: EditingOverlay | null;
}

/** What a marker stands for. Its features carry these properties. */
export type PressTarget =
  | { kind: 'place'; placeId: string }
  | { kind: 'stop'; stopId: string }
  | { kind: 'viaPoint'; viaIndex: number }
  | { kind: 'insertHandle'; legIndex: number };

/** `coordinate` is where the finger was. The route is pressable only with an editing overlay. */
export type MapPress = (PressTarget | { kind: 'route' } | { kind: 'basemap' }) & {
  coordinate: Coordinate;
};
