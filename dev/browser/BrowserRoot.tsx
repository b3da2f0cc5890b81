import { App } from '@/App';
import { createCommonServices } from '@/commonServices';
import type { Services } from '@state/services';

import { createDevConfig } from '../config';
import {
  createFakeBilling,
  parseBillingScenario,
  SCENARIO_STORAGE_KEY,
} from '../fakes/fakeBilling';
import { createBrowserFiles } from './browserFiles';
import { BrowserMapView } from './BrowserMapView';
import { createBrowserNetwork } from './browserNetwork';
import { PhoneFrame } from './PhoneFrame';

const MAX_PHONE_WIDTH = 500;

const readScenario = () => parseBillingScenario(localStorage.getItem(SCENARIO_STORAGE_KEY));

// The frame and the app inside it are two pages. They share the scenario through localStorage.
const billing = createFakeBilling(readScenario());
billing.subscribeToUpdates(() => localStorage.setItem(SCENARIO_STORAGE_KEY, billing.getScenario()));
window.addEventListener('storage', () => billing.setScenario(readScenario()));

const config = createDevConfig(location.origin);

const services: Services = {
  ...createCommonServices(config),
  ...createBrowserFiles(),
  billing,
  network: createBrowserNetwork(config.apiUrl),
  MapView: BrowserMapView,
  // maplibre-gl keeps tiles in memory only.
  clearMapCache: async () => {},
};

export function BrowserRoot() {
  return window.innerWidth > MAX_PHONE_WIDTH ? (
    <PhoneFrame billing={billing} />
  ) : (
    <App services={services} />
  );
}
