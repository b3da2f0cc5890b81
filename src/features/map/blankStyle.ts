import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { BASEMAP_COLORS, type ColorScheme } from '@ui/tokens';

/** Builds a style that loads without a network. */
export function buildBlankStyle(scheme: ColorScheme): StyleSpecification {
  const paint = { 'background-color': BASEMAP_COLORS[scheme].land };
  return { version: 8, sources: {}, layers: [{ id: 'land', type: 'background', paint }] };
}
