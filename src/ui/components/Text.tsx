import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ThemeColor, useTheme } from '../theme';
import { type TextVariant, typography } from '../tokens';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: TextProps) {
  const { resolveColor } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: resolveColor(color), textAlign: align }, style]}
      {...props}
    />
  );
}
