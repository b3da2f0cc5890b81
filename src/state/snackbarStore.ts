import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

export interface Snackbar {
  /** Differs for each call of `showSnackbar`, so that a repeated message restarts its timer. */
  id: number;
  message: string;
  action?: SnackbarAction;
}

export interface SnackbarState {
  snackbar: Snackbar | null;
  /** Replaces the current snackbar. */
  showSnackbar(message: string, action?: SnackbarAction): void;
  /** Does nothing when a later snackbar has replaced the one with this `id`. */
  dismissSnackbar(id: number): void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  let lastId = 0;
  return createStore<SnackbarState>((set, get) => ({
    snackbar: null,
    showSnackbar(message, action) {
      lastId++;
      set({ snackbar: { id: lastId, message, action } });
    },
    dismissSnackbar(id) {
      if (get().snackbar?.id === id) set({ snackbar: null });
    },
  }));
}
