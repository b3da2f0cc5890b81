import { useReducer } from 'react';

import { useServices } from '@state/services';

import { useOnForeground } from './useOnForeground';

/** Returns the current time, and renders again when the app returns to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useOnForeground(requestRender);
  return clock.getNow();
}
