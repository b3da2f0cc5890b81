import { useCallback, useRef, useState } from 'react';

import { useErrorMessage } from '@features/common/useErrorMessage';
import type { SaveResult } from '@state/saveResult';
import { playHaptic } from '@ui/haptics';

export type RouteSave = ReturnType<typeof useRouteSave>;

/** Tracks the progress and the result of saving a route's line. */
export function useRouteSave() {
  const getErrorMessage = useErrorMessage();
  const [result, setResult] = useState<SaveResult | { status: 'saving' } | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  async function runSave(save: () => Promise<SaveResult>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setResult({ status: 'saving' });
    const saveResult = await save();
    isLockedRef.current = saveResult.status === 'saved';
    if (saveResult.status === 'saved') playHaptic('success');
    if (saveResult.status === 'failed') playHaptic('error');
    setResult(saveResult);
  }

  return {
    /** Stays true after a successful save, while the screen closes. */
    isSaving: result?.status === 'saving' || result?.status === 'saved',
    savedRouteId: result?.status === 'saved' ? result.routeId : null,
    violation: result?.status === 'blocked' ? result.violation : null,
    errorMessage: result?.status === 'failed' ? getErrorMessage(result.error) : null,
    runSave,
    clearResult: useCallback(() => setResult(null), []),
  };
}
