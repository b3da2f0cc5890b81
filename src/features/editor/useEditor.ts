import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { isResolvedDraft, type ResolvedDraft } from '@core/editing/draft';
import { getLastResolvedDraft, hasUnsavedChanges } from '@core/editing/editorReducer';
import { summarizeDraft } from '@core/editing/measureDraft';
import { createEditorStore } from '@state/editorStore';
import { useStores } from '@state/stores';
import { playHaptic } from '@ui/haptics';

export type Editor = ReturnType<typeof useEditor>;

/** Creates an editor that lives as long as the component. Later values of the draft are ignored. */
export function useEditor(initialDraft: ResolvedDraft) {
  const { api } = useStores();
  const [store] = useState(() => createEditorStore(api, initialDraft));
  const { editor: state, dispatch, cancelRequests } = useStore(store);
  const resolvedDraft = getLastResolvedDraft(state);
  const summary = useMemo(() => summarizeDraft(resolvedDraft), [resolvedDraft]);

  useEffect(() => cancelRequests, [cancelRequests]);

  useEffect(() => {
    if (state.failure) playHaptic('error');
  }, [state.failure]);

  return {
    ...state,
    resolvedDraft,
    summary,
    isRouting: !isResolvedDraft(state.draft),
    hasChanges: hasUnsavedChanges(state),
    dispatch,
  };
}
