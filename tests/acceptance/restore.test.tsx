import { screen } from '@testing-library/react-native';

import { importRoute, pressButton, pressControl, pressTab } from '@tests/support/flows';
import { renderApp } from '@tests/support/renderApp';

it('10. Restore', async () => {
  const services = await renderApp({ billingScenario: 'restorable' });
  await pressTab('Settings');
  expect(screen.getByText('Free plan')).toBeOnTheScreen();

  await pressButton('Restore purchases');

  expect(screen.getByText('Wayside Pro')).toBeOnTheScreen();
  await pressTab('Routes');
  await importRoute(services);
  await pressControl('checkbox', 'Campsites');
  expect(screen.getByRole('checkbox', { name: 'Campsites' })).toBeChecked();
});
