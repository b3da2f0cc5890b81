import { useGoBack } from '@features/common/useGoBack';
import { useAccountStore } from '@state/stores';

import { ProOffer } from './ProOffer';
import { ProWelcome } from './ProWelcome';
import { usePaywall } from './usePaywall';

export function PaywallScreen() {
  const isPro = useAccountStore((state) => state.appState.isPro);
  const paywall = usePaywall();
  const goBack = useGoBack();
  return isPro ? (
    <ProWelcome period={paywall.purchasedPeriod} onContinue={goBack} />
  ) : (
    <ProOffer paywall={paywall} onClose={goBack} />
  );
}
