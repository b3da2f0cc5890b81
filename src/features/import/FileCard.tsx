import { StyleSheet, View } from 'react-native';

import { formatFileSize } from '@i18n/formatters';
import type { FileSummary } from '@state/importStore';
import { Icon, InsetCard, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

interface FileCardProps {
  file: FileSummary;
  /** Shown before the size. */
  detail?: string;
}

export function FileCard({ file: { name, sizeBytes }, detail }: FileCardProps) {
  const size = sizeBytes === null ? null : formatFileSize(sizeBytes);
  const subtitle = [detail, size].filter(Boolean).join(' · ');
  return (
    <InsetCard style={styles.card}>
      <Icon name="file-outline" color="textSecondary" />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        {subtitle !== '' && (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
