import { useState } from 'react';

import { useAccountStore } from '@state/stores';
import { playHaptic } from '@ui/haptics';

type RestoreOutcome = 'restored' | 'nothingToRestore' | 'restoreFailed';

export function useRestorePurchases() {
  const requestRestore = useAccountStore((state) => state.restorePurchases);
  const [isRestoring, setIsRestoring] = useState(false);

  /** Never rejects. Each outcome has a text under `paywall.notices`. */
  async function restorePurchases(): Promise<RestoreOutcome> {
    setIsRestoring(true);
    try {
      const { isPro } = await requestRestore();
      if (!isPro) return 'nothingToRestore';
      playHaptic('success');
      return 'restored';
    } catch {
      playHaptic('error');
      return 'restoreFailed';
    } finally {
      setIsRestoring(false);
    }
  }

  return { isRestoring, restorePurchases };
}
