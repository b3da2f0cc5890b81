import { useTranslation } from 'react-i18next';

import { FREE_ROUTE_COUNT, getQuotaStatus, type QuotaStatus } from '@core/limits/quota';
import { useNow } from '@features/common/useNow';
import { formatDate } from '@i18n/formatters';
import { useAccountStore } from '@state/stores';

interface Quota extends QuotaStatus {
  /** "2 of 3 new routes left, resets 14 Mar" */
  summary: string;
}

/** Returns null for a Pro user, who has no quota. */
export function useQuota(): Quota | null {
  const { t } = useTranslation();
  const isPro = useAccountStore((state) => state.appState.isPro);
  const quotaEvents = useAccountStore((state) => state.quotaEvents);
  const now = useNow();
  if (isPro) return null;

  const status = getQuotaStatus(quotaEvents, now);
  const counts = { remaining: status.remainingCount, total: FREE_ROUTE_COUNT };
  const summary = status.resetsAt
    ? t('limits.quota.summaryWithReset', { ...counts, date: formatDate(status.resetsAt) })
    : t('limits.quota.summary', counts);
  return { ...status, summary };
}
