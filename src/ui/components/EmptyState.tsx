import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';
import { useBottomPadding } from './SheetSurface';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  titleVariant?: 'display' | 'headline';
  message: string;
  /** The actions, at full width. Centre a single button with `alignSelf`. */
  children?: ReactNode;
  /** Shown at the bottom of the screen. */
  footer?: ReactNode;
}

/** Fills its parent, and scrolls when it does not fit. */
export function EmptyState({
  illustration,
  title,
  titleVariant = 'headline',
  message,
  children,
  footer,
}: EmptyStateProps) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={styles.topSpacer} />
      <View style={styles.illustration}>{illustration}</View>
      <View style={styles.section}>
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={[styles.section, styles.actions]}>{children}</View>
      <View style={styles.bottomSpacer} />
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  topSpacer: { flexGrow: 1, minHeight: spacing.xs },
  bottomSpacer: { flexGrow: 2, minHeight: spacing.lg },
  illustration: { alignItems: 'center', marginBottom: spacing.lg },
  section: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  message: { alignSelf: 'center', maxWidth: 320 },
  actions: { marginTop: spacing.xl },
});
