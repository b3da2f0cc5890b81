import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

export function EmptySearchNotice() {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.notice}>
      <IconTile icon="map-search-outline" tone="neutral" />
      <View style={styles.text}>
        <Text variant="title">{t('places.search.empty')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('places.search.emptyHint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1, gap: spacing.xs },
});
