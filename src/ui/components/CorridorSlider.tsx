import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CORRIDOR_WIDTHS_M, type Units } from '@core/models';
import { FORMATTERS } from '@i18n/formatters';

import { playHaptic } from '../haptics';
import { useTheme } from '../theme';
import { radii } from '../tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { Circle } from './Circle';
import { Text } from './Text';

const STEP_WIDTH = 32;
const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const DRAG_THRESHOLD = 4;
const LAST_INDEX = CORRIDOR_WIDTHS_M.length - 1;

interface CorridorSliderProps {
  /** The accessibility label. */
  label: string;
  /** One of CORRIDOR_WIDTHS_M. */
  corridorM: number;
  units: Units;
  onChange: (corridorM: number) => void;
}

export function CorridorSlider({ label, corridorM, units, onChange }: CorridorSliderProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const { formatRoundedDistance, getRoundedDistanceParts } = FORMATTERS[units];
  const selectedIndex = CORRIDOR_WIDTHS_M.findIndex((widthM) => widthM === corridorM);

  function selectIndex(index: number) {
    // A fast drag can pass an end of the track between two events.
    const widthM = CORRIDOR_WIDTHS_M[Math.min(Math.max(index, 0), LAST_INDEX)];
    if (widthM === undefined || widthM === corridorM) return;
    playHaptic('selection');
    onChange(widthM);
  }

  function selectPosition({ x }: { x: number }) {
    selectIndex(Math.round(((x - STEP_WIDTH / 2) / (width - STEP_WIDTH)) * LAST_INDEX));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPosition),
    Gesture.Tap().runOnJS(true).onEnd(selectPosition),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={formatRoundedDistance(corridorM)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
          <View style={{ flex: selectedIndex / LAST_INDEX, backgroundColor: colors.primary }} />
        </View>
        {CORRIDOR_WIDTHS_M.map((widthM, index) => {
          const isSelected = index === selectedIndex;
          return (
            <View key={widthM} style={styles.step}>
              <Circle
                size={THUMB_SIZE}
                color={isSelected ? 'primary' : 'transparent'}
                bordered={isSelected}
              >
                {!isSelected && (
                  <Circle size={4} color={index < selectedIndex ? 'onPrimary' : 'outline'} />
                )}
              </Circle>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {getRoundedDistanceParts(widthM).value}
              </Text>
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', justifyContent: 'space-between' },
  track: {
    position: 'absolute',
    top: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    left: (STEP_WIDTH - TRACK_HEIGHT) / 2,
    right: (STEP_WIDTH - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  step: { width: STEP_WIDTH, alignItems: 'center', gap: 4 },
});
