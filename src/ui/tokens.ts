// Plain data with no React Native import, so that build scripts can read it.
import type { StopCategory } from '@core/models';

export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  mapControlAccent: '#9ADFD4',
  mapControlWarning: '#F2BE6B',
  scrim: '#101A1C80',
  shadow: '#101A1C38',
  proBackground: '#0A403E',
  onPro: '#FDFBF6',
  onProSecondary: '#C4EDE5',
};

const lightColors = {
  ...sharedColors,
  background: '#F4EFE5',
  surface: '#FDFBF6',
  surfaceVariant: '#EBE5D8',
  textPrimary: '#1B2528',
  textSecondary: '#515D60',
  outline: '#7F8785',
  outlineVariant: '#DED7C8',
  primary: '#0D5A57',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D5E8E1',
  onPrimaryContainer: '#0A403E',
  success: '#2A6B2F',
  warning: '#834A00',
  warningContainer: '#FAE8C6',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FBE3DE',
  mapControl: '#283438',
  onMapControl: '#F4EFE5',
  route: '#EC6229',
  routeCasing: '#5A1E0B',
  thumbnail: '#E6E9D3',
  texture: '#8C7B55',
  onCategory: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

const darkColors: Colors = {
  ...sharedColors,
  background: '#12181A',
  surface: '#1C2427',
  surfaceVariant: '#293336',
  textPrimary: '#EDE8DC',
  textSecondary: '#A9B4B4',
  outline: '#788688',
  outlineVariant: '#344043',
  primary: '#7FD1C5',
  onPrimary: '#052E2C',
  primaryContainer: '#1B4442',
  onPrimaryContainer: '#C4EDE5',
  success: '#93D18F',
  warning: '#F2BE6B',
  warningContainer: '#41321A',
  error: '#FFB0A6',
  onError: '#5C0A05',
  errorContainer: '#492321',
  mapControl: '#2F3B3F',
  onMapControl: '#EDE8DC',
  route: '#FF7D45',
  routeCasing: '#1A0A04',
  thumbnail: '#232F2B',
  texture: '#9DB0A6',
  onCategory: '#12181A',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const CATEGORY_COLORS: Record<ColorScheme, Record<StopCategory, string>> = {
  light: {
    water: '#1769B5',
    grocery: '#3D7A1E',
    food: '#BC2F4B',
    toilet: '#5558B3',
    fuel: '#8F6400',
    bikeShop: '#08768C',
    campsite: '#66700C',
    hut: '#94492A',
    hotel: '#7F3F9B',
    viewpoint: '#1B7A5A',
    castle: '#6E5A48',
    museum: '#A83383',
    other: '#5C686E',
  },
  dark: {
    water: '#7DB9F2',
    grocery: '#9CCF74',
    food: '#F795A6',
    toilet: '#ADB0F5',
    fuel: '#E6BE58',
    bikeShop: '#6BCBE0',
    campsite: '#C3CC62',
    hut: '#E8A584',
    hotel: '#D0A3E8',
    viewpoint: '#74D3AE',
    castle: '#CDB8A2',
    museum: '#EE9BD2',
    other: '#B1BCC1',
  },
};

/** MaterialCommunityIcons names. */
export const CATEGORY_ICONS = {
  water: 'water',
  grocery: 'basket',
  food: 'silverware-fork-knife',
  toilet: 'human-male-female',
  fuel: 'gas-station',
  bikeShop: 'bicycle',
  campsite: 'tent',
  hut: 'home-variant',
  hotel: 'bed',
  viewpoint: 'binoculars',
  castle: 'castle',
  museum: 'bank',
  other: 'map-marker',
} as const satisfies Record<StopCategory, string>;

export const ACTIVITY_ICONS = {
  hike: 'hiking',
  bike: 'bike',
  walk: 'walk',
  travel: 'car',
} as const;

const lightBasemapColors = {
  land: '#F0EBDC',
  forest: '#CFDBB4',
  grass: '#E2E6C6',
  rock: '#E3DED3',
  residential: '#E6DCCB',
  building: '#D2C6B3',
  water: '#A9CDE2',
  waterway: '#7DB0D0',
  contour: '#A58B5C',
  roadMajor: '#FFF6DC',
  roadMinor: '#FFFFFF',
  roadCasing: '#BDB096',
  path: '#8A7860',
  label: '#374144',
};

export type BasemapColors = typeof lightBasemapColors;

export const BASEMAP_COLORS: Record<ColorScheme, BasemapColors> = {
  light: lightBasemapColors,
  dark: {
    land: '#192022',
    forest: '#1F2E26',
    grass: '#202A25',
    rock: '#23292B',
    residential: '#282D2F',
    building: '#373E41',
    water: '#1D3C4F',
    waterway: '#35637F',
    contour: '#7C8468',
    roadMajor: '#5B6260',
    roadMinor: '#41494B',
    roadCasing: '#12181A',
    path: '#8D8A7A',
    label: '#CDD0C6',
  },
};

/** One family for each weight. Setting `fontWeight` on these families breaks them on Android. */
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  medium: 'AtkinsonHyperlegibleNext_500Medium',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;

/** `lg` is the screen margin, and `md` the margin of overlays on the map. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** `tile` also serves fields, thumbnails and banners; `sheet` also serves dialogs. */
export const radii = { badge: 8, tile: 12, card: 16, sheet: 24, full: 999 } as const;

/** Minimum heights. They grow with the font scale. */
export const sizes = {
  touchTarget: 48,
  header: 48,
  tabs: 48,
  button: 52,
  field: 56,
  row: 64,
  chip: 36,
} as const;

/** The `boxShadow` of floating elements. */
export const FLOATING_SHADOW = `0px 2px 8px ${sharedColors.shadow}`;

export const durationsMs = { chip: 120, fade: 200, newStop: 240, sheet: 280, camera: 450 } as const;
