import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useStores } from '@state/stores';
import { playHaptic } from '@ui/haptics';

/** Returns a function that searches, and reports the result by haptics and the screen reader. */
export function useStartSearch(): () => Promise<void> {
  const { t } = useTranslation();
  const { network, search } = useStores();

  return async function startSearch() {
    if (!network.getState().isOnline) {
      playHaptic('warning');
      AccessibilityInfo.announceForAccessibility(t('common.errors.offline'));
      return;
    }
    await search.getState().startSearch();
    const { outcome } = search.getState();
    if (outcome?.kind === 'failed') {
      playHaptic('error');
    } else if (outcome) {
      AccessibilityInfo.announceForAccessibility(
        outcome.kind === 'found'
          ? t('places.count', { count: outcome.placeCount })
          : t('places.search.empty'),
      );
    }
  };
}
