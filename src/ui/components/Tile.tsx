import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ThemeColor, useTheme } from '../theme';
import { radii, sizes } from '../tokens';
import { Choice, type ChoiceProps } from './Choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps extends ChoiceProps {
  /** Gives the compact tile, with a small label. */
  icon?: IconName;
  /** Drawn above the label, in place of `icon`. */
  leading?: ReactNode;
  /** Drawn in the top right corner. */
  trailingIcon?: IconName;
  accentColor?: ThemeColor;
  selectedBackground?: ThemeColor;
}

/** One choice in a row of equally wide tiles. */
export function Tile({
  label,
  selected,
  icon,
  leading,
  trailingIcon,
  accentColor = 'primary',
  selectedBackground = 'primaryContainer',
  style,
  ...props
}: TileProps) {
  const { resolveColor } = useTheme();
  const contentColor = selected ? accentColor : 'textSecondary';
  const colorStyle = {
    backgroundColor: resolveColor(selected ? selectedBackground : 'background'),
    borderColor: resolveColor(selected ? accentColor : 'background'),
  };

  return (
    <Choice label={label} selected={selected} style={[styles.tile, colorStyle, style]} {...props}>
      {icon ? <Icon name={icon} size={22} color={contentColor} /> : leading}
      <Text
        variant={icon ? 'captionStrong' : 'label'}
        color={icon ? contentColor : 'textPrimary'}
        align="center"
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={14} color={contentColor} style={styles.trailingIcon} />
      )}
    </Choice>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: sizes.field,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  trailingIcon: { position: 'absolute', top: 5, right: 5 },
});
