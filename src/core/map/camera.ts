import { RADIANS_PER_DEGREE, unwrapLongitude } from '@core/geometry';
import type { Bounds, Coordinate } from '@core/models';

/** The map never rotates or tilts, so these two values describe the whole view. */
export interface Camera {
  center: Coordinate;
  zoom: number;
}

/** A position in dp from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;

/** A single coordinate has no extent, so fitting it stops at street level. */
export const STREET_ZOOM = 15;

/** MapLibre's width of the world at zoom 0, in dp. */
const WORLD_SIZE = 512;
const MAX_MERCATOR_LATITUDE = 85.051129;
const MIN_FIT_EXTENT = 48;

/** Projects to Web Mercator, in which the world spans 0 to 1 from its north-west corner. */
function convertToMercator({ lat, lon }: Coordinate): ScreenPoint {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function convertFromMercator({ x, y }: ScreenPoint): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: unwrapLongitude((x - 0.5) * 360, 0),
  };
}

/** Returns the camera that centres `bounds` in the part of the map inside `padding`. */
export function fitCameraToBounds(
  bounds: Bounds,
  size: Size,
  padding: Padding,
  maxZoom = STREET_ZOOM,
): Camera {
  const northWest = convertToMercator({ lat: bounds.north, lon: bounds.west });
  const southEast = convertToMercator({ lat: bounds.south, lon: bounds.east });
  const availableWidth = Math.max(MIN_FIT_EXTENT, size.width - padding.left - padding.right);
  const availableHeight = Math.max(MIN_FIT_EXTENT, size.height - padding.top - padding.bottom);
  const fittingScale = Math.min(
    availableWidth / (southEast.x - northWest.x),
    availableHeight / (southEast.y - northWest.y),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(fittingScale / WORLD_SIZE)));
  const scale = getScale(zoom);
  const center = convertFromMercator({
    x: (northWest.x + southEast.x + (padding.right - padding.left) / scale) / 2,
    y: (northWest.y + southEast.y + (padding.bottom - padding.top) / scale) / 2,
  });
  return { center, zoom };
}

export function convertToScreenPoint(
  { lat, lon }: Coordinate,
  camera: Camera,
  size: Size,
): ScreenPoint {
  const point = convertToMercator({ lat, lon: unwrapLongitude(lon, camera.center.lon) });
  const center = convertToMercator(camera.center);
  const scale = getScale(camera.zoom);
  return {
    x: size.width / 2 + (point.x - center.x) * scale,
    y: size.height / 2 + (point.y - center.y) * scale,
  };
}

export function convertToCoordinate(point: ScreenPoint, camera: Camera, size: Size): Coordinate {
  const center = convertToMercator(camera.center);
  const scale = getScale(camera.zoom);
  return convertFromMercator({
    x: center.x + (point.x - size.width / 2) / scale,
    y: center.y + (point.y - size.height / 2) / scale,
  });
}

/** Returns the distance between two coordinates in dp. */
export function measureScreenDistance(from: Coordinate, to: Coordinate, zoom: number): number {
  const { x, y } = convertToScreenPoint(to, { center: from, zoom }, { width: 0, height: 0 });
  return Math.hypot(x, y);
}

function getScale(zoom: number): number {
  return WORLD_SIZE * 2 ** zoom;
}
