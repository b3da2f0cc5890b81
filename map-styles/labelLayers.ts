import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
  VariableAnchorOffsetCollectionSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { blendColors } from '@ui/color';
import { BASEMAP_COLORS, type ColorScheme } from '@ui/tokens';

import {
  CONTOUR_SOURCE_LAYER,
  filterByClass,
  IS_INDEX_CONTOUR,
  scaleByZoom,
  selectSourceLayer,
} from './expressions';
import { FONT_STACKS, PEAK_SYMBOL } from './fontStacks';

const NAME: ExpressionSpecification = ['coalesce', ['get', 'name:latin'], ['get', 'name'], ''];

const PEAK_HEIGHT: ExpressionSpecification = [
  'case',
  ['has', 'ele'],
  ['concat', '\n', ['number-format', ['to-number', ['get', 'ele']], { locale: 'en' }], ' m'],
  '',
];

/** Least important first, because a later layer wins a collision. */
const SETTLEMENT_GROUPS = [
  { classNames: ['hamlet', 'suburb', 'neighbourhood'], minzoom: 11, font: 'medium', size: 10.5 },
  { classNames: ['village'], minzoom: 9, font: 'medium', size: 11.5 },
  { classNames: ['town'], minzoom: 7, font: 'bold', size: 12.5 },
  { classNames: ['city'], minzoom: 4, font: 'bold', size: 13.5 },
] as const;

// A name takes the first position that the route and its markers leave free. Offsets are in ems.
// Only a town's name may move far enough to clear a cluster of markers.
const VILLAGE_POSITIONS: VariableAnchorOffsetCollectionSpecification = [
  'center',
  [0, 0],
  'top',
  [0, 1],
  'bottom',
  [0, -1],
];
const TOWN_POSITIONS: VariableAnchorOffsetCollectionSpecification = [
  'center',
  [0, 0],
  ...buildSurroundingPositions(0.9, 0.7),
  ...buildSurroundingPositions(1.8, 1.4),
  ...buildSurroundingPositions(2.9, 2),
];

function buildSurroundingPositions(
  x: number,
  y: number,
): VariableAnchorOffsetCollectionSpecification {
  const offsetsByAnchor: Record<string, [number, number]> = {
    left: [x, 0],
    right: [-x, 0],
    top: [0, y],
    bottom: [0, -y],
    'top-left': [x / 2, y],
    'bottom-right': [-x / 2, -y],
    'top-right': [-x / 2, y],
    'bottom-left': [x / 2, -y],
  };
  return Object.entries(offsetsByAnchor).flat();
}

export function buildLabelLayers(scheme: ColorScheme): SymbolLayerSpecification[] {
  const colors = BASEMAP_COLORS[scheme];
  const buildPaint = (color: string) => ({
    'text-color': color,
    'text-halo-color': colors.land,
    'text-halo-width': 1.5,
  });
  const reliefPaint = buildPaint(blendColors(colors.label, colors.path, 0.35));

  return [
    {
      id: 'contour-label',
      type: 'symbol',
      ...CONTOUR_SOURCE_LAYER,
      minzoom: 13,
      filter: IS_INDEX_CONTOUR,
      layout: buildLineLabelLayout(['to-string', ['get', 'height']], FONT_STACKS.italic, 9.5),
      paint: { ...buildPaint(colors.path), 'text-halo-width': 1 },
    },
    {
      id: 'waterway-label',
      type: 'symbol',
      ...selectSourceLayer('waterway'),
      minzoom: 13,
      layout: buildLineLabelLayout(NAME, FONT_STACKS.italic, 11),
      paint: buildPaint(blendColors(colors.label, colors.waterway, 0.5)),
    },
    {
      id: 'road-label',
      type: 'symbol',
      ...selectSourceLayer('transportation_name'),
      minzoom: 14,
      layout: buildLineLabelLayout(NAME, FONT_STACKS.medium, 10.5),
      paint: buildPaint(blendColors(colors.label, colors.land, 0.82)),
    },
    {
      id: 'peak-label',
      type: 'symbol',
      ...selectSourceLayer('mountain_peak'),
      minzoom: 9,
      filter: ['all', ['==', ['geometry-type'], 'Point'], ['!=', NAME, '']],
      layout: {
        'text-field': ['concat', `${PEAK_SYMBOL}\n`, NAME, PEAK_HEIGHT],
        'text-font': [FONT_STACKS.medium],
        'text-size': 11,
        'text-max-width': 12,
        // The offset puts the centre of the first line, which is the triangle, on the summit.
        'text-anchor': 'top',
        'text-offset': [0, -0.6],
        'text-padding': scaleByZoom({ 9: 44, 14: 12 }),
        'symbol-sort-key': ['-', 0, ['to-number', ['get', 'ele']]],
      },
      paint: reliefPaint,
    },
    ...SETTLEMENT_GROUPS.map(({ classNames, minzoom, font, size }): SymbolLayerSpecification => ({
      id: `${classNames[0]}-label`,
      type: 'symbol',
      ...selectSourceLayer('place'),
      minzoom,
      filter: filterByClass(...classNames),
      layout: {
        'text-field': NAME,
        'text-font': [FONT_STACKS[font]],
        'text-size': scaleByZoom({ 10: size, 15: size + 2.5 }),
        'text-variable-anchor-offset': font === 'bold' ? TOWN_POSITIONS : VILLAGE_POSITIONS,
        'text-justify': 'auto',
        'text-padding': font === 'bold' ? 2 : 9,
        'symbol-sort-key': ['to-number', ['get', 'rank']],
      },
      paint: buildPaint(colors.label),
    })),
    {
      id: 'country-label',
      type: 'symbol',
      ...selectSourceLayer('place'),
      maxzoom: 7,
      filter: filterByClass('country'),
      layout: {
        'text-field': NAME,
        'text-font': [FONT_STACKS.bold],
        'text-size': 12,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
      },
      paint: buildPaint(colors.label),
    },
  ];
}

function buildLineLabelLayout(
  text: ExpressionSpecification,
  fontStack: string,
  size: number,
): SymbolLayerSpecification['layout'] {
  return {
    'symbol-placement': 'line',
    'symbol-spacing': 380,
    'text-field': text,
    'text-font': [fontStack],
    'text-size': size,
    'text-max-angle': 30,
    'text-padding': 8,
  };
}
