import type { StoreApi } from 'zustand/vanilla';

import type { LineChange, MeasuredPolyline, SegmentIndex } from '@core/geometry';
import type {
  Activity,
  Place,
  ProjectedPlace,
  Projection,
  Route,
  ScheduleSettings,
  Span,
  Stop,
  ViaPoint,
} from '@core/models';
import type { SearchOptions } from '@core/search/selection';
import type { PlaceCache } from '@data/repositories/placeRepository';
import type { StopChanges } from '@data/repositories/stopRepository';

import type { SaveResult } from './saveResult';

export type Selection =
  /** `projectionIndex` is the chosen pass, as an index into `place.projections`. */
  | { kind: 'place'; place: ProjectedPlace; projectionIndex: number }
  | { kind: 'stop'; stopId: string };

export interface NewStop {
  place: Place;
  /** The pass that the stop is for. */
  projection: Projection;
  /** The place's name, or the default name of its category. */
  name: string;
}

export interface LineReplacement extends LineChange {
  /** The polyline that the change was derived from. The save fails unless it is still current. */
  basePolyline: MeasuredPolyline;
  activity?: Activity;
  /** The stop of an inserted spur. `detourSpan` holds indexes of the new line. */
  addedStop?: { place: Place; name: string; detourSpan: Span };
  /** The stop of a removed spur. */
  removedStopId?: string;
}

export interface SearchResult extends SearchOptions {
  /** The polyline that was searched. The save fails unless it is still current. */
  basePolyline: MeasuredPolyline;
  places: readonly ProjectedPlace[];
}

export interface RouteContents extends PlaceCache {
  route: Route;
  polyline: MeasuredPolyline;
  viaPoints: readonly ViaPoint[];
  /** By ascending `distAlongM`. */
  stops: readonly Stop[];
}

/** Unless stated otherwise, an action rejects when its write fails, and then changes nothing. */
export interface OpenRouteState extends Omit<RouteContents, 'route' | 'polyline'> {
  status: 'idle' | 'loading' | 'ready' | 'missing' | 'failed';
  routeId: string | null;
  /** Null unless `status` is `ready`. */
  route: Route | null;
  /** Null unless `status` is `ready`. */
  polyline: MeasuredPolyline | null;
  /** The cause of the status `failed`. */
  loadError: unknown;
  selection: Selection | null;

  /** Never rejects. Loads nothing when the route is already open or loading. */
  openRoute(routeId: string): Promise<void>;
  /** Builds the index of the current polyline on first use. */
  getSegmentIndex(): Promise<SegmentIndex>;
  setSelection(selection: Selection | null): void;
  /** Resolves to the existing stop when that pass of the place already has one. */
  addStop(newStop: NewStop): Promise<Stop>;
  updateStop(stopId: string, changes: StopChanges): Promise<void>;
  /** Keeps the line, so the spur of a detour stop stays. */
  removeStop(stopId: string): Promise<void>;
  /** Undoes `removeStop`, also after the line has changed or another route was opened. */
  restoreStop(stopId: string): Promise<void>;
  updateSchedule(changes: Partial<ScheduleSettings>): Promise<void>;
  /** Never rejects. Checks the length limit, and projects all stops and places again. */
  replaceLine(replacement: LineReplacement): Promise<SaveResult>;
  saveSearchResult(result: SearchResult): Promise<void>;
}

export type OpenRouteStore = StoreApi<OpenRouteState>;
