import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ThemeColor } from '../theme';
import { sizes, spacing } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-busy' | 'style'
> {
  title: string;
  subtitle?: string;
  titleColor?: ThemeColor;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless `trailing` is set. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row without horizontal padding. Add that through `style`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const row = (
    <View style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return row;
  return (
    <TouchableRipple
      role="button"
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      {row}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
