import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  convertToCoordinate,
  convertToScreenPoint,
  type ScreenPoint,
  type Size,
} from '@core/map/camera';
import type { Bounds, Coordinate } from '@core/models';
import { useTheme } from '@ui/theme';
import { BASEMAP_COLORS } from '@ui/tokens';

import { CameraStoreContext, createCameraStore } from './cameraStore';
import { getFitPadding } from './fitPadding';
import { MapControls } from './MapControls';
import { FOOTER_HEIGHT, MapFooter } from './MapFooter';
import type { MapOverlays, MapPress } from './mapOverlays';
import { MapSurface } from './MapSurface';
import { useBasemapStyle } from './useBasemapStyle';
import { useOverlaySources } from './useOverlaySources';

export interface MapCanvasHandle {
  fitBounds(bounds: Bounds): void;
  /** Centres `coordinate` at street level. */
  showCoordinate(coordinate: Coordinate): void;
  project(coordinate: Coordinate): ScreenPoint;
  unproject(point: ScreenPoint): Coordinate;
}

interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  overlays: MapOverlays;
  initialBounds: Bounds;
  /** What the "Show whole route" control fits. Null omits that control. */
  routeBounds?: Bounds | null;
  /** The heights that other views cover. The camera, attribution and controls stay inside them. */
  insets?: { top?: number; bottom?: number };
  hasControls?: boolean;
  /** Drawn to the left of the controls. */
  controlsAccessory?: ReactNode;
  onPress?(press: MapPress): void;
  /** Receives the zoom rounded down, at the start and on each change. */
  onZoomLevelChange?(zoomLevel: number): void;
  /** MapAnchor elements. */
  children?: ReactNode;
}

/** The map of every screen: basemap, overlays, attribution and controls. */
export function MapCanvas({
  ref,
  overlays,
  initialBounds,
  routeBounds = null,
  insets: { top: topInset = 0, bottom: bottomInset = 0 } = {},
  hasControls = true,
  controlsAccessory,
  onPress,
  onZoomLevelChange,
  children,
}: MapCanvasProps) {
  const { scheme } = useTheme();
  const [cameraStore] = useState(() => createCameraStore(initialBounds));
  const [size, setSize] = useState<Size | null>(null);
  const [location, setLocation] = useState<Coordinate | null>(null);
  const basemap = useBasemapStyle();
  const zoomLevel = useStore(cameraStore, ({ camera }) => camera && Math.floor(camera.zoom));
  const sources = useOverlaySources(overlays, { location, zoomLevel: zoomLevel ?? 0 });
  const spareHeight = (size?.height ?? Infinity) - topInset - bottomInset - FOOTER_HEIGHT;
  const { setViewport, fitBounds, showCoordinate } = cameraStore.getState();
  const hasSelectedPin = Boolean(overlays.selectedPlace ?? overlays.selectedStopId);

  useLayoutEffect(() => {
    if (!size) return;
    const padding = getFitPadding(size, { topInset, bottomInset, hasControls, hasSelectedPin });
    setViewport({ size, padding });
  }, [size, topInset, bottomInset, hasControls, hasSelectedPin, setViewport]);

  useEffect(() => {
    if (zoomLevel !== null) onZoomLevelChange?.(zoomLevel);
  }, [zoomLevel, onZoomLevelChange]);

  useImperativeHandle(ref, () => {
    function getView() {
      const { camera, viewport } = cameraStore.getState();
      if (!camera || !viewport) throw new Error('MapCanvas has no camera before its first layout');
      return [camera, viewport.size] as const;
    }
    return {
      fitBounds,
      showCoordinate,
      project: (coordinate) => convertToScreenPoint(coordinate, ...getView()),
      unproject: (point) => convertToCoordinate(point, ...getView()),
    };
  }, [cameraStore, fitBounds, showCoordinate]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  function showLocation(coordinate: Coordinate) {
    setLocation(coordinate);
    showCoordinate(coordinate);
  }

  return (
    <View
      testID="map-canvas"
      style={[styles.canvas, { backgroundColor: BASEMAP_COLORS[scheme].land }]}
      onLayout={handleLayout}
    >
      {zoomLevel !== null && (
        <MapSurface
          key={basemap.key}
          basemap={basemap}
          cameraStore={cameraStore}
          sources={sources}
          onPress={onPress}
        />
      )}
      <CameraStoreContext value={cameraStore}>{children}</CameraStoreContext>
      <MapFooter
        bottomInset={bottomInset}
        spareHeight={spareHeight}
        onReloadBasemap={basemap.canRetry ? basemap.retryLoading : null}
      >
        {controlsAccessory}
        {hasControls && (
          <MapControls
            isRow={spareHeight < 0}
            onFitRoute={routeBounds && (() => fitBounds(routeBounds))}
            onLocationFound={showLocation}
          />
        )}
      </MapFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
