import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@core/async/taskQueue';
import type { Route, Stop } from '@core/models';
import {
  copyRouteContents,
  deleteRoute,
  insertRoute,
  readRoute,
  readRouteSummaries,
  type RouteChanges,
  type RouteSummary,
  updateRoute,
} from '@data/repositories/routeRepository';
import { insertStops, readStops } from '@data/repositories/stopRepository';
import type { SqlConnection } from '@lib/sql';

import { type AccountStore, applyAppStateChanges } from './accountStore';
import { normalizeName } from './routeRecords';
import { type NewRoute, saveNewRoute } from './saveNewRoute';
import { buildFailedResult, type SaveResult, StaleDataError } from './saveResult';
import type { StoreContext } from './storeContext';

export type { NewRoute, RouteSummary };

export interface RoutesState {
  /** The most recently edited route first. */
  summaries: readonly RouteSummary[];
  /** Never rejects. A repeated call while the same route is being saved shares its result. */
  createRoute(input: NewRoute): Promise<SaveResult>;
  renameRoute(routeId: string, name: string): Promise<void>;
  /** Resolves to the id of the copy, which uses no quota. */
  duplicateRoute(routeId: string, name: string): Promise<string>;
  deleteRoute(routeId: string): Promise<void>;
}

export type RoutesStore = StoreApi<RoutesState>;

export interface RouteWithStops {
  route: Route;
  stops: readonly Stop[];
}

/** Moves the summary of a route that was just written to the top of the list. */
export function publishSummary(store: RoutesStore, { route, stops }: RouteWithStops): void {
  const summary = {
    ...route,
    stops: stops.map(({ category, distAlongM }) => ({ category, distAlongM })),
  };
  store.setState(({ summaries }) => ({
    summaries: [summary, ...summaries.filter(({ id }) => id !== route.id)],
  }));
}

/** Writes `changes`, `updatedAt` and `writeRows` in one transaction, and reads the result back. */
export function writeRouteEdit(
  { database, services }: StoreContext,
  routeId: string,
  changes: RouteChanges,
  writeRows?: (connection: SqlConnection) => Promise<void>,
): Promise<RouteWithStops> {
  return database.runTransaction(async (connection) => {
    const updatedAt = services.clock.getNow().toISOString();
    await updateRoute(connection, routeId, { ...changes, updatedAt });
    const route = await readExistingRoute(connection, routeId);
    await writeRows?.(connection);
    return { route, stops: await readStops(connection, routeId) };
  });
}

async function readExistingRoute(connection: SqlConnection, routeId: string): Promise<Route> {
  const route = await readRoute(connection, routeId);
  if (!route) throw new StaleDataError(`routeId ${routeId} names no saved route`);
  return route;
}

function writeDuplicate(
  { database, services }: StoreContext,
  sourceId: string,
  name: string,
): Promise<RouteWithStops> {
  return database.runTransaction(async (connection) => {
    const createdAt = services.clock.getNow().toISOString();
    const route = {
      ...(await readExistingRoute(connection, sourceId)),
      id: services.generateUuid(),
      name: normalizeName(name),
      createdAt,
      updatedAt: createdAt,
      countedForQuota: false,
    };
    const stops = (await readStops(connection, sourceId)).map((stop) => ({
      ...stop,
      id: services.generateUuid(),
      routeId: route.id,
    }));
    await insertRoute(connection, route);
    await copyRouteContents(connection, sourceId, route.id);
    await insertStops(connection, stops);
    return { route, stops };
  });
}

export async function createRoutesStore(
  context: StoreContext,
  account: AccountStore,
): Promise<RoutesStore> {
  const { database, enqueueMutation } = context;
  const summaries = await database.runExclusive(readRouteSummaries);
  const enqueueSave = createTaskQueue();
  const pendingSaves = new Map<string, Promise<SaveResult>>();

  const store = createStore<RoutesState>((set, get) => ({
    summaries,

    createRoute(input) {
      const { name, source, points } = input;
      const saveKey = JSON.stringify([name, source, points.length, points[0], points.at(-1)]);
      const pendingSave = pendingSaves.get(saveKey);
      if (pendingSave) return pendingSave;

      const saveContext = {
        ...context,
        account,
        deletionCount: account.getState().deletionCount,
        onSaved: (route: Route, stops: readonly Stop[]) => publishSummary(store, { route, stops }),
      };
      const save = enqueueSave(() => saveNewRoute(saveContext, input))
        .catch(buildFailedResult)
        .finally(() => pendingSaves.delete(saveKey));
      pendingSaves.set(saveKey, save);
      return save;
    },

    renameRoute(routeId, name) {
      return enqueueMutation(async () => {
        const saved = await writeRouteEdit(context, routeId, { name: normalizeName(name) });
        publishSummary(store, saved);
      });
    },

    duplicateRoute(routeId, name) {
      return enqueueMutation(async () => {
        const saved = await writeDuplicate(context, routeId, name);
        publishSummary(store, saved);
        return saved.route.id;
      });
    },

    deleteRoute(routeId) {
      return enqueueMutation(async () => {
        await database.runTransaction((connection) => deleteRoute(connection, routeId));
        if (account.getState().appState.lastOpenedRouteId === routeId) {
          applyAppStateChanges(account, { lastOpenedRouteId: null });
        }
        set({ summaries: get().summaries.filter(({ id }) => id !== routeId) });
      });
    },
  }));

  account.subscribe((state, previousState) => {
    if (state.deletionCount !== previousState.deletionCount) store.setState({ summaries: [] });
  });
  return store;
}
