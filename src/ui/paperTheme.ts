import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, type ColorScheme, fonts } from './tokens';

const regularFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = COLORS[scheme];
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface } = colors;
  return {
    ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    fonts: { ...regularFonts, labelLarge: { ...regularFonts.labelLarge, fontFamily: fonts.bold } },
    colors: {
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: onPrimaryContainer,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: onPrimaryContainer,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.textPrimary,
      surface,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.outlineVariant,
      inverseSurface: colors.mapControl,
      inverseOnSurface: colors.onMapControl,
      inversePrimary: colors.mapControlAccent,
      shadow: colors.shadow,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const PAPER_THEMES: Record<ColorScheme, MD3Theme> = {
  light: createPaperTheme('light'),
  dark: createPaperTheme('dark'),
};
