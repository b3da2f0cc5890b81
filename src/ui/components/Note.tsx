import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColor } from '../theme';
import { spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoteProps {
  icon?: IconName;
  color?: ThemeColor;
  children: ReactNode;
}

/** A footnote of one or more lines, with an icon beside the first. */
export function Note({
  icon = 'information-outline',
  color = 'textSecondary',
  children,
}: NoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} style={styles.icon} />
      <Text variant="bodySmall" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
