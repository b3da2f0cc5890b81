import { type DetourPlan, type DetourResult, planDetour } from '@core/editing/planDetour';
import { canRemoveSpur, removeSpur } from '@core/editing/spur';
import { ApiError, type Place, PROFILE_BY_ACTIVITY, type Projection } from '@core/models';

import type { OpenRouteStore } from './openRouteState';
import { buildFailedResult, type SaveResult, StaleDataError } from './saveResult';
import type { Stores } from './stores';

/** The status of every response for which the server found no path. */
const NO_PATH_STATUS = 422;

/** Plans a detour from the open route. */
export async function requestDetourPlan(
  { api, openRoute, search }: Stores,
  pass: { place: Place; projection: Projection },
  signal: AbortSignal,
): Promise<DetourResult> {
  const { route, status, viaPoints, getSegmentIndex } = openRoute.getState();
  if (!route) throw new StaleDataError(`status must be ready, got ${status}`);
  const profile = PROFILE_BY_ACTIVITY[route.activity];
  try {
    return await planDetour({
      ...pass,
      index: await getSegmentIndex(),
      viaPoints,
      corridorM: search.getState().corridorM,
      findPath: (points) => api.findRoute({ profile, points }, signal),
    });
  } catch (error) {
    const failure = error instanceof ApiError ? error.failure : null;
    if (failure?.kind === 'response' && failure.status === NO_PATH_STATUS) {
      return { status: 'noPath' };
    }
    throw error;
  }
}

/** Inserts the plan's spur and adds its stop, in one transaction. */
export function saveDetour(
  openRoute: OpenRouteStore,
  { change, basePolyline, place, span }: DetourPlan,
  stopName: string,
): Promise<SaveResult> {
  const addedStop = { place, name: stopName, detourSpan: span };
  return openRoute.getState().replaceLine({ ...change, basePolyline, addedStop });
}

/** Removes a stop and its spur, in one transaction and without the network. */
export async function removeDetour(openRoute: OpenRouteStore, stopId: string): Promise<SaveResult> {
  const { polyline, viaPoints, stops, replaceLine } = openRoute.getState();
  const span = stops.find(({ id }) => id === stopId)?.detourSpan;
  if (!polyline || !span || !canRemoveSpur(polyline, span, stops)) {
    return buildFailedResult(new StaleDataError(`stopId ${stopId} has no removable spur`));
  }
  const change = removeSpur({ points: polyline.points, viaPoints }, span);
  return replaceLine({ ...change, basePolyline: polyline, removedStopId: stopId });
}
