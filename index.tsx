import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '@/App';
import { createDeviceServices } from '@/deviceServices';
import type { AppConfig } from '@lib/config';
import { createStoreBilling } from '@lib/device/storeBilling';

import { loadStoreBillingModule } from './modules/store-billing';

const SUBSCRIPTION_MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const config: AppConfig = Constants.expoConfig?.extra?.appConfig;
const billing = createStoreBilling(loadStoreBillingModule(), SUBSCRIPTION_MANAGEMENT_URL);
const services = createDeviceServices(config, billing);

registerRootComponent(() => <App services={services} />);
