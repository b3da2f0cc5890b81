import { useColorScheme } from 'react-native';

import type { StopCategory } from '@core/models';

import { blendColors } from './color';
import { CATEGORY_COLORS, COLORS, type Colors, type ColorScheme, type ColorToken } from './tokens';

const CATEGORY_TINT_OPACITY = 0.12;

/** A token's name, or a colour that was read from the theme. */
export type ThemeColor = ColorToken | (string & {});

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  categoryColors: Record<StopCategory, string>;
  /** Returns the opaque background that belongs to `category`. */
  getCategoryTint(category: StopCategory): string;
  resolveColor(color: ThemeColor): string;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  const categoryColors = CATEGORY_COLORS[scheme];
  const colorsByName: Record<string, string> = colors;
  return {
    scheme,
    colors,
    categoryColors,
    getCategoryTint: (category) =>
      blendColors(categoryColors[category], colors.surface, CATEGORY_TINT_OPACITY),
    resolveColor: (color) => colorsByName[color] ?? color,
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};

/** Returns the theme of the system's colour scheme. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
