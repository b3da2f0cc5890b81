import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoutesEmptyState } from '@features/routes/RoutesEmptyState';
import { useAccountStore, useOpenRouteStore, useRoutesStore } from '@state/stores';
import { Button, EmptyState, IconTile, Skeleton } from '@ui/components';
import { radii, spacing } from '@ui/tokens';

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
      {status === 'ready' && <StopsScreen />}
      {status === 'loading' && <TimelineSkeleton />}
      {status === 'failed' && <LoadFailure onRetry={() => openRoute(route.id)} />}
    </View>
  );
}

function TimelineSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width="70%" height={36} radius={radii.full} />
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={88} radius={radii.card} />
      ))}
    </View>
  );
}

function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconTile icon="alert-circle-outline" tone="error" />}
      title={t('stops.switcher.loadFailedTitle')}
      message={t('common.errors.unexpected')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} style={styles.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  skeleton: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  retry: { alignSelf: 'center' },
});
