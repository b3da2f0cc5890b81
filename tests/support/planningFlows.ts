import { screen } from '@testing-library/react-native';

import type { Place } from '@core/models';

import { buildPlace, offsetCoordinate } from './fixtures';
import { importRoute, pressButton, pressTab } from './flows';
import { renderApp } from './renderApp';
import type { TestServices } from './testServices';

// Places along the default test route: a flat 10 km hike that starts on Wed 3 Mar at 08:30.
export const FOUNTAIN = buildPlace({
  name: 'Fountain',
  ...offsetCoordinate({ northM: 2000, eastM: 100 }),
});

export const BAKERY = buildPlace({
  placeId: 'grocery:node:2',
  category: 'grocery',
  name: 'Bakery',
  hours: 'Mo-Sa 07:00-10:30',
  ...offsetCoordinate({ northM: 6000, eastM: 50 }),
});

/** Imports the default test route into a fresh install. Ends on its Places tab. */
export async function openPlacesTab(places: Place[] = [BAKERY, FOUNTAIN]): Promise<TestServices> {
  const services = await renderApp({ api: { places } });
  await importRoute(services);
  await pressTab(/^Places/);
  return services;
}

/** Like `openPlacesTab`, and then searches. */
export async function openPlaceResults(places?: Place[]): Promise<TestServices> {
  const services = await openPlacesTab(places);
  await pressButton('Search along route');
  return services;
}

/** Like `openPlaceResults`, and then adds each place as a stop. Ends on the route's Stops tab. */
export async function openTimeline(places: Place[] = [BAKERY, FOUNTAIN]): Promise<TestServices> {
  const services = await openPlaceResults(places);
  for (const { name } of places) await pressButton(`Add ${name} as a stop`);
  await pressTab(/^Stops/);
  return services;
}

/** Returns the accessibility labels of the matching buttons, in tree order. */
export function getButtonLabels(name: RegExp): string[] {
  return screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}

export function failNextWrite(services: TestServices): void {
  jest.spyOn(services.sql, 'runAsync').mockRejectedValueOnce(new Error('database or disk is full'));
}
