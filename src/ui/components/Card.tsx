import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme';
import { radii, spacing } from '../tokens';

/** A bordered `surface` container, without padding, for use on `background`. */
export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return <View style={[styles.card, colorStyle, style]} {...props} />;
}

/** A padded `background` container for details inside a sheet. */
export function InsetCard({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return <View style={[styles.inset, { backgroundColor: colors.background }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.tile },
});
