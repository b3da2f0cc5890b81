import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '@tests/support/flows';
import { renderApp } from '@tests/support/renderApp';
import { importRoutes } from '@tests/support/routeListFlows';

it('11. Delete all data', async () => {
  const services = await renderApp();
  await importRoutes(services, [{ name: 'Ridge walk' }, { name: 'River ride' }]);
  await pressTab('Settings');

  await pressButton('Delete all my data');
  await pressButton('Delete all');

  expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 new routes left')).toBeOnTheScreen();
  expect(Buffer.from(services.sql.readFileBytes()).includes('Ridge walk')).toBe(false);
});
