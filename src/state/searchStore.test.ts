import type { ApiFailure, Place } from '@core/models';
import { buildResponseFailure } from '@dev/fakes/fakeApiClient';
import { buildPlace, offsetCoordinate } from '@tests/support/fixtures';
import { buildPolyline } from '@tests/support/geometry';
import type { TestServicesOptions } from '@tests/support/testServices';
import { createStoresWithOpenRoute } from '@tests/support/testStores';

import { PROGRESS_INTERVAL_MS } from './searchStore';
import { createStores, type Stores } from './stores';

const RESPONSE_DELAY_MS = 1000;
const FOUNTAIN = buildPlace();
const SHOP = buildPlace({
  placeId: 'grocery:node:2',
  category: 'grocery',
  ...offsetCoordinate({ northM: 10_500, eastM: 600 }),
});

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

async function createSearchStores(options: TestServicesOptions = {}) {
  const stores = await createStoresWithOpenRoute({ api: { places: [FOUNTAIN, SHOP] }, ...options });
  stores.services.api.data.delayMs = RESPONSE_DELAY_MS;
  return stores;
}

async function runSearch({ search }: Stores): Promise<void> {
  await Promise.all([search.getState().startSearch(), jest.runAllTimersAsync()]);
}

/** Starts a search and lets its first five samples finish. */
async function startPartialSearch({ search }: Stores): Promise<void> {
  void search.getState().startSearch();
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS + PROGRESS_INTERVAL_MS);
}

function getIds(places: readonly Place[]): string[] {
  return places.map(({ placeId }) => placeId).sort();
}

describe('a finished search', () => {
  it('shows the places inside the corridor', async () => {
    const stores = await createSearchStores();

    await runSearch(stores);

    expect(stores.search.getState()).toMatchObject({
      places: [FOUNTAIN, SHOP],
      progress: null,
      outcome: { kind: 'found', placeCount: 2 },
    });
  });

  it('is empty when no place is inside the corridor', async () => {
    const stores = await createSearchStores({ api: { places: [] } });

    await runSearch(stores);

    expect(stores.search.getState().outcome).toEqual({ kind: 'empty' });
  });

  it('replaces the cache of the searched categories only', async () => {
    const stores = await createSearchStores();
    await runSearch(stores);
    stores.services.api.data.places = [];
    stores.search.getState().setCategories(['water']);

    await runSearch(stores);

    expect(stores.services.sql.dumpTables().PlaceCache).toMatchObject([{ placeId: SHOP.placeId }]);
  });

  it('returns with its options after a restart, offline', async () => {
    const stores = await createSearchStores();
    stores.search.getState().setCategories(['water']);
    stores.search.getState().setCorridorM(200);
    await runSearch(stores);
    stores.services.network.setOnline(false);

    const { openRoute, search } = await createStores(stores.services);
    await openRoute.getState().openRoute(stores.routeId);

    expect(search.getState()).toMatchObject({
      categories: ['water'],
      corridorM: 200,
      places: [FOUNTAIN],
    });
  });
});

describe('a running search', () => {
  it('shows places as they arrive', async () => {
    const stores = await createSearchStores();

    await startPartialSearch(stores);

    expect(stores.search.getState()).toMatchObject({
      places: [FOUNTAIN],
      progress: { completedCount: 5 },
    });
  });

  it.each<[string, (stores: Stores & { routeId: string }) => unknown]>([
    ['Cancel', ({ search }) => search.getState().cancelSearch()],
    ['deleting all data', ({ account }) => account.getState().deleteAllData()],
    [
      'opening another route',
      async ({ openRoute, routes, routeId }) =>
        openRoute.getState().openRoute(await routes.getState().duplicateRoute(routeId, 'Copy')),
    ],
  ])('leaves no result after %s', async (_, interruptSearch) => {
    const stores = await createSearchStores();
    await startPartialSearch(stores);

    await interruptSearch(stores);
    await jest.runAllTimersAsync();

    expect(stores.search.getState()).toMatchObject({ places: [], progress: null, outcome: null });
    expect(stores.services.sql.dumpTables()).toMatchObject({ PlaceCache: [], SearchCoverage: [] });
  });

  it('fails when the connection drops half-way', async () => {
    const stores = await createSearchStores();
    void stores.search.getState().startSearch();
    await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS / 2);

    stores.services.network.setOnline(false);
    await jest.runAllTimersAsync();

    expect(stores.search.getState()).toMatchObject({
      places: [],
      outcome: { kind: 'failed', error: { failure: { kind: 'offline' } } },
    });
  });
});

