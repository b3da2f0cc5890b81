import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { RouteStatusContent } from '@features/route/RouteStatusScreen';
import { RoutesEmptyState } from '@features/routes/RoutesEmptyState';
import { useAccountStore, useOpenRouteStore, useRoutesStore } from '@state/stores';

import { RouteSwitcher } from './RouteSwitcher';
import { StopsScreen } from './StopsScreen';

/** The Stops tab beside Routes and Settings. It shows the last opened route. */
export function RootStopsScreen() {
  const isFocused = useIsFocused();
  const routes = useRoutesStore((state) => state.summaries);
  const openRouteId = useOpenRouteStore((state) => state.routeId);
  const lastOpenedRouteId = useAccountStore((state) => state.appState.lastOpenedRouteId);
  const openStatus = useOpenRouteStore((state) => state.status);
  const openRoute = useOpenRouteStore((state) => state.openRoute);

  const route = routes.find(({ id }) => id === (openRouteId ?? lastOpenedRouteId)) ?? routes[0];
  const routeId = route?.id;

  // Only one route is open at a time, and an unfocused tab must not replace another screen's.
  useEffect(() => {
    if (isFocused && routeId) void openRoute(routeId);
  }, [isFocused, openRoute, routeId]);

  if (!route) return <RoutesEmptyState />;

  const status = route.id === openRouteId ? openStatus : 'loading';
  return (
    <View style={styles.screen}>
      <RouteSwitcher routes={routes} selectedRoute={route} onSelect={openRoute} />
      {status === 'ready' ? (
        <StopsScreen />
      ) : (
        <RouteStatusContent status={status} onRetry={() => openRoute(route.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
