import { useTranslation } from 'react-i18next';

import { useNetworkStore } from '@state/stores';
import { Banner, type BannerProps } from '@ui/components';

/** Renders nothing while the device is online. */
export function OfflineBanner(props: Pick<BannerProps, 'tone' | 'style'>) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  if (isOnline) return null;
  return <Banner icon="wifi-off" message={t('common.errors.offline')} {...props} />;
}
