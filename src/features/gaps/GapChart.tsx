import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CategoryGaps, Gap } from '@core/gaps/findGaps';
import type { Category } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { getCategoryName } from '@i18n/names';
import { CHART_GUTTER_WIDTH, Icon, Touchable } from '@ui/components';
import { playHaptic } from '@ui/haptics';
import { useTheme } from '@ui/theme';
import { CATEGORY_ICONS, spacing } from '@ui/tokens';

import { describeGap } from './describeGap';
import { GapCaption } from './GapCaption';
import { GapTrack, type GapTrackProps } from './GapTrack';

export const GAP_ROW_PITCH = 28;

interface GapChartProps {
  rows: readonly CategoryGaps[];
  lengthM: number;
  focusedCategory?: Category | null;
  onSelectGap: (gap: Gap) => void;
}

/**
 * One row for each category, on the x axis of an ElevationProfile of the same width. The rows have
 * no space between them, so a press anywhere on the chart selects the nearest one.
 */
export function GapChart({ rows, lengthM, focusedCategory, onSelectGap }: GapChartProps) {
  const focusedGap = rows.find((row) => row.category === focusedCategory)?.longestGap;
  return (
    <View>
      {focusedGap && <GapCaption gap={focusedGap} lengthM={lengthM} />}
      {rows.map((row) => (
        <GapChartRow
          key={row.category}
          row={row}
          lengthM={lengthM}
          isFocused={row.category === focusedCategory}
          onSelectGap={onSelectGap}
        />
      ))}
    </View>
  );
}

function GapChartRow({
  onSelectGap,
  ...trackProps
}: GapTrackProps & Pick<GapChartProps, 'onSelectGap'>) {
  const { t } = useTranslation();
  const { categoryColors } = useTheme();
  const formatters = useFormatters();
  const { category, longestGap, unsearchedIntervals } = trackProps.row;

  const content = (
    <>
      <View style={styles.gutter}>
        <Icon name={CATEGORY_ICONS[category]} size={20} color={categoryColors[category]} />
      </View>
      <GapTrack {...trackProps} />
    </>
  );

  if (!longestGap) {
    const label = t('places.gaps.categoriesNotSearched', { names: getCategoryName(category) });
    return (
      <View accessible role="img" aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }

  const { title, range } = describeGap(longestGap, formatters);
  const notes = unsearchedIntervals.length > 0 ? [t('places.gaps.partlyNotSearched')] : [];
  return (
    <Touchable
      aria-label={[title, range, ...notes].join(', ')}
      accessibilityHint={t('places.gaps.selectHint')}
      onPress={() => {
        playHaptic('selection');
        onSelectGap(longestGap);
      }}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', height: GAP_ROW_PITCH },
  gutter: { width: CHART_GUTTER_WIDTH, paddingLeft: spacing.xs },
});
