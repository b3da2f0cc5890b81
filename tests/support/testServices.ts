import { randomUUID } from 'node:crypto';

import { createFakeApiClient, type FakeApiData } from '@dev/fakes/fakeApiClient';
import { type BillingScenario, createFakeBilling } from '@dev/fakes/fakeBilling';
import type { AppConfig } from '@lib/config';
import type { IncomingFile, SharingService } from '@lib/files';
import { DeviceMapView } from '@lib/map/DeviceMapView';
import type { LocationResult } from '@lib/system';
import type { Services } from '@state/services';

import { openTestSqlConnection } from './sqlConnection';

/** A Tuesday at noon in the local time zone, so that formatted dates are the same everywhere. */
export const TEST_NOW = new Date(2027, 2, 2, 12);

const TEST_CONFIG: AppConfig = {
  version: '1.0.0',
  apiUrl: 'https://api.wayside.example',
  mapStyleUrls: {
    light: 'https://map.wayside.example/light.json',
    dark: 'https://map.wayside.example/dark.json',
  },
  termsUrl: 'https://wayside.example/terms',
  defaultBounds: { west: 1, south: 44, east: 3, north: 46 },
};

export interface TestServicesOptions {
  api?: Partial<FakeApiData>;
  billingScenario?: BillingScenario;
  isOnline?: boolean;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

function createFakeFiles() {
  const bytesByUri = new Map<string, Uint8Array>();
  return {
    /** The exported files. */
    bytesByUri,
    pickFile: jest.fn<Promise<IncomingFile | null>, []>().mockResolvedValue(null),
    openFile: jest.fn<Promise<IncomingFile>, [string]>(),
    async writeExport(fileName: string, bytes: Uint8Array) {
      const uri = `file:///exports/${fileName}`;
      bytesByUri.set(uri, bytes);
      return uri;
    },
    deleteAllFiles: async () => bytesByUri.clear(),
  };
}

function createFakeNetwork(initialIsOnline: boolean) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let currentIsOnline = initialIsOnline;
  return {
    subscribeToStatus(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(currentIsOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(isOnline: boolean) {
      currentIsOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Creates fakes for everything except SQLite and the device map adapter, which are real. */
export async function createTestServices(options: TestServicesOptions = {}) {
  const { api, billingScenario = 'succeed', isOnline = true } = options;
  const sql = await openTestSqlConnection();
  const clock = { getNow: jest.fn(() => TEST_NOW) };

  const services = {
    config: TEST_CONFIG,
    api: createFakeApiClient(api),
    billing: createFakeBilling(billingScenario, clock),
    files: createFakeFiles(),
    sharing: {
      isAvailable: jest.fn(async () => true),
      shareFile: jest.fn<Promise<void>, Parameters<SharingService['shareFile']>>(async () => {}),
    },
    clipboard: { readText: jest.fn(async () => '') },
    location: {
      requestLocation: jest.fn(async (): Promise<LocationResult> => ({ status: 'denied' })),
      getLastKnownLocation: jest.fn().mockResolvedValue(null),
    },
    network: createFakeNetwork(isOnline),
    clock,
    MapView: DeviceMapView,
    openSqlConnection: jest.fn(async () => sql),
    clearMapCache: jest.fn(async () => {}),
    openUrl: jest.fn<Promise<void>, [string]>(async () => {}),
    generateUuid: (): string => randomUUID(),
  } satisfies Services;

  return { ...services, sql };
}
