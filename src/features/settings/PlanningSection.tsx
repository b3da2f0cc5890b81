import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@features/common/useFormatters';
import { useReportFailure } from '@features/common/useReportFailure';
import { getCountryName } from '@i18n/names';
import type { Settings } from '@state/accountStore';
import { useAccountStore } from '@state/stores';
import { CorridorSlider, SegmentedControl, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { RowDivider, SettingsRow, SettingsSection } from './SettingsList';

const UNITS = ['km', 'mi'] as const;

export function PlanningSection() {
  const { t } = useTranslation();
  const { corridorM, units, homeRegionCode } = useAccountStore((state) => state.appState);
  const updateSettings = useAccountStore((state) => state.updateSettings);
  const { formatRoundedDistance } = useFormatters();
  const reportFailure = useReportFailure();

  function saveSettings(changes: Partial<Settings>) {
    updateSettings(changes).catch(() => reportFailure(t('common.errors.saveFailed')));
  }

  return (
    <SettingsSection title={t('settings.planning')}>
      <SettingsRow
        icon="arrow-expand-horizontal"
        title={t('settings.corridor')}
        trailing={
          <Text variant="bodyStrong" color="primary" style={styles.value}>
            {formatRoundedDistance(corridorM)}
          </Text>
        }
      />
      <View style={styles.slider}>
        <CorridorSlider
          label={t('settings.corridor')}
          corridorM={corridorM}
          units={units}
          onChange={(widthM) => saveSettings({ corridorM: widthM })}
        />
      </View>
      <RowDivider />
      <SettingsRow
        icon="ruler"
        title={t('settings.units')}
        style={styles.unitsRow}
        trailing={
          <SegmentedControl
            label={t('settings.units')}
            options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
            value={units}
            onChange={(value) => saveSettings({ units: value })}
            style={styles.units}
          />
        }
      />
      <RowDivider />
      <SettingsRow
        icon="earth"
        title={t('settings.homeRegion.title')}
        subtitle={t('settings.homeRegion.description')}
        trailing={
          <Text color="textSecondary" align="right" style={styles.value}>
            {homeRegionCode ? getCountryName(homeRegionCode) : t('settings.homeRegion.notSet')}
          </Text>
        }
      />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%', marginRight: spacing.xs },
  slider: { marginTop: -spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  unitsRow: { paddingVertical: 6 },
  units: { width: 120 },
});
