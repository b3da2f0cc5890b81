import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { createTaskQueue } from '@core/async/taskQueue';
import { openDatabase } from '@data/database/database';
import type { ApiClient } from '@lib/api';

import { type AccountState, type AccountStore, createAccountStore } from './accountStore';
import {
  createNetworkStore,
  createOnlineApiClient,
  type NetworkState,
  type NetworkStore,
} from './networkStore';
import { createOpenRouteStore, type OpenRouteState, type OpenRouteStore } from './openRouteStore';
import { createRoutesStore, type RoutesState, type RoutesStore } from './routesStore';
import { createSearchStore, type SearchState, type SearchStore } from './searchStore';
import { createSnackbarStore, type SnackbarState, type SnackbarStore } from './snackbarStore';
import type { StoreServices } from './storeContext';

/** The app-wide stores. They live as long as the app. */
export interface Stores {
  /** Rejects with the failure `offline` while the device has no connection. */
  api: ApiClient;
  account: AccountStore;
  network: NetworkStore;
  snackbar: SnackbarStore;
  routes: RoutesStore;
  openRoute: OpenRouteStore;
  search: SearchStore;
}

/** Opens and migrates the database. Rejects with a DatabaseVersionError when it is too new. */
export async function createStores(services: StoreServices): Promise<Stores> {
  const database = await openDatabase(await services.openSqlConnection());
  const network = createNetworkStore(services.network);
  const api = createOnlineApiClient(services.api, network);
  const context = { services, database, network, api, enqueueMutation: createTaskQueue() };

  const account = await createAccountStore(context);
  const routes = await createRoutesStore(context, account);
  const openRoute = createOpenRouteStore(context, account, routes);
  const search = createSearchStore(context, account, openRoute);
  return { api, account, network, snackbar: createSnackbarStore(), routes, openRoute, search };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useAccountStore<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useStores().account, selector);
}

export function useNetworkStore<Value>(selector: (state: NetworkState) => Value): Value {
  return useStore(useStores().network, selector);
}

export function useSnackbarStore<Value>(selector: (state: SnackbarState) => Value): Value {
  return useStore(useStores().snackbar, selector);
}

export function useRoutesStore<Value>(selector: (state: RoutesState) => Value): Value {
  return useStore(useStores().routes, selector);
}

export function useOpenRouteStore<Value>(selector: (state: OpenRouteState) => Value): Value {
  return useStore(useStores().openRoute, selector);
}

export function useSearchStore<Value>(selector: (state: SearchState) => Value): Value {
  return useStore(useStores().search, selector);
}
