import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColor } from '../theme';
import { spacing, type TextVariant, typography } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  children: ReactNode;
  variant?: TextVariant;
  color?: ThemeColor;
  iconColor?: ThemeColor;
  'aria-label'?: string;
}

/** A line of text after a small icon, such as an ascent after `arrow-top-right`. */
export function IconLabel({
  icon,
  variant = 'bodySmall',
  color = 'textSecondary',
  iconColor = color,
  ...textProps
}: IconLabelProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={typography[variant].fontSize + 1} color={iconColor} />
      <Text variant={variant} color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
