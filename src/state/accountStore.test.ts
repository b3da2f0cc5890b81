import type { Entitlement } from '@lib/billing';
import { createDeferred } from '@tests/support/deferred';
import { createTestServices, TEST_NOW } from '@tests/support/testServices';
import {
  addPlaceAsStop,
  createStoresWithOpenRoute,
  createTestStores,
} from '@tests/support/testStores';

import { createStores } from './stores';

const NOT_PRO: Entitlement = { isPro: false, expiresAt: null };

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

describe('settings', () => {
  it('survive a restart', async () => {
    const { account, services } = await createTestStores();

    await account.getState().updateSettings({ units: 'mi', corridorM: 200 });

    const restarted = await createStores(services);
    expect(restarted.account.getState().appState).toMatchObject({ units: 'mi', corridorM: 200 });
  });

  it('stay as they were when the write fails', async () => {
    const { account, services } = await createTestStores();
    services.sql.failStatements(/UPDATE AppState/);

    await expect(account.getState().updateSettings({ units: 'mi' })).rejects.toThrow('full');

    expect(account.getState().appState.units).toBe('km');
  });
});

describe('entitlement', () => {
  it('is read at launch', async () => {
    const services = await createTestServices({ billingScenario: 'subscribed' });

    await createStores(services);
    await flushPromises();

    expect(services.sql.dumpTables().AppState).toMatchObject([
      { isPro: 1, entitlementCheckedAt: TEST_NOW.toISOString() },
    ]);
  });

  it('does not delay the launch when the store is unresponsive', async () => {
    const stores = await createStores(
      await createTestServices({ billingScenario: 'unresponsive' }),
    );

    expect(stores.account.getState().appState.entitlementCheckedAt).toBeNull();
  });

  it.each([
    { billingScenario: 'succeed', expected: true },
    { billingScenario: 'cancel', expected: false },
    { billingScenario: 'pending', expected: false },
    { billingScenario: 'fail', expected: false },
  ] as const)('is $expected after the purchase scenario $billingScenario', async (testCase) => {
    const { account } = await createTestStores({ billingScenario: testCase.billingScenario });

    await Promise.allSettled([account.getState().purchaseProduct('yearly')]);

    expect(account.getState().appState.isPro).toBe(testCase.expected);
  });

  it('is granted by Restore', async () => {
    const { account } = await createTestStores({ billingScenario: 'restorable' });

    await account.getState().restorePurchases();

    expect(account.getState()).toMatchObject({
      appState: { isPro: true },
      expiresAt: expect.any(String),
    });
  });

  it('is granted although the disk is full', async () => {
    const { account, services } = await createTestStores();
    services.sql.failStatements(/UPDATE AppState/);

    await account.getState().purchaseProduct('yearly');

    expect(account.getState().appState.isPro).toBe(true);
  });

  it.each([
    { scenario: 'lapsed', isOnline: true, expected: false },
    { scenario: 'lapsed', isOnline: false, expected: true },
    { scenario: 'unavailable', isOnline: true, expected: true },
  ] as const)(
    'of a subscriber is $expected after $scenario with isOnline $isOnline',
    async ({ scenario, isOnline, expected }) => {
      const { account, services } = await createTestStores({ billingScenario: 'subscribed' });
      services.network.setOnline(isOnline);

      services.billing.setScenario(scenario);
      await flushPromises();

      expect(account.getState().appState.isPro).toBe(expected);
    },
  );

  it('does not lapse at launch before the network status is known', async () => {
    const { services } = await createTestStores({ billingScenario: 'subscribed' });
    jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(NOT_PRO);
    const network = { subscribeToStatus: () => () => {} };

    const restarted = await createStores({ ...services, network });
    await flushPromises();

    expect(restarted.account.getState().appState.isPro).toBe(true);
  });

  it('is read again when the connection returns', async () => {
    const { account, services } = await createTestStores({
      billingScenario: 'subscribed',
      isOnline: false,
    });
    jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(NOT_PRO);

    services.network.setOnline(true);
    await flushPromises();

    expect(account.getState().appState.isPro).toBe(false);
  });

  it('ignores a slow answer that was requested before a purchase', async () => {
    const { account, services } = await createTestStores();
    const answer = createDeferred<Entitlement>();
    jest.spyOn(services.billing, 'getEntitlement').mockReturnValueOnce(answer.promise);
    const refresh = account.getState().refreshEntitlement();
    await account.getState().purchaseProduct('yearly');

    answer.resolve(NOT_PRO);
    await refresh;

    expect(account.getState().appState.isPro).toBe(true);
  });

  it('rejects an offline Restore instead of finding nothing', async () => {
    const { account } = await createTestStores({ isOnline: false });

    await expect(account.getState().restorePurchases()).rejects.toThrow('offline');
  });
});

describe('deleteAllData', () => {
  it('leaves the tables of a fresh install', async () => {
    const expected = (await createTestStores()).services.sql.dumpTables();
    const stores = await createStoresWithOpenRoute();
    await addPlaceAsStop(stores);
    await stores.search.getState().startSearch();
    await stores.account.getState().updateSettings({ units: 'mi' });

    await stores.account.getState().deleteAllData();
    await flushPromises();

    expect(stores.services.sql.dumpTables()).toEqual(expected);
  });

  it("leaves a route's name nowhere in the database's bytes", async () => {
    const { account, services } = await createStoresWithOpenRoute({
      route: { name: 'Secret valley' },
    });

    await account.getState().deleteAllData();

    expect(Buffer.from(services.sql.readFileBytes()).includes('Secret valley')).toBe(false);
  });

  it('empties every store', async () => {
    const { account, routes, openRoute } = await createStoresWithOpenRoute();

    await account.getState().deleteAllData();

    expect(account.getState()).toMatchObject({
      quotaEvents: [],
      appState: { homeRegionCode: null },
    });
    expect(routes.getState().summaries).toEqual([]);
    expect(openRoute.getState()).toMatchObject({ route: null, polyline: null });
  });

  it('keeps Pro when the store cannot be asked', async () => {
    const { account, services } = await createTestStores({ billingScenario: 'subscribed' });
    services.billing.setScenario('unavailable');

    await account.getState().deleteAllData();

    expect(account.getState().appState.isPro).toBe(true);
  });

  it('deletes the files although clearing the map cache fails', async () => {
    const { account, services } = await createTestStores();
    await services.files.writeExport('tour.gpx', new Uint8Array(1));
    services.clearMapCache.mockRejectedValue(new Error('cache is locked'));

    await expect(account.getState().deleteAllData()).rejects.toThrow('cache is locked');

    expect(services.files.bytesByUri.size).toBe(0);
  });
});
