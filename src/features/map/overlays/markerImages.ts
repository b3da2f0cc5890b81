import type { ImageRequireSource } from 'react-native';

const IMAGE_SOURCES = {
  water: require('../../../../assets/markers/water.png'),
  grocery: require('../../../../assets/markers/grocery.png'),
  food: require('../../../../assets/markers/food.png'),
  toilet: require('../../../../assets/markers/toilet.png'),
  fuel: require('../../../../assets/markers/fuel.png'),
  bikeShop: require('../../../../assets/markers/bikeShop.png'),
  campsite: require('../../../../assets/markers/campsite.png'),
  hut: require('../../../../assets/markers/hut.png'),
  hotel: require('../../../../assets/markers/hotel.png'),
  viewpoint: require('../../../../assets/markers/viewpoint.png'),
  castle: require('../../../../assets/markers/castle.png'),
  museum: require('../../../../assets/markers/museum.png'),
  other: require('../../../../assets/markers/other.png'),
  'digit-0': require('../../../../assets/markers/digit-0.png'),
  'digit-1': require('../../../../assets/markers/digit-1.png'),
  'digit-2': require('../../../../assets/markers/digit-2.png'),
  'digit-3': require('../../../../assets/markers/digit-3.png'),
  'digit-4': require('../../../../assets/markers/digit-4.png'),
  'digit-5': require('../../../../assets/markers/digit-5.png'),
  'digit-6': require('../../../../assets/markers/digit-6.png'),
  'digit-7': require('../../../../assets/markers/digit-7.png'),
  'digit-8': require('../../../../assets/markers/digit-8.png'),
  'digit-9': require('../../../../assets/markers/digit-9.png'),
  'capsule-narrow': require('../../../../assets/markers/capsule-narrow.png'),
  'capsule-wide': require('../../../../assets/markers/capsule-wide.png'),
  'capsule-widest': require('../../../../assets/markers/capsule-widest.png'),
  circle: require('../../../../assets/markers/circle.png'),
  flag: require('../../../../assets/markers/flag.png'),
  plus: require('../../../../assets/markers/plus.png'),
  pin: require('../../../../assets/markers/pin.png'),
  'pin-border': require('../../../../assets/markers/pin-border.png'),
} satisfies Record<string, ImageRequireSource>;

export type MarkerImageName = keyof typeof IMAGE_SOURCES;

/** The prefix keeps these images apart from those in the basemap style's sprite. */
export function getImageId(name: MarkerImageName): string {
  return `marker-${name}`;
}

export function getDigitImageName(digit: string): MarkerImageName {
  return `digit-${digit}` as MarkerImageName;
}

/** Markers are images only, because a layer with text draws nothing while glyphs cannot load. */
export const MARKER_IMAGES: Record<string, ImageRequireSource> = Object.fromEntries(
  Object.entries(IMAGE_SOURCES).map(([name, source]) => [
    getImageId(name as MarkerImageName),
    source,
  ]),
);
