import { useCallback } from 'react';

import { useAsyncValue } from '@features/common/useAsyncValue';
import { useServices } from '@state/services';
import { createStores, StoresContext } from '@state/stores';
import { OverlayProvider, SnackbarAnchorProvider } from '@ui/components';

import { AppFrame } from './AppFrame';
import { StartupFailureScreen } from './failureScreens';
import { RootStack } from './RootStack';
import { SnackbarHost } from './SnackbarHost';
import { StartupScreen } from './StartupScreen';

export function RootLayout() {
  const services = useServices();
  const stores = useAsyncValue(useCallback(() => createStores(services), [services]));

  return (
    <AppFrame>
      {stores.status === 'loading' && <StartupScreen />}
      {stores.status === 'failed' && (
        <StartupFailureScreen error={stores.error} onRetry={stores.retry} />
      )}
      {stores.status === 'ready' && (
        <StoresContext value={stores.value}>
          <SnackbarAnchorProvider>
            <OverlayProvider>
              <RootStack />
            </OverlayProvider>
            <SnackbarHost />
          </SnackbarAnchorProvider>
        </StoresContext>
      )}
    </AppFrame>
  );
}
