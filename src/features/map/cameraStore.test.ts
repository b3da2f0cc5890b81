import { createCameraStore, type Viewport } from './cameraStore';

const BOUNDS = { west: 1.4, south: 42.4, east: 1.7, north: 42.7 };
const USER_CAMERA = { center: { lat: 42.5, lon: 1.5 }, zoom: 17 };

function buildViewport(bottom: number): Viewport {
  return { size: { width: 400, height: 600 }, padding: { top: 0, right: 0, bottom, left: 0 } };
}

function createLaidOutStore() {
  const store = createCameraStore(BOUNDS);
  store.getState().setViewport(buildViewport(0));
  return store;
}

describe('createCameraStore', () => {
  it('fits the bounds again when the panel grows', () => {
    const store = createLaidOutStore();
    const initialZoom = store.getState().targetCamera!.zoom;

    store.getState().setViewport(buildViewport(300));

    expect(store.getState().targetCamera?.zoom).toBeLessThan(initialZoom);
  });

  it('leaves the camera alone after a gesture', () => {
    const store = createLaidOutStore();
    store.getState().reportCamera(USER_CAMERA, true);

    store.getState().setViewport(buildViewport(300));

    expect(store.getState().targetCamera).toBeNull();
  });

  it("keeps the user's closer zoom while the bounds fit", () => {
    const store = createLaidOutStore();
    store.getState().reportCamera(USER_CAMERA, true);

    store.getState().fitBounds({ west: 1.5, south: 42.5, east: 1.5001, north: 42.5001 });

    expect(store.getState().targetCamera?.zoom).toBe(USER_CAMERA.zoom);
  });

  it('zooms in from the current zoom', () => {
    const store = createLaidOutStore();
    store.getState().reportCamera({ ...USER_CAMERA, zoom: 11.5 }, true);

    store.getState().zoomIn(USER_CAMERA.center, 2);

    expect(store.getState().targetCamera?.zoom).toBe(13.5);
  });

  it('applies a request from before the first layout', () => {
    const store = createCameraStore(BOUNDS);
    store.getState().showCoordinate({ lat: 50, lon: 11 });

    store.getState().setViewport(buildViewport(0));

    expect(store.getState().camera?.center.lat).toBeCloseTo(50);
  });
});
