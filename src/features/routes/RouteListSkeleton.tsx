import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, THUMBNAIL_SIZE } from '@ui/components';
import { radii, spacing } from '@ui/tokens';

const NAME_WIDTHS = ['70%', '55%', '62%'] as const;

export function RouteListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('routes.loading')} style={styles.list}>
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} style={styles.card}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width="88%" height={12} />
            <Skeleton width="36%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  lines: { flex: 1, justifyContent: 'space-evenly' },
});
