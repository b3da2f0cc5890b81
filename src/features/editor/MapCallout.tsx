import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { convertToScreenPoint } from '@core/map/camera';
import type { Coordinate } from '@core/models';
import { CameraStoreContext } from '@features/map/cameraStore';
import { useTheme } from '@ui/theme';
import { FLOATING_SHADOW, radii, spacing } from '@ui/tokens';

/** The distance from the coordinate to the bubble, which clears the drag handle. */
const BUBBLE_OFFSET = 28;
const POINTER_SIZE = 14;

interface MapCalloutProps {
  coordinate: Coordinate;
  /** The height that controls cover at the top of the map. */
  topInset: number;
  children: ReactNode;
}

/** A bubble that points at a coordinate. Near an edge of the map it shifts or flips to stay visible. */
export function MapCallout({ coordinate, topInset, children }: MapCalloutProps) {
  const backgroundColor = useTheme().colors.mapControl;
  const cameraStore = use(CameraStoreContext);
  if (!cameraStore) throw new Error('MapCallout must be a child of MapCanvas');
  const { camera, viewport } = useStore(cameraStore);
  const [{ width, height }, setBubbleSize] = useState({ width: 0, height: 0 });
  if (!camera || !viewport) return null;

  const { x, y } = convertToScreenPoint(coordinate, camera, viewport.size);
  const mapWidth = viewport.size.width;
  if (x < 0 || x > mapWidth) return null;

  const isAbove = y - BUBBLE_OFFSET - height >= topInset;
  const top = isAbove ? y - BUBBLE_OFFSET - height : y + BUBBLE_OFFSET;
  const left = clampValue(x - width / 2, spacing.xs, mapWidth - width - spacing.xs);
  const pointerX = clampValue(x - left, radii.sheet, width - radii.sheet);

  return (
    <View
      onLayout={({ nativeEvent }) => setBubbleSize(nativeEvent.layout)}
      style={[
        styles.bubble,
        {
          backgroundColor,
          maxWidth: mapWidth - 2 * spacing.xs,
          opacity: width > 0 ? 1 : 0,
          transform: [{ translateX: left }, { translateY: top }],
        },
      ]}
    >
      <View
        style={[styles.pointer, { backgroundColor, left: pointerX, top: isAbove ? height : 0 }]}
      />
      {children}
    </View>
  );
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  pointer: {
    position: 'absolute',
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    margin: -POINTER_SIZE / 2,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
});
