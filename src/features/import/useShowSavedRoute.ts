import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { playHaptic } from '@ui/haptics';

/**
 * Replaces every screen above the root with the route `routeId`, once it is set. It runs after the
 * render, so that the Import screen no longer counts as having unsaved changes.
 */
export function useShowSavedRoute(routeId: string | null): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (routeId === null) return;
    playHaptic('success');
    const routeScreen = { name: 'routes/[id]', key: routeId, params: { id: routeId } };
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), routeScreen],
      }),
    );
    // After "Open with", an editor below this screen can hold the reset back. Its question about
    // unsaved changes shows once it is on top.
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation, routeId]);
}
