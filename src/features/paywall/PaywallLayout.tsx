import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContourTexture, IconButton, ProIllustration, useBottomPadding } from '@ui/components';
import { useTheme } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';

interface PaywallLayoutProps {
  heading: ReactNode;
  /** Adds the Close button. */
  onClose?: () => void;
  children: ReactNode;
}

/** A dark header above a panel. The illustration gives up its height before the panel scrolls. */
export function PaywallLayout({ heading, onClose, children }: PaywallLayoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const isFocused = useIsFocused();
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.proBackground }]}
    >
      {isFocused && <StatusBar style="light" />}
      <ContourTexture
        centerXRatio={0.76}
        centerY={96}
        radius={520}
        step={15}
        seed={4}
        color="onProSecondary"
        opacity={0.14}
      />
      {onClose && (
        <IconButton
          icon="close"
          label={t('common.close')}
          color="onPro"
          onPress={onClose}
          style={styles.close}
        />
      )}
      <ProIllustration />
      <View style={styles.heading}>{heading}</View>
      <View style={[styles.panel, { backgroundColor: colors.surface }]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  close: { marginLeft: spacing.xs, marginBottom: -spacing.sm, zIndex: 1 },
  heading: { gap: spacing.xs, paddingHorizontal: 20, paddingBottom: 20 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: 20 },
});
