import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CategoryGaps, Gap } from '@core/gaps/findGaps';
import { useFormatters } from '@features/common/useFormatters';
import { blendColors } from '@ui/color';
import { createDistanceScale, Text } from '@ui/components';
import { type ThemeColor, useTheme } from '@ui/theme';
import { useLayoutWidth } from '@ui/useLayoutWidth';

import { describeGap } from './describeGap';
import {
  chooseLabel,
  type Extent,
  getBarExtent,
  snapTicks,
  TICK_PITCH,
  TICK_WIDTH,
} from './gapTrackLayout';

const TRACK_HEIGHT = 22;
const TRACK_RADIUS = 6;
const TICK_HEIGHT = 12;
const GAP_TINT_OPACITY = 0.2;

export interface GapTrackProps {
  row: CategoryGaps;
  lengthM: number;
  isFocused: boolean;
}

/** Draws a category's places as ticks, its longest gap and its unsearched intervals. */
export const GapTrack = memo(function GapTrack({ row, lengthM, isFocused }: GapTrackProps) {
  const { t } = useTranslation();
  const { colors, categoryColors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const getX = createDistanceScale(lengthM, width, 0);

  // The round caps add TICK_WIDTH to the length of each line.
  const lineLength = TICK_HEIGHT - TICK_WIDTH;
  const tickPath = snapTicks(row.placeDistancesM.map(getX), width)
    .map((x) => `M${x} ${(TRACK_HEIGHT - lineLength) / 2}v${lineLength}`)
    .join('');

  return (
    <View onLayout={onLayout} style={[styles.track, { backgroundColor: colors.background }]}>
      <Svg width={width} height={TRACK_HEIGHT}>
        <Path
          d={tickPath}
          stroke={categoryColors[row.category]}
          strokeWidth={TICK_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      {row.unsearchedIntervals.map((interval) => (
        <IntervalBar
          key={interval.startM}
          extent={getBarExtent(interval, getX, 0)}
          labels={[t('places.gaps.notSearched'), '?']}
          labelColor="textSecondary"
          style={{
            ...styles.unsearched,
            backgroundColor: colors.surface,
            borderColor: colors.outline,
          }}
        />
      ))}
      {row.longestGap && (
        <GapBar
          gap={row.longestGap}
          extent={getBarExtent(row.longestGap, getX, TICK_PITCH)}
          isFocused={isFocused}
        />
      )}
    </View>
  );
});

function GapBar({ gap, extent, isFocused }: { gap: Gap; extent: Extent; isFocused: boolean }) {
  const { colors, categoryColors } = useTheme();
  const { title, shortTitle, distance } = describeGap(gap, useFormatters());
  const color = categoryColors[gap.category];
  const tint = blendColors(color, colors.surface, GAP_TINT_OPACITY);
  return (
    <IntervalBar
      extent={extent}
      labels={isFocused ? [title, shortTitle, distance] : [shortTitle, distance]}
      labelColor={isFocused ? 'onCategory' : 'textPrimary'}
      style={{ backgroundColor: isFocused ? color : tint }}
    />
  );
}

interface IntervalBarProps {
  extent: Extent;
  /** Longest first. The bar shows the first that fits. */
  labels: string[];
  labelColor: ThemeColor;
  style: ViewStyle;
}

function IntervalBar({ extent, labels, labelColor, style }: IntervalBarProps) {
  return (
    <View style={[styles.bar, extent, style]}>
      <Text variant="captionStrong" color={labelColor} numberOfLines={1} allowFontScaling={false}>
        {chooseLabel(labels, extent.width)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: TRACK_HEIGHT, borderRadius: TRACK_RADIUS },
  bar: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TRACK_RADIUS,
  },
  unsearched: { borderWidth: 1, borderStyle: 'dashed' },
});
