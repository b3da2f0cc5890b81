import { fireEvent, screen } from '@testing-library/react-native';

import type { BillingScenario } from '@dev/fakes/fakeBilling';
import { ORIGIN } from '@tests/support/fixtures';
import { pressButton, pressControl, pressTab } from '@tests/support/flows';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { getSavedRouteNames, renderAppWithRoutes } from '@tests/support/routeListFlows';
import { createTestServices } from '@tests/support/testServices';

const initialUrl = '/settings';

function renderSettings(billingScenario?: BillingScenario) {
  return renderApp({ initialUrl, billingScenario });
}

function renderSettingsWithRoute() {
  const waypoints = [{ name: 'Car park', note: null, ...ORIGIN }];
  return renderAppWithRoutes([{ name: 'Ridge walk', waypoints }], { initialUrl });
}

describe('subscription', () => {
  it('opens the Paywall from the free plan', async () => {
    await renderSettings();

    await pressButton('Get Pro');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('shows the renewal date of Pro', async () => {
    await renderSettings('subscribed');

    expect(screen.getByText(/^Renews 2 Mar 2028/)).toBeOnTheScreen();
  });

  it.each([null, '2027-02-25T12:00:00Z'])(
    'shows no date when expiresAt is %s',
    async (expiresAt) => {
      const services = await createTestServices();
      jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue({ isPro: true, expiresAt });

      await renderApp({ initialUrl, services });

      expect(screen.getByText('Your subscription is active')).toBeOnTheScreen();
    },
  );

  it("opens the store's page from Manage", async () => {
    const { openUrl, billing } = await renderSettings('subscribed');

    await pressButton('Manage');

    expect(openUrl).toHaveBeenCalledWith(billing.managementUrl);
  });

  it('reports a page that cannot be opened', async () => {
    const { openUrl } = await renderSettings('subscribed');
    openUrl.mockRejectedValue(new Error('No activity handles the URL'));

    await pressButton('Manage');

    expect(screen.getByText("Couldn't open that page.")).toBeOnTheScreen();
  });

  it.each([
    ['restorable', 'Wayside Pro restored'],
    ['succeed', 'No subscription on this store account'],
    ['fail', "Couldn't reach the store. Try again."],
  ] as const)('reports a restore in the scenario %s as "%s"', async (scenario, expectedText) => {
    await renderSettings(scenario);

    await pressButton('Restore purchases');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('planning', () => {
  it.each([
    ['increment', 2000],
    ['decrement', 500],
  ])('saves the corridor width after the action %s', async (actionName, corridorM) => {
    const { sql } = await renderSettings();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime();

    expect(sql.dumpTables().AppState).toMatchObject([{ corridorM }]);
  });

  it('applies miles to the Routes list', async () => {
    await renderSettingsWithRoute();

    await pressControl('radio', 'mi');
    await pressTab('Routes');

    expect(screen.getByText('6.2 mi')).toBeOnTheScreen();
  });

  it('reports a setting that cannot be saved', async () => {
    const { sql } = await renderSettings();
    sql.failStatements(/UPDATE AppState/);

    await pressControl('radio', 'mi');

    expect(screen.getByText("Couldn't save that change. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
  });

  it('shows no home region before the first route', async () => {
    await renderSettings();

    expect(screen.getByText('Not set yet')).toBeOnTheScreen();
  });

  it('names the home region', async () => {
    await renderSettingsWithRoute();

    expect(screen.getByText('France')).toBeOnTheScreen();
  });
});

describe('about', () => {
  it('links to the terms from the privacy page', async () => {
    const { openUrl, config } = await renderSettings();
    await pressButton('Privacy and terms');

    await pressControl('link', 'Terms of use');

    expect(openUrl).toHaveBeenCalledWith(config.termsUrl);
  });

  it("links to OpenStreetMap's licence", async () => {
    const { openUrl } = await renderSettings();
    await pressButton('Map data and licences');

    await pressControl('link', '© OpenStreetMap contributors');

    expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });
});

describe('Delete all my data', () => {
  it('counts what will be removed', async () => {
    await renderSettingsWithRoute();

    await pressButton('Delete all my data');

    expect(
      screen.getByText(/^Your 1 route, 1 stop, exported files and settings/),
    ).toBeOnTheScreen();
  });

  it('deletes nothing after Cancel', async () => {
    const services = await renderSettingsWithRoute();
    await pressButton('Delete all my data');

    await pressButton('Cancel');

    expect(getSavedRouteNames(services)).toEqual(['Ridge walk']);
  });

  it('reports data that remains', async () => {
    const { clearMapCache } = await renderSettingsWithRoute();
    clearMapCache.mockRejectedValue(new Error('The cache is locked'));
    await pressButton('Delete all my data');

    await pressButton('Delete all');

    expect(screen.getByText("Some data couldn't be deleted. Try again.")).toBeOnTheScreen();
  });

  it('keeps the subscription', async () => {
    await renderSettings('subscribed');
    await pressButton('Delete all my data');

    await pressButton('Delete all');
    await pressTab('Settings');

    expect(screen.getByText('Wayside Pro')).toBeOnTheScreen();
  });
});
