import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContourTexture, Mark, Text } from '@ui/components';
import { fonts, sizes, spacing } from '@ui/tokens';

/** The mark and the app's name above `children`, the tab bar. */
export function AppHeader({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }}>
      <ContourTexture
        centerXRatio={0.82}
        centerY={insets.top + 4}
        radius={225}
        step={12}
        opacity={0.26}
        seed={2.2}
        faded
      />
      <View style={styles.titleRow}>
        <Mark size={32} />
        <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4} style={styles.title}>
          {t('common.appName')}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
  },
  title: { fontFamily: fonts.extraBold },
});
