import { projectCoordinate } from '@core/geometry';
import type { Place, Stop } from '@core/models';
import type { NewRoute } from '@state/routesStore';
import { createStores, type Stores } from '@state/stores';

import { buildPlace, buildStraightPolyline } from './fixtures';
import { createTestServices, type TestServicesOptions } from './testServices';

/** Creates the app-wide stores on fakes and real SQLite, with the entitlement already read. */
export async function createTestStores(options: TestServicesOptions = {}) {
  const services = await createTestServices(options);
  const stores = await createStores(services);
  await stores.account.getState().refreshEntitlement();
  return { ...stores, services };
}

/** Creates the stores, and saves and opens a route: by default 10 km due north. */
export async function createStoresWithOpenRoute(
  options: TestServicesOptions & { route?: Partial<NewRoute> } = {},
) {
  const stores = await createTestStores(options);
  const routeId = await saveRoute(stores, options.route);
  await stores.openRoute.getState().openRoute(routeId);
  return { ...stores, routeId };
}

export function buildNewRoute(overrides: Partial<NewRoute> = {}): NewRoute {
  return {
    name: 'Ridge walk',
    activity: 'hike',
    source: 'gpx',
    points: buildStraightPolyline(),
    ...overrides,
  };
}

/** Resolves to the id of the saved route. */
export async function saveRoute(stores: Stores, overrides?: Partial<NewRoute>): Promise<string> {
  const result = await stores.routes.getState().createRoute(buildNewRoute(overrides));
  if (result.status === 'failed') throw result.error;
  if (result.status === 'blocked') throw new Error(`Blocked by ${result.violation.kind}`);
  return result.routeId;
}

/** Adds `place` to the open route as a stop on the pass `projectionIndex`. */
export async function addPlaceAsStop(
  stores: Stores,
  place: Place = buildPlace(),
  projectionIndex = 0,
): Promise<Stop> {
  const { addStop, getSegmentIndex } = stores.openRoute.getState();
  const projection = projectCoordinate(await getSegmentIndex(), place, 1000)[projectionIndex];
  if (!projection) throw new RangeError(`place has no projection at index ${projectionIndex}`);
  return addStop({ place, projection, name: place.name ?? 'Water point' });
}
