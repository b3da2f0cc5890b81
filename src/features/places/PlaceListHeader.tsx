import { StyleSheet, View } from 'react-native';

import type { CategoryGaps } from '@core/gaps/findGaps';
import { ScheduleControls } from '@features/schedule/ScheduleControls';
import { ResultsHeader } from '@features/search/ResultsHeader';
import { i18n } from '@i18n/index';
import { getCategoryName } from '@i18n/names';
import { Banner } from '@ui/components';
import { useTheme } from '@ui/theme';
import { spacing } from '@ui/tokens';

interface PlaceListHeaderProps {
  categoryGaps: readonly CategoryGaps[];
  onOpenOptions: () => void;
}

export function PlaceListHeader({ categoryGaps, onOpenOptions }: PlaceListHeaderProps) {
  const { colors } = useTheme();
  const coverageMessage = describeMissingCoverage(categoryGaps);
  return (
    <View style={[styles.header, { borderColor: colors.surfaceVariant }]}>
      <ResultsHeader onOpenOptions={onOpenOptions} />
      {coverageMessage && <Banner icon="map-search-outline" message={coverageMessage} />}
      <ScheduleControls />
    </View>
  );
}

function describeMissingCoverage(categoryGaps: readonly CategoryGaps[]): string | null {
  const names = categoryGaps
    .filter(({ longestGap }) => longestGap === null)
    .map(({ category }) => getCategoryName(category));
  if (names.length > 0) {
    return i18n.t('places.gaps.categoriesNotSearched', { names: names.join(', ') });
  }
  const isPartial = categoryGaps.some(({ unsearchedIntervals }) => unsearchedIntervals.length > 0);
  return isPartial ? i18n.t('places.gaps.partlyNotSearched') : null;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
});
