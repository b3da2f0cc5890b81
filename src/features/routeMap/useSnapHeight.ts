import { useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { EASE_OUT } from '@ui/motion';
import { durationsMs } from '@ui/tokens';

const SNAP_POINTS = ['default', 'collapsed', 'expanded'] as const;
const SNAP_TIMING = { duration: durationsMs.sheet, easing: EASE_OUT };
const DRAG_THRESHOLD = 8;

/** A flick counts as a drag that continued at its final velocity for this long. */
const FLICK_DURATION_S = 0.15;

type SnapPoint = (typeof SNAP_POINTS)[number];

/**
 * Drives the height of a view that the user drags between nothing, its whole content, and a
 * default that leaves out the last `optionalHeight` of that content.
 */
export function useSnapHeight(optionalHeight: number) {
  const [snapPoint, setSnapPoint] = useState<SnapPoint>('default');
  const [contentHeight, setContentHeight] = useState(0);
  const heights: Record<SnapPoint, number> = {
    collapsed: 0,
    default: Math.max(0, contentHeight - optionalHeight),
    expanded: contentHeight,
  };
  const restingHeight = heights[snapPoint];
  const height = useSharedValue(0);

  useEffect(() => height.set(withTiming(restingHeight, SNAP_TIMING)), [height, restingHeight]);

  function snapToNearest(releaseHeight: number) {
    const getDistance = (point: SnapPoint) => Math.abs(heights[point] - releaseHeight);
    const nearestPoint = SNAP_POINTS.reduce((nearest, point) =>
      getDistance(point) < getDistance(nearest) ? point : nearest,
    );
    setSnapPoint(nearestPoint);
    height.set(withTiming(heights[nearestPoint], SNAP_TIMING));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('route-panel-drag')
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      height.set(clamp(restingHeight - translationY, 0, contentHeight));
    })
    .onEnd(({ translationY, velocityY }) => {
      scheduleOnRN(snapToNearest, restingHeight - translationY - velocityY * FLICK_DURATION_S);
    });

  const isCollapsed = snapPoint === 'collapsed';
  const canExpand = isCollapsed || (snapPoint === 'default' && optionalHeight > 0);

  function toggleHeight() {
    if (isCollapsed) setSnapPoint('default');
    else setSnapPoint(canExpand ? 'expanded' : 'collapsed');
  }

  return {
    heightStyle: useAnimatedStyle(() => ({ height: height.get() })),
    dragGesture,
    isCollapsed,
    isExpanded: snapPoint === 'expanded',
    canExpand,
    toggleHeight,
    setContentHeight,
  };
}
