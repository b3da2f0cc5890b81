import { useState } from 'react';

import type { Stop } from '@core/models';

import { useStopActions } from './useStopActions';

/**
 * `requestRemoval` removes a stop at once, unless it has a spur. It then opens the
 * RemoveDetourDialog that receives `dialogProps`.
 */
export function useStopRemoval(onRemoved?: () => void) {
  const { removeStop } = useStopActions();
  const [detourStop, setDetourStop] = useState<Stop | null>(null);

  function requestRemoval(stop: Stop) {
    if (stop.detourSpan) setDetourStop(stop);
    else void removeStop(stop).then(onRemoved);
  }

  return {
    requestRemoval,
    dialogProps: { stop: detourStop, onClose: () => setDetourStop(null), onRemoved },
  };
}
