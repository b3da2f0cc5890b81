import { StyleSheet, View } from 'react-native';

import type { Units } from '@core/models';
import { formatNumber, FORMATTERS } from '@i18n/formatters';
import { UNIT_SYSTEMS } from '@i18n/units';

import { Text } from '../components/Text';
import { typography } from '../tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { createDistanceScale, getTicks } from './scales';

const MAX_TICK_COUNT = 5;
const TICK_LABEL_WIDTH = 40;
const END_LABEL_WIDTH = 50;

/** The labels below an ElevationProfile, or below another chart of the same width. */
export function DistanceAxis({ lengthM, units }: { lengthM: number; units: Units }) {
  const { width, onLayout } = useLayoutWidth();
  const { distanceUnitM } = UNIT_SYSTEMS[units];
  const getX = createDistanceScale(lengthM, width);
  const labels = getTicks({ min: 0, max: lengthM / distanceUnitM }, MAX_TICK_COUNT)
    .map((tick) => ({ tick, left: getX(tick * distanceUnitM) - TICK_LABEL_WIDTH / 2 }))
    .filter(({ left }) => left + TICK_LABEL_WIDTH <= width - END_LABEL_WIDTH);
  const textProps = {
    variant: 'caption',
    color: 'textSecondary',
    allowFontScaling: false,
  } as const;

  return (
    <View aria-hidden onLayout={onLayout} style={styles.axis}>
      {labels.map(({ tick, left }) => (
        <Text key={tick} {...textProps} align="center" style={[styles.tick, { left }]}>
          {formatNumber(tick, { maximumFractionDigits: 3 })}
        </Text>
      ))}
      <Text {...textProps} align="right">
        {FORMATTERS[units].formatRoundedDistance(lengthM)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.caption.lineHeight },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH },
});
