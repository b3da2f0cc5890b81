import type { EnqueueTask } from '@core/async/taskQueue';
import type { Database } from '@data/database/database';
import type { ApiClient } from '@lib/api';

import type { NetworkStore } from './networkStore';
import type { Services } from './services';

/** The services that the app-wide stores use. */
export type StoreServices = Pick<
  Services,
  'api' | 'billing' | 'network' | 'clock' | 'openSqlConnection' | 'clearMapCache' | 'generateUuid'
> & { files: Pick<Services['files'], 'deleteAllFiles'> };

export interface StoreContext {
  services: StoreServices;
  database: Database;
  network: NetworkStore;
  api: ApiClient;
  /**
   * Runs one mutation at a time across all stores. A mutation reads state, writes the database
   * and then sets state, so the two always agree when the next one starts. Mutations must not
   * nest, and must not wait for the network.
   */
  enqueueMutation: EnqueueTask;
}
