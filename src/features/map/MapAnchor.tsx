import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { convertToScreenPoint } from '@core/map/camera';
import type { Coordinate } from '@core/models';

import { CameraStoreContext } from './cameraStore';

// Android delivers no touch to a child outside its parent, so the frame must enclose the children.
const FRAME_SIZE = 280;

const PLACEMENTS = {
  above: { justifyContent: 'flex-end', direction: -1 },
  center: { justifyContent: 'center', direction: 0 },
  below: { justifyContent: 'flex-start', direction: 1 },
} as const;

interface MapAnchorProps {
  coordinate: Coordinate;
  placement?: keyof typeof PLACEMENTS;
  /** The distance in dp from the coordinate, above or below it. */
  offset?: number;
  children: ReactNode;
}

/** Keeps React Native views at a coordinate of the enclosing MapCanvas. */
export function MapAnchor({
  coordinate,
  placement = 'center',
  offset = 0,
  children,
}: MapAnchorProps) {
  const cameraStore = use(CameraStoreContext);
  if (!cameraStore) throw new Error('MapAnchor must be a child of MapCanvas');
  const { camera, viewport } = useStore(cameraStore);
  if (!camera || !viewport) return null;

  const { x, y } = convertToScreenPoint(coordinate, camera, viewport.size);
  const { justifyContent, direction } = PLACEMENTS[placement];
  const transform = [{ translateX: x }, { translateY: y + direction * (FRAME_SIZE / 2 + offset) }];
  return <View style={[styles.frame, { justifyContent, transform }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: -FRAME_SIZE / 2,
    left: -FRAME_SIZE / 2,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
