import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { spacing } from '../tokens';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

/** Figures side by side. Each has an accessibility label such as "Distance: 40.0 km". */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit }, index) => {
        const unitSuffix = unit ? ` ${unit}` : '';
        return (
          <Fragment key={label}>
            {index > 0 && (
              <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />
            )}
            <View accessible aria-label={`${label}: ${value}${unitSuffix}`} style={styles.stat}>
              <Text variant="headline">
                {value}
                <Text variant="label" color="textSecondary">
                  {unitSuffix}
                </Text>
              </Text>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stat: { flexGrow: 1, flexShrink: 1 },
  divider: { width: 1, marginLeft: spacing.xs, marginRight: spacing.md },
});
