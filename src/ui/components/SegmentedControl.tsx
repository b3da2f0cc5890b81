import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../tokens';
import { Choice } from './Choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** For use over the map: a shadow, and segments as wide as their labels. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A group of radios that fills its parent's width. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  floating = false,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const backgroundColor = floating ? colors.surface : colors.surfaceVariant;

  return (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={[styles.track, { backgroundColor }, floating && styles.floatingTrack, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Choice
            key={option.value}
            label={option.label}
            selected={isSelected}
            disabled={disabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={isSelected ? undefined : () => onChange(option.value)}
            style={[
              styles.segment,
              floating && styles.floatingSegment,
              { backgroundColor: isSelected ? colors.primary : backgroundColor },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {option.label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.full },
  floatingTrack: { alignSelf: 'center', boxShadow: FLOATING_SHADOW },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  floatingSegment: { flexGrow: 0, paddingHorizontal: 20 },
});
