import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { measureBounds } from '@core/geometry';
import {
  type Camera,
  fitCameraToBounds,
  MAX_ZOOM,
  type Padding,
  type Size,
  STREET_ZOOM,
} from '@core/map/camera';
import type { Bounds, Coordinate } from '@core/models';

export interface Viewport {
  size: Size;
  padding: Padding;
}

interface Focus {
  bounds: Bounds;
  maxZoom?: number;
}

interface CameraState {
  /** Null until the map has been laid out. */
  viewport: Viewport | null;
  /** What the view shows now. */
  camera: Camera | null;
  /** Where the view should move to. Null once the user has moved the map. */
  targetCamera: Camera | null;
  setViewport(viewport: Viewport): void;
  /** Keeps `bounds` in view as the viewport changes, until `releaseFocus` or a gesture. */
  fitBounds(bounds: Bounds): void;
  showCoordinate(coordinate: Coordinate): void;
  zoomIn(center: Coordinate, zoomStep: number): void;
  releaseFocus(): void;
  reportCamera(camera: Camera, isUserGesture: boolean): void;
}

export type CameraStore = StoreApi<CameraState>;

export const CameraStoreContext = createContext<CameraStore | null>(null);

/** The camera lives in a store so that its per-frame changes render only the anchors. */
export function createCameraStore(initialBounds: Bounds): CameraStore {
  let focus: Focus | null = { bounds: initialBounds };

  return createStore<CameraState>((set, get) => {
    const getZoom = () => get().camera?.zoom ?? 0;

    function setFocus(nextFocus: Focus | null): void {
      focus = nextFocus;
      const { viewport, camera } = get();
      if (!focus || !viewport) return;
      const { size, padding } = viewport;
      const targetCamera = fitCameraToBounds(focus.bounds, size, padding, focus.maxZoom);
      set({ targetCamera, camera: camera ?? targetCamera });
    }

    return {
      viewport: null,
      camera: null,
      targetCamera: null,
      setViewport(viewport) {
        set({ viewport });
        setFocus(focus);
      },
      // A user who has zoomed in past street level stays there while the bounds fit.
      fitBounds: (bounds) => setFocus({ bounds, maxZoom: Math.max(STREET_ZOOM, getZoom()) }),
      showCoordinate: (coordinate) => setFocus({ bounds: measureBounds([coordinate]) }),
      zoomIn: (center, zoomStep) =>
        setFocus({
          bounds: measureBounds([center]),
          maxZoom: Math.min(MAX_ZOOM, getZoom() + zoomStep),
        }),
      releaseFocus: () => setFocus(null),
      reportCamera(camera, isUserGesture) {
        if (isUserGesture) focus = null;
        set(isUserGesture ? { camera, targetCamera: null } : { camera });
      },
    };
  });
}
