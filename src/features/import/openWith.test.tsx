// Mocks expo-linking, and must do so before anything imports the router.
import 'expo-router/testing-library';

import { act, screen } from '@testing-library/react-native';

import { createDeferred } from '@tests/support/deferred';
import { tapMap } from '@tests/support/editorFlows';
import { offsetCoordinate, ORIGIN } from '@tests/support/fixtures';
import { importRoute, pressButton } from '@tests/support/flows';
import { loadMap } from '@tests/support/mapQueries';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { buildGpx, buildIncomingFile } from '@tests/support/routeFiles';
import { createTestServices } from '@tests/support/testServices';

import { redirectSystemPath } from './openWith';

const CONTENT_URI = 'content://documents/primary%3ADownload%2FCam%C3%AD%20100%25.gpx?a=1&b=+';
const OPENED_FILE = buildIncomingFile('42', buildGpx({ name: 'Opened route' }));

async function launchWithFile(file = OPENED_FILE) {
  const services = await createTestServices();
  services.files.openFile.mockResolvedValue(file);
  return renderApp({ services, initialUrl: redirectSystemPath({ path: CONTENT_URI }) });
}

/** Renders the app, and returns a function that sends it a file as the system would. */
async function renderRunningApp() {
  const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  const services = await renderApp();
  const handleUrl = addEventListener.mock.lastCall![1] as (event: { url: string }) => Promise<void>;

  async function sendFile(url = CONTENT_URI, file = OPENED_FILE) {
    services.files.openFile.mockResolvedValueOnce(file);
    await act(() => handleUrl({ url }));
    await advanceTime();
  }
  return { services, sendFile };
}

it('leaves a path that is not a file URI unchanged', () => {
  expect(redirectSystemPath({ path: 'wayside://settings' })).toBe('wayside://settings');
});

describe('cold start', () => {
  it('previews the file', async () => {
    await launchWithFile();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Opened route');
  });

  it('opens the exact URI', async () => {
    const { files } = await launchWithFile();

    expect(files.openFile.mock.calls).toEqual([[CONTENT_URI]]);
  });

  it('has the Routes list below the saved route', async () => {
    await launchWithFile();
    await pressButton('Confirm');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Opened route,/ })).toBeOnTheScreen();
  });

  it('shows a refusal over the Routes list', async () => {
    await launchWithFile(buildIncomingFile('notes.txt', 'Not a route'));
    expect(screen.getByText('No route found in file')).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  it('shows the Routes list after Cancel', async () => {
    await launchWithFile({
      name: 'slow.gpx',
      sizeBytes: null,
      readBytes: () => createDeferred<Uint8Array>().promise,
    });

    await pressButton('Cancel');

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  it.each(['/import', '/import?file=!'])(
    'shows the Routes list for the link %s',
    async (initialUrl) => {
      await renderApp({ initialUrl });

      expect(screen.getByText('No routes yet')).toBeOnTheScreen();
    },
  );
});

describe('running app', () => {
  it('replaces the preview with that of a second file', async () => {
    const { sendFile } = await renderRunningApp();
    await sendFile();

    await sendFile('file:///Inbox/b.gpx', buildIncomingFile('b.gpx', buildGpx({ name: 'Second' })));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Second');
  });

  it('replaces the open route with the saved one', async () => {
    const { services, sendFile } = await renderRunningApp();
    await importRoute(services);
    await sendFile();
    await pressButton('Confirm');
    expect(screen.getByRole('heading', { name: 'Opened route' })).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'New route' })).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 'Draw route'],
    ['Discard', 'Opened route'],
  ])('asks about an unsaved drawing, where %s leads to %s', async (answer, expectedHeading) => {
    const { sendFile } = await renderRunningApp();
    await pressButton('Draw route');
    await loadMap();
    await tapMap(ORIGIN, offsetCoordinate({ northM: 1000 }));
    await sendFile();
    await pressButton('Confirm');

    await pressButton(answer);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});
