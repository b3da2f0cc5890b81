import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  filled: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { background: 'surfaceVariant', content: 'textPrimary' },
  outlined: { background: 'transparent', content: 'textPrimary' },
  text: { background: 'transparent', content: 'primary' },
  destructive: { background: 'error', content: 'onError' },
  destructiveTonal: { background: 'errorContainer', content: 'error' },
  map: { background: 'mapControl', content: 'onMapControl' },
  onPro: { background: 'onPro', content: 'proBackground' },
} as const;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

/** Extends a control of `sizes.chip` to `sizes.touchTarget`. */
export const SMALL_CONTROL_HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

export function getButtonColors(variant: ButtonVariant, isDisabled: boolean) {
  const { background, content } = VARIANT_COLORS[variant];
  if (!isDisabled) return { background, content };
  const keepsBackground = background === 'transparent' || variant === 'map';
  return { background: keepsBackground ? background : 'surfaceVariant', content: 'outline' };
}

const IsInRowContext = createContext(false);

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
  /** Adds a shadow. */
  floating?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  disabled = false,
  loading = false,
  floating = variant === 'map',
  style,
  ...props
}: ButtonProps) {
  const { colors, resolveColor } = useTheme();
  const isInRow = use(IsInRowContext);
  const isSmall = size === 'small';
  const { background, content } = getButtonColors(variant, disabled && !loading);
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={isSmall ? SMALL_CONTROL_HIT_SLOP : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: resolveColor(background) },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        floating && styles.floating,
        isInRow && styles.inRow,
        style,
      ]}
      {...props}
    >
      {loading && <Spinner color={content} />}
      {!loading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
      <Text
        variant={isSmall ? 'label' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      <IsInRowContext value>{children}</IsInRowContext>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  regular: { minHeight: sizes.button, gap: spacing.sm, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.chip, gap: 6, paddingHorizontal: spacing.md },
  floating: { boxShadow: FLOATING_SHADOW },
  inRow: { flexGrow: 1, minWidth: '44%', maxWidth: '100%', paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
