import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '@core/models';
import { OfflineBanner } from '@features/common/OfflineBanner';
import { useErrorMessage } from '@features/common/useErrorMessage';
import { useNetworkStore } from '@state/stores';
import { Banner } from '@ui/components';
import { FLOATING_SHADOW } from '@ui/tokens';

import type { Editor } from './useEditor';

/** Says that the device is offline, or why the last change was reverted. */
export function EditorBanner({ editor: { draft, failure } }: { editor: Editor }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useNetworkStore((state) => state.isOnline);

  const apiFailure = failure?.error instanceof ApiError ? failure.error.failure : null;
  if (!isOnline || !failure || apiFailure?.kind === 'offline') return <OfflineBanner tone="map" />;

  // The start is first routed with the second point, so its failure outlasts the reverted change.
  const isStartOffPath =
    draft.legs.length === 0 &&
    apiFailure?.kind === 'response' &&
    apiFailure.code === 'noPathNearby' &&
    apiFailure.pointIndex === 0;

  return (
    <Banner
      tone="error"
      message={isStartOffPath ? t('editor.failure.startOffPath') : getErrorMessage(failure.error)}
      detail={t(isStartOffPath ? 'editor.failure.startOffPathDetail' : 'editor.failure.reverted')}
      style={styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: FLOATING_SHADOW },
});
