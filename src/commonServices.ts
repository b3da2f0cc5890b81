import { getStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';

import { createApiClient } from '@data/api/apiClient';
import type { AppConfig } from '@lib/config';
import { deviceLocation } from '@lib/device/location';
import type { Services } from '@state/services';

/** Creates the services that every entry point uses unchanged. */
export function createCommonServices(config: AppConfig) {
  return {
    config,
    api: createApiClient({ baseUrl: config.apiUrl }),
    clipboard: { readText: () => getStringAsync() },
    location: deviceLocation,
    // eslint-disable-next-line no-restricted-syntax -- This is the clock that the rule refers to.
    clock: { getNow: () => new Date() },
    openSqlConnection: () => openDatabaseAsync('wayside.db'),
    openUrl: (url) => Linking.openURL(url),
    generateUuid: randomUUID,
  } satisfies Partial<Services>;
}
