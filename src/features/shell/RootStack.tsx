import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useOnForeground } from '@features/common/useOnForeground';
import { ImportProvider } from '@features/import/ImportProvider';
import { useAccountStore } from '@state/stores';

import { ScreenErrorBoundary } from './failureScreens';

export function RootStack() {
  const isMotionReduced = useReducedMotion();
  useOnForeground(useAccountStore((state) => state.refreshEntitlement));

  // These screens are not native modals, which iOS would draw above sheets and snackbars.
  const modalOptions = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;

  return (
    <ImportProvider>
      <Stack
        unstable_screenErrorBoundary={ScreenErrorBoundary}
        screenOptions={{
          headerShown: false,
          // On iOS 26 the back swipe otherwise starts anywhere and competes with panning the map.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="import" options={modalOptions} />
        <Stack.Screen name="draw" options={modalOptions} />
        <Stack.Screen name="edit/[id]" options={modalOptions} />
        <Stack.Screen name="paywall" options={modalOptions} />
      </Stack>
    </ImportProvider>
  );
}
