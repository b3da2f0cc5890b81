import { buildPlace } from '@tests/support/fixtures';
import { buildPolyline } from '@tests/support/geometry';
import { addPlaceAsStop, createStoresWithOpenRoute, saveRoute } from '@tests/support/testStores';

async function createStoresWithStop() {
  const stores = await createStoresWithOpenRoute();
  return { ...stores, stop: await addPlaceAsStop(stores, buildPlace({ hours: '24/7' })) };
}

describe('addStop', () => {
  it('works offline', async () => {
    const stores = await createStoresWithOpenRoute();
    stores.services.network.setOnline(false);

    const stop = await addPlaceAsStop(stores);

    expect(stores.openRoute.getState().stops).toEqual([stop]);
  });

  it('updates the Routes list', async () => {
    const { routes } = await createStoresWithStop();

    expect(routes.getState().summaries).toMatchObject([{ stops: [{ category: 'water' }] }]);
  });

  it('adds once on a double tap', async () => {
    const stores = await createStoresWithOpenRoute();

    await Promise.all([addPlaceAsStop(stores), addPlaceAsStop(stores)]);

    expect(stores.openRoute.getState().stops).toHaveLength(1);
  });

  it('adds a stop for each pass, in route order', async () => {
    const points = buildPolyline([0, 0], [5000, 0], [0, 0]);
    const stores = await createStoresWithOpenRoute({ route: { points } });

    const returnStop = await addPlaceAsStop(stores, buildPlace(), 1);
    const outwardStop = await addPlaceAsStop(stores, buildPlace(), 0);

    expect(stores.openRoute.getState().stops).toEqual([outwardStop, returnStop]);
  });

  it("keeps the place's hours when the cache is replaced", async () => {
    const { search, openRoute } = await createStoresWithStop();

    await search.getState().startSearch();

    expect(openRoute.getState()).toMatchObject({ places: [], stops: [{ hours: '24/7' }] });
  });

  it('shows no stop when the write fails', async () => {
    const stores = await createStoresWithOpenRoute();
    stores.services.sql.failStatements(/COMMIT/);

    await expect(addPlaceAsStop(stores)).rejects.toThrow('disk is full');

    expect(stores.openRoute.getState().stops).toEqual([]);
  });
});

describe('updateStop', () => {
  it.each([
    { changes: { name: ' Lunch ' }, expected: { name: 'Lunch' } },
    { changes: { note: 'Fill both bottles' }, expected: { note: 'Fill both bottles' } },
    { changes: { note: '  ' }, expected: { note: null } },
    { changes: { overnightDepartureMin: 450 }, expected: { overnightDepartureMin: 450 } },
  ])('applies only $changes', async ({ changes, expected }) => {
    const { openRoute, stop } = await createStoresWithStop();

    await openRoute.getState().updateStop(stop.id, changes);

    expect(openRoute.getState().stops).toEqual([{ ...stop, ...expected }]);
  });

  it('writes to its own route when another one is opened meanwhile', async () => {
    const stores = await createStoresWithStop();
    const otherRouteId = await saveRoute(stores);
    const { updateStop, openRoute } = stores.openRoute.getState();

    await Promise.all([updateStop(stores.stop.id, { name: 'Lunch' }), openRoute(otherRouteId)]);

    expect(stores.services.sql.dumpTables().Stop).toMatchObject([{ name: 'Lunch' }]);
    expect(stores.openRoute.getState().stops).toEqual([]);
  });
});

describe('removeStop', () => {
  it('deselects the stop', async () => {
    const { openRoute, stop } = await createStoresWithStop();
    openRoute.getState().setSelection({ kind: 'stop', stopId: stop.id });

    await openRoute.getState().removeStop(stop.id);

    expect(openRoute.getState()).toMatchObject({ stops: [], selection: null });
  });
});

describe('restoreStop', () => {
  async function createStoresWithRemovedStop() {
    const stores = await createStoresWithStop();
    await stores.openRoute.getState().removeStop(stores.stop.id);
    return stores;
  }

  it('brings back the same stop', async () => {
    const { openRoute, stop } = await createStoresWithRemovedStop();

    await openRoute.getState().restoreStop(stop.id);

    expect(openRoute.getState().stops).toEqual([stop]);
  });

  it('adds no second stop when the place was added again', async () => {
    const stores = await createStoresWithRemovedStop();
    await addPlaceAsStop(stores);

    await stores.openRoute.getState().restoreStop(stores.stop.id);

    expect(stores.openRoute.getState().stops).toHaveLength(1);
  });

  it('restores to its own route while another one is open', async () => {
    const stores = await createStoresWithRemovedStop();
    await stores.openRoute.getState().openRoute(await saveRoute(stores));

    await stores.openRoute.getState().restoreStop(stores.stop.id);

    expect(stores.services.sql.dumpTables().Stop).toMatchObject([{ routeId: stores.routeId }]);
    expect(stores.openRoute.getState().stops).toEqual([]);
  });

  it('restores nothing after all data was deleted', async () => {
    const { account, openRoute, services, stop } = await createStoresWithRemovedStop();
    await account.getState().deleteAllData();

    await openRoute.getState().restoreStop(stop.id);

    expect(services.sql.dumpTables().Stop).toEqual([]);
  });
});
