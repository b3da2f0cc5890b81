import { fireEvent, screen } from '@testing-library/react-native';

import { offsetCoordinate } from '@tests/support/fixtures';
import { pressButton, pressControl } from '@tests/support/flows';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import {
  getSavedRouteNames,
  renderAppWithRoutes,
  returnToForeground,
} from '@tests/support/routeListFlows';

const RIDGE_WALK = {
  name: 'Ridge walk',
  waypoints: [2000, 6000].map((northM) => ({
    name: 'Bench',
    note: null,
    ...offsetCoordinate({ northM }),
  })),
};

async function chooseMenuItem(itemName: string): Promise<void> {
  await pressButton(/^Options for/);
  await pressControl('menuitem', itemName);
}

async function typeNewName(name: string): Promise<void> {
  await chooseMenuItem('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

describe('without routes', () => {
  it.each(['Import file', 'Paste link', 'Draw route'])('offers %s', async (name) => {
    await renderApp();

    expect(screen.getByRole('button', { name })).toBeEnabled();
  });

  it('says that the first route sets the home region', async () => {
    await renderApp();

    expect(screen.getByText('Your first route sets your home region')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('describes a route by name, activity, distance, stops and edit date', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    const expectedName = 'Ridge walk, Hiking, 10.0 km, 2 stops, Edited today';
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('opens the map of a pressed route', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    await pressButton(/^Ridge walk,/);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('opens the menu on a long press', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    fireEvent(screen.getByRole('button', { name: /^Ridge walk,/ }), 'longPress');

    expect(screen.getAllByRole('menuitem')).toHaveLength(3);
  });

  it('opens Draw route from the New route sheet', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    await pressButton('New route');
    await pressButton('Draw route');

    expect(screen.getByRole('heading', { name: 'Draw route' })).toBeOnTheScreen();
  });
});

describe('quota row', () => {
  it('shows the quota with the home region', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    const expectedName = '2 of 3 new routes left, resets 1 Apr. Home region: France';
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('opens the Paywall', async () => {
    await renderApp();

    await pressButton(/new routes left/);

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('is absent for a Pro user', async () => {
    await renderAppWithRoutes([RIDGE_WALK], { billingScenario: 'subscribed' });

    expect(screen.queryByText(/new routes left/)).toBeNull();
  });

  it('resets when the app returns to the foreground after 30 days', async () => {
    const { clock } = await renderAppWithRoutes([RIDGE_WALK]);
    clock.getNow.mockReturnValue(new Date(2027, 3, 2));

    await returnToForeground();

    expect(screen.getByText('3 of 3 new routes left')).toBeOnTheScreen();
  });
});

describe('Rename', () => {
  it('shows the new name in the list', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);
    await typeNewName('Summit loop');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Summit loop,/ })).toBeOnTheScreen();
  });

  it('refuses a blank name', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    await typeNewName('  ');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('limits the name to 80 code points', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    await typeNewName('🚲'.repeat(81));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('🚲'.repeat(80));
  });

  it('keeps the typed name after a failed write', async () => {
    const { sql } = await renderAppWithRoutes([RIDGE_WALK]);
    await typeNewName('Summit loop');
    sql.failStatements(/UPDATE Route/);

    await pressButton('Save');

    expect(screen.getByText("Couldn't save that change. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Summit loop');
  });

  it('asks before a dismissal discards the typed name', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);
    await typeNewName('Summit loop');

    fireEvent(screen.getByText('Rename route'), 'accessibilityEscape');
    await advanceTime();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('starts from the saved name after Cancel', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);
    await typeNewName('Summit loop');
    await pressButton('Cancel');

    await chooseMenuItem('Rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge walk');
  });
});

describe('Duplicate', () => {
  it('adds a copy to the list', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    await chooseMenuItem('Duplicate');

    expect(screen.getByText('Ridge walk (copy)')).toBeOnTheScreen();
  });

  it('shortens an 80-character name to fit the suffix', async () => {
    const services = await renderAppWithRoutes([{ name: 'a'.repeat(80) }]);

    await chooseMenuItem('Duplicate');

    expect(getSavedRouteNames(services)).toContain(`${'a'.repeat(73)} (copy)`);
  });

  it('reports a failed write', async () => {
    const { sql } = await renderAppWithRoutes([RIDGE_WALK]);
    sql.failStatements(/INSERT/);

    await chooseMenuItem('Duplicate');

    expect(screen.getByText("Couldn't duplicate the route. Try again.")).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('says that the quota is not refunded', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);

    await chooseMenuItem('Delete');

    expect(
      screen.getByText(
        'The route and its 2 stops will be removed. Deleting does not give you a free route back.',
      ),
    ).toBeOnTheScreen();
  });

  it('removes the route after confirmation', async () => {
    await renderAppWithRoutes([RIDGE_WALK]);
    await chooseMenuItem('Delete');

    await pressButton('Delete');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  it('keeps the route after Cancel', async () => {
    const services = await renderAppWithRoutes([RIDGE_WALK]);
    await chooseMenuItem('Delete');

    await pressButton('Cancel');

    expect(getSavedRouteNames(services)).toEqual(['Ridge walk']);
  });

  it('reports a failed write', async () => {
    const { sql } = await renderAppWithRoutes([RIDGE_WALK]);
    await chooseMenuItem('Delete');
    sql.failStatements(/DELETE/);

    await pressButton('Delete');

    expect(screen.getByText("Couldn't delete the route. Try again.")).toBeOnTheScreen();
  });
});
