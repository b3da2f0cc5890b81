import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_FAILURE_CASES } from '@tests/support/fileFlows';
import { buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';
import { API_FAILURES, pickFile, pressButton, pressControl, setOnline } from '@tests/support/flows';
import { advanceTime, renderApp, type RenderAppOptions } from '@tests/support/renderApp';
import { GPX_TRACK, TWO_TRACK_POINTS, wrapTrackPoints } from '@tests/support/routeDocuments';
import { buildGpx } from '@tests/support/routeFiles';

const HOME_REGION_NOTE = 'The start of this route sets your home region';

async function renderPreview(gpx = buildGpx(), options?: RenderAppOptions) {
  const services = await renderApp(options);
  await pickFile(services, 'route.gpx', gpx);
  return services;
}

const typeName = (name: string) => fireEvent.changeText(screen.getByLabelText('Name'), name);
const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' });

describe('preview', () => {
  it('shows the name, distance and point count', async () => {
    await renderPreview(buildGpx({ name: 'Ridge walk' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ridge walk');
    expect(screen.getByLabelText('Distance: 10.0 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points: 101')).toBeOnTheScreen();
  });

  it.each([
    [
      'the straight lines between tracks',
      `<gpx>${GPX_TRACK.repeat(2)}</gpx>`,
      /^13.5 km of this route is straight/,
    ],
    [
      'skipped points',
      wrapTrackPoints(`<trkpt/>${TWO_TRACK_POINTS}`),
      /^1 point without a valid position/,
    ],
    ['the home region of a first route', buildGpx(), HOME_REGION_NOTE],
    ['the quota', buildGpx(), 'Uses 1 of your 3 remaining free routes'],
  ])('has a note on %s', async (_title, gpx, expectedNote) => {
    await renderPreview(gpx);

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  it('has no home region note once the region is set', async () => {
    const services = await renderPreview();
    await pressButton('Confirm');
    await pressButton('Back');

    await pickFile(services, 'second.gpx', buildGpx());

    expect(getConfirmButton()).toBeOnTheScreen();
    expect(screen.queryByText(HOME_REGION_NOTE)).toBeNull();
  });

  it('has no quota note for a Pro user', async () => {
    await renderPreview(buildGpx(), { billingScenario: 'subscribed' });

    expect(getConfirmButton()).toBeOnTheScreen();
    expect(screen.queryByText(/free route/)).toBeNull();
  });

  it('requires a name', async () => {
    await renderPreview();

    typeName('  ');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('asks before a typed name is discarded', async () => {
    await renderPreview();
    typeName('My name');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('disables Confirm only while the device is offline', async () => {
    const services = await renderPreview(buildGpx(), { isOnline: false });
    expect(screen.getByText("You're offline — connect to process routes")).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();

    await setOnline(services, true);

    expect(getConfirmButton()).toBeEnabled();
  });
});

describe('Confirm', () => {
  it('saves the typed name and the chosen activity', async () => {
    const { sql } = await renderPreview();
    typeName('Sunday ride');
    await pressControl('radio', 'Cycling');

    await pressButton('Confirm');

    expect(screen.getByRole('heading', { name: 'Sunday ride' })).toBeOnTheScreen();
    expect(sql.dumpTables().Route).toMatchObject([
      { name: 'Sunday ride', activity: 'bike', source: 'gpx' },
    ]);
  });

  it('gives an unnamed waypoint the default name', async () => {
    const { sql } = await renderPreview(
      buildGpx({ waypoints: [{ ...offsetCoordinate({ northM: 500 }), name: '' }] }),
    );

    await pressButton('Confirm');

    expect(sql.dumpTables().Stop).toMatchObject([{ name: 'Waypoint', category: 'other' }]);
  });

  it('saves once after a double tap', async () => {
    const { sql } = await renderPreview(buildGpx(), { api: { delayMs: 100 } });
    const button = getConfirmButton();

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(sql.dumpTables()).toMatchObject({ Route: { length: 1 }, QuotaEvent: { length: 1 } });
  });

  it('keeps the preview after a limit blocks the save', async () => {
    await renderPreview(buildGpx({ points: buildStraightPolyline({ lengthM: 320_000 }) }));
    typeName('Long ride');
    await pressButton('Confirm');

    await pressButton('Not now');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long ride');
  });

  it.each(REQUEST_FAILURE_CASES)(
    'saves nothing after %s from GET /geocode/country',
    async (_title, findCountry, expectedMessage) => {
      const { sql } = await renderPreview(buildGpx(), { api: { failures: { findCountry } } });
      const expectedTables = sql.dumpTables();

      await pressButton('Confirm');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(sql.dumpTables()).toEqual(expectedTables);
    },
  );

  it('saves nothing when the disk is full', async () => {
    const { sql } = await renderPreview();
    const expectedTables = sql.dumpTables();
    sql.failStatements(/INSERT INTO QuotaEvent/);

    await pressButton('Confirm');

    expect(screen.getByText(/free storage/)).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });

  it('saves after Try again', async () => {
    const { api, sql } = await renderPreview();
    api.data.failures = { findCountry: API_FAILURES.timeout };
    await pressButton('Confirm');
    api.data.failures = {};

    await pressButton('Try again');

    expect(sql.dumpTables().Route).toHaveLength(1);
  });
});
