import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import {
  buildSegmentIndex,
  findNearestProjection,
  getPoint,
  type MeasuredPolyline,
  measurePolyline,
} from '@core/geometry';
import { checkNewRoute } from '@core/limits/checkNewRoute';
import type { Route, RoutePoint, Stop, ViaPoint, Waypoint } from '@core/models';
import { PROJECTION_RANGE_LENGTH } from '@core/search/searchCorridor';
import {
  insertQuotaEvent,
  readAccount,
  updateAppState,
} from '@data/repositories/accountRepository';
import { writeLine } from '@data/repositories/lineRepository';
import { insertRoute } from '@data/repositories/routeRepository';
import { insertStops, readStops } from '@data/repositories/stopRepository';

import { type AccountStore, applyAppStateChanges } from './accountStore';
import { throwIfOffline } from './networkStore';
import { createStop, measureRoute, normalizeName } from './routeRecords';
import { type SaveResult, StaleDataError } from './saveResult';
import type { StoreContext } from './storeContext';

export interface NewRoute extends Pick<Route, 'name' | 'activity' | 'source'> {
  points: readonly RoutePoint[];
  /** Defaults to one imported leg from the first point to the last. */
  viaPoints?: readonly ViaPoint[];
  /** Each becomes a stop of the category `other`. The caller names the unnamed ones. */
  waypoints?: readonly (Waypoint & { name: string })[];
}

export interface SaveContext extends StoreContext {
  account: AccountStore;
  /** The account's `deletionCount` when the user asked for the save. */
  deletionCount: number;
  onSaved(route: Route, stops: readonly Stop[]): void;
}

/** Checks the limits and writes the route. Calls must not overlap, or both could pass the quota. */
export async function saveNewRoute(context: SaveContext, input: NewRoute): Promise<SaveResult> {
  const { services, database, account, api } = context;
  const { points, activity, source } = input;
  const name = normalizeName(input.name);
  throwIfOffline(context.network);

  const slicer = createTimeSlicer();
  const polyline = await measurePolyline(points, slicer);
  const { appState, quotaEvents } = account.getState();
  const check = await checkNewRoute({
    route: {
      lengthM: polyline.lengthM,
      start: getPoint(points, 0),
      end: getPoint(points, points.length - 1),
    },
    isPro: appState.isPro,
    homeRegionCode: appState.homeRegionCode,
    quotaEvents,
    now: services.clock.getNow(),
    findCountry: (coordinate) => api.findCountry(coordinate),
  });
  if (check.status === 'blocked') return check;

  const routeId = services.generateUuid();
  const stops = await convertWaypoints(context, { routeId, polyline, ...input }, slicer);
  const createdAt = services.clock.getNow().toISOString();
  const route: Route = {
    ...measureRoute(polyline),
    id: routeId,
    name,
    activity,
    source,
    createdAt,
    updatedAt: createdAt,
    countedForQuota: !appState.isPro,
    startTime: null,
    speedKmh: null,
    stopDurationMin: null,
  };
  const line = { points, viaPoints: input.viaPoints ?? buildEndViaPoints(points) };
  const appStateChanges = { homeRegionCode: check.homeRegionCode };

  await context.enqueueMutation(async () => {
    if (account.getState().deletionCount !== context.deletionCount) {
      throw new StaleDataError('All data was deleted while the new route was being checked');
    }
    const saved = await database.runTransaction(async (connection) => {
      await insertRoute(connection, route);
      await writeLine(connection, routeId, line);
      await insertStops(connection, stops);
      await updateAppState(connection, appStateChanges);
      if (route.countedForQuota) {
        await insertQuotaEvent(connection, { id: services.generateUuid(), routeId, createdAt });
      }
      return { ...(await readAccount(connection)), stops: await readStops(connection, routeId) };
    });
    account.setState({ quotaEvents: saved.quotaEvents });
    applyAppStateChanges(account, appStateChanges);
    context.onSaved(route, saved.stops);
  });
  return { status: 'saved', routeId };
}

function buildEndViaPoints(points: readonly RoutePoint[]): ViaPoint[] {
  return [0, points.length - 1].map((pointIndex) => {
    const { lat, lon } = getPoint(points, pointIndex);
    const nextLegKind = pointIndex === 0 ? 'imported' : null;
    return { lat, lon, pointIndex, nextLegKind, placeId: null };
  });
}

async function convertWaypoints(
  { services }: StoreContext,
  route: Pick<NewRoute, 'waypoints'> & { routeId: string; polyline: MeasuredPolyline },
  slicer: TimeSlicer,
): Promise<Stop[]> {
  const { routeId, polyline, waypoints = [] } = route;
  if (waypoints.length === 0) return [];
  const index = await buildSegmentIndex(polyline, slicer);
  return slicer.mapItems(
    waypoints,
    (waypoint) =>
      createStop({
        ...waypoint,
        ...findNearestProjection(index, waypoint),
        id: services.generateUuid(),
        routeId,
        category: 'other',
      }),
    PROJECTION_RANGE_LENGTH,
  );
}
