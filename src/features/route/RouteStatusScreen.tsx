import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@features/common/useGoBack';
import type { OpenRouteState } from '@state/openRouteState';
import { useRoutesStore } from '@state/stores';
import { Button, EmptyState, IconIllustration, ScreenHeader, Spinner } from '@ui/components';
import { useTheme } from '@ui/theme';

interface RouteStatusScreenProps {
  routeId: string;
  status: OpenRouteState['status'];
  onRetry(): void;
}

/** Stands in for the tabs while the route is loading, deleted or unreadable. */
export function RouteStatusScreen(props: RouteStatusScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const name = useRoutesStore(
    (state) => state.summaries.find((summary) => summary.id === props.routeId)?.name,
  );
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScreenHeader title={name ?? t('common.appName')} onNavigate={goBack} />
      <RouteStatusContent {...props} />
    </View>
  );
}

export function RouteStatusContent({ status, onRetry }: Omit<RouteStatusScreenProps, 'routeId'>) {
  const { t } = useTranslation();
  const router = useRouter();

  if (status === 'missing') {
    return (
      <EmptyState
        illustration={<IconIllustration icon="map-marker-off-outline" tone="primary" />}
        title={t('routeMap.missing.title')}
        message={t('routeMap.missing.message')}
      >
        <Button
          label={t('common.goToRoutes')}
          onPress={() => router.dismissTo('/')}
          style={styles.action}
        />
      </EmptyState>
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        illustration={<IconIllustration icon="alert-circle-outline" tone="error" />}
        title={t('routeMap.failed.title')}
        message={t('routeMap.failed.message')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} style={styles.action} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  loading: { flex: 1, justifyContent: 'center' },
  action: { alignSelf: 'center' },
});
