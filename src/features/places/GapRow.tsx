import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Gap } from '@core/gaps/findGaps';
import { useFormatters } from '@features/common/useFormatters';
import { describeGap } from '@features/gaps/describeGap';
import { Icon, Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { sizes, spacing } from '@ui/tokens';

import { DISTANCE_COLUMN_WIDTH } from './PlaceRow';

const ROW_HEIGHT = 40;

export function GapRow({ gap }: { gap: Gap }) {
  const { t } = useTranslation();
  const { categoryColors, getCategoryTint } = useTheme();
  const formatters = useFormatters();
  const { icon, title, range } = describeGap(gap, formatters);
  const color = categoryColors[gap.category];

  return (
    <View
      accessible
      aria-label={`${title}, ${range}`}
      style={[styles.row, { backgroundColor: getCategoryTint(gap.category) }]}
    >
      <Svg width={DISTANCE_COLUMN_WIDTH} height={ROW_HEIGHT}>
        <Path
          d="M12 8v25"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 5.9"
        />
      </Svg>
      <Icon name={icon} size={22} color={color} style={styles.icon} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {t('places.gaps.end', { end: formatters.formatDistanceMark(gap.endM) })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  icon: { width: sizes.chip, textAlign: 'center' },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
});
