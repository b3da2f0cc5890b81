import { createStore } from 'zustand/vanilla';

import { buildSegmentIndex } from '@core/geometry';
import type { Category } from '@core/models';
import {
  type PlaceCache,
  replaceCoverage,
  replacePlaces,
} from '@data/repositories/placeRepository';

import type { AccountStore } from './accountStore';
import type {
  OpenRouteState,
  OpenRouteStore,
  RouteContents,
  SearchResult,
  Selection,
} from './openRouteState';
import { replaceLine } from './replaceLine';
import {
  loadRouteSession,
  type RouteActionContext,
  type RouteSession,
  throwIfLineChanged,
} from './routeSession';
import { publishSummary, type RoutesStore, writeRouteEdit } from './routesStore';
import { buildFailedResult, StaleDataError } from './saveResult';
import { createStopActions } from './stopActions';
import type { StoreContext } from './storeContext';

export type * from './openRouteState';

const NO_CONTENTS = {
  route: null,
  polyline: null,
  viaPoints: [],
  stops: [],
  places: [],
  coverage: [],
  selection: null,
  loadError: null,
} satisfies Partial<OpenRouteState>;

export function createOpenRouteStore(
  storeContext: StoreContext,
  account: AccountStore,
  routes: RoutesStore,
): OpenRouteStore {
  const { enqueueMutation } = storeContext;
  let openSession: RouteSession | null = null;
  let loadController = new AbortController();
  let pendingLoad = Promise.resolve();

  function getSession(): RouteSession {
    if (openSession) return openSession;
    throw new StaleDataError(`status must be ready, got ${store.getState().status}`);
  }

  function updateContents(session: RouteSession, changes: Partial<RouteContents>): void {
    session.contents = { ...session.contents, ...changes };
    if (session !== openSession) return;
    const { selection } = store.getState();
    const isSelectionKept = selection !== null && isSelectionValid(selection, changes);
    store.setState({ ...changes, selection: isSelectionKept ? selection : null });
  }

  const context: RouteActionContext = {
    ...storeContext,
    account,
    removedStops: new Map(),
    getSession,
    publishEdit(edit, session = openSession ?? undefined) {
      if (session?.contents.route.id === edit.route.id) updateContents(session, edit);
      publishSummary(routes, edit);
    },
  };

  async function loadRoute(routeId: string, signal: AbortSignal): Promise<void> {
    await enqueueMutation(async () => {
      try {
        const session = await loadRouteSession(context, routeId, signal);
        if (signal.aborted) return;
        openSession = session;
        store.setState(session ? { ...session.contents, status: 'ready' } : { status: 'missing' });
      } catch (loadError) {
        if (!signal.aborted) store.setState({ status: 'failed', loadError });
      }
    });
    const { appState, updateSettings } = account.getState();
    if (signal.aborted || !openSession || appState.lastOpenedRouteId === routeId) return;
    // A route must open on a full disk too, and the last opened route is only a convenience.
    await updateSettings({ lastOpenedRouteId: routeId }).catch(() => undefined);
  }

  const store: OpenRouteStore = createStore<OpenRouteState>((set, get) => ({
    ...NO_CONTENTS,
    ...createStopActions(context),
    status: 'idle',
    routeId: null,

    openRoute(routeId) {
      const { status } = get();
      if (get().routeId === routeId && (status === 'ready' || status === 'loading')) {
        return pendingLoad;
      }
      loadController.abort();
      loadController = new AbortController();
      openSession = null;
      pendingLoad = loadRoute(routeId, loadController.signal);
      set({ ...NO_CONTENTS, status: 'loading', routeId });
      return pendingLoad;
    },

    async getSegmentIndex() {
      const session = getSession();
      session.segmentIndex ??= buildSegmentIndex(session.contents.polyline);
      return session.segmentIndex;
    },

    setSelection: (selection) => set({ selection }),

    async updateSchedule({ startTime, speedKmh, stopDurationMin }) {
      const session = getSession();
      await enqueueMutation(async () => {
        const changes = { startTime, speedKmh, stopDurationMin };
        const saved = await writeRouteEdit(context, session.contents.route.id, changes);
        context.publishEdit(saved, session);
      });
    },

    async replaceLine(replacement) {
      try {
        const session = getSession();
        return await enqueueMutation(() => replaceLine(context, session, replacement));
      } catch (error) {
        return buildFailedResult(error);
      }
    },

    async saveSearchResult(result) {
      const session = getSession();
      await enqueueMutation(async () => {
        throwIfLineChanged(session, result.basePolyline);
        updateContents(session, await writeSearchResult(context, session.contents, result));
      });
    },
  }));

  routes.subscribe(({ summaries }) => {
    const findSummary = (routeId: string) => summaries.find(({ id }) => id === routeId);
    for (const stop of Array.from(context.removedStops.values())) {
      if (!findSummary(stop.routeId)) context.removedStops.delete(stop.id);
    }
    if (!openSession) return;

    const { route } = openSession.contents;
    const summary = findSummary(route.id);
    if (!summary) {
      openSession = null;
      store.setState({ ...NO_CONTENTS, status: 'missing' });
    } else if (summary.name !== route.name) {
      const { name, updatedAt } = summary;
      updateContents(openSession, { route: { ...route, name, updatedAt } });
    }
  });
  return store;
}

/** A stop stays selected while it exists, and a place while its projections fit the line. */
function isSelectionValid(selection: Selection, changes: Partial<RouteContents>): boolean {
  if (selection.kind === 'place') return changes.polyline === undefined;
  return changes.stops?.some(({ id }) => id === selection.stopId) ?? true;
}

async function writeSearchResult(
  { database, services }: StoreContext,
  contents: RouteContents,
  { categories, corridorM, places }: SearchResult,
): Promise<PlaceCache> {
  const { route, polyline } = contents;
  const isKept = ({ category }: { category: Category }) => !categories.includes(category);
  const coverage = [
    ...contents.coverage.filter(isKept),
    ...categories.map((category) => ({ category, corridorM, startM: 0, endM: polyline.lengthM })),
  ];
  const fetchedAt = services.clock.getNow().toISOString();
  await database.runTransaction(async (connection) => {
    await replacePlaces(connection, route.id, { categories, places, fetchedAt });
    await replaceCoverage(connection, route.id, coverage);
  });
  return { places: contents.places.filter(isKept).concat(places), coverage };
}
