import { useTranslation } from 'react-i18next';

import { useQuota } from '@features/limits/useQuota';
import { formatDate } from '@i18n/formatters';
import { Text } from '@ui/components';

/** Tells a free user what saving the route uses. */
export function QuotaNote() {
  const { t } = useTranslation();
  const quota = useQuota();
  if (!quota) return null;

  const { remainingCount, resetsAt } = quota;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {remainingCount === 0 && resetsAt
        ? t('import.quota.exhausted', { date: formatDate(resetsAt) })
        : t('import.quota.remaining', { count: remainingCount })}
    </Text>
  );
}
