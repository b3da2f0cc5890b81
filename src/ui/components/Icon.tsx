import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { StyleProp, TextStyle } from 'react-native';

import { type ThemeColor, useTheme } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control or the text beside it carries the label. */
export function Icon({ name, size = 24, color = 'textPrimary', style }: IconProps) {
  const { resolveColor } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={resolveColor(color)}
      style={style}
    />
  );
}
