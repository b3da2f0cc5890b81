import { useTranslation } from 'react-i18next';

import { useServices } from '@state/services';

import { LinkRow, ParagraphRow, RowDivider, SettingsPage, SettingsSection } from './SettingsList';

const TOPIC_ICONS = {
  account: 'account-off-outline',
  storage: 'cellphone-lock',
  location: 'crosshairs-gps',
  server: 'routes',
  map: 'map-outline',
  store: 'credit-card-outline',
  deletion: 'trash-can-outline',
} as const;

function Topic({ name }: { name: keyof typeof TOPIC_ICONS }) {
  const { t } = useTranslation();
  return (
    <ParagraphRow
      icon={TOPIC_ICONS[name]}
      title={t(`settings.privacy.${name}.title`)}
      subtitle={t(`settings.privacy.${name}.text`)}
    />
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { config } = useServices();
  return (
    <SettingsPage title={t('settings.privacy.title')}>
      <SettingsSection title={t('settings.privacy.onPhone')}>
        <Topic name="account" />
        <RowDivider />
        <Topic name="storage" />
        <RowDivider />
        <Topic name="location" />
      </SettingsSection>
      <SettingsSection title={t('settings.privacy.sent')}>
        <Topic name="server" />
        <RowDivider />
        <Topic name="map" />
        <RowDivider />
        <Topic name="store" />
      </SettingsSection>
      <SettingsSection title={t('settings.privacy.rights')}>
        <Topic name="deletion" />
        <RowDivider />
        <LinkRow
          icon="file-document-outline"
          title={t('settings.privacy.terms')}
          url={config.termsUrl}
        />
      </SettingsSection>
    </SettingsPage>
  );
}
