import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@core/models';
import type { ApiClient } from '@lib/api';
import type { NetworkService } from '@lib/system';

export interface NetworkState {
  /** True until the device reports otherwise, so that no offline banner flashes at launch. */
  isOnline: boolean;
  isStatusKnown: boolean;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(network: NetworkService): NetworkStore {
  const store = createStore<NetworkState>(() => ({ isOnline: true, isStatusKnown: false }));
  network.subscribeToStatus((isOnline) => store.setState({ isOnline, isStatusKnown: true }));
  return store;
}

export function throwIfOffline(network: NetworkStore): void {
  if (!network.getState().isOnline) throw new ApiError({ kind: 'offline' });
}

/** Wraps `api`, so that a call without a connection rejects at once and sends nothing. */
export function createOnlineApiClient(api: ApiClient, network: NetworkStore): ApiClient {
  async function sendIfOnline<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    throwIfOffline(network);
    return sendRequest();
  }

  return {
    findRoute: (request, signal) => sendIfOnline(() => api.findRoute(request, signal)),
    findPlaces: (request, signal) => sendIfOnline(() => api.findPlaces(request, signal)),
    findCountry: (coordinate, signal) => sendIfOnline(() => api.findCountry(coordinate, signal)),
    fetchLink: (url, signal) => sendIfOnline(() => api.fetchLink(url, signal)),
  };
}
