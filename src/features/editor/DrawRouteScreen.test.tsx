import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildResponseFailure } from '@dev/fakes/fakeApiClient';
import {
  OFFLINE_MESSAGE,
  renderDrawScreen,
  ROUTING_FAILURE_CASES,
  selectViaPoint,
  tapMap,
} from '@tests/support/editorFlows';
import { buildStraightPolyline, offsetCoordinate, ORIGIN } from '@tests/support/fixtures';
import { API_FAILURES, pressButton, pressControl, setOnline } from '@tests/support/flows';
import { getLinePoints } from '@tests/support/mapQueries';
import { advanceTime, type RenderAppOptions } from '@tests/support/renderApp';
import { createTestStores, saveRoute } from '@tests/support/testStores';

const FINISH = offsetCoordinate({ northM: 5000 });

async function renderDrawnRoute(options?: RenderAppOptions) {
  const services = await renderDrawScreen(options);
  await tapMap(ORIGIN, FINISH);
  return services;
}

async function saveDrawing(): Promise<void> {
  await pressButton('Save');
  await pressButton('Save route');
}

describe('drawing', () => {
  it('asks for the finish once the start is set', async () => {
    await renderDrawScreen();
    expect(screen.getByText("Tap where you'll start")).toBeOnTheScreen();

    await tapMap(ORIGIN);

    expect(screen.getByText("Now tap where you'll finish")).toBeOnTheScreen();
  });

  it('updates the distance with each point', async () => {
    await renderDrawnRoute();

    await tapMap(offsetCoordinate({ northM: 7500 }));

    expect(screen.getByText('7.5 km')).toBeOnTheScreen();
  });

  it('removes the last point on Undo', async () => {
    await renderDrawnRoute();
    await tapMap(offsetCoordinate({ northM: 7500 }));

    await pressButton('Undo');

    expect(screen.getByText('5.0 km')).toBeOnTheScreen();
  });

  it('starts again on Clear', async () => {
    await renderDrawnRoute();

    await pressButton('Clear');

    expect(screen.getByText("Tap where you'll start")).toBeOnTheScreen();
  });

  it('closes a loop with "Finish here" on the start', async () => {
    await renderDrawnRoute();

    await selectViaPoint(0);
    await pressButton('Finish here');

    expect(screen.getByText('10.0 km')).toBeOnTheScreen();
  });

  it('shows a guide while a leg is routed', async () => {
    await renderDrawnRoute({ api: { delayMs: 5000 } });

    expect(getLinePoints('drag-guide')).toHaveLength(2);
  });

  it('disables Save while a leg is routed', async () => {
    const { api } = await renderDrawnRoute();
    api.data.delayMs = 5000;

    await tapMap(offsetCoordinate({ northM: 7500 }));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('a failed request reverts the change', () => {
  it.each(ROUTING_FAILURE_CASES)('$kind', async ({ kind, expectedMessage }) => {
    await renderDrawnRoute({ api: { failures: { findRoute: API_FAILURES[kind] } } });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText("Now tap where you'll finish")).toBeOnTheScreen();
  });

  it('offline', async () => {
    await renderDrawnRoute({ isOnline: false });

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText("Now tap where you'll finish")).toBeOnTheScreen();
  });

  it('a start without a path', async () => {
    const failures = { findRoute: buildResponseFailure(422, 'noPathNearby', 0) };
    await renderDrawnRoute({ api: { failures } });

    expect(screen.getByText('No path near your start')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores the name, the activity and the routed leg', async () => {
    const { sql } = await renderDrawnRoute();
    await pressControl('radio', 'Cycling');

    await pressButton('Save');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sunday loop');
    await pressButton('Save route');

    expect(sql.dumpTables()).toMatchObject({
      Route: [{ name: 'Sunday loop', activity: 'bike', source: 'drawn', countedForQuota: 1 }],
      ViaPoint: [{ nextLegKind: 'routed' }, { nextLegKind: null }],
    });
  });

  it('opens the Route map', async () => {
    await renderDrawnRoute();

    await saveDrawing();

    expect(screen.getByRole('heading', { name: '5 km hike' })).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await renderDrawnRoute();
    await pressButton('Save');

    fireEvent.changeText(screen.getByLabelText('Name'), ' ');

    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  it('can be retried after it failed offline', async () => {
    const services = await renderDrawnRoute();
    await setOnline(services, false);
    await saveDrawing();
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await setOnline(services, true);
    await pressButton('Save route');

    expect(services.sql.dumpTables().QuotaEvent).toHaveLength(1);
  });

  it('is blocked by the quota', async () => {
    const stores = await createTestStores();
    for (const name of ['First', 'Second', 'Third']) await saveRoute(stores, { name });
    const { sql } = await renderDrawnRoute({ services: stores.services });

    await saveDrawing();

    expect(screen.getByText('No new routes left')).toBeOnTheScreen();
    expect(sql.dumpTables().Route).toHaveLength(3);
  });

  it('continues after the user subscribes to lift a block', async () => {
    const { sql, billing } = await renderDrawScreen();
    await tapMap(ORIGIN, offsetCoordinate({ northM: 320_000 }));
    await saveDrawing();
    await pressButton('See Pro plans');

    act(() => billing.setScenario('subscribed'));
    act(() => router.back());
    await advanceTime();
    await pressButton('Save route');

    expect(sql.dumpTables().Route).toMatchObject([{ name: '320 km hike' }]);
  });
});

describe('leaving', () => {
  it('needs no confirmation before the first point', async () => {
    await renderDrawScreen();

    await pressButton('Close');

    expect(screen.queryByText("Tap where you'll start")).toBeNull();
  });

  it("asks first on the system's back action", async () => {
    await renderDrawnRoute();

    act(() => router.back());

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the drawing on Keep editing', async () => {
    await renderDrawnRoute();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByText('5.0 km')).toBeOnTheScreen();
  });

  it('closes on Discard', async () => {
    await renderDrawnRoute();
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.queryByText('5.0 km')).toBeNull();
  });
});

describe('the opening camera', () => {
  function getInitialLongitude(): number {
    const [camera] = screen.root.findAll(({ props }) => 'initialViewState' in props);
    return camera?.props.initialViewState.center[0];
  }

  async function createServicesWithRoute() {
    const stores = await createTestStores();
    await saveRoute(stores, { points: buildStraightPolyline({ origin: { lat: 47, lon: 5 } }) });
    return stores.services;
  }

  it('shows the location when it is permitted', async () => {
    const services = await createServicesWithRoute();
    services.location.getLastKnownLocation.mockResolvedValue({ lat: 50, lon: 11 });

    await renderDrawScreen({ services });

    expect(getInitialLongitude()).toBeCloseTo(11, 0);
  });

  it('shows the last route without a location', async () => {
    await renderDrawScreen({ services: await createServicesWithRoute() });

    expect(getInitialLongitude()).toBeCloseTo(5, 0);
  });

  it('shows the default bounds without a route', async () => {
    await renderDrawScreen();

    expect(getInitialLongitude()).toBeCloseTo(2, 0);
  });
});
