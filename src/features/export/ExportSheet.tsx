import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DEVICE_STOP_LIMIT } from '@core/formats/exportRoute';
import { useFormatters } from '@features/common/useFormatters';
import { useOpenRouteStore } from '@state/stores';
import { Banner, BottomSheet, Button, RouteThumbnail, SheetHeader, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { ExportNotes } from './ExportNotes';
import { ExportResultBanner } from './ExportResultBanner';
import { FormatOptions } from './FormatOptions';
import { useExport } from './useExport';

interface ExportSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Exports the open route. */
export function ExportSheet({ visible, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const route = useOpenRouteStore((state) => state.route);
  const stops = useOpenRouteStore((state) => state.stops);
  const { format, receiver, exportState, changeChoice, shareRoute, closeSheet } =
    useExport(onClose);
  if (!route) return null;

  const footer = (
    <>
      <ExportResultBanner exportState={exportState} />
      <Button
        label={t('export.share', { format: format.toUpperCase() })}
        icon="export-variant"
        loading={exportState.status === 'writing'}
        onPress={shareRoute}
      />
    </>
  );

  return (
    <BottomSheet visible={visible} onClose={closeSheet} footer={footer}>
      <View style={styles.header}>
        <SheetHeader title={t('export.title')} onClose={closeSheet} />
        <View style={styles.summary}>
          <RouteThumbnail polyline={route.simplifiedPolyline} size={56} />
          <View style={styles.summaryText}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {route.name}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('export.summary', {
                distance: formatDistance(route.lengthM),
                count: stops.length,
              })}
            </Text>
          </View>
        </View>
      </View>
      {stops.length >= DEVICE_STOP_LIMIT && (
        <Banner
          message={t('export.manyStops.message', { count: stops.length })}
          detail={t('export.manyStops.detail', { limit: DEVICE_STOP_LIMIT })}
        />
      )}
      <FormatOptions
        format={format}
        receiver={receiver}
        onFormatChange={(exportFormat) => changeChoice({ exportFormat })}
        onReceiverChange={(gpxReceiver) => changeChoice({ gpxReceiver })}
      />
      <ExportNotes format={format} receiver={receiver} stops={stops} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryText: { flex: 1 },
});
