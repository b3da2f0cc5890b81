import { createTimeSlicer } from '@core/async/timeSlicer';
import { type MeasuredPolyline, measurePolyline, type SegmentIndex } from '@core/geometry';
import type { Stop } from '@core/models';
import { readLine } from '@data/repositories/lineRepository';
import { readPlaceCache } from '@data/repositories/placeRepository';
import { readRoute } from '@data/repositories/routeRepository';
import { readStops } from '@data/repositories/stopRepository';

import type { AccountStore } from './accountStore';
import type { RouteContents } from './openRouteState';
import type { RouteWithStops } from './routesStore';
import { StaleDataError } from './saveResult';
import type { StoreContext } from './storeContext';

/**
 * One opening of a route. A queued action keeps the session in which the user asked for it, so it
 * still writes to that route after another one is opened.
 */
export interface RouteSession {
  contents: RouteContents;
  segmentIndex: Promise<SegmentIndex> | null;
}

/** What the actions of the open route share. */
export interface RouteActionContext extends StoreContext {
  account: AccountStore;
  /** The stops that Undo can restore, by id. A change of the line projects them again too. */
  removedStops: Map<string, Stop>;
  /** Throws unless a route is ready. */
  getSession(): RouteSession;
  /** Applies a saved edit to the Routes list and to `session`, by default the open one. */
  publishEdit(edit: RouteWithStops & Partial<RouteContents>, session?: RouteSession): void;
}

/** Resolves to null when no route has the id `routeId`. */
export async function loadRouteSession(
  { database }: StoreContext,
  routeId: string,
  signal: AbortSignal,
): Promise<RouteSession | null> {
  const slicer = createTimeSlicer(signal);
  await slicer.yieldIfDue();
  return database.runExclusive(async (connection) => {
    const route = await readRoute(connection, routeId);
    if (!route) return null;
    const { points, viaPoints } = await readLine(connection, routeId);
    const polyline = await measurePolyline(points, slicer);
    const stops = await readStops(connection, routeId);
    const placeCache = await readPlaceCache(connection, routeId);
    return { contents: { route, polyline, viaPoints, stops, ...placeCache }, segmentIndex: null };
  });
}

export function throwIfLineChanged(session: RouteSession, basePolyline: MeasuredPolyline): void {
  const { route, polyline } = session.contents;
  if (polyline !== basePolyline) {
    throw new StaleDataError(`basePolyline is not the current line of route ${route.id}`);
  }
}
