import { createStoresWithOpenRoute, createTestStores, saveRoute } from '@tests/support/testStores';

import { createStores } from './stores';

it('remembers the last opened route', async () => {
  const { account, routeId } = await createStoresWithOpenRoute();

  expect(account.getState().appState.lastOpenedRouteId).toBe(routeId);
});

it('reports an unknown route as missing', async () => {
  const { openRoute } = await createStoresWithOpenRoute();

  await openRoute.getState().openRoute('unknown');

  expect(openRoute.getState()).toMatchObject({ status: 'missing', route: null });
});

it('does not load the open route again', async () => {
  const { openRoute, routeId } = await createStoresWithOpenRoute();
  const expected = openRoute.getState();

  await openRoute.getState().openRoute(routeId);

  expect(openRoute.getState()).toBe(expected);
});

it('can be retried after a failed read', async () => {
  const stores = await createTestStores();
  const routeId = await saveRoute(stores);
  stores.services.sql.failStatements(/FROM RoutePoint/);
  await stores.openRoute.getState().openRoute(routeId);
  expect(stores.openRoute.getState().status).toBe('failed');

  stores.services.sql.failStatements(null);
  await stores.openRoute.getState().openRoute(routeId);

  expect(stores.openRoute.getState().status).toBe('ready');
});

it('opens a route on a full disk', async () => {
  const stores = await createTestStores();
  const routeId = await saveRoute(stores);
  stores.services.sql.failStatements(/UPDATE/);

  await stores.openRoute.getState().openRoute(routeId);

  expect(stores.openRoute.getState().status).toBe('ready');
});

it('never shows a route that was still loading when another was opened', async () => {
  const stores = await createTestStores();
  const routeIds = [await saveRoute(stores), await saveRoute(stores)];
  const shownIds = new Set<string>();
  stores.openRoute.subscribe(({ route }) => route && shownIds.add(route.id));

  await Promise.all(routeIds.map(stores.openRoute.getState().openRoute));

  expect(Array.from(shownIds)).toEqual([routeIds[1]]);
});

it('keeps the schedule settings over a restart', async () => {
  const { openRoute, services, routeId } = await createStoresWithOpenRoute();

  await openRoute.getState().updateSchedule({ startTime: '2027-06-01T08:00' });
  await openRoute.getState().updateSchedule({ speedKmh: 4.5 });

  const restarted = await createStores(services);
  await restarted.openRoute.getState().openRoute(routeId);
  expect(restarted.openRoute.getState().route).toMatchObject({
    startTime: '2027-06-01T08:00',
    speedKmh: 4.5,
    stopDurationMin: null,
  });
});
