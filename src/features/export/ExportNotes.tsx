import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOffRoute, MAX_ON_ROUTE_DISTANCE_M } from '@core/formats/exportRoute';
import { GPX_PRESETS } from '@core/formats/receivers';
import type { ExportFormat, GpxReceiver, Stop } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { Note } from '@ui/components';
import { spacing } from '@ui/tokens';

interface ExportNotesProps {
  format: ExportFormat;
  receiver: GpxReceiver;
  stops: readonly Stop[];
}

function selectOffRouteAdvice(format: ExportFormat, receiver: GpxReceiver) {
  if (format === 'fit' || GPX_PRESETS[receiver].movesStopsOntoRoute) return 'moved';
  return receiver === 'any' ? 'chooseDevice' : 'kept';
}

/** Says what can happen to `stops` on their way to the receiver. */
export function ExportNotes({ format, receiver, stops }: ExportNotesProps) {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const offRouteCount = stops.filter(isOffRoute).length;

  return (
    <View style={styles.notes}>
      {format === 'fit' && stops.length > 0 && (
        <Note icon="flag-outline">{t('export.effects.fit')}</Note>
      )}
      {format !== 'kml' && offRouteCount > 0 && (
        <Note icon="sign-direction">
          {t('export.offRoute.count', {
            advice: t(`export.offRoute.${selectOffRouteAdvice(format, receiver)}`),
            count: offRouteCount,
            // formatShortDistance would round the threshold to tens.
            distance: formatHeight(MAX_ON_ROUTE_DISTANCE_M),
          })}
        </Note>
      )}
      <Note>{t('export.receiverDecides')}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
});
