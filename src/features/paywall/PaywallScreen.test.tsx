import { act, screen } from '@testing-library/react-native';

import type { BillingScenario } from '@dev/fakes/fakeBilling';
import { buildStraightPolyline } from '@tests/support/fixtures';
import { importRoute, pressButton, pressControl } from '@tests/support/flows';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { getSavedRouteNames } from '@tests/support/routeListFlows';
import { createTestServices, type TestServices } from '@tests/support/testServices';

function renderPaywall(billingScenario?: BillingScenario) {
  return renderApp({ initialUrl: '/paywall', billingScenario });
}

async function changeScenario({ billing }: TestServices, scenario: BillingScenario) {
  act(() => billing.setScenario(scenario));
  await advanceTime();
}

describe('plans', () => {
  it('preselects the yearly plan at its store price', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, €19.99 a year' })).toBeChecked();
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderPaywall();

    await pressControl('radio', /^Monthly/);

    expect(screen.getByText(/^Renews automatically at €2\.99 a month/)).toBeOnTheScreen();
  });

  it('disables Subscribe while the prices load', async () => {
    await renderPaywall('unresponsive');

    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('loads the prices again after a failure', async () => {
    const services = await renderPaywall('unavailable');
    await changeScenario(services, 'succeed');

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('treats a store without products as a failure', async () => {
    const services = await createTestServices();
    jest.spyOn(services.billing, 'getProducts').mockResolvedValue([]);

    await renderApp({ initialUrl: '/paywall', services });

    expect(screen.getByText("Couldn't load prices")).toBeOnTheScreen();
  });
});

describe('Subscribe', () => {
  it('confirms the purchased plan', async () => {
    await renderPaywall();
    await pressControl('radio', /^Monthly/);

    await pressButton('Subscribe');

    expect(screen.getByText('Monthly plan, renews 2 Apr 2027')).toBeOnTheScreen();
  });

  it('is busy until the store answers', async () => {
    await changeScenario(await renderPaywall(), 'unresponsive');

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  it('shows no message after a cancelled purchase', async () => {
    await renderPaywall('cancel');

    await pressButton('Subscribe');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('reports a failed purchase', async () => {
    await renderPaywall('fail');

    await pressButton('Subscribe');

    expect(screen.getByText("The purchase didn't finish. Try again.")).toBeOnTheScreen();
  });

  it('reports a pending purchase', async () => {
    await renderPaywall('pending');

    await pressButton('Subscribe');

    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
  });

  it('unlocks Pro when the store approves a pending purchase', async () => {
    const services = await renderPaywall('pending');
    await pressButton('Subscribe');

    await changeScenario(services, 'subscribed');

    expect(screen.getByText('You have Wayside Pro')).toBeOnTheScreen();
  });

  it('lets the blocked import continue', async () => {
    const services = await renderApp();
    await importRoute(services, {
      name: 'Long ride',
      points: buildStraightPolyline({ lengthM: 320_000 }),
    });
    await pressButton('See Pro plans');

    await pressButton('Subscribe');
    await pressButton('Continue');
    await pressButton('Confirm');

    expect(getSavedRouteNames(services)).toEqual(['Long ride']);
  });
});

describe('Restore', () => {
  it.each([
    ['restorable', 'You have Wayside Pro'],
    ['succeed', 'No subscription on this store account'],
    ['fail', "Couldn't reach the store. Try again."],
  ] as const)('in the scenario %s shows "%s"', async (scenario, expectedText) => {
    await renderPaywall(scenario);

    await pressButton('Restore');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('opens the configured terms', async () => {
  const { openUrl, config } = await renderPaywall();

  await pressControl('link', 'Terms');

  expect(openUrl).toHaveBeenCalledWith(config.termsUrl);
});

it('opens the privacy page', async () => {
  await renderPaywall();

  await pressControl('link', 'Privacy');

  expect(screen.getByText('No account, no tracking')).toBeOnTheScreen();
});

it('closes to the Routes list when a link opened it', async () => {
  await renderPaywall();

  await pressButton('Close');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
});
