import { screen } from '@testing-library/react-native';

import { buildStraightPolyline, ORIGIN } from '@tests/support/fixtures';
import { importRoute, pressButton, pressControl, pressTab } from '@tests/support/flows';
import { renderApp } from '@tests/support/renderApp';
import { renderAppWithRoutes } from '@tests/support/routeListFlows';

const buildRoute = (lengthM: number) => ({ points: buildStraightPolyline({ lengthM }) });

it('counts the days until the next free route', async () => {
  const services = await renderAppWithRoutes([{}, {}, {}]);
  services.clock.getNow.mockReturnValue(new Date(2027, 2, 20, 18));

  await importRoute(services);

  expect(screen.getByText('in 12 days')).toBeOnTheScreen();
});

it('shows an excess below 1 km in metres', async () => {
  await importRoute(await renderApp(), buildRoute(300_040));

  expect(screen.getByText('40 m over')).toBeOnTheScreen();
});

it('states the length limits in the chosen units', async () => {
  const services = await renderApp({ initialUrl: '/settings' });
  await pressControl('radio', 'mi');
  await pressTab('Routes');

  await importRoute(services, buildRoute(320_000));

  expect(screen.getByText(/up to 186 mi\. Pro allows up to 932 mi/)).toBeOnTheScreen();
});

it.each(['subscribed', 'succeed'] as const)(
  'offers no plans above the Pro limit in the scenario %s',
  async (billingScenario) => {
    await importRoute(await renderApp({ billingScenario }), buildRoute(1_600_000));

    expect(screen.getByText('This route is too long')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See Pro plans' })).toBeNull();
  },
);

it.each([
  ['ES', 'Spain'],
  [null, 'No country'],
])('names the country code %s of the end as "%s"', async (endCode, expectedName) => {
  const services = await renderAppWithRoutes([{}]);
  services.api.data.getCountryCode = ({ lat }) => (lat > ORIGIN.lat ? endCode : 'FR');

  await importRoute(services);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

it('returns to the preview after Not now', async () => {
  await importRoute(await renderApp(), buildRoute(320_000));

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});
