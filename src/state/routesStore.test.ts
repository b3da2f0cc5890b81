import { buildPlace } from '@tests/support/fixtures';
import { addPlaceAsStop, createStoresWithOpenRoute, saveRoute } from '@tests/support/testStores';

import { StaleDataError } from './saveResult';
import { createStores } from './stores';

/** Opens a route that has a stop and a cached place, and then goes offline. */
async function createOfflineStores() {
  const stores = await createStoresWithOpenRoute({ api: { places: [buildPlace()] } });
  stores.search.getState().setCategories(['water']);
  await stores.search.getState().startSearch();
  await addPlaceAsStop(stores);
  stores.services.network.setOnline(false);
  return stores;
}

it("lists a route's stops after a restart", async () => {
  const { services, routeId } = await createOfflineStores();

  const { routes } = await createStores(services);

  expect(routes.getState().summaries).toMatchObject([
    { id: routeId, stops: [{ category: 'water', distAlongM: expect.closeTo(3000) }] },
  ]);
});

describe('renameRoute', () => {
  it('renames the open route too', async () => {
    const { routes, openRoute, routeId } = await createOfflineStores();

    await routes.getState().renameRoute(routeId, ' Valley walk ');

    expect(openRoute.getState().route?.name).toBe('Valley walk');
  });

  it('moves the route to the top of the list', async () => {
    const stores = await createStoresWithOpenRoute();
    await saveRoute(stores, { name: 'Second' });

    await stores.routes.getState().renameRoute(stores.routeId, 'First');

    expect(stores.routes.getState().summaries.map(({ name }) => name)).toEqual(['First', 'Second']);
  });

  it('rejects for a route that does not exist', async () => {
    const { routes } = await createOfflineStores();

    await expect(routes.getState().renameRoute('unknown', 'Name')).rejects.toThrow(StaleDataError);
  });
});

describe('duplicateRoute', () => {
  it('copies the line, via points, stops, cached places and coverage', async () => {
    const { routes, openRoute, routeId } = await createOfflineStores();
    const { polyline, viaPoints, places, coverage } = openRoute.getState();

    const copyId = await routes.getState().duplicateRoute(routeId, 'Copy');

    await openRoute.getState().openRoute(copyId);
    const stops = [{ routeId: copyId, name: 'Village fountain' }];
    expect(openRoute.getState()).toMatchObject({ polyline, viaPoints, places, coverage, stops });
  });

  it('uses no quota', async () => {
    const { routes, services, routeId } = await createOfflineStores();

    await routes.getState().duplicateRoute(routeId, 'Copy');

    expect(services.sql.dumpTables().QuotaEvent).toHaveLength(1);
  });
});

describe('deleteRoute', () => {
  it('leaves only the settings and the quota event', async () => {
    const { routes, services, routeId } = await createOfflineStores();

    await routes.getState().deleteRoute(routeId);

    const filledTables = Object.entries(services.sql.dumpTables()).filter(
      ([, rows]) => rows.length > 0,
    );
    expect(filledTables.map(([name]) => name)).toEqual(['QuotaEvent', 'AppState']);
  });

  it('closes the route when it is open', async () => {
    const { routes, openRoute, routeId } = await createOfflineStores();

    await routes.getState().deleteRoute(routeId);

    expect(openRoute.getState()).toMatchObject({ status: 'missing', route: null, stops: [] });
  });

  it('clears the last opened route', async () => {
    const { routes, account, routeId } = await createOfflineStores();

    await routes.getState().deleteRoute(routeId);

    expect(account.getState().appState.lastOpenedRouteId).toBeNull();
  });
});
