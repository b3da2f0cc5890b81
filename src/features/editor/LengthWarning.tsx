import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { checkLength, PRO_LENGTH_LIMIT_M } from '@core/limits/checks';
import { useFormatters } from '@features/common/useFormatters';
import { useAccountStore } from '@state/stores';
import { Banner } from '@ui/components';

/** Says in advance that a line cannot be saved. Renders nothing within the user's length limit. */
export function LengthWarning({ lengthM }: { lengthM: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatRoundedDistance } = useFormatters();
  const isPro = useAccountStore((state) => state.appState.isPro);
  const violation = checkLength(lengthM, isPro);
  if (!violation) return null;

  if (lengthM > PRO_LENGTH_LIMIT_M) {
    const limit = formatRoundedDistance(PRO_LENGTH_LIMIT_M);
    return <Banner message={t('editor.lengthWarning.pro', { limit })} />;
  }
  return (
    <Banner
      icon={null}
      message={t('editor.lengthWarning.free', { limit: formatRoundedDistance(violation.limitM) })}
      action={{
        label: t('editor.lengthWarning.seePro'),
        onPress: () => router.navigate('/paywall'),
      }}
    />
  );
}
