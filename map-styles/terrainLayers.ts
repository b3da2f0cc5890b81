import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { formatRgba } from '@features/map/formatRgba';
import { blendColors } from '@ui/color';
import { BASEMAP_COLORS, type ColorScheme } from '@ui/tokens';

import {
  CONTOUR_SOURCE_LAYER,
  filterByClass,
  IS_INDEX_CONTOUR,
  scaleByZoom,
  selectSourceLayer,
} from './expressions';

/** Land cover, relief, water and buildings, bottom to top. */
export function buildTerrainLayers(scheme: ColorScheme): LayerSpecification[] {
  const colors = BASEMAP_COLORS[scheme];
  const mixWithLand = (color: string, opacity: number) => blendColors(color, colors.land, opacity);
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    buildAreaLayer('landcover', ['farmland'], mixWithLand(colors.grass, 0.5)),
    buildAreaLayer('landcover', ['grass', 'wetland'], colors.grass),
    buildAreaLayer('landcover', ['wood'], colors.forest),
    buildAreaLayer('landcover', ['rock', 'sand'], colors.rock),
    buildAreaLayer('landcover', ['ice'], mixWithLand(colors.water, 0.25)),
    buildAreaLayer(
      'landuse',
      ['residential', 'commercial', 'industrial', 'retail'],
      formatRgba(colors.residential, 0.8),
    ),
    buildHillshadeLayer(scheme),
    {
      id: 'contour',
      type: 'line',
      ...CONTOUR_SOURCE_LAYER,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.contour,
        'line-opacity': ['case', IS_INDEX_CONTOUR, 0.4, 0.25],
        'line-width': ['case', IS_INDEX_CONTOUR, 0.9, 0.6],
      },
    },
    {
      id: 'waterway',
      type: 'line',
      ...selectSourceLayer('waterway'),
      filter: ['!=', ['get', 'brunnel'], 'tunnel'],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.waterway,
        'line-width': [
          'interpolate',
          ['exponential', 1.3],
          ['zoom'],
          9,
          ['case', filterByClass('river', 'canal'), 0.9, 0.45],
          17,
          ['case', filterByClass('river', 'canal'), 6, 2],
        ],
      },
    },
    {
      id: 'water',
      type: 'fill',
      ...selectSourceLayer('water'),
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'building',
      type: 'fill',
      ...selectSourceLayer('building'),
      minzoom: 13,
      paint: { 'fill-color': colors.building, 'fill-opacity': scaleByZoom({ 13: 0.5, 15: 1 }) },
    },
    {
      id: 'country-border',
      type: 'line',
      ...selectSourceLayer('boundary'),
      filter: ['all', ['==', ['get', 'admin_level'], 2], ['!=', ['get', 'maritime'], 1]],
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': mixWithLand(colors.label, 0.4),
        'line-width': scaleByZoom({ 4: 0.7, 14: 1.6 }),
        'line-dasharray': [5, 2, 1, 2],
      },
    },
  ];
}

function buildAreaLayer(
  sourceLayer: string,
  classNames: string[],
  color: string,
): LayerSpecification {
  return {
    id: `${sourceLayer}-${classNames[0]}`,
    type: 'fill',
    ...selectSourceLayer(sourceLayer),
    filter: filterByClass(...classNames),
    paint: { 'fill-color': color },
  };
}

function buildHillshadeLayer(scheme: ColorScheme): LayerSpecification {
  const { label, path, roadMinor } = BASEMAP_COLORS[scheme];
  const [shadow, highlight] =
    scheme === 'light'
      ? [formatRgba(blendColors(label, path, 0.55), 0.24), formatRgba(roadMinor, 0.3)]
      : ['rgba(0, 0, 0, 0.5)', formatRgba(label, 0.08)];
  return {
    id: 'hillshade',
    type: 'hillshade',
    source: 'elevation',
    paint: {
      'hillshade-shadow-color': shadow,
      'hillshade-highlight-color': highlight,
      'hillshade-accent-color': formatRgba(label, 0),
      'hillshade-illumination-direction': 315,
      // The relief recedes at street level, where its resolution is too coarse to help.
      'hillshade-exaggeration': scaleByZoom({ 11: 0.45, 16: 0.22 }),
    },
  };
}
