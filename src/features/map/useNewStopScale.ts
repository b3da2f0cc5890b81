import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@ui/tokens';

import type { StopMarker } from './mapOverlays';

// `icon-size` has no transition, so each frame of this ease-out curve is a new set of features.
const FRAME_SCALES = [0.6, 0.73, 0.83, 0.9, 0.95, 0.98];

/** Returns the id of a stop that was just added, and the current scale of its growing pin. */
export function useNewStopScale(stops: readonly StopMarker[] | undefined) {
  const isMotionReduced = useReducedMotion();
  const [previousStops, setPreviousStops] = useState(stops);
  const [frame, setFrame] = useState<{ stopId: string; index: number } | null>(null);

  if (stops !== previousStops) {
    setPreviousStops(stops);
    const previousIds = new Set(previousStops?.map((stop) => stop.id));
    const newStop = stops?.find((stop) => !previousIds.has(stop.id));
    if (newStop && !isMotionReduced) setFrame({ stopId: newStop.id, index: 0 });
  }

  useEffect(() => {
    if (!frame) return;
    const index = frame.index + 1;
    const nextFrame = index < FRAME_SCALES.length ? { ...frame, index } : null;
    const timer = setTimeout(() => setFrame(nextFrame), durationsMs.newStop / FRAME_SCALES.length);
    return () => clearTimeout(timer);
  }, [frame]);

  return { newStopId: frame?.stopId, newStopScale: (frame && FRAME_SCALES[frame.index]) ?? 1 };
}
