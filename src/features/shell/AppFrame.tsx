import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { DefaultTheme, type Theme as NavigationTheme, ThemeProvider } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '@i18n/index';
import { PAPER_THEMES } from '@ui/paperTheme';
import { type Theme, useTheme } from '@ui/theme';
import { fonts } from '@ui/tokens';

const FONT_SOURCES = {
  [fonts.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fonts.medium]: AtkinsonHyperlegibleNext_500Medium,
  [fonts.bold]: AtkinsonHyperlegibleNext_700Bold,
  [fonts.extraBold]: AtkinsonHyperlegibleNext_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

/** Provides what every screen needs, failure screens included: fonts, themes and strings. */
export function AppFrame({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const backgroundColor = theme.colors.background;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={PAPER_THEMES[theme.scheme]}>
            <ThemeProvider value={createNavigationTheme(theme)}>{children}</ThemeProvider>
          </PaperProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
