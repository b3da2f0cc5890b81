import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { pressButton } from '@tests/support/flows';
import { advanceTime } from '@tests/support/renderApp';
import { renderAppWithRoutes } from '@tests/support/routeListFlows';

async function openSheet(): Promise<void> {
  await renderAppWithRoutes([{ name: 'Ridge walk' }]);
  await pressButton('New route');
}

it('hides the screen below it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('tab', { name: 'Routes' })).toBeNull();
});

it("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall!;

  act(() => void handleBackPress({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByRole('tab', { name: 'Routes' })).toBeOnTheScreen();
});

it('unmounts its content after closing', async () => {
  await openSheet();

  await pressButton('Close');

  expect(screen.queryByText('Paste link', { includeHiddenElements: true })).toBeNull();
});

it('returns when a screen that covered it closes', async () => {
  await openSheet();
  act(() => router.push('/privacy'));
  await advanceTime();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Paste link' })).toBeOnTheScreen();
});
