import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { TopTabs } from 'expo-router/js-top-tabs';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenRouteStore, useSearchStore } from '@state/stores';
import { type TabNavigatorProps, TopTabBar } from '@ui/components';

import { RouteHeader } from './RouteHeader';
import { RouteStatusScreen } from './RouteStatusScreen';

/** Opens the route in the URL, and frames its Map, Stops and Places tabs. */
export function RouteLayout() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const openRoute = useOpenRouteStore((state) => state.openRoute);
  const status = useOpenRouteStore((state) => (state.routeId === id ? state.status : 'loading'));
  const route = useOpenRouteStore((state) => (state.routeId === id ? state.route : null));
  const loadRoute = useCallback(() => void openRoute(id), [id, openRoute]);

  useFocusEffect(loadRoute);

  if (!route) return <RouteStatusScreen routeId={id} status={status} onRetry={loadRoute} />;
  return (
    <View style={styles.screen}>
      <RouteHeader route={route} />
      <TopTabs
        screenOptions={{ lazy: true }}
        tabBar={(props: TabNavigatorProps) => <RouteTabBar {...props} />}
      >
        <TopTabs.Screen
          name="index"
          initialParams={{ id }}
          options={{ title: t('routeMap.tabs.map'), swipeEnabled: false }}
        />
        <TopTabs.Screen
          name="stops"
          initialParams={{ id }}
          options={{ title: t('common.tabs.stops') }}
        />
        <TopTabs.Screen
          name="places"
          initialParams={{ id }}
          options={{ title: t('routeMap.tabs.places') }}
        />
      </TopTabs>
    </View>
  );
}

function RouteTabBar(props: TabNavigatorProps) {
  const stops = useOpenRouteStore((state) => state.stops.length);
  const places = useSearchStore((state) => state.places.length);
  return <TopTabBar {...props} counts={{ stops, places }} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