describe('a failed search', () => {
  it.each<ApiFailure>([
    { kind: 'timeout' },
    { kind: 'network' },
    buildResponseFailure(429, 'rateLimited'),
    buildResponseFailure(503, 'unavailable'),
  ])('keeps the previous results after %j', async (failure) => {
    const stores = await createSearchStores();
    await runSearch(stores);
    const expectedTables = stores.services.sql.dumpTables();
    stores.services.api.data.failures.findPlaces = failure;

    await runSearch(stores);

    expect(stores.search.getState()).toMatchObject({
      places: [FOUNTAIN, SHOP],
      outcome: { kind: 'failed', error: { failure } },
    });
    expect(stores.services.sql.dumpTables()).toEqual(expectedTables);
  });

  it('is reported when the cache cannot be written', async () => {
    const stores = await createSearchStores();
    stores.services.sql.failStatements(/INSERT INTO SearchCoverage/);

    await runSearch(stores);

    expect(stores.search.getState()).toMatchObject({ places: [], outcome: { kind: 'failed' } });
  });
});

describe('options', () => {
  it('start as water, groceries and food within the default corridor', async () => {
    const { account, search } = await createSearchStores();

    await account.getState().updateSettings({ corridorM: 2000 });

    expect(search.getState()).toMatchObject({
      categories: ['water', 'grocery', 'food'],
      corridorM: 2000,
    });
  });

  it('hide the cached places of a deselected category', async () => {
    const stores = await createSearchStores();
    await runSearch(stores);

    stores.search.getState().toggleCategory('water');

    expect(getIds(stores.search.getState().places)).toEqual([SHOP.placeId]);
  });

  it('hide the cached places outside a narrower corridor', async () => {
    const stores = await createSearchStores();
    await runSearch(stores);

    stores.search.getState().setCorridorM(500);

    expect(getIds(stores.search.getState().places)).toEqual([FOUNTAIN.placeId]);
  });

  it('split a pass around a turning point that a narrower corridor excludes', async () => {
    const route = { points: buildPolyline([0, 0], [6000, 0], [0, 0]) };
    const stores = await createStoresWithOpenRoute({ route, api: { places: [FOUNTAIN] } });
    stores.search.getState().setCorridorM(5000);
    await runSearch(stores);

    stores.search.getState().setCorridorM(500);
    await jest.runAllTimersAsync();

    expect(stores.search.getState().places[0]?.projections).toMatchObject([
      { distAlongM: expect.closeTo(3000) },
      { distAlongM: expect.closeTo(9000) },
    ]);
  });

  it('keep the corridor of a searched route when the default changes', async () => {
    const stores = await createSearchStores();
    await runSearch(stores);

    await stores.account.getState().updateSettings({ corridorM: 2000 });

    expect(stores.search.getState().corridorM).toBe(1000);
  });

  it('exclude a locked category', async () => {
    const { search } = await createSearchStores();

    search.getState().toggleCategory('campsite');

    expect(search.getState().categories).not.toContain('campsite');
  });

  it('lose their Pro categories when Pro lapses', async () => {
    const { account, search, services } = await createSearchStores({
      billingScenario: 'subscribed',
    });
    search.getState().setCategories(['campsite', 'water']);
    expect(search.getState().categories).toEqual(['water', 'campsite']);

    services.billing.setScenario('lapsed');
    await account.getState().refreshEntitlement();

    expect(search.getState().categories).toEqual(['water']);
  });
});
