import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { measureDistanceM } from '@core/geometry';
import { buildPlace, offsetCoordinate, ORIGIN } from '@tests/support/fixtures';
import { importRoute, pressButton, pressControl } from '@tests/support/flows';
import {
  failMapStyle,
  getLinePoints,
  getMarkers,
  getStopMarkers,
  layOutMap,
  loadMap,
} from '@tests/support/mapQueries';
import { BAKERY } from '@tests/support/planningFlows';
import { renderApp } from '@tests/support/renderApp';
import { openRouteMap } from '@tests/support/routeMapFlows';

it('5. Corridor results', async () => {
  const waterPlaces = [20, -990, 1010, -1600].map((eastM) =>
    buildPlace({ placeId: `water:node:${eastM}`, ...offsetCoordinate({ northM: 5000, eastM }) }),
  );
  await openRouteMap([...waterPlaces, BAKERY]);

  await pressControl('checkbox', 'Groceries');
  await pressControl('checkbox', 'Food');
  await pressButton('Search along route');

  const actualDistancesM = getMarkers('places').map((marker) =>
    Math.round(measureDistanceM(marker, { lat: marker.lat, lon: ORIGIN.lon })),
  );
  expect(actualDistancesM).toEqual([20, 990]);
});

it('6. Locked category', async () => {
  const { api } = await openRouteMap();
  const findPlaces = jest.spyOn(api, 'findPlaces');

  await pressButton('Campsites, needs Pro');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(findPlaces).not.toHaveBeenCalled();
});

it('9. Offline behaviour', async () => {
  const expectedMessage = "You're offline — connect to process routes";
  const services = await renderApp();
  const waypoints = [2000, 7000].map((northM) => ({
    name: 'Hut',
    ...offsetCoordinate({ northM }),
  }));
  await importRoute(services, { name: 'Ridge walk', waypoints });
  screen.unmount();
  services.network.setOnline(false);
  await renderApp({ services });
  const findPlaces = jest.spyOn(services.api, 'findPlaces');

  await pressButton(/^Ridge walk,/);
  await layOutMap();
  await failMapStyle();
  await loadMap();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await pressButton('Search along route');

  expect(getLinePoints('route')).toHaveLength(101);
  expect(getStopMarkers()).toHaveLength(2);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith(expectedMessage);
  expect(findPlaces).not.toHaveBeenCalled();
});
