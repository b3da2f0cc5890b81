import type { Feature } from 'geojson';

import { buildPointFeature, serializeFeatures } from '@core/map/geojson';
import type { Coordinate } from '@core/models';
import type { MapLayer } from '@lib/map/mapView';
import type { Theme } from '@ui/theme';

import type { PlaceMarker, PressTarget, StopMarker } from '../mapOverlays';
import {
  buildExpression,
  buildImageLayer,
  filterByPart,
  getIconOffset,
  getIconSize,
  NO_SHADOW_COLOR,
  NOMINAL_ICON_SIZE,
  SHADOW_PAINT,
} from './layerParts';
import { getDigitImageName, getImageId, type MarkerImageName } from './markerImages';
import { PIN_SIZE } from './markerMetrics';

export const SELECTED_PIN_SCALE = 1.45;

const HEAD_Y = PIN_SIZE.width / 2 - PIN_SIZE.height;
const BADGE_OFFSET = { x: 14, y: HEAD_Y - 11.5 };
const BODY_PLACEMENT = { x: 0, y: -PIN_SIZE.height / 2, iconSize: NOMINAL_ICON_SIZE };

/** The font size of a stop's number, by its count of digits. */
const NUMBER_FONT_SIZES = [16, 15, 12, 9.5];
const DIGIT_ADVANCE_EM = 0.6;

/** The centre of an image in dp from the pin's tip, and its size. */
interface Placement {
  x: number;
  y: number;
  iconSize: number;
}

const PLACEMENTS: Record<string, Placement> = {
  border: BODY_PLACEMENT,
  body: BODY_PLACEMENT,
  icon: { x: 0, y: HEAD_Y, iconSize: getIconSize(16) },
  tipBorder: { x: 0, y: 0, iconSize: getIconSize(7) },
  tip: { x: 0, y: 0, iconSize: getIconSize(4.5) },
  dotBorder: { x: 0, y: 0, iconSize: getIconSize(9) },
  dot: { x: 0, y: 0, iconSize: getIconSize(6) },
  badgeBorder: { ...BADGE_OFFSET, iconSize: getIconSize(19) },
  badge: { ...BADGE_OFFSET, iconSize: getIconSize(16) },
  badgeIcon: { ...BADGE_OFFSET, iconSize: getIconSize(10.5) },
  ...Object.fromEntries(
    NUMBER_FONT_SIZES.flatMap((fontSize, lastIndex) =>
      Array.from({ length: lastIndex + 1 }, (_, index) => [
        getDigitPart(index, lastIndex + 1),
        {
          x: (index - lastIndex / 2) * fontSize * DIGIT_ADVANCE_EM,
          y: HEAD_Y,
          iconSize: getIconSize(fontSize),
        },
      ]),
    ),
  ),
};

interface PinImage {
  /** A key of PLACEMENTS. */
  part: string;
  name: MarkerImageName;
  color: string;
}

export interface Pin {
  coordinate: Coordinate;
  target: PressTarget;
  scale: number;
  /** Bottom to top. */
  images: PinImage[];
}

function getDigitPart(index: number, digitCount: number): string {
  return `digit${index + 1}of${digitCount}`;
}

export function buildStopPin(
  stop: StopMarker,
  { stopNumber, scale }: { stopNumber: number; scale: number },
  { colors, categoryColors }: Theme,
): Pin {
  const digits = Array.from(String(stopNumber));
  return {
    coordinate: stop,
    target: { kind: 'stop', stopId: stop.id },
    scale,
    images: [
      { part: 'border', name: 'pin-border', color: colors.surface },
      { part: 'body', name: 'pin', color: colors.primary },
      ...digits.map((digit, index) => ({
        part: getDigitPart(index, digits.length),
        name: getDigitImageName(digit),
        color: colors.onPrimary,
      })),
      { part: 'badgeBorder', name: 'circle', color: colors.surface },
      { part: 'badge', name: 'circle', color: categoryColors[stop.category] },
      { part: 'badgeIcon', name: stop.category, color: colors.onCategory },
    ],
  };
}

/** Stands in for a stop whose pin would pile up on the previous one. */
export function buildStopDot(stop: StopMarker, { colors }: Theme): Pin {
  return {
    coordinate: stop,
    target: { kind: 'stop', stopId: stop.id },
    scale: 1,
    images: [
      { part: 'dotBorder', name: 'circle', color: colors.surface },
      { part: 'dot', name: 'circle', color: colors.primary },
    ],
  };
}

export function buildSelectedPlacePin(place: PlaceMarker, { colors, categoryColors }: Theme): Pin {
  const categoryColor = categoryColors[place.category];
  return {
    coordinate: place,
    target: { kind: 'place', placeId: place.placeId },
    scale: SELECTED_PIN_SCALE,
    images: [
      { part: 'border', name: 'pin-border', color: colors.surface },
      { part: 'tipBorder', name: 'circle', color: colors.surface },
      { part: 'tip', name: 'circle', color: categoryColor },
      { part: 'body', name: 'pin', color: categoryColor },
      { part: 'icon', name: place.category, color: colors.onCategory },
    ],
  };
}

/**
 * Each image is one feature of a single layer, with an ascending sort key, so that a pin covers
 * the number of an earlier pin. With a layer for each part, all numbers would lie on top.
 */
export function serializePins(pins: readonly Pin[]): string {
  const features: Feature[] = [];
  for (const { coordinate, target, scale, images } of pins) {
    for (const { part, name, color } of images) {
      // A number with more digits than fit in the pin has no placement.
      const placement = PLACEMENTS[part];
      if (!placement) continue;
      features.push(
        buildPointFeature(coordinate, {
          ...target,
          part,
          color,
          image: getImageId(name),
          iconSize: placement.iconSize * scale,
          sortKey: features.length,
        }),
      );
    }
  }
  return serializeFeatures(features);
}

export const PIN_LAYERS: MapLayer[] = [
  buildImageLayer({
    id: 'pin-images',
    filter: ['has', 'part'],
    layout: {
      'icon-image': ['get', 'image'],
      'icon-size': ['get', 'iconSize'],
      'icon-offset': buildExpression(
        'match',
        ['get', 'part'],
        ...Object.entries(PLACEMENTS).flatMap(([part, { x, y, iconSize }]) => [
          part,
          ['literal', getIconOffset(x, y, iconSize)],
        ]),
        ['literal', [0, 0]],
      ),
      'symbol-sort-key': ['get', 'sortKey'],
    },
    paint: {
      'icon-color': ['get', 'color'],
      ...SHADOW_PAINT,
      'icon-halo-color': [
        'case',
        filterByPart('border'),
        SHADOW_PAINT['icon-halo-color'],
        NO_SHADOW_COLOR,
      ],
    },
  }),
];
