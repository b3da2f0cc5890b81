import { fireEvent, screen } from '@testing-library/react-native';

import { buildResponseFailure } from '@dev/fakes/fakeApiClient';
import { buildPoint } from '@tests/support/editing';
import {
  createSearchedRoute,
  OFFLINE_MESSAGE,
  openEditor,
  openPlaceSheet,
  openStopSheet,
  renderPlaceSheet,
  renderRouteMap,
  ROUTING_FAILURE_CASES,
} from '@tests/support/editorFlows';
import { buildPlace, buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';
import { API_FAILURES, pressButton, setOnline } from '@tests/support/flows';
import { getLinePoints, pressMarker } from '@tests/support/mapQueries';
import { advanceTime } from '@tests/support/renderApp';

const PLACE = buildPlace(offsetCoordinate({ northM: 3050, eastM: 800 }));

async function addDetour(): Promise<void> {
  await pressButton('Add with detour');
  await pressButton('Confirm');
}

describe('the preview', () => {
  it('shows the old and the new length', async () => {
    await renderPlaceSheet(PLACE);

    await pressButton('Add with detour');

    expect(screen.getByLabelText('Route length: from 10.0 km to 11.6 km')).toBeOnTheScreen();
  });

  it('draws the detour until it is cancelled', async () => {
    await renderPlaceSheet(PLACE);

    await pressButton('Add with detour');
    expect(getLinePoints('detour')).not.toEqual([]);
    await pressButton('Cancel');

    expect(getLinePoints('detour')).toEqual([]);
  });

  it('says where a path ends short of the place', async () => {
    const path = [buildPoint(3050), buildPoint(3050, 600), buildPoint(3050)];
    await renderPlaceSheet(PLACE, {
      api: { buildPolyline: (points) => path.slice(0, points.length) },
    });

    await pressButton('Add with detour');

    expect(screen.getByText('The path ends 200 m short')).toBeOnTheScreen();
  });

  it('gives way to a notice for a place beside the track', async () => {
    await renderPlaceSheet(buildPlace(offsetCoordinate({ northM: 3050, eastM: 10 })));

    await pressButton('Add with detour');

    expect(screen.getByText('No detour needed')).toBeOnTheScreen();
  });

  it('withdraws the offline message when the connection returns', async () => {
    const services = await renderPlaceSheet(PLACE);
    await setOnline(services, false);
    await pressButton('Add with detour');

    await setOnline(services, true);

    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });

  it('routes a Travel route with the bike profile', async () => {
    const { api } = await renderPlaceSheet(PLACE, { route: { activity: 'travel' } });
    const findRoute = jest.spyOn(api, 'findRoute');

    await pressButton('Add with detour');

    expect(findRoute.mock.calls.map(([request]) => request.profile)).toEqual(['bike', 'bike']);
  });

  it('saves once on a double tap', async () => {
    const { sql } = await renderPlaceSheet(PLACE);
    await pressButton('Add with detour');

    const confirmButton = screen.getByRole('button', { name: 'Confirm' });
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await advanceTime();

    expect(sql.dumpTables().Stop).toHaveLength(1);
  });
});

describe('a failure leaves the database unchanged', () => {
  it.each(ROUTING_FAILURE_CASES)('$kind', async ({ kind, expectedMessage }) => {
    const { api, sql } = await renderPlaceSheet(PLACE);
    const expectedTables = sql.dumpTables();
    api.data.failures.findRoute = API_FAILURES[kind];

    await pressButton('Add with detour');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });

  it('offline', async () => {
    const services = await renderPlaceSheet(PLACE);
    await setOnline(services, false);
    const expectedTables = services.sql.dumpTables();

    await pressButton('Add with detour');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(services.sql.dumpTables()).toEqual(expectedTables);
  });

  it('no path', async () => {
    const failures = { findRoute: buildResponseFailure(422, 'noPathNearby', 1) };
    const { sql } = await renderPlaceSheet(PLACE, { api: { failures } });
    const expectedTables = sql.dumpTables();

    await pressButton('Add with detour');

    expect(screen.getByText(/^No path leads/)).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });

  it('a failed write', async () => {
    const { sql } = await renderPlaceSheet(PLACE);
    const expectedTables = sql.dumpTables();
    sql.failStatements(/INSERT INTO Stop/);

    await addDetour();

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });
});

describe('the length limit', () => {
  const route = { points: buildStraightPolyline({ lengthM: 299_000 }) };

  it('is reported before Confirm', async () => {
    await renderPlaceSheet(PLACE, { route });

    await pressButton('Add with detour');

    expect(screen.getByText("Routes over 300 km can't be saved without Pro")).toBeOnTheScreen();
  });

  it('keeps the saved route on Confirm', async () => {
    const { sql } = await renderPlaceSheet(PLACE, { route });
    const expectedTables = sql.dumpTables();

    await addDetour();

    expect(screen.getByText('This route is too long')).toBeOnTheScreen();
    expect(sql.dumpTables()).toEqual(expectedTables);
  });

  it('warns before routing once Pro has lapsed', async () => {
    const saved = await createSearchedRoute({
      billingScenario: 'subscribed',
      api: { places: [PLACE] },
      route: { points: buildStraightPolyline({ lengthM: 320_000 }) },
    });
    saved.services.billing.setScenario('lapsed');
    const findRoute = jest.spyOn(saved.services.api, 'findRoute');
    await renderRouteMap(saved);
    await openPlaceSheet(PLACE);

    await pressButton('Add with detour');

    expect(screen.getByText("Routes over 300 km can't be saved without Pro")).toBeOnTheScreen();
    expect(findRoute).not.toHaveBeenCalled();
  });
});

describe('removing a detour stop', () => {
  async function renderWithDetour() {
    const services = await renderPlaceSheet(PLACE);
    const { RoutePoint, ViaPoint } = services.sql.dumpTables();
    await addDetour();
    return { services, tablesWithoutDetour: { RoutePoint, ViaPoint, Stop: [] } };
  }

  it('restores the line, also offline', async () => {
    const { services, tablesWithoutDetour } = await renderWithDetour();
    await setOnline(services, false);
    await openStopSheet();

    await pressButton('Remove stop');
    await pressButton('Remove stop and detour');

    expect(services.sql.dumpTables()).toMatchObject(tablesWithoutDetour);
  });

  it("restores the line with the snackbar's Undo", async () => {
    const { services, tablesWithoutDetour } = await renderWithDetour();

    await pressButton('Undo');

    expect(services.sql.dumpTables()).toMatchObject(tablesWithoutDetour);
  });

  it("withdraws the snackbar's Undo when the editor opens", async () => {
    await renderWithDetour();

    await openEditor();
    await advanceTime();

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('hides Undo while the dialog is open', async () => {
    await renderWithDetour();
    await openStopSheet();
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await pressButton('Remove stop');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('can keep the spur', async () => {
    const { services } = await renderWithDetour();
    const { RoutePoint } = services.sql.dumpTables();
    await openStopSheet();

    await pressButton('Remove stop');
    await pressButton('Remove stop only');

    expect(services.sql.dumpTables()).toMatchObject({ RoutePoint, Stop: [] });
  });

  it('does not offer a spur from which another detour branches', async () => {
    const coordinate = offsetCoordinate({ northM: 3250, eastM: 600 });
    const secondPlace = buildPlace({ placeId: 'water:node:2', ...coordinate });
    const { sql } = await renderPlaceSheet(PLACE, { api: { places: [PLACE, secondPlace] } });
    await addDetour();
    const stopId = sql.dumpTables().Stop?.[0]?.id;
    await openPlaceSheet(secondPlace);
    await addDetour();

    await pressMarker('pins', { stopId });
    await pressButton('Remove stop');

    expect(screen.getByText(/^The detour to Village fountain stays/)).toBeOnTheScreen();
  });
});
