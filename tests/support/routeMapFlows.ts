import type { Place } from '@core/models';

import { importRoute, pressButton } from './flows';
import { getMarkers, loadMap } from './mapQueries';
import { BAKERY, FOUNTAIN } from './planningFlows';
import { renderApp } from './renderApp';
import type { TestServices } from './testServices';

/** Imports the default test route into a fresh install. Ends on its loaded map. */
export async function openRouteMap(places: Place[] = [FOUNTAIN, BAKERY]): Promise<TestServices> {
  const services = await renderApp({ api: { places } });
  await importRoute(services);
  await loadMap();
  return services;
}

/** Like `openRouteMap`, and then searches. */
export async function openMapResults(places?: Place[]): Promise<TestServices> {
  const services = await openRouteMap(places);
  await pressButton('Search along route');
  return services;
}

export function getPlaceMarkerIds(): Set<unknown> {
  return new Set(getMarkers('places').map((marker) => marker.placeId));
}
