import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from './tokens';

export const EASE_OUT = Easing.out(Easing.cubic);

/** Returns a style that fades in on mount and follows `isVisible`, with reduced motion too. */
export function useFadeStyle(isVisible: boolean, durationMs: number = durationsMs.fade) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    const config = { duration: durationMs, easing: EASE_OUT, reduceMotion: ReduceMotion.Never };
    opacity.set(withTiming(isVisible ? 1 : 0, config));
  }, [durationMs, isVisible, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
