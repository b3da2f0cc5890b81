import { StyleSheet } from 'react-native';

import type { ThemeColor } from '../theme';
import { sizes } from '../tokens';
import { type ButtonVariant, getButtonColors } from './Button';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** Draws the icon on a circle in the colours of this Button variant. */
  variant?: ButtonVariant;
  /** The colour of an icon without a `variant`. */
  color?: ThemeColor;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  color = 'textPrimary',
  disabled = false,
  style,
  ...props
}: IconButtonProps) {
  const { background, content } = getButtonColors(variant ?? 'text', disabled);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
      {...props}
    >
      <Circle size={sizes.chip} color={background}>
        <Icon name={icon} color={variant || disabled ? content : color} />
      </Circle>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
