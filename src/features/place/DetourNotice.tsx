import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@features/common/OfflineBanner';
import { LengthWarning } from '@features/editor/LengthWarning';
import { useFailureMessage } from '@features/editor/useFailureMessage';
import { useNetworkStore } from '@state/stores';
import { Banner } from '@ui/components';

import type { DetourState } from './useDetourPlan';

/** Says why "Add with detour" gave no preview. */
export function DetourNotice({ detour }: { detour: DetourState }) {
  const { t } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const failureMessage = useFailureMessage(detour.status === 'failed' ? detour : null);

  switch (detour.status) {
    case 'tooLong':
      return <LengthWarning lengthM={detour.lengthM} />;
    case 'onRoute':
      return (
        <Banner
          tone="primary"
          icon="check-circle-outline"
          message={t('place.detour.onRoute')}
          detail={t('place.detour.onRouteDetail')}
        />
      );
    case 'noPath':
      return (
        <Banner
          tone="error"
          message={t('place.detour.noPath')}
          detail={t('place.detour.noPathDetail')}
        />
      );
    default:
      if (failureMessage && !isOnline) return <OfflineBanner />;
      return failureMessage && <Banner tone="error" message={failureMessage} />;
  }
}
