import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@features/common/useFormatters';
import { useOpenRouteStore, useSearchStore } from '@state/stores';
import { Button, ProgressBar, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

/** Renders nothing unless a search is running. */
export function SearchProgress() {
  const { t } = useTranslation();
  const { formatRoundedDistance, getRoundedDistanceParts } = useFormatters();
  const lengthM = useOpenRouteStore((state) => state.polyline?.lengthM ?? 0);
  const progress = useSearchStore((state) => state.progress);
  const placeCount = useSearchStore((state) => state.places.length);
  const cancelSearch = useSearchStore((state) => state.cancelSearch);
  if (!progress) return null;

  const completedFraction = progress.completedCount / progress.sampleCount;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <Text variant="title">{t('places.search.searching')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('places.search.progress', {
              searched: getRoundedDistanceParts(lengthM * completedFraction).value,
              length: formatRoundedDistance(lengthM),
              count: placeCount,
            })}
          </Text>
        </View>
        <Button size="small" variant="outlined" label={t('common.cancel')} onPress={cancelSearch} />
      </View>
      <ProgressBar progress={completedFraction} label={t('places.search.searching')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
