import { type ComponentType, createContext, use } from 'react';

import type { ApiClient } from '@lib/api';
import type { Billing } from '@lib/billing';
import type { AppConfig } from '@lib/config';
import type { FileService, SharingService } from '@lib/files';
import type { MapViewProps } from '@lib/map/mapView';
import type { SqlConnection } from '@lib/sql';
import type { ClipboardService, Clock, LocationService, NetworkService } from '@lib/system';

/** Everything outside the app. An entry point or a test passes it to `App`. */
export interface Services {
  config: AppConfig;
  api: ApiClient;
  billing: Billing;
  files: FileService;
  sharing: SharingService;
  clipboard: ClipboardService;
  location: LocationService;
  network: NetworkService;
  clock: Clock;
  MapView: ComponentType<MapViewProps>;
  openSqlConnection(): Promise<SqlConnection>;
  clearMapCache(): Promise<void>;
  /** Opens a web or store page outside the app. */
  openUrl(url: string): Promise<void>;
  generateUuid(): string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
