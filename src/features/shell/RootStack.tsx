import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useOnForeground } from '@features/common/useOnForeground';
import { ImportProvider } from '@features/import/ImportProvider';
import { useAccountStore } from '@state/stores';

export function RootStack() {
  const isMotionReduced = useReducedMotion();
  useOnForeground(useAccountStore((state) => state.refreshEntitlement));

  // These screens are not native modals, which iOS would draw above sheets and snackbars.
  const modalOptions = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;

  return (
    <ImportProvider>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="paywall" options={modalOptions} />
      </Stack>
    </ImportProvider>
  );
}
