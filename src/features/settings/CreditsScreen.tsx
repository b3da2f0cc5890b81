import { useTranslation } from 'react-i18next';

import { Card } from '@ui/components';

import { LinkRow, ParagraphRow, RowDivider, SettingsPage, SettingsSection } from './SettingsList';

const SOURCES = {
  openStreetMap: { icon: 'map-outline', url: 'https://www.openstreetmap.org/copyright' },
  mapSchema: { icon: 'layers-outline', url: 'https://openmaptiles.org/' },
  elevation: {
    icon: 'image-filter-hdr',
    url: 'https://www.earthdata.nasa.gov/data/instruments/srtm',
  },
  borders: { icon: 'earth', url: 'https://github.com/rapideditor/country-coder' },
  mapLibre: { icon: 'compass-outline', url: 'https://maplibre.org/' },
  typeface: { icon: 'format-font', url: 'https://www.brailleinstitute.org/freefont/' },
  icons: { icon: 'shape-outline', url: 'https://pictogrammers.com/library/mdi/' },
} as const;

function Credit({ name }: { name: keyof typeof SOURCES }) {
  const { t } = useTranslation();
  return (
    <LinkRow
      {...SOURCES[name]}
      title={t(`settings.credits.${name}.title`)}
      subtitle={t(`settings.credits.${name}.text`)}
    />
  );
}

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.credits.title')}>
      <Card>
        <ParagraphRow
          icon="information-outline"
          title={t('settings.credits.coverage.title')}
          subtitle={t('settings.credits.coverage.text')}
        />
      </Card>
      <SettingsSection title={t('settings.credits.data')}>
        <Credit name="openStreetMap" />
        <RowDivider />
        <Credit name="mapSchema" />
        <RowDivider />
        <Credit name="elevation" />
        <RowDivider />
        <Credit name="borders" />
      </SettingsSection>
      <SettingsSection title={t('settings.credits.software')}>
        <Credit name="mapLibre" />
        <RowDivider />
        <Credit name="typeface" />
        <RowDivider />
        <Credit name="icons" />
      </SettingsSection>
    </SettingsPage>
  );
}
