import { screen } from '@testing-library/react-native';

import {
  createSearchedRoute,
  dragSelectedPoint,
  OFFLINE_MESSAGE,
  openEditor,
  renderRouteMap,
  ROUTING_FAILURE_CASES,
  selectViaPoint,
  startDrag,
  tapMap,
} from '@tests/support/editorFlows';
import { buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';
import { API_FAILURES, pressButton, pressControl, setOnline } from '@tests/support/flows';
import { getMarkers, pressMarker, pressRouteLine } from '@tests/support/mapQueries';
import { renderApp } from '@tests/support/renderApp';

const EASTWARD_DRAG = { x: 60, y: 0 };

async function renderEditor(options?: Parameters<typeof createSearchedRoute>[0]) {
  const services = await renderRouteMap(await createSearchedRoute(options));
  await openEditor();
  return services;
}

const pressLineAtKm5 = () => pressRouteLine(offsetCoordinate({ northM: 5000 }));

async function dragKm5Eastward(): Promise<void> {
  await pressLineAtKm5();
  await dragSelectedPoint(EASTWARD_DRAG);
}

async function extendRoute(northM: number): Promise<void> {
  await tapMap(offsetCoordinate({ northM }));
  await pressButton('Finish here');
}

const countViaMarkers = () => getMarkers('route-points', { part: 'viaPoint' }).length;

describe('editing an imported track', () => {
  it('disables Save until something changes', async () => {
    await renderEditor();

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('inserts a point and its two anchors with an insert handle', async () => {
    await renderEditor();

    await pressMarker('route-points', { kind: 'insertHandle' });

    expect(countViaMarkers()).toBe(3);
  });

  it('deletes the selected point', async () => {
    await renderEditor();
    await pressLineAtKm5();

    await pressButton('Delete point');

    expect(countViaMarkers()).toBe(2);
  });

  it('offers no Delete for the end of its only leg', async () => {
    await renderEditor();

    await selectViaPoint(1);

    expect(screen.queryByRole('button', { name: 'Delete point' })).toBeNull();
  });

  it('says what releasing a dragged point does', async () => {
    await renderEditor();
    await pressLineAtKm5();

    startDrag(EASTWARD_DRAG);

    expect(screen.getByText('Release to reroute')).toBeOnTheScreen();
  });

  it('does not reroute when the handle is only tapped', async () => {
    const { api } = await renderEditor();
    const findRoute = jest.spyOn(api, 'findRoute');
    await pressLineAtKm5();

    await dragSelectedPoint({ x: 1, y: 2 });

    expect(findRoute).not.toHaveBeenCalled();
  });

  it('extends the route only after "Finish here"', async () => {
    await renderEditor();

    await tapMap(offsetCoordinate({ northM: 12_000 }));
    expect(screen.getByText('10.0 km')).toBeOnTheScreen();
    await pressButton('Finish here');

    expect(screen.getByText('12.0 km')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('keeps every point outside the dragged legs', async () => {
    const { sql } = await renderEditor();
    const expectedPoints = buildStraightPolyline();

    await dragKm5Eastward();
    await pressButton('Save');

    expect(sql.dumpTables().RoutePoint).toMatchObject([
      ...expectedPoints.slice(0, 41),
      { lat: expect.closeTo(expectedPoints[50]!.lat, 5) },
      ...expectedPoints.slice(60),
    ]);
  });

  it('returns to the Route map with the new length', async () => {
    await renderEditor();

    await extendRoute(12_000);
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Ridge walk' })).toBeOnTheScreen();
    expect(screen.getByText('12.0 km')).toBeOnTheScreen();
  });

  it('keeps the activity Walking', async () => {
    const { sql } = await renderEditor({ route: { activity: 'walk' } });

    await extendRoute(12_000);
    await pressButton('Save');

    expect(sql.dumpTables().Route).toMatchObject([{ activity: 'walk' }]);
  });

  it('stores a switch to Cycling', async () => {
    const { sql } = await renderEditor();

    await pressControl('radio', 'Cycling');
    await pressButton('Save');

    expect(sql.dumpTables().Route).toMatchObject([{ activity: 'bike' }]);
  });

  it('keeps the saved route when the length limit blocks it', async () => {
    const { sql } = await renderEditor();
    const expectedTables = sql.dumpTables();

    await extendRoute(320_000);
    await pressButton('Save');

    expect(screen.getByText('This route is too long')).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });

  it('keeps the saved route when the write fails', async () => {
    const { sql } = await renderEditor();
    const expectedTables = sql.dumpTables();
    sql.failStatements(/INSERT INTO RoutePoint/);

    await extendRoute(12_000);
    await pressButton('Save');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });
});

describe('a failed request leaves the database unchanged', () => {
  it.each(ROUTING_FAILURE_CASES)('$kind', async ({ kind, expectedMessage }) => {
    const { sql } = await renderEditor({ api: { failures: { findRoute: API_FAILURES[kind] } } });
    const expectedTables = sql.dumpTables();

    await dragKm5Eastward();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });

  it('offline', async () => {
    const services = await renderEditor();
    await setOnline(services, false);
    const expectedTables = services.sql.dumpTables();

    await dragKm5Eastward();

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(services.sql.dumpTables()).toEqual(expectedTables);
  });
});

it('warns at once that a long route cannot be saved after Pro lapses', async () => {
  const route = { points: buildStraightPolyline({ lengthM: 320_000 }) };
  const saved = await createSearchedRoute({ billingScenario: 'subscribed', route });
  saved.services.billing.setScenario('lapsed');
  await renderRouteMap(saved);

  await openEditor();

  expect(screen.getByText("Routes over 300 km can't be saved without Pro")).toBeOnTheScreen();
});

it('keeps the saved route when the changes are discarded', async () => {
  const { sql } = await renderEditor();
  const expectedTables = sql.dumpTables();
  await extendRoute(12_000);

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Ridge walk' })).toBeOnTheScreen();
  expect(sql.dumpTables()).toEqual(expectedTables);
});

it('opens the Route map for a link to the editor', async () => {
  const { services, routeId } = await createSearchedRoute();

  await renderApp({ services, initialUrl: `/edit/${routeId}` });

  expect(await screen.findByRole('heading', { name: 'Ridge walk' })).toBeOnTheScreen();
});
