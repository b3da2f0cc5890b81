import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

/** Interpolates between the values at the given integer zoom levels. */
export function scaleByZoom(valuesByZoom: Record<number, number>): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['exponential', 1.3], ['zoom'], ...stops];
}

export function filterByClass(...classNames: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classNames, true, false];
}

export function selectSourceLayer(sourceLayer: string) {
  return { source: 'openmaptiles', 'source-layer': sourceLayer };
}

export const CONTOUR_SOURCE_LAYER = { source: 'contours', 'source-layer': 'contour' };

/** Every fifth contour is heavier and carries its height. */
export const IS_INDEX_CONTOUR: ExpressionSpecification = [
  'match',
  ['get', 'nth_line'],
  [5, 10],
  true,
  false,
];
