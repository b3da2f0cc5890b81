import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DetourPlan } from '@core/editing/planDetour';
import { checkLength } from '@core/limits/checks';
import type { Place, Projection } from '@core/models';
import { useErrorMessage } from '@features/common/useErrorMessage';
import { requestDetourPlan } from '@state/detourActions';
import { useStores } from '@state/stores';
import { playHaptic } from '@ui/haptics';

type DetourState =
  | { status: 'idle' }
  /** The route already exceeds the user's length limit, as it can after Pro lapses. */
  | { status: 'tooLong'; lengthM: number }
  | { status: 'routing' }
  | { status: 'planned'; plan: DetourPlan }
  | { status: 'failed'; message: string };

/** Plans a detour from the open route to one pass of `place`. Unmounting cancels the request. */
export function useDetourPlan(place: Place, projection: Projection) {
  const { t } = useTranslation();
  const stores = useStores();
  const getErrorMessage = useErrorMessage();
  const [detour, setDetour] = useState<DetourState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function showFailure(message: string) {
    playHaptic('error');
    setDetour({ status: 'failed', message });
  }

  async function requestDetour() {
    const lengthM = stores.openRoute.getState().route?.lengthM ?? 0;
    if (checkLength(lengthM, stores.account.getState().appState.isPro)) {
      playHaptic('warning');
      setDetour({ status: 'tooLong', lengthM });
      return;
    }

    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setDetour({ status: 'routing' });
    try {
      const plan = await requestDetourPlan(stores, { place, projection }, signal);
      if (plan) setDetour({ status: 'planned', plan });
      else showFailure(t('place.detour.noPath'));
    } catch (error) {
      if (!signal.aborted) showFailure(getErrorMessage(error));
    }
  }

  return { detour, requestDetour, cancelDetour: () => setDetour({ status: 'idle' }) };
}
