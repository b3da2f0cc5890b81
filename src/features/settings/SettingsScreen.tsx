import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@state/services';
import { Text } from '@ui/components';

import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { PlanningSection } from './PlanningSection';
import { RowDivider, SettingsList, SettingsRow, SettingsSection } from './SettingsList';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { config } = useServices();
  const router = useRouter();
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);

  return (
    <SettingsList>
      <SubscriptionCard />
      <PlanningSection />
      <SettingsSection title={t('settings.about')}>
        <SettingsRow
          icon="shield-check-outline"
          title={t('settings.privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <RowDivider />
        <SettingsRow
          icon="map-outline"
          title={t('settings.credits.title')}
          onPress={() => router.navigate('/credits')}
        />
        <RowDivider />
        <SettingsRow
          icon="trash-can-outline"
          title={t('settings.deleteAll.action')}
          titleColor="error"
          trailing={null}
          onPress={() => setIsDeleteVisible(true)}
        />
      </SettingsSection>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.footer', { version: config.version })}
      </Text>
      <DeleteAllDataDialog visible={isDeleteVisible} onClose={() => setIsDeleteVisible(false)} />
    </SettingsList>
  );
}
