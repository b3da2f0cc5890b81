import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinate } from '@core/models';
import { useServices } from '@state/services';
import { useSnackbarStore } from '@state/stores';
import { IconButton, Spinner } from '@ui/components';
import { useTheme } from '@ui/theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from '@ui/tokens';

interface MapControlsProps {
  /** For a map too short for the default column. */
  isRow: boolean;
  onFitRoute: (() => void) | null;
  onLocationFound(coordinate: Coordinate): void;
}

export function MapControls({ isRow, onFitRoute, onLocationFound }: MapControlsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { location } = useServices();
  const showSnackbar = useSnackbarStore((state) => state.showSnackbar);
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser() {
    setIsLocating(true);
    const result = await location.requestLocation();
    setIsLocating(false);
    if (result.status === 'found') onLocationFound(result.coordinate);
    else showSnackbar(t(`routeMap.location.${result.status}`));
  }

  return (
    <View style={[styles.controls, isRow && styles.row, { backgroundColor: colors.mapControl }]}>
      {onFitRoute && (
        <>
          <IconButton
            icon="fit-to-screen-outline"
            label={t('routeMap.fitRoute')}
            color="onMapControl"
            onPress={onFitRoute}
          />
          <View
            style={[
              isRow ? styles.rowDivider : styles.columnDivider,
              { backgroundColor: colors.onMapControl },
            ]}
          />
        </>
      )}
      {isLocating ? (
        <View style={styles.spinner}>
          <Spinner color="onMapControl" />
        </View>
      ) : (
        <IconButton
          icon="crosshairs-gps"
          label={t('routeMap.myLocation')}
          color="onMapControl"
          onPress={locateUser}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', borderRadius: radii.full, boxShadow: FLOATING_SHADOW },
  row: { flexDirection: 'row' },
  columnDivider: { width: spacing.xl, height: 1, opacity: 0.2 },
  rowDivider: { width: 1, height: spacing.xl, opacity: 0.2 },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
