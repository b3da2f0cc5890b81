import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ScreenPoint } from '@core/map/camera';
import type { Coordinate, Place } from '@core/models';

import { API_FAILURES, pressButton } from './flows';
import { loadMap, pressMap, pressMarker } from './mapQueries';
import { advanceTime, renderApp, type RenderAppOptions } from './renderApp';
import type { TestServices } from './testServices';
import { createStoresWithOpenRoute } from './testStores';

export const OFFLINE_MESSAGE = "You're offline — connect to process routes";

const SERVER_MESSAGE = 'Wayside is having trouble right now. Try again in a moment.';

/** Each way in which POST /route fails, with the message that the user sees. */
export const ROUTING_FAILURE_CASES = [
  { kind: 'timeout', expectedMessage: 'Wayside took too long to answer. Try again.' },
  {
    kind: 'network',
    expectedMessage: "Couldn't reach Wayside. Check your connection and try again.",
  },
  { kind: 'clientError', expectedMessage: SERVER_MESSAGE },
  { kind: 'serverError', expectedMessage: SERVER_MESSAGE },
] satisfies { kind: keyof typeof API_FAILURES; expectedMessage: string }[];

type SavedRouteOptions = Parameters<typeof createStoresWithOpenRoute>[0];

/** Saves a route, by default 10 km due north, and caches the fake server's places along it. */
export async function createSearchedRoute(options?: SavedRouteOptions) {
  const { services, routeId, search } = await createStoresWithOpenRoute(options);
  await search.getState().startSearch();
  return { services, routeId };
}

/** Starts the app on the Route map of a saved route. */
export async function renderRouteMap(saved: { services: TestServices; routeId: string }) {
  await renderApp({ services: saved.services, initialUrl: `/routes/${saved.routeId}` });
  await loadMap();
  return saved.services;
}

/** Starts the app on the sheet of `place`, beside a saved route. */
export async function renderPlaceSheet(place: Place, options?: SavedRouteOptions) {
  const api = { places: [place], ...options?.api };
  const services = await renderRouteMap(await createSearchedRoute({ ...options, api }));
  await openPlaceSheet(place);
  return services;
}

export async function openPlaceSheet({ placeId }: Place): Promise<void> {
  await pressMarker('places', { placeId });
  await advanceTime();
}

export async function openStopSheet(): Promise<void> {
  await pressMarker('pins', { kind: 'stop' });
  await advanceTime();
}

/** From the Route map, opens Edit route. */
export async function openEditor(): Promise<void> {
  await pressButton('Edit route');
  await loadMap();
}

export async function renderDrawScreen(options?: RenderAppOptions): Promise<TestServices> {
  const services = await renderApp(options);
  act(() => router.push('/draw'));
  await advanceTime();
  await loadMap();
  return services;
}

export async function tapMap(...coordinates: Coordinate[]): Promise<void> {
  for (const coordinate of coordinates) {
    await pressMap(coordinate);
    await advanceTime();
  }
}

export const selectViaPoint = (viaIndex: number) => pressMarker('route-points', { viaIndex });

function fireHandleEvent(eventName: string, { x, y }: ScreenPoint): void {
  fireEvent(screen.getByLabelText(/^Selected point/), eventName, {
    nativeEvent: { pageX: x, pageY: y },
  });
}

/** Moves the selected point's handle by `translation` in dp, and keeps the finger down. */
export function startDrag(translation: ScreenPoint): void {
  fireHandleEvent('responderGrant', { x: 0, y: 0 });
  fireHandleEvent('responderMove', translation);
}

export async function dragSelectedPoint(translation: ScreenPoint): Promise<void> {
  startDrag(translation);
  fireHandleEvent('responderRelease', translation);
  await advanceTime();
}
