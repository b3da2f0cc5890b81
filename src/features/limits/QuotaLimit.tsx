import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuotaViolation } from '@core/limits/checks';
import { FREE_ROUTE_COUNT, QUOTA_WINDOW_DAYS } from '@core/limits/quota';
import { useNow } from '@features/common/useNow';
import { formatDate } from '@i18n/formatters';
import { Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { LimitBar, LimitDetails, LimitFigure } from './LimitDetails';

export function QuotaLimit({ usedAt, resetsAt }: QuotaViolation) {
  const { t } = useTranslation();
  const dayCount = dayjs(resetsAt).diff(dayjs(useNow()).startOf('day'), 'day');
  return (
    <LimitDetails
      icon="calendar-clock-outline"
      title={t('limits.quota.title')}
      message={t('limits.quota.message', { total: FREE_ROUTE_COUNT, days: QUOTA_WINDOW_DAYS })}
    >
      <LimitFigure
        label={t('limits.quota.nextRoute')}
        value={formatDate(resetsAt)}
        trailing={
          <Text variant="bodySmall" color="textSecondary">
            {t('limits.quota.daysUntilReset', { count: dayCount })}
          </Text>
        }
      />
      <LimitBar segments={usedAt.map(() => ({ weight: 1, color: 'warning' }))} />
      <View style={styles.labels}>
        {usedAt.map((date, index) => (
          <Text key={index} variant="caption" color="textSecondary" style={styles.label}>
            {t('limits.quota.used', { date: formatDate(date) })}
          </Text>
        ))}
      </View>
    </LimitDetails>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
});
