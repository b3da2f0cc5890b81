import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/flows';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { returnToForeground } from '@tests/support/routeListFlows';
import { createTestServices } from '@tests/support/testServices';

describe('startup', () => {
  it('shows the skeleton while the database opens', async () => {
    const services = await createTestServices();
    services.openSqlConnection.mockReturnValue(new Promise(() => {}));

    await renderApp({ services });

    expect(screen.getByLabelText('Loading your routes')).toBeOnTheScreen();
  });

  it('opens the database again after a failure', async () => {
    const services = await createTestServices();
    services.openSqlConnection.mockRejectedValueOnce(new Error('database or disk is full'));
    await renderApp({ services });
    expect(screen.getByText("Couldn't open your routes")).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer than the app', async () => {
    const services = await createTestServices();
    await services.sql.execAsync('PRAGMA user_version = 999');

    await renderApp({ services });

    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  });
});

it('reads the entitlement on return to the foreground', async () => {
  const { billing } = await renderApp({ initialUrl: '/settings', billingScenario: 'subscribed' });
  jest.spyOn(billing, 'getEntitlement').mockResolvedValue({ isPro: false, expiresAt: null });

  await returnToForeground();

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('leads from an unknown link to the Routes list', async () => {
  await renderApp({ initialUrl: '/unknown/page' });

  await pressButton('Go to Routes');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});

it('hides a snackbar after its timeout', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressButton('Restore purchases');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await advanceTime(4000);

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('rendering error', () => {
  let consoleError: jest.SpyInstance;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  async function renderFailingScreen() {
    const MapView = jest.fn().mockImplementation(() => {
      throw new Error('The map view failed to render');
    });
    await renderApp({ services: { ...(await createTestServices()), MapView } });
    await pressButton('Draw route');
    return MapView;
  }

  it('renders the screen again after Try again', async () => {
    const MapView = await renderFailingScreen();
    MapView.mockReturnValue(null);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Draw route' })).toBeOnTheScreen();
  });

  it('leads back to the Routes list', async () => {
    await renderFailingScreen();

    await pressButton('Go to Routes');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });
});
