import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import Storage from 'expo-sqlite/kv-store';

import { App } from '@/App';
import { createDeviceServices } from '@/deviceServices';

import { createDevConfig } from './config';
import {
  BILLING_SCENARIOS,
  createFakeBilling,
  parseBillingScenario,
  SCENARIO_STORAGE_KEY,
} from './fakes/fakeBilling';

const billing = createFakeBilling(parseBillingScenario(Storage.getItemSync(SCENARIO_STORAGE_KEY)));
billing.subscribeToUpdates(() => Storage.setItemSync(SCENARIO_STORAGE_KEY, billing.getScenario()));

void registerDevMenuItems(
  BILLING_SCENARIOS.map(({ name, description }) => ({
    name: `Store: ${description}`,
    callback: () => billing.setScenario(name),
    shouldCollapse: true,
  })),
);

const config = createDevConfig(`http://${Constants.expoConfig?.hostUri}`);
const services = createDeviceServices(config, billing);

export function PhoneRoot() {
  return <App services={services} />;
}
