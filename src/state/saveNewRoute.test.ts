import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRouteFile } from '@core/formats/parseRouteFile';
import type { ApiFailure } from '@core/models';
import { buildResponseFailure } from '@dev/fakes/fakeApiClient';
import { createDeferred } from '@tests/support/deferred';
import { ORIGIN } from '@tests/support/fixtures';
import {
  buildNewRoute,
  createStoresWithOpenRoute,
  createTestStores,
  saveRoute,
} from '@tests/support/testStores';

const CASES_DIRECTORY = path.join(__dirname, '../../tests/fixtures/route-files/cases');

it.each([
  { billingScenario: 'succeed', expectedCount: 1 },
  { billingScenario: 'subscribed', expectedCount: 0 },
] as const)(
  'records $expectedCount quota events in the scenario $billingScenario',
  async (testCase) => {
    const stores = await createTestStores({ billingScenario: testCase.billingScenario });

    await saveRoute(stores);

    expect(stores.account.getState().quotaEvents).toHaveLength(testCase.expectedCount);
  },
);

it.each([
  { billingScenario: 'succeed', countryCode: 'ES' },
  { billingScenario: 'subscribed', countryCode: 'ES' },
  { billingScenario: 'succeed', countryCode: null },
] as const)(
  'sets the home region to $countryCode in the scenario $billingScenario',
  async ({ billingScenario, countryCode }) => {
    const stores = await createTestStores({
      billingScenario,
      api: { getCountryCode: () => countryCode },
    });

    await saveRoute(stores);

    expect(stores.account.getState().appState.homeRegionCode).toBe(countryCode);
  },
);

it('saves once on a double tap', async () => {
  const stores = await createTestStores();

  await Promise.all([saveRoute(stores), saveRoute(stores)]);

  expect(stores.services.sql.dumpTables().Route).toHaveLength(1);
});

it('does not let concurrent saves exceed the quota', async () => {
  const { routes } = await createTestStores();

  const results = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) => routes.getState().createRoute(buildNewRoute({ name }))),
  );

  expect(results.map(({ status }) => status)).toEqual(['saved', 'saved', 'saved', 'blocked']);
});

it('needs the network for a Pro user whose region is already set', async () => {
  const { routes, services } = await createStoresWithOpenRoute({ billingScenario: 'subscribed' });
  services.network.setOnline(false);

  const actual = await routes.getState().createRoute(buildNewRoute());

  expect(actual).toMatchObject({ status: 'failed', error: { failure: { kind: 'offline' } } });
});

it.each<ApiFailure>([
  { kind: 'timeout' },
  { kind: 'network' },
  buildResponseFailure(400, 'invalidRequest'),
  buildResponseFailure(500, 'internal'),
])('writes nothing when the country lookup fails with %j', async (failure) => {
  const { routes, services } = await createTestStores({
    api: { failures: { findCountry: failure } },
  });
  const expectedTables = services.sql.dumpTables();

  const actual = await routes.getState().createRoute(buildNewRoute());

  expect(actual).toMatchObject({ status: 'failed', error: { failure } });
  expect(services.sql.dumpTables()).toEqual(expectedTables);
});

it('writes no route when its quota event cannot be written', async () => {
  const { routes, services } = await createTestStores();
  const expectedTables = services.sql.dumpTables();
  services.sql.failStatements(/INSERT INTO QuotaEvent/);

  const { status } = await routes.getState().createRoute(buildNewRoute());

  expect(status).toBe('failed');
  expect(services.sql.dumpTables()).toEqual(expectedTables);
});

it('drops a save that was waiting for the server when all data was deleted', async () => {
  const { account, routes, services } = await createTestStores();
  const countryCode = createDeferred<string>();
  jest.spyOn(services.api, 'findCountry').mockReturnValue(countryCode.promise);
  const save = routes.getState().createRoute(buildNewRoute());

  await account.getState().deleteAllData();
  countryCode.resolve('FR');
  await save;

  expect(services.sql.dumpTables().Route).toEqual([]);
});

it('refuses a blank name', async () => {
  await expect(saveRoute(await createTestStores(), { name: ' ' })).rejects.toThrow('blank');
});

it('makes an imported line one imported leg', async () => {
  const { openRoute } = await createStoresWithOpenRoute();

  expect(openRoute.getState().viaPoints).toMatchObject([
    { pointIndex: 0, nextLegKind: 'imported' },
    { pointIndex: 100, nextLegKind: null },
  ]);
});

describe('waypoints', () => {
  it('become stops of the category other, with their text cut to the limits', async () => {
    const waypoints = [{ ...ORIGIN, name: '🚰'.repeat(81), note: 'n'.repeat(501) }];

    const { openRoute } = await createStoresWithOpenRoute({ route: { waypoints } });

    expect(openRoute.getState().stops).toMatchObject([
      { category: 'other', placeId: null, name: '🚰'.repeat(80), note: 'n'.repeat(500) },
    ]);
  });

  it.each([
    { fileName: 'out-and-back.gpx', alongM: [383], fromRouteM: [133] },
    { fileName: 'loop.gpx', alongM: [0, 4614], fromRouteM: [0, 56] },
    { fileName: 'antimeridian.gpx', alongM: [2335], fromRouteM: [213] },
    { fileName: 'duplicate-points.gpx', alongM: [864], fromRouteM: [153] },
  ])('of $fileName lie at $alongM m', async ({ fileName, ...expected }) => {
    const file = await parseRouteFile(readFileSync(path.join(CASES_DIRECTORY, fileName)), fileName);
    const waypoints = file.waypoints.map((waypoint) => ({ ...waypoint, name: 'Waypoint' }));

    const { openRoute } = await createStoresWithOpenRoute({
      route: { points: file.points, waypoints },
    });

    const { stops } = openRoute.getState();
    expect({
      alongM: stops.map((stop) => Math.round(stop.distAlongM)),
      fromRouteM: stops.map((stop) => Math.round(stop.distFromRouteM)),
    }).toEqual(expected);
  });
});
