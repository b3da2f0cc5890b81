import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { blendColors } from '../color';
import { useTheme } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { Badge } from './Badge';
import { Choice } from './Choice';
import { Icon } from './Icon';
import { Text } from './Text';

export function RadioIndicator({ selected }: { selected: boolean }) {
  return selected ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" color="outline" />
  );
}

interface OptionCardProps {
  title: string;
  subtitle?: string;
  badge?: string;
  trailing?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
}

/** A radio, named by its `title`, that is drawn as a card. */
export function OptionCard({
  title,
  subtitle,
  badge,
  trailing,
  selected,
  ...props
}: OptionCardProps) {
  const { colors } = useTheme();
  const frameStyle = selected
    ? {
        borderWidth: 2,
        borderColor: colors.primary,
        backgroundColor: blendColors(colors.primary, colors.surface, 0.09),
      }
    : { borderWidth: 1, borderColor: colors.outlineVariant };

  return (
    <Choice
      label={title}
      selected={selected}
      accessibilityHint={subtitle}
      style={styles.card}
      {...props}
    >
      <View style={[styles.frame, frameStyle]} />
      <RadioIndicator selected={selected} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{title}</Text>
          {badge ? <Badge label={badge} /> : null}
        </View>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Choice>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
  frame: { position: 'absolute', inset: 0, borderRadius: radii.card },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
