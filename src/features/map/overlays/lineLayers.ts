import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Category } from '@core/models';
import type { MapLayer } from '@lib/map/mapView';
import { blendColors } from '@ui/color';
import type { Theme } from '@ui/theme';
import { BASEMAP_COLORS } from '@ui/tokens';

import { buildLineLayer, getIconSize, interpolateByZoom } from './layerParts';
import { getImageId } from './markerImages';

const CASING_EXTRA_WIDTH = 2.5;
const DASH_LENGTH = 8;
const DASH_SPACING = 5;

export function buildRouteLayers({ colors }: Theme): MapLayer[] {
  return [
    buildLineLayer('route-casing', {
      'line-color': colors.routeCasing,
      'line-width': interpolateByZoom(3.5 + CASING_EXTRA_WIDTH, 4.5 + CASING_EXTRA_WIDTH),
    }),
    buildLineLayer('route-line', {
      'line-color': colors.route,
      'line-width': interpolateByZoom(3.5, 4.5),
    }),
    // Lines take no part in label placement. These invisible symbols do, so that a town's name
    // moves beside the route instead of lying under it.
    {
      id: 'route-label-clearance',
      type: 'symbol',
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 6,
        // MapLibre's minimum spacing is the image's width scaled by `text-size`, not `icon-size`.
        'text-size': 1,
        'icon-image': getImageId('circle'),
        'icon-size': getIconSize(2),
        'icon-allow-overlap': true,
        'icon-rotation-alignment': 'viewport',
      },
      paint: { 'icon-opacity': 0 },
    },
  ];
}

export function buildDashedLayers(
  id: string,
  { colors }: Theme,
  { width, casingWidth }: { width: number; casingWidth: number },
): MapLayer[] {
  return [
    buildLineLayer(`${id}-casing`, { 'line-color': colors.surface, 'line-width': casingWidth }),
    {
      id: `${id}-dashes`,
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.primary,
        'line-width': width,
        'line-dasharray': [DASH_LENGTH / width, DASH_SPACING / width],
      },
    },
  ];
}

/** The dotted line from the selected place to the route. */
export function buildConnectorLayers({ colors }: Theme): MapLayer[] {
  return [
    buildLineLayer('connector-dots', {
      'line-color': colors.textPrimary,
      'line-width': 2.5,
      'line-dasharray': [0.01, 2.2],
    }),
  ];
}

/** The tint is mostly mixed into the colour, because a translucent line darkens at switchbacks. */
export function buildGapLayers({ scheme, categoryColors }: Theme, category?: Category): MapLayer[] {
  return [
    buildLineLayer('gap-highlight', {
      'line-color': blendColors(
        categoryColors[category ?? 'other'],
        BASEMAP_COLORS[scheme].land,
        0.42,
      ),
      'line-opacity': 0.9,
      'line-width': 24,
    }),
  ];
}

/**
 * The corridor is a chain of overlapping polygons. A fill or line layer would darken at each
 * overlap, whereas the opacity of an extrusion applies once to the whole layer.
 */
export function buildCorridorLayers({ colors }: Theme, searchedM: number | null): MapLayer[] {
  const buildLayer = (id: string, opacity: number, filter: ExpressionSpecification): MapLayer => ({
    id,
    type: 'fill-extrusion',
    filter,
    paint: { 'fill-extrusion-color': colors.primary, 'fill-extrusion-opacity': opacity },
  });
  return [
    buildLayer('corridor-area', searchedM === null ? 0.14 : 0.08, ['has', 'endM']),
    buildLayer('corridor-searched', 0.18, [
      'all',
      ['has', 'endM'],
      ['<=', ['get', 'endM'], searchedM ?? 0],
    ]),
  ];
}
