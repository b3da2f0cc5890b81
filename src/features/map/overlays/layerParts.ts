import type {
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapLayer } from '@lib/map/mapView';
import { COLORS } from '@ui/tokens';

import { formatRgba } from '../formatRgba';
import { GLYPH_SIZE, IMAGE_PIXELS_PER_DP } from './markerMetrics';

const OVERVIEW_ZOOM = 10;
const STREET_ZOOM = 14;

/** The `icon-size` that draws an image at the size in dp at which it was designed. */
export const NOMINAL_ICON_SIZE = 1 / IMAGE_PIXELS_PER_DP;

export const NO_SHADOW_COLOR = formatRgba(COLORS.light.shadow, 0);
export const SHADOW_PAINT = {
  'icon-halo-color': formatRgba(COLORS.light.shadow, 0.3),
  'icon-halo-width': 0.6,
  'icon-halo-blur': 1,
};

/** Returns the `icon-size` that draws a circle, icon or digit at `size` dp. */
export function getIconSize(size: number): number {
  return (size / GLYPH_SIZE) * NOMINAL_ICON_SIZE;
}

/** Converts an offset in dp to `icon-offset`, which MapLibre multiplies by `icon-size`. */
export function getIconOffset(x: number, y: number, iconSize: number): [number, number] {
  return [x / iconSize, y / iconSize];
}

export function interpolateByZoom(overview: number, street: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], OVERVIEW_ZOOM, overview, STREET_ZOOM, street];
}

/** Each drawn feature names its `part`. The filter accepts the features of one part. */
export function filterByPart(part: string): ExpressionSpecification {
  return ['==', ['get', 'part'], part];
}

/** Joins the operands of `match` or `step`, whose tuple types cannot describe a computed list. */
export function buildExpression(...operands: unknown[]): ExpressionSpecification {
  return operands as ExpressionSpecification;
}

export function buildLineLayer(id: string, paint: LineLayerSpecification['paint']): MapLayer {
  return { id, type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' }, paint };
}

/** Builds a layer of images that are never hidden. The basemap's labels make room for them. */
export function buildImageLayer(
  layer: Required<Pick<SymbolLayerSpecification, 'id' | 'filter' | 'layout' | 'paint'>>,
): MapLayer {
  return {
    ...layer,
    type: 'symbol',
    layout: { 'icon-allow-overlap': true, ...layer.layout },
  };
}
