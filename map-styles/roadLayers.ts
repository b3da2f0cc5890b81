import type {
  ExpressionSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { BASEMAP_COLORS, type ColorScheme } from '@ui/tokens';

import { filterByClass, scaleByZoom, selectSourceLayer } from './expressions';

const IS_TUNNEL: ExpressionSpecification = ['==', ['get', 'brunnel'], 'tunnel'];

/** Least important first. Widths are in dp, by zoom. */
const ROAD_GROUPS = [
  {
    classNames: ['service'],
    color: 'roadMinor',
    minzoom: 13,
    widths: { 13: 0.8, 15: 2, 19: 11 },
    casingWidths: { 13: 1, 15: 3, 19: 13 },
  },
  {
    classNames: ['minor'],
    color: 'roadMinor',
    minzoom: 10,
    widths: { 10: 0.5, 13: 1.6, 15: 3.8, 19: 20 },
    casingWidths: { 10: 0.5, 13: 2.4, 15: 5.2, 19: 22 },
  },
  {
    classNames: ['secondary', 'tertiary'],
    color: 'roadMinor',
    minzoom: 8,
    widths: { 8: 0.5, 11: 1.3, 13: 2.5, 15: 5, 19: 24 },
    casingWidths: { 8: 0.9, 11: 2.3, 13: 3.9, 15: 6.8, 19: 26 },
  },
  {
    classNames: ['primary', 'trunk', 'motorway'],
    color: 'roadMajor',
    minzoom: 5,
    widths: { 5: 0.4, 10: 1.7, 13: 3.6, 15: 7, 19: 30 },
    casingWidths: { 5: 0.9, 10: 3, 13: 5.4, 15: 9, 19: 33 },
  },
] as const;

/** Paths, railways and roads, bottom to top. */
export function buildRoadLayers(scheme: ColorScheme): LineLayerSpecification[] {
  const colors = BASEMAP_COLORS[scheme];
  const roadClassNames = ROAD_GROUPS.flatMap((group) => group.classNames);
  return [
    buildLayer('road-tunnel', 11, ['all', IS_TUNNEL, filterByClass(...roadClassNames)], {
      'line-color': scheme === 'light' ? colors.roadCasing : colors.roadMinor,
      'line-opacity': 0.55,
      'line-width': scaleByZoom({ 11: 1.2, 15: 3.5, 19: 12 }),
      'line-dasharray': [1.5, 1],
    }),
    buildLayer('path', 10, filterByClass('path'), {
      'line-color': colors.path,
      'line-opacity': scaleByZoom({ 10: 0.3, 12: 0.75, 14: 1 }),
      'line-width': scaleByZoom({ 10: 0.6, 14: 1.1, 19: 3 }),
      'line-dasharray': [3, 2],
    }),
    buildLayer('track', 11, filterByClass('track'), {
      'line-color': colors.path,
      'line-opacity': scaleByZoom({ 11: 0.45, 14: 0.9 }),
      'line-width': scaleByZoom({ 11: 0.7, 14: 1.4, 19: 4 }),
      'line-dasharray': [6, 1.5],
    }),
    buildLayer('rail', 9, ['all', ['!', IS_TUNNEL], filterByClass('rail')], {
      'line-color': colors.label,
      'line-opacity': 0.35,
      'line-width': scaleByZoom({ 9: 0.6, 19: 3 }),
    }),
    ...ROAD_GROUPS.map((group) =>
      buildRoadLayer(group, 'casing', colors.roadCasing, group.casingWidths),
    ),
    ...ROAD_GROUPS.map((group) => buildRoadLayer(group, 'fill', colors[group.color], group.widths)),
  ];
}

function buildLayer(
  id: string,
  minzoom: number,
  filter: ExpressionSpecification,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return { id, type: 'line', ...selectSourceLayer('transportation'), minzoom, filter, paint };
}

function buildRoadLayer(
  { classNames, minzoom }: (typeof ROAD_GROUPS)[number],
  part: 'casing' | 'fill',
  color: string,
  widths: Record<number, number>,
): LineLayerSpecification {
  const filter: ExpressionSpecification = ['all', ['!', IS_TUNNEL], filterByClass(...classNames)];
  return {
    ...buildLayer(`road-${classNames[0]}-${part}`, minzoom, filter, {
      'line-color': color,
      'line-width': scaleByZoom(widths),
    }),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
  };
}
