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

  /** Opens the privacy page, which reads `config.termsUrl` while it renders. */
  async function renderFailingScreen() {
    const getTermsUrl = jest.fn((): string => {
      throw new Error('termsUrl is unreadable');
    });
    const services = await createTestServices();
    const config = Object.defineProperty({ ...services.config }, 'termsUrl', { get: getTermsUrl });
    await renderApp({ initialUrl: '/privacy', services: { ...services, config } });
    return getTermsUrl;
  }

  it('renders the screen again after Try again', async () => {
    const getTermsUrl = await renderFailingScreen();
    getTermsUrl.mockReturnValue('https://wayside.example/terms');

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Privacy and terms' })).toBeOnTheScreen();
  });

  it('leads back to the Routes list', async () => {
    await renderFailingScreen();

    await pressButton('Go to Routes');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });
});
