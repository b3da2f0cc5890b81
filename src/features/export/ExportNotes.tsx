import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEVICE_STOP_LIMIT, isOffRoute, MAX_ON_ROUTE_DISTANCE_M } from '@core/formats/exportRoute';
import { GPX_PRESETS } from '@core/formats/receivers';
import type { ExportFormat, GpxReceiver, Stop } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { Banner, IconLabel } from '@ui/components';
import { spacing } from '@ui/tokens';

interface ExportNotesProps {
  format: ExportFormat;
  receiver: GpxReceiver;
  stops: readonly Stop[];
}

/** Says what can happen to `stops` on their way to the receiver. */
export function ExportNotes({ format, receiver, stops }: ExportNotesProps) {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const isForDevices = format !== 'kml';
  const movesStops = format === 'fit' || GPX_PRESETS[receiver].movesStopsOntoRoute;
  const offRouteCount = stops.filter(isOffRoute).length;

  return (
    <>
      {isForDevices && stops.length >= DEVICE_STOP_LIMIT && (
        <Banner
          message={t('export.manyStops.message', { count: stops.length })}
          detail={t('export.manyStops.detail', { limit: DEVICE_STOP_LIMIT })}
        />
      )}
      <View style={styles.notes}>
        {format === 'fit' && stops.length > 0 && (
          <IconLabel icon="flag-outline">{t('export.fitEffect')}</IconLabel>
        )}
        {isForDevices && offRouteCount > 0 && (
          <IconLabel icon="map-marker-distance">
            {t(`export.offRoute.${movesStops ? 'moved' : 'kept'}`, {
              count: offRouteCount,
              // formatShortDistance would round the threshold to tens.
              distance: formatHeight(MAX_ON_ROUTE_DISTANCE_M),
            })}
          </IconLabel>
        )}
        <IconLabel icon="information-outline">{t('export.receiverDecides')}</IconLabel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
});
