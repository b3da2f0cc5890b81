import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { convertToScreenPoint } from '@core/map/camera';
import type { Coordinate } from '@core/models';

import { CameraStoreContext } from './cameraStore';

// Android delivers no touch to a child outside its parent, so the frame must enclose the children.
const FRAME_SIZE = 280;

// `style` aligns the children with the edge of the frame that faces the coordinate.
const PLACEMENTS = {
  above: { direction: { x: 0, y: -1 }, style: { justifyContent: 'flex-end' } },
  center: { direction: { x: 0, y: 0 }, style: { justifyContent: 'center' } },
  below: { direction: { x: 0, y: 1 }, style: { justifyContent: 'flex-start' } },
  right: { direction: { x: 1, y: 0 }, style: { flexDirection: 'row' } },
} as const;

interface MapAnchorProps {
  coordinate: Coordinate;
  placement?: keyof typeof PLACEMENTS;
  /** The distance in dp from the coordinate, in the direction of `placement`. */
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
  const { direction, style } = PLACEMENTS[placement];
  const distance = FRAME_SIZE / 2 + offset;
  const transform = [
    { translateX: x + direction.x * distance },
    { translateY: y + direction.y * distance },
  ];
  return <View style={[styles.frame, style, { transform }]}>{children}</View>;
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
