import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/flows';
import { renderApp } from '@tests/support/renderApp';
import { openMapResults, openRouteMap } from '@tests/support/routeMapFlows';

describe('RouteLayout', () => {
  it('counts the results on the Places tab', async () => {
    await openMapResults();

    expect(screen.getByRole('tab', { name: /^Places/ })).toHaveTextContent('Places2');
  });

  it('leads from a link to a deleted route back to the list', async () => {
    await renderApp({ initialUrl: '/routes/deleted-route' });
    expect(screen.getByText('This route is gone')).toBeOnTheScreen();

    await pressButton('Go to Routes');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  it('opens a route on Try again after a failed read', async () => {
    const services = await openRouteMap();
    screen.unmount();
    services.sql.failStatements(/FROM RoutePoint/);
    await renderApp({ services });
    await pressButton(/^Test route,/);
    expect(screen.getByText("Couldn't open this route")).toBeOnTheScreen();

    services.sql.failStatements(null);
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Search along route' })).toBeOnTheScreen();
  });
});
