import * as fc from 'fast-check';

import {
  convertToCoordinate,
  convertToScreenPoint,
  fitCameraToBounds,
  STREET_ZOOM,
} from './camera';

const SIZE = { width: 400, height: 800 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const TALL_BOUNDS = { west: 1.5, south: 42, east: 1.6, north: 43 };

describe('fitCameraToBounds', () => {
  it('fills the height inside the padding', () => {
    const camera = fitCameraToBounds(TALL_BOUNDS, SIZE, { ...NO_PADDING, top: 50, bottom: 300 });

    const actualYs = [43, 42].map((lat) => convertToScreenPoint({ lat, lon: 1.5 }, camera, SIZE).y);

    expect(actualYs).toEqual([expect.closeTo(50), expect.closeTo(500)]);
  });

  it('stops at street level for a single coordinate', () => {
    const bounds = { west: 2, south: 45, east: 2, north: 45 };

    expect(fitCameraToBounds(bounds, SIZE, NO_PADDING).zoom).toBe(STREET_ZOOM);
  });

  it('wraps the centre of bounds that cross the antimeridian', () => {
    const bounds = { west: 179.5, south: -17, east: 181.5, north: -16 };

    expect(fitCameraToBounds(bounds, SIZE, NO_PADDING).center.lon).toBeCloseTo(-179.5);
  });

  it('keeps a usable zoom when the padding exceeds the map', () => {
    const actualCamera = fitCameraToBounds(TALL_BOUNDS, SIZE, { ...NO_PADDING, bottom: 900 });

    expect(actualCamera.zoom).toBeGreaterThan(4);
  });

  it('keeps the centre inside the Mercator range at a pole', () => {
    const bounds = { west: 0, south: 89, east: 1, north: 90 };

    expect(fitCameraToBounds(bounds, SIZE, NO_PADDING).center.lat).toBeCloseTo(85.05);
  });
});

describe('convertToScreenPoint', () => {
  it('spans the world over 512 dp at zoom 0', () => {
    const camera = { center: { lat: 0, lon: 0 }, zoom: 0 };

    expect(convertToScreenPoint({ lat: 0, lon: 90 }, camera, SIZE)).toEqual({ x: 328, y: 400 });
  });

  it('takes the short way across the antimeridian', () => {
    const camera = { center: { lat: 0, lon: 135 }, zoom: 0 };

    expect(convertToScreenPoint({ lat: 0, lon: -135 }, camera, SIZE).x).toBe(328);
  });

  it('is the inverse of convertToCoordinate', () => {
    const integer = (min: number, max: number) => fc.integer({ min, max });
    const cameras = fc.record({
      center: fc.record({ lat: integer(-70, 70), lon: integer(-180, 180) }),
      zoom: integer(5, 19),
    });
    const points = fc.record({ x: integer(0, SIZE.width), y: integer(0, SIZE.height) });

    fc.assert(
      fc.property(cameras, points, (camera, point) => {
        const actualPoint = convertToScreenPoint(
          convertToCoordinate(point, camera, SIZE),
          camera,
          SIZE,
        );
        expect(actualPoint).toEqual({ x: expect.closeTo(point.x), y: expect.closeTo(point.y) });
      }),
      { seed: 1 },
    );
  });
});
