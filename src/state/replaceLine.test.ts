import { getSearchedIntervals } from '@core/search/coverage';
import { buildPlace, buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';
import { buildPolyline, type Splice, spliceLine } from '@tests/support/geometry';
import { addPlaceAsStop, createStoresWithOpenRoute } from '@tests/support/testStores';

import type { LineReplacement } from './openRouteState';
import { StaleDataError } from './saveResult';
import { createStores, type Stores } from './stores';

// The route has a point every 100 m. The spur branches off between the points 10 and 11.
const HUT = buildPlace({
  placeId: 'hut:node:2',
  ...offsetCoordinate({ northM: 1050, eastM: 800 }),
});
const SPUR = buildPolyline([1050, 0], [1050, 800], [1050, 0]);
const DETOUR_STOP = { place: HUT, name: 'Hut', detourSpan: { startIndex: 11, endIndex: 13 } };

/** Opens the default route, with one cached place at 3 km that is also a stop. */
async function createSearchedStores() {
  const stores = await createStoresWithOpenRoute({ api: { places: [buildPlace()] } });
  await stores.search.getState().startSearch();
  return { ...stores, stop: await addPlaceAsStop(stores) };
}

function spliceOpenRoute(
  { openRoute }: Stores,
  splice: Splice,
  options: Partial<LineReplacement> = {},
) {
  const { polyline, replaceLine } = openRoute.getState();
  if (!polyline) throw new Error('No route is open');
  return replaceLine({
    ...spliceLine(polyline.points, splice),
    basePolyline: polyline,
    ...options,
  });
}

function insertSpur(stores: Stores) {
  return spliceOpenRoute(
    stores,
    { startIndex: 11, insertedPoints: SPUR },
    { addedStop: DETOUR_STOP },
  );
}

function removeSpur(stores: Stores) {
  const removedStopId = stores.openRoute.getState().stops.find((stop) => stop.detour)?.id;
  return spliceOpenRoute(stores, { startIndex: 11, deleteCount: 3 }, { removedStopId });
}

function getWaterIntervalsM({ openRoute }: Stores): number[][] {
  return getSearchedIntervals(openRoute.getState().coverage, 'water', 1000).map(
    ({ startM, endM }) => [Math.round(startM), Math.round(endM)],
  );
}

describe('inserting a spur', () => {
  it('adds its length to the route in the list', async () => {
    const stores = await createSearchedStores();

    await insertSpur(stores);

    expect(stores.routes.getState().summaries[0]?.lengthM).toBeCloseTo(11_600);
  });

  it('puts a detour stop at its end, before the shifted later stop', async () => {
    const stores = await createSearchedStores();

    await insertSpur(stores);

    expect(stores.openRoute.getState().stops).toMatchObject([
      { detour: true, detourSpan: DETOUR_STOP.detourSpan, distAlongM: expect.closeTo(1850) },
      { id: stores.stop.id, distAlongM: expect.closeTo(4600) },
    ]);
  });

  it('projects the cached places again', async () => {
    const stores = await createSearchedStores();

    await insertSpur(stores);

    expect(stores.search.getState().places[0]?.projections[0]?.distAlongM).toBeCloseTo(4600);
  });

  it('leaves only the spur unsearched', async () => {
    const stores = await createSearchedStores();

    await insertSpur(stores);

    expect(getWaterIntervalsM(stores)).toEqual([
      [0, 1050],
      [2650, 11_600],
    ]);
  });

  it('moves a removed stop that Undo restores afterwards', async () => {
    const stores = await createSearchedStores();
    await stores.openRoute.getState().removeStop(stores.stop.id);

    await insertSpur(stores);
    await stores.openRoute.getState().restoreStop(stores.stop.id);

    expect(stores.openRoute.getState().stops[1]?.distAlongM).toBeCloseTo(4600);
  });

  it('stores exactly what it shows', async () => {
    const stores = await createSearchedStores();

    await insertSpur(stores);

    const restarted = await createStores(stores.services);
    await restarted.openRoute.getState().openRoute(stores.routeId);
    const { route, polyline, stops, places } = stores.openRoute.getState();
    expect(restarted.openRoute.getState()).toMatchObject({ route, polyline, stops, places });
  });

  it('saves once on a double tap', async () => {
    const stores = await createSearchedStores();

    const results = await Promise.all([insertSpur(stores), insertSpur(stores)]);

    expect(results).toMatchObject([{ status: 'saved' }, { error: expect.any(StaleDataError) }]);
  });
});

describe('removing a spur', () => {
  it('restores the line offline', async () => {
    const stores = await createSearchedStores();
    const { polyline } = stores.openRoute.getState();
    await insertSpur(stores);
    stores.services.network.setOnline(false);

    await removeSpur(stores);

    expect(stores.openRoute.getState()).toMatchObject({
      polyline,
      stops: [{ id: stores.stop.id }],
    });
  });

  it('restores the coverage', async () => {
    const stores = await createSearchedStores();
    await insertSpur(stores);

    await removeSpur(stores);

    expect(getWaterIntervalsM(stores)).toEqual([[0, 10_000]]);
  });

  it('is allowed on a route over the limit after Pro has lapsed', async () => {
    const route = { points: buildStraightPolyline({ lengthM: 400_000, pointCount: 4001 }) };
    const stores = await createStoresWithOpenRoute({ route, billingScenario: 'subscribed' });
    await insertSpur(stores);
    stores.services.billing.setScenario('lapsed');
    await stores.account.getState().refreshEntitlement();

    expect(await removeSpur(stores)).toMatchObject({ status: 'saved' });
  });
});

it('keeps a long segment searched when a point is inserted on it', async () => {
  const route = { points: buildStraightPolyline({ pointCount: 2 }) };
  const stores = await createStoresWithOpenRoute({ route });
  await stores.search.getState().startSearch();

  await spliceOpenRoute(stores, { startIndex: 1, insertedPoints: buildPolyline([4000, 0]) });

  expect(getWaterIntervalsM(stores)).toEqual([[0, 10_000]]);
});

it('deletes a cached place that the line no longer passes', async () => {
  const stores = await createSearchedStores();

  await spliceOpenRoute(stores, { startIndex: 10, deleteCount: 91 });

  expect(stores.services.sql.dumpTables().PlaceCache).toEqual([]);
});

it('keeps the previous route when the new line is too long', async () => {
  const stores = await createSearchedStores();
  const expectedTables = stores.services.sql.dumpTables();

  const actual = await spliceOpenRoute(stores, {
    startIndex: 101,
    insertedPoints: buildPolyline([300_001, 0]),
  });

  expect(actual).toMatchObject({ status: 'blocked', violation: { kind: 'length' } });
  expect(stores.services.sql.dumpTables()).toEqual(expectedTables);
});

it('keeps the previous route whole when the disk fills half-way', async () => {
  const stores = await createSearchedStores();
  const expectedTables = stores.services.sql.dumpTables();
  const expectedState = stores.openRoute.getState();
  await stores.services.sql.execAsync('PRAGMA max_page_count = 100');
  const insertedPoints = buildStraightPolyline({ pointCount: 20_000 });

  const actual = await spliceOpenRoute(stores, { startIndex: 101, insertedPoints });

  expect(actual).toMatchObject({ error: { message: 'database or disk is full' } });
  expect(stores.services.sql.dumpTables()).toEqual(expectedTables);
  expect(stores.openRoute.getState()).toBe(expectedState);
});
