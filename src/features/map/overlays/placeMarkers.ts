import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { buildPointFeature, serializeFeatures } from '@core/map/geojson';
import { CATEGORIES, type StopCategory } from '@core/models';
import type { MapLayer, MapSource } from '@lib/map/mapView';
import type { Theme } from '@ui/theme';

import type { PlaceMarker, PressTarget } from '../mapOverlays';
import {
  buildExpression,
  buildImageLayer,
  filterByPart,
  getIconOffset,
  getIconSize,
  interpolateByZoom,
  NOMINAL_ICON_SIZE,
  SHADOW_PAINT,
} from './layerParts';
import { getDigitImageName, getImageId } from './markerImages';
import { CAPSULE_HEIGHT, CAPSULE_WIDTHS, MARKER_BORDER_WIDTH } from './markerMetrics';

const COUNT_FONT_SIZE = 12.5;
const COUNT_ADVANCE = 7.4;

export const PLACE_SOURCE_OPTIONS: MapSource['options'] = {
  cluster: true,
  // With a smaller radius, neighbouring capsules cover each other's counts.
  clusterRadius: CAPSULE_WIDTHS['capsule-wide'],
  clusterMaxZoom: 16,
  // A cluster shows its first category in the order of CATEGORIES, so water is never hidden.
  // iOS parses only this long form of the reducer.
  clusterProperties: {
    categoryIndex: [
      ['min', ['accumulated'], ['get', 'categoryIndex']],
      ['get', 'categoryIndex'],
    ],
  },
};

export function serializePlaces(places: readonly PlaceMarker[]): string {
  return serializeFeatures(
    places.map((place) =>
      buildPointFeature(place, {
        ...({ kind: 'place', placeId: place.placeId } satisfies PressTarget),
        part: 'place',
        categoryIndex: CATEGORIES.indexOf(place.category),
      }),
    ),
  );
}

export function buildPlaceLayers(theme: Theme): MapLayer[] {
  return [
    ...buildSinglePlaceLayers(theme),
    ...buildClusterLayers(theme, 'capsule-narrow', { minCount: 1, maxCount: 9 }),
    ...buildClusterLayers(theme, 'capsule-wide', { minCount: 10, maxCount: 99 }),
    ...buildClusterLayers(theme, 'capsule-widest', { minCount: 100, maxCount: 999 }),
  ];
}

function matchCategory(getValue: (category: StopCategory) => string): ExpressionSpecification {
  const cases = CATEGORIES.flatMap((category, index) => [index, getValue(category)]);
  return buildExpression('match', ['get', 'categoryIndex'], ...cases, getValue('other'));
}

function buildSinglePlaceLayers({ colors, categoryColors }: Theme): MapLayer[] {
  const filter = filterByPart('place');
  const buildLayout = (image: string | ExpressionSpecification, from: number, to: number) => ({
    'icon-image': image,
    'icon-size': interpolateByZoom(getIconSize(from), getIconSize(to)),
  });
  const borders = 2 * MARKER_BORDER_WIDTH;
  return [
    buildImageLayer({
      id: 'place-border',
      filter,
      layout: buildLayout(getImageId('circle'), 20 + borders, 24 + borders),
      paint: { 'icon-color': colors.surface, ...SHADOW_PAINT },
    }),
    buildImageLayer({
      id: 'place-circle',
      filter,
      layout: buildLayout(getImageId('circle'), 20, 24),
      paint: { 'icon-color': matchCategory((category) => categoryColors[category]) },
    }),
    buildImageLayer({
      id: 'place-icon',
      filter,
      layout: buildLayout(matchCategory(getImageId), 13, 16),
      paint: { 'icon-color': colors.onCategory },
    }),
  ];
}

/** Builds the capsules whose count of further places is between `minCount` and `maxCount`. */
function buildClusterLayers(
  { scheme, colors, categoryColors }: Theme,
  capsuleName: keyof typeof CAPSULE_WIDTHS,
  { minCount, maxCount }: { minCount: number; maxCount: number },
): MapLayer[] {
  const furtherCount: ExpressionSpecification = ['-', ['get', 'point_count'], 1];
  const digitCount = String(maxCount).length;
  const circleX = (CAPSULE_HEIGHT - CAPSULE_WIDTHS[capsuleName]) / 2;
  const plusX = circleX + 16.5;
  const countStyle = { size: getIconSize(COUNT_FONT_SIZE), color: colors.textPrimary };
  const parts = [
    {
      image: getImageId(capsuleName),
      x: 0,
      size: NOMINAL_ICON_SIZE,
      color: colors.surface,
      // A shadow does not separate the dark capsule from the dark basemap.
      halo:
        scheme === 'dark'
          ? { 'icon-halo-color': colors.outline, 'icon-halo-width': 1, 'icon-halo-blur': 0 }
          : SHADOW_PAINT,
    },
    {
      image: getImageId('circle'),
      x: circleX,
      size: getIconSize(CAPSULE_HEIGHT - 2 * MARKER_BORDER_WIDTH),
      color: matchCategory((category) => categoryColors[category]),
    },
    {
      image: matchCategory(getImageId),
      x: circleX,
      size: getIconSize(14),
      color: colors.onCategory,
    },
    { image: getImageId('plus'), x: plusX, ...countStyle },
    ...Array.from({ length: digitCount }, (_, index) => ({
      image: matchDigit(furtherCount, 10 ** (digitCount - 1 - index)),
      x: plusX + (index + 1) * COUNT_ADVANCE,
      ...countStyle,
    })),
  ];
  return parts.map((part, index) =>
    buildImageLayer({
      id: `cluster-${capsuleName}-${index}`,
      filter: [
        'all',
        ['has', 'point_count'],
        ['>', ['get', 'point_count'], minCount],
        ['<=', ['get', 'point_count'], maxCount + 1],
      ],
      layout: {
        'icon-image': part.image,
        'icon-size': part.size,
        'icon-offset': getIconOffset(part.x, 0, part.size),
      },
      paint: { 'icon-color': part.color, ...('halo' in part && part.halo) },
    }),
  );
}

/** Selects the image of the digit of `count` that has the positional value `unit`. */
function matchDigit(count: ExpressionSpecification, unit: number): ExpressionSpecification {
  const getDigitId = (digit: string) => getImageId(getDigitImageName(digit));
  const steps = Array.from('123456789').flatMap((digit) => [
    Number(digit) * unit,
    getDigitId(digit),
  ]);
  return buildExpression('step', ['%', count, unit * 10], getDigitId('0'), ...steps);
}
