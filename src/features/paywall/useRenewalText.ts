import { useTranslation } from 'react-i18next';

import { useNow } from '@features/common/useNow';
import { formatDateWithYear } from '@i18n/formatters';
import type { BillingPeriod } from '@lib/billing';
import { useAccountStore } from '@state/stores';

/** Describes an active subscription. `period` is known only directly after a purchase. */
export function useRenewalText(period: BillingPeriod | null = null): string {
  const { t } = useTranslation();
  const expiresAt = useAccountStore((state) => state.expiresAt);
  const now = useNow();
  // Google Play reports no date, and in a billing grace period the date is in the past.
  if (expiresAt === null || new Date(expiresAt) < now) return t('paywall.renewal.unknown');
  return t(`paywall.renewal.${period ?? 'anyPlan'}`, { date: formatDateWithYear(expiresAt) });
}
