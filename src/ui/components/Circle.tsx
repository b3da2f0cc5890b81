import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ThemeColor, useTheme } from '../theme';
import { radii } from '../tokens';

export interface CircleProps {
  /** The diameter, border included. */
  size: number;
  color: ThemeColor;
  /** Adds a `surface` border, which separates the circle from what lies under it. */
  bordered?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Circle({ size, color, bordered = false, style, children }: CircleProps) {
  const { colors, resolveColor } = useTheme();
  return (
    <View
      // A flattened transparent view can lose its radius on Android when it gains a colour.
      collapsable={false}
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: resolveColor(color) },
        bordered && { borderWidth: 2, borderColor: colors.surface },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
