import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Camera } from '@core/map/camera';
import type { MapSource, MapViewHandle, MapViewPress } from '@lib/map/mapView';
import { useServices } from '@state/services';
import { durationsMs } from '@ui/tokens';

import type { CameraStore } from './cameraStore';
import type { MapPress } from './mapOverlays';
import { MARKER_IMAGES } from './overlays/markerImages';
import { resolvePress } from './resolvePress';
import type { BasemapStyle } from './useBasemapStyle';

// MapLibre Native's getClusterExpansionZoom aborts the process when new search results have
// replaced the cluster, so a press zooms in by a fixed step.
const CLUSTER_ZOOM_STEP = 2;

interface MapSurfaceProps {
  basemap: BasemapStyle;
  cameraStore: CameraStore;
  sources: readonly MapSource[];
  onPress?(press: MapPress): void;
}

/** Connects one map view, for the lifetime of one style, to the camera store. */
export function MapSurface({ basemap, cameraStore, sources, onPress }: MapSurfaceProps) {
  const { MapView } = useServices();
  const { mapStyle, timeoutMs, reportFailure } = basemap;
  const viewRef = useRef<MapViewHandle>(null);
  const onPressRef = useRef(onPress);
  const isFirstMoveRef = useRef(true);
  const [initialCamera] = useState(() => getInitialCamera(cameraStore));
  const [isLoaded, setIsLoaded] = useState(false);
  const targetCamera = useStore(cameraStore, (state) => state.targetCamera);
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    onPressRef.current = onPress;
  });

  useEffect(() => {
    if (isLoaded || timeoutMs === null) return;
    const timer = setTimeout(reportFailure, timeoutMs);
    return () => clearTimeout(timer);
  }, [isLoaded, timeoutMs, reportFailure]);

  useEffect(() => {
    if (!isLoaded) return;
    // The first move only catches up with layout changes that happened while the style loaded.
    const isAnimated = !isFirstMoveRef.current && !isMotionReduced;
    isFirstMoveRef.current = false;
    if (targetCamera) viewRef.current?.easeTo(targetCamera, isAnimated ? durationsMs.camera : 0);
  }, [isLoaded, targetCamera, isMotionReduced]);

  // Its identity is stable, so that a render of the screen does not render every source.
  const handlePress = useCallback(
    (viewPress: MapViewPress) => {
      const { releaseFocus, zoomIn } = cameraStore.getState();
      const press = resolvePress(viewPress);
      releaseFocus();
      if (press.kind === 'cluster') zoomIn(press.center, CLUSTER_ZOOM_STEP);
      else onPressRef.current?.(press);
    },
    [cameraStore],
  );

  return (
    <MapView
      ref={viewRef}
      mapStyle={mapStyle}
      initialCamera={initialCamera}
      images={MARKER_IMAGES}
      sources={sources}
      onLoad={() => setIsLoaded(true)}
      onLoadError={() => {
        // An error after the style has loaded leaves the overlays drawn.
        if (!isLoaded) reportFailure();
      }}
      onCameraChange={cameraStore.getState().reportCamera}
      onPress={handlePress}
    />
  );
}

function getInitialCamera(cameraStore: CameraStore): Camera {
  const { targetCamera, camera } = cameraStore.getState();
  const initialCamera = targetCamera ?? camera;
  if (!initialCamera) throw new Error('MapSurface requires a cameraStore with a viewport');
  return initialCamera;
}
