import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, type AppState } from '@core/models';
import {
  type Account,
  deleteAllRows,
  eraseDeletedBytes,
  readAccount,
  updateAppState,
} from '@data/repositories/accountRepository';
import type { Entitlement, PurchaseResult } from '@lib/billing';

import type { NetworkState } from './networkStore';
import type { StoreContext } from './storeContext';

export type Settings = Pick<
  AppState,
  'corridorM' | 'units' | 'exportFormat' | 'gpxReceiver' | 'lastOpenedRouteId'
>;

export interface AccountState extends Account {
  /** The end of the paid period, when the store has reported one since launch. */
  expiresAt: string | null;
  /** Grows with each "Delete all my data". Work that began under another value is discarded. */
  deletionCount: number;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Never rejects. Without a definite answer from the store, nothing changes. */
  refreshEntitlement(): Promise<void>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  /** Rejects without a definite answer from the store. */
  restorePurchases(): Promise<Entitlement>;
  /** Rejects when any part remains. Calling it again deletes the rest. */
  deleteAllData(): Promise<void>;
}

export type AccountStore = StoreApi<AccountState>;

function isKnownOnline({ isOnline, isStatusKnown }: NetworkState): boolean {
  return isOnline && isStatusKnown;
}

/** Applies `changes` in memory, after a transaction of another store has written them. */
export function applyAppStateChanges(store: AccountStore, changes: Partial<AppState>): void {
  store.setState(({ appState }) => ({ appState: { ...appState, ...changes } }));
}

export async function createAccountStore(context: StoreContext): Promise<AccountStore> {
  const { services, database, network, enqueueMutation } = context;
  const { billing, clock } = services;
  const account = await database.runExclusive(readAccount);

  // Orders the store's answers, so that a slow refresh cannot undo a later purchase.
  let lastRequestId = 0;
  let appliedRequestId = 0;

  function applyEntitlement({ isPro, expiresAt }: Entitlement, requestId: number): Promise<void> {
    return enqueueMutation(async () => {
      if (requestId < appliedRequestId) return;
      appliedRequestId = requestId;
      const changes = { isPro, entitlementCheckedAt: clock.getNow().toISOString() };
      // A paid subscription must unlock on a full disk too. The next launch reads it again.
      await database
        .runTransaction((connection) => updateAppState(connection, changes))
        .catch(() => undefined);
      store.setState(({ appState }) => ({ appState: { ...appState, ...changes }, expiresAt }));
    });
  }

  // An offline store can answer from an expired cache, so its "not Pro" proves nothing.
  async function requestDefiniteEntitlement(request: () => Promise<Entitlement>) {
    const wasOnline = isKnownOnline(network.getState());
    const entitlement = await request();
    if (entitlement.isPro || (wasOnline && isKnownOnline(network.getState()))) return entitlement;
    throw new ApiError({ kind: 'offline' });
  }

  const store = createStore<AccountState>((set, get) => ({
    ...account,
    expiresAt: null,
    deletionCount: 0,

    updateSettings(changes) {
      return enqueueMutation(async () => {
        await database.runTransaction((connection) => updateAppState(connection, changes));
        applyAppStateChanges(store, changes);
      });
    },

    async refreshEntitlement() {
      const requestId = ++lastRequestId;
      const entitlement = await requestDefiniteEntitlement(() => billing.getEntitlement()).catch(
        () => null,
      );
      if (entitlement) await applyEntitlement(entitlement, requestId);
    },

    async purchaseProduct(productId) {
      const result = await billing.purchase(productId);
      if (result.status === 'purchased')
        await applyEntitlement(result.entitlement, ++lastRequestId);
      return result;
    },

    async restorePurchases() {
      const entitlement = await requestDefiniteEntitlement(() => billing.restore());
      await applyEntitlement(entitlement, ++lastRequestId);
      return entitlement;
    },

    async deleteAllData() {
      await enqueueMutation(async () => {
        const emptyAccount = await database.runTransaction(async (connection) => {
          await deleteAllRows(connection);
          return readAccount(connection);
        });
        set({ ...emptyAccount, deletionCount: get().deletionCount + 1 });
      });
      const results = await Promise.allSettled([
        services.files.deleteAllFiles(),
        services.clearMapCache(),
        database.runExclusive(eraseDeletedBytes),
      ]);
      void get().refreshEntitlement();
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  }));

  const { refreshEntitlement } = store.getState();
  billing.subscribeToUpdates(() => void refreshEntitlement());
  network.subscribe((state, previousState) => {
    if (isKnownOnline(state) && !isKnownOnline(previousState)) void refreshEntitlement();
  });
  void refreshEntitlement();
  return store;
}
