import { screen } from '@testing-library/react-native';

import { createDeferred } from '@tests/support/deferred';
import { readSharedText } from '@tests/support/fileFlows';
import { offsetCoordinate } from '@tests/support/fixtures';
import { pressButton, pressControl, setOnline } from '@tests/support/flows';
import { advanceTime, renderApp } from '@tests/support/renderApp';
import { createStoresWithOpenRoute } from '@tests/support/testStores';

/** Opens the sheet on a route with one stop at each of `offsetsM` from the line. */
async function renderExportSheet(offsetsM = [300]) {
  const waypoints = offsetsM.map((eastM) => ({
    ...offsetCoordinate({ northM: 3000, eastM }),
    name: 'Spring',
    note: null,
  }));
  const { services, routeId } = await createStoresWithOpenRoute({
    route: { name: 'Ridge walk', waypoints },
  });
  await renderApp({ services, initialUrl: `/routes/${routeId}` });
  await pressButton('Export');
  return services;
}

describe('sharing', () => {
  it.each([
    ['GPX', 'gpx', 'application/gpx+xml'],
    ['KML', 'kml', 'application/vnd.google-earth.kml+xml'],
    ['FIT course', 'fit', 'application/vnd.ant.fit'],
  ])('shares %s with its extension and media type', async (option, extension, mimeType) => {
    const { sharing } = await renderExportSheet();
    await pressControl('radio', option);

    await pressButton(/^Share/);

    expect(sharing.shareFile.mock.calls).toEqual([
      [`file:///exports/Ridge walk.${extension}`, { mimeType, dialogTitle: 'Ridge walk' }],
    ]);
  });

  it('works offline', async () => {
    const services = await renderExportSheet();
    await setOnline(services, false);

    await pressButton('Share GPX file');

    expect(readSharedText(services)).toContain('<name>Spring</name>');
  });

  it('keeps the file when sharing is unavailable', async () => {
    const { sharing, files } = await renderExportSheet();
    sharing.isAvailable = jest.fn().mockResolvedValue(false);

    await pressButton('Share GPX file');

    expect(screen.getByText("Ridge walk.gpx stays in the app's folder.")).toBeOnTheScreen();
    expect(files.bytesByUri.size).toBe(1);
  });

  it('reports a failed write', async () => {
    const { files } = await renderExportSheet();
    jest.spyOn(files, 'writeExport').mockRejectedValue(new Error('No space left on device'));

    await pressButton('Share GPX file');

    expect(screen.getByText("Couldn't export the route")).toBeOnTheScreen();
  });

  it('opens no share sheet after Close during the write', async () => {
    const { files, sharing } = await renderExportSheet();
    const write = createDeferred<string>();
    jest.spyOn(files, 'writeExport').mockReturnValue(write.promise);
    await pressButton('Share GPX file');
    expect(screen.getByRole('button', { name: 'Share GPX file' })).toBeBusy();

    await pressButton('Close');
    write.resolve('file:///exports/late.gpx');
    await advanceTime();

    expect(sharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('receivers', () => {
  it('says what the chosen receiver changes', async () => {
    await renderExportSheet();

    await pressControl('radio', 'Garmin');

    expect(screen.getByText(/^Stops move onto the line/)).toBeOnTheScreen();
  });

  it('applies the preset of the chosen receiver', async () => {
    const services = await renderExportSheet();
    await pressControl('radio', 'Garmin');

    await pressButton('Share GPX file');

    expect(readSharedText(services)).toContain('<name>Spring 300m R</name>');
  });

  it('remembers the receiver after a restart', async () => {
    const services = await renderExportSheet();
    await pressControl('radio', 'Karoo');
    screen.unmount();

    await renderApp({ services });
    await pressButton(/^Ridge walk,/);
    await pressButton('Export');

    expect(screen.getByRole('radio', { name: 'Karoo' })).toBeChecked();
  });

  it('offers receivers only for GPX', async () => {
    await renderExportSheet();

    await pressControl('radio', 'KML');

    expect(screen.queryByRole('radio', { name: 'Garmin' })).toBeNull();
  });
});

describe('notes', () => {
  it('says that the receiving app decides how stops are shown', async () => {
    await renderExportSheet();

    expect(screen.getByText('The receiving app decides how stops are shown.')).toBeOnTheScreen();
  });

  it('counts the stops that are over 35 m off the line', async () => {
    await renderExportSheet([0, 34, 36, 300]);

    expect(screen.getByText(/^2 stops are over 35 m off the line/)).toBeOnTheScreen();
  });

  it('does not warn at 199 stops', async () => {
    await renderExportSheet(Array(199).fill(0));

    expect(screen.getByText(/199 stops as waypoints/)).toBeOnTheScreen();
    expect(screen.queryByText(/too many/)).toBeNull();
  });

  it('warns at 200 stops', async () => {
    await renderExportSheet(Array(200).fill(0));

    expect(screen.getByText('200 stops may be too many')).toBeOnTheScreen();
  });
});
