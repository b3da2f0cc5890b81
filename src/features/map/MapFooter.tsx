import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { useSnackbarStore } from '@state/stores';
import { applyOpacity } from '@ui/color';
import { Button, Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { durationsMs, radii, sizes, spacing } from '@ui/tokens';

/** The height with two controls in a column. */
export const FOOTER_HEIGHT = 2 * sizes.touchTarget + 2 * spacing.md;

const SNACKBAR_CLEARANCE = sizes.row;

const INSET_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'height',
  transitionDuration: durationsMs.chip,
  transitionTimingFunction: 'ease-out',
};

interface MapFooterProps {
  bottomInset: number;
  /** How far the footer may rise to make way for a snackbar. */
  spareHeight: number;
  /** Null while the basemap works. */
  onReloadBasemap: (() => void) | null;
  /** The controls, drawn at the right. */
  children: ReactNode;
}

/** The credit shows on the blank style too, because places and routing also come from OSM. */
export function MapFooter({ bottomInset, spareHeight, onReloadBasemap, children }: MapFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasSnackbar = useSnackbarStore((state) => state.snackbar !== null);
  const clearance = hasSnackbar ? Math.max(0, Math.min(SNACKBAR_CLEARANCE, spareHeight)) : 0;
  return (
    <View style={styles.frame}>
      <View style={styles.footer}>
        <View style={styles.notices}>
          {onReloadBasemap && (
            <Button
              label={t('routeMap.reloadBasemap')}
              icon="refresh"
              variant="map"
              size="small"
              onPress={onReloadBasemap}
            />
          )}
          <View
            style={[styles.attribution, { backgroundColor: applyOpacity(colors.surface, 0.88) }]}
          >
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {t('routeMap.attribution')}
            </Text>
          </View>
        </View>
        {children}
      </View>
      <Animated.View
        style={[styles.inset, INSET_TRANSITION, { height: bottomInset + clearance }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', bottom: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  inset: { pointerEvents: 'none' },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  notices: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  attribution: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
