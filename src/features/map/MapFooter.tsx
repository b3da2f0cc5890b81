import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { applyOpacity } from '@ui/color';
import { Button, Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { durationsMs, radii, spacing } from '@ui/tokens';

const INSET_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'height',
  transitionDuration: durationsMs.chip,
  transitionTimingFunction: 'ease-out',
};

interface MapFooterProps {
  bottomInset: number;
  /** Null while the basemap works. */
  onReloadBasemap: (() => void) | null;
  /** The controls, drawn at the right. */
  children: ReactNode;
}

/** The credit shows on the blank style too, because places and routing also come from OSM. */
export function MapFooter({ bottomInset, onReloadBasemap, children }: MapFooterProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
      <Animated.View style={[styles.inset, INSET_TRANSITION, { height: bottomInset }]} />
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
