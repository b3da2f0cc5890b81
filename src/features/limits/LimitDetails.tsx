import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, IconTile, InsetCard, SheetHeader, Text } from '@ui/components';
import { useTheme } from '@ui/theme';
import { radii, spacing, type TextVariant } from '@ui/tokens';

interface LimitDetailsProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

/** The layout that the three limits share. `children` show the user's own figures. */
export function LimitDetails({ icon, title, message, children }: LimitDetailsProps) {
  return (
    <View style={styles.details}>
      <SheetHeader title={title} leading={<IconTile icon={icon} tone="warning" />} />
      <Text color="textSecondary">{message}</Text>
      <InsetCard style={styles.card}>{children}</InsetCard>
    </View>
  );
}

interface LimitFigureProps {
  label: string;
  value: string;
  valueVariant?: TextVariant;
  leading?: ReactNode;
  trailing: ReactNode;
}

export function LimitFigure({
  label,
  value,
  valueVariant = 'headline',
  leading,
  trailing,
}: LimitFigureProps) {
  return (
    <View style={styles.figure}>
      {leading}
      <View accessible style={styles.figureText}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant={valueVariant}>{value}</Text>
      </View>
      {trailing}
    </View>
  );
}

/** A bar whose segments have widths in proportion to their `weight`. */
export function LimitBar({
  segments,
}: {
  segments: { weight: number; color: 'primary' | 'warning' }[];
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {segments.map(({ weight, color }, index) => (
        <View
          key={index}
          style={[styles.segment, { flex: weight, backgroundColor: colors[color] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingTop: spacing.xs },
  card: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figureText: { flex: 1 },
  bar: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  segment: { minWidth: 6, height: 6, borderRadius: radii.full },
});
