import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { useFadeStyle } from '../motion';
import { type ThemeColor, useTheme } from '../theme';
import { durationsMs, FLOATING_SHADOW, radii, sizes, spacing } from '../tokens';
import { SMALL_CONTROL_HIT_SLOP } from './Button';
import { Choice, type ChoiceProps } from './Choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps extends ChoiceProps {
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

  return (
    <Choice
      label={label}
      selected={selected}
      hitSlop={{ top: SMALL_CONTROL_HIT_SLOP, bottom: SMALL_CONTROL_HIT_SLOP }}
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
    </Choice>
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
