import { fireEvent, screen } from '@testing-library/react-native';

import { ORIGIN } from '@tests/support/fixtures';
import { importRoute, pressButton, pressControl, pressTab } from '@tests/support/flows';
import { renderApp } from '@tests/support/renderApp';

it('offers to create a route when there is none', async () => {
  await renderApp({ initialUrl: '/stops' });

  expect(screen.getByRole('heading', { name: 'No routes yet' })).toBeOnTheScreen();
});

describe('with two routes', () => {
  beforeEach(async () => {
    const services = await renderApp();
    for (const name of ['North', 'South']) {
      await importRoute(services, { name, waypoints: [{ ...ORIGIN, name: `${name} gate` }] });
      await pressButton('Back');
    }
  });

  it('shows the last opened route', async () => {
    await pressButton(/^North,/);
    await pressButton('Back');

    await pressTab('Stops');

    expect(screen.getByText('North gate')).toBeOnTheScreen();
  });

  it('switches to another route', async () => {
    await pressTab('Stops');

    await pressButton('South, change route');
    await pressControl('radio', 'North');

    expect(screen.getByText('North gate')).toBeOnTheScreen();
  });

  it('shows the remaining route after the last opened one is deleted', async () => {
    fireEvent(screen.getByRole('button', { name: /^South,/ }), 'longPress');
    await pressControl('menuitem', 'Delete');
    await pressButton('Delete');

    await pressTab('Stops');

    expect(screen.getByText('North gate')).toBeOnTheScreen();
  });

  it("opens the route's Places tab to add a stop", async () => {
    await pressTab('Stops');

    await pressButton('Add a stop');

    expect(screen.getByRole('tab', { name: 'Places', selected: true })).toBeOnTheScreen();
  });
});
