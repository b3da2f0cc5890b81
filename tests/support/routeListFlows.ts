import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeBilling } from '@dev/fakes/fakeBilling';
import type { NewRoute } from '@state/routesStore';
import { createStores } from '@state/stores';

import { importRoute, pressButton } from './flows';
import { advanceTime, renderApp, type RenderAppOptions } from './renderApp';
import type { GpxOptions } from './routeFiles';
import { createTestServices, type TestServices } from './testServices';
import { saveRoute } from './testStores';

/** Renders the app on a database in which an earlier launch saved `routes`. */
export async function renderAppWithRoutes(
  routes: readonly Partial<NewRoute>[],
  options: RenderAppOptions = {},
): Promise<TestServices> {
  const services = await createTestServices(options);
  // A separate fake, so that the earlier launch receives no updates during the test.
  const billing = createFakeBilling(services.billing.getScenario());
  const stores = await createStores({ ...services, billing });
  await stores.account.getState().refreshEntitlement();
  for (const route of routes) await saveRoute(stores, route);
  return renderApp({ ...options, services });
}

/** Imports each of `routes` through the screens. Ends on the Routes list. */
export async function importRoutes(
  services: TestServices,
  routes: readonly GpxOptions[],
): Promise<void> {
  for (const route of routes) {
    await importRoute(services, route);
    await pressButton('Back');
  }
}

export function getSavedRouteNames({ sql }: TestServices): unknown[] {
  return sql.dumpTables().Route?.map(({ name }) => name) ?? [];
}

/** Sends the `active` status to every listener of the preset's AppState mock. */
export async function returnToForeground(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
  await advanceTime();
}
