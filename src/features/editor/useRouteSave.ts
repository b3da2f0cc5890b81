import { useRef, useState } from 'react';

import type { SaveResult } from '@state/saveResult';
import { playHaptic } from '@ui/haptics';

import { useFailureMessage } from './useFailureMessage';

export type RouteSave = ReturnType<typeof useRouteSave>;

/** Tracks the progress and the result of saving a route's line. */
export function useRouteSave() {
  const [result, setResult] = useState<SaveResult | { status: 'saving' } | null>(null);
  const errorMessage = useFailureMessage(result?.status === 'failed' ? result : null);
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
    errorMessage,
    runSave,
    clearResult: () => setResult(null),
  };
}
