import { screen } from '@testing-library/react-native';

import { buildStraightPolyline } from '@tests/support/fixtures';
import { importRoute, pressButton } from '@tests/support/flows';
import { renderApp } from '@tests/support/renderApp';
import { getSavedRouteNames, importRoutes } from '@tests/support/routeListFlows';

const LONG_ROUTE = { name: 'Long ride', points: buildStraightPolyline({ lengthM: 320_000 }) };

it('1. Free quota block', async () => {
  const services = await renderApp();
  await importRoutes(services, [{ name: 'First' }, { name: 'Second' }, { name: 'Third' }]);

  await importRoute(services, { name: 'Fourth' });

  expect(screen.getByText('No new routes left')).toBeOnTheScreen();
  // The test clock reads 2 March.
  expect(screen.getByText('1 Apr')).toBeOnTheScreen();
  expect(getSavedRouteNames(services)).toEqual(['First', 'Second', 'Third']);
});

it('2. Free length limit', async () => {
  const services = await renderApp();

  await importRoute(services, LONG_ROUTE);

  expect(screen.getByText('This route is too long')).toBeOnTheScreen();
  expect(screen.getByText(/^Free routes can be up to 300 km/)).toBeOnTheScreen();
  expect(getSavedRouteNames(services)).toEqual([]);
});

it('3. Pro length limit', async () => {
  const services = await renderApp({ billingScenario: 'subscribed' });

  await importRoutes(services, [LONG_ROUTE]);

  expect(screen.getByRole('button', { name: /^Long ride, .*320\.0 km/ })).toBeOnTheScreen();
  expect(getSavedRouteNames(services)).toEqual(['Long ride']);
});

it('4. Free region limit', async () => {
  const services = await renderApp({
    api: { getCountryCode: ({ lat }) => (lat > 43 ? 'FR' : 'ES') },
  });
  await importRoutes(services, [{ name: 'In France' }]);

  await importRoute(services, {
    name: 'In Spain',
    points: buildStraightPolyline({ origin: { lat: 41.5, lon: 1.5 } }),
  });

  expect(screen.getByText('Outside your free region')).toBeOnTheScreen();
  expect(getSavedRouteNames(services)).toEqual(['In France']);
  await pressButton('See Pro plans');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});
