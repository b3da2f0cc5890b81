import { type ErrorBoundaryProps, usePathname, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DatabaseVersionError } from '@data/database/database';
import { Button, EmptyState, IconIllustration, type IconName } from '@ui/components';

import { AppFrame } from './AppFrame';

interface FailureScreenProps {
  icon: IconName;
  tone?: 'error' | 'primary';
  title: string;
  message: string;
  children: ReactNode;
}

function FailureScreen({ icon, tone = 'error', ...props }: FailureScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <EmptyState illustration={<IconIllustration icon={icon} tone={tone} />} {...props} />
    </View>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <FailureScreen
      icon="sign-direction"
      tone="primary"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    >
      <Button label={t('common.goToRoutes')} onPress={() => router.dismissTo('/')} />
    </FailureScreen>
  );
}

export function StartupFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const messageKey = error instanceof DatabaseVersionError ? 'newerVersionMessage' : 'message';
  return (
    <FailureScreen
      icon="database-alert-outline"
      title={t('common.startupFailure.title')}
      message={t(`common.startupFailure.${messageKey}`)}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </FailureScreen>
  );
}

/** Replaces one screen after a rendering error. The stores and the other screens remain. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const pathname = usePathname();
  return (
    <RenderFailureScreen onRetry={retry}>
      {pathname !== '/' && (
        <Button
          label={t('common.goToRoutes')}
          variant="text"
          onPress={() => router.dismissTo('/')}
        />
      )}
    </RenderFailureScreen>
  );
}

/** Replaces the root layout after a rendering error outside every screen, such as in a sheet. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <RenderFailureScreen onRetry={retry} />
    </AppFrame>
  );
}

function RenderFailureScreen({ onRetry, children }: { onRetry: () => void; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon="alert-circle-outline"
      title={t('common.renderFailure.title')}
      message={t('common.renderFailure.message')}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {children}
    </FailureScreen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
