import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTimeSlicer } from '@core/async/timeSlicer';
import type { ResolvedDraft } from '@core/editing/draft';
import {
  createEditorState,
  type EditorAction,
  type EditorState,
  reduceEditor,
} from '@core/editing/editorReducer';
import { isPending, type PendingLeg } from '@core/editing/leg';
import { buildSegmentIndex, measurePolyline } from '@core/geometry';
import type { ApiClient } from '@lib/api';

// Android queues a sixth request to one host, and the request's timeout runs while it waits.
export const MAX_CONCURRENT_LEG_REQUESTS = 4;

export interface EditorStoreState {
  editor: EditorState;
  dispatch(action: EditorAction): void;
  cancelRequests(): void;
}

export type EditorStore = StoreApi<EditorStoreState>;

/** Runs the editor's reducer, and keeps one request running for each pending leg of its draft. */
export function createEditorStore(
  api: Pick<ApiClient, 'findRoute'>,
  initialDraft: ResolvedDraft,
): EditorStore {
  const controllers = new Map<PendingLeg, AbortController>();

  function cancelRequestsExcept(legs: readonly PendingLeg[]): void {
    controllers.forEach((controller, leg) => {
      if (legs.includes(leg)) return;
      controller.abort();
      controllers.delete(leg);
    });
  }

  return createStore<EditorStoreState>((set, get) => {
    function dispatch(action: EditorAction): void {
      set({ editor: reduceEditor(get().editor, action) });
      const pendingLegs = get().editor.draft.legs.filter(isPending);
      cancelRequestsExcept(pendingLegs);
      for (const leg of pendingLegs) {
        if (controllers.size >= MAX_CONCURRENT_LEG_REQUESTS) break;
        if (!controllers.has(leg)) void startRequest(leg);
      }
    }

    async function startRequest(leg: PendingLeg): Promise<void> {
      const controller = new AbortController();
      controllers.set(leg, controller);
      const action = await routeLeg(api, leg, controller.signal);
      if (controller.signal.aborted) return;
      controllers.delete(leg);
      dispatch(action);
    }

    return {
      editor: createEditorState(initialDraft),
      dispatch,
      cancelRequests: () => cancelRequestsExcept([]),
    };
  });
}

async function routeLeg(
  api: Pick<ApiClient, 'findRoute'>,
  leg: PendingLeg,
  signal: AbortSignal,
): Promise<EditorAction> {
  try {
    const points = await api.findRoute(leg.request, signal);
    const slicer = createTimeSlicer(signal);
    const source = await buildSegmentIndex(await measurePolyline(points, slicer), slicer);
    return { type: 'resolveLeg', leg, source };
  } catch (error) {
    return { type: 'rejectLeg', leg, error };
  }
}
