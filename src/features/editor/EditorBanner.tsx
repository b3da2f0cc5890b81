import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ApiError } from '@core/models';
import { OfflineBanner } from '@features/common/OfflineBanner';
import { useNetworkStore } from '@state/stores';
import { Banner } from '@ui/components';
import { FLOATING_SHADOW } from '@ui/tokens';

import type { Editor } from './useEditor';
import { useFailureMessage } from './useFailureMessage';

/** Says that the device is offline, or why the last change was reverted. */
export function EditorBanner({ editor: { draft, failure, dispatch } }: { editor: Editor }) {
  const { t } = useTranslation();
  const failureMessage = useFailureMessage(failure);
  const isOnline = useNetworkStore((state) => state.isOnline);
  if (!isOnline || !failureMessage) return <OfflineBanner tone="map" />;

  const apiFailure = failure?.error instanceof ApiError ? failure.error.failure : null;
  // The start is first routed with the second point, so its failure outlasts the reverted change.
  const isStartOffPath =
    draft.legs.length === 0 &&
    apiFailure?.kind === 'response' &&
    apiFailure.code === 'noPathNearby' &&
    apiFailure.pointIndex === 0;

  return (
    <Banner
      tone="error"
      icon={null}
      message={isStartOffPath ? t('editor.failure.startOffPath') : failureMessage}
      detail={t(isStartOffPath ? 'editor.failure.startOffPathDetail' : 'editor.failure.reverted')}
      action={{
        label: t('editor.failure.dismiss'),
        onPress: () => dispatch({ type: 'dismissFailure' }),
      }}
      style={styles.floating}
    />
  );
}

const styles = StyleSheet.create({
  floating: { boxShadow: FLOATING_SHADOW },
});
