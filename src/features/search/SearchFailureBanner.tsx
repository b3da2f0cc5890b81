import { useTranslation } from 'react-i18next';

import { ApiError } from '@core/models';
import { useErrorMessage } from '@features/common/useErrorMessage';
import { useNetworkStore, useSearchStore } from '@state/stores';
import { Banner, type BannerProps } from '@ui/components';

import { useStartSearch } from './useStartSearch';

/** Renders nothing unless the last search failed. While offline, OfflineBanner replaces it. */
export function SearchFailureBanner({ style }: Pick<BannerProps, 'style'>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const outcome = useSearchStore((state) => state.outcome);
  const startSearch = useStartSearch();
  if (outcome?.kind !== 'failed' || !isOnline) return null;

  const wasOffline = outcome.error instanceof ApiError && outcome.error.failure.kind === 'offline';
  return (
    <Banner
      tone="error"
      message={wasOffline ? t('places.search.failed') : getErrorMessage(outcome.error)}
      action={{ label: t('common.tryAgain'), onPress: startSearch }}
      style={style}
    />
  );
}
