import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Projection } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { SegmentedControl, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

// Wide enough for "km 1,500".
const MIN_SEGMENT_WIDTH = 88;

interface PassSelectorProps {
  projections: readonly Projection[];
  selectedIndex: number;
  onChange: (projectionIndex: number) => void;
}

/** Chooses among the times that the route passes a place. Renders nothing for a single pass. */
export function PassSelector({ projections, selectedIndex, onChange }: PassSelectorProps) {
  const { t } = useTranslation();
  const { formatDistanceMark } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);
  const passCount = projections.length;
  if (passCount < 2) return null;

  function revealSelectedPass() {
    const x = Math.max(selectedIndex - 1, 0) * MIN_SEGMENT_WIDTH;
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  const label = passCount === 2 ? t('place.passedTwice') : t('place.passCount', { passCount });
  return (
    <View style={styles.container}>
      <Text variant="label">{label}</Text>
      <ScrollView
        ref={scrollRef}
        horizontal
        onContentSizeChange={revealSelectedPass}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.fill}
      >
        <SegmentedControl
          label={label}
          options={projections.map(({ distAlongM }, value) => ({
            value,
            label: formatDistanceMark(distAlongM),
          }))}
          value={selectedIndex}
          onChange={onChange}
          style={[styles.fill, { minWidth: passCount * MIN_SEGMENT_WIDTH }]}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  fill: { flexGrow: 1 },
});
