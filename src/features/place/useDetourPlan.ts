import { useEffect, useRef, useState } from 'react';

import type { DetourResult } from '@core/editing/planDetour';
import { checkLength } from '@core/limits/checks';
import type { Place, Projection } from '@core/models';
import { requestDetourPlan } from '@state/detourActions';
import { useStores } from '@state/stores';
import { playHaptic } from '@ui/haptics';

export type DetourState =
  | DetourResult
  | { status: 'idle' | 'routing' }
  /** The route already exceeds the user's length limit, as it can after Pro lapses. */
  | { status: 'tooLong'; lengthM: number }
  | { status: 'failed'; error: unknown };

/** Plans a detour from the open route to one pass of `place`. Unmounting cancels the request. */
export function useDetourPlan(place: Place, projection: Projection) {
  const stores = useStores();
  const [detour, setDetour] = useState<DetourState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function requestDetour() {
    const lengthM = stores.openRoute.getState().route?.lengthM ?? 0;
    if (checkLength(lengthM, stores.account.getState().appState.isPro)) {
      playHaptic('warning');
      setDetour({ status: 'tooLong', lengthM });
      return;
    }

    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setDetour({ status: 'routing' });
    try {
      const result = await requestDetourPlan(stores, { place, projection }, signal);
      if (result.status === 'noPath') playHaptic('error');
      setDetour(result);
    } catch (error) {
      if (signal.aborted) return;
      playHaptic('error');
      setDetour({ status: 'failed', error });
    }
  }

  return { detour, requestDetour, cancelDetour: () => setDetour({ status: 'idle' }) };
}
