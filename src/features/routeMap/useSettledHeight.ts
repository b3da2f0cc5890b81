import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const SETTLE_DELAY_MS = 60;

/** Measures a view's height, skipping the intermediate values of a drag or an animation. */
export function useSettledHeight() {
  const [height, setHeight] = useState(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    clearTimeout(timerRef.current);
    if (height === 0) setHeight(layout.height);
    else timerRef.current = setTimeout(() => setHeight(layout.height), SETTLE_DELAY_MS);
  }

  return { height, onLayout };
}
