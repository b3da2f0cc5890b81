import { StyleSheet, View } from 'react-native';

import type { Gap } from '@core/gaps/findGaps';
import { useFormatters } from '@features/common/useFormatters';
import { CHART_GUTTER_WIDTH, createDistanceScale, Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { useLayoutWidth } from '@ui/useLayoutWidth';

import { describeGap } from './describeGap';
import { getBarExtent, getCaptionLeft, TICK_PITCH } from './gapTrackLayout';

/** Names the focused gap above the chart's rows, unless its bar is wide enough to do so. */
export function GapCaption({ gap, lengthM }: { gap: Gap; lengthM: number }) {
  const { categoryColors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const { title } = describeGap(gap, useFormatters());
  const barExtent = getBarExtent(gap, createDistanceScale(lengthM, width, 0), TICK_PITCH);
  const left = getCaptionLeft(title, barExtent, width);

  return (
    <View aria-hidden onLayout={onLayout} style={styles.caption}>
      {left !== null && (
        <Text
          variant="captionStrong"
          color={categoryColors[gap.category]}
          allowFontScaling={false}
          style={[styles.text, { marginLeft: left }]}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginLeft: CHART_GUTTER_WIDTH },
  text: { paddingTop: 2 },
});
