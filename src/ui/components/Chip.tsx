import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { playHaptic } from '../haptics';
import { useFadeStyle } from '../motion';
import { type ThemeColor, useTheme } from '../theme';
import { durationsMs, FLOATING_SHADOW, radii, sizes, spacing } from '../tokens';
import { SMALL_CONTROL_HIT_SLOP } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  /** Leave undefined for a button. A chip with a `selected` value has the radio role by default. */
  selected?: boolean;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** `menu-down` marks a chip that opens a sheet. A selected chip shows a check instead. */
  trailingIcon?: IconName;
  accentColor?: ThemeColor;
  /** Adds a shadow, for use over the map. */
  floating?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  leading,
  trailingIcon,
  accentColor = 'primary',
  floating = false,
  style,
  ...props
}: ChipProps) {
  const { colors, resolveColor } = useTheme();
  const borderFadeStyle = useFadeStyle(selected === true, durationsMs.chip);

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      hitSlop={{ top: SMALL_CONTROL_HIT_SLOP, bottom: SMALL_CONTROL_HIT_SLOP }}
      onPress={handlePress}
      style={[
        styles.chip,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        floating && styles.floating,
        style,
      ]}
      {...props}
    >
      <Animated.View
        style={[styles.selectedBorder, { borderColor: resolveColor(accentColor) }, borderFadeStyle]}
      />
      {leading ?? (icon && <Icon name={icon} size={18} color={accentColor} />)}
      <Text variant="label">{label}</Text>
      {selected && <Icon name="check-bold" size={15} color={accentColor} />}
      {!selected && trailingIcon && <Icon name={trailingIcon} size={16} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  selectedBorder: { position: 'absolute', inset: -1, borderWidth: 1.5, borderRadius: radii.full },
});
