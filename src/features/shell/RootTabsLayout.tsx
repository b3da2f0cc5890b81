import { TopTabs } from 'expo-router/js-top-tabs';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { type TabNavigatorProps, TopTabBar } from '@ui/components';

import { AppHeader } from './AppHeader';

function renderTabBar(props: TabNavigatorProps) {
  return (
    <AppHeader>
      <TopTabBar {...props} backgroundColor="transparent" />
    </AppHeader>
  );
}

export function RootTabsLayout() {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <TopTabs
      tabBar={renderTabBar}
      screenOptions={{ lazy: true, animationEnabled: !isMotionReduced }}
    >
      <TopTabs.Screen name="index" options={{ title: t('common.tabs.routes') }} />
      <TopTabs.Screen name="stops" options={{ title: t('common.tabs.stops') }} />
      <TopTabs.Screen name="settings" options={{ title: t('common.tabs.settings') }} />
    </TopTabs>
  );
}
