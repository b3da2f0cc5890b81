import { useTranslation } from 'react-i18next';

import type { RegionViolation } from '@core/limits/checks';
import { getCountryName } from '@i18n/names';
import { Badge, FinishMarker, IconLabel, StartMarker } from '@ui/components';

import { LimitDetails, LimitFigure } from './LimitDetails';

const MARKER_SIZE = 22;

export function RegionLimit({ homeRegionCode, startCode, endCode }: RegionViolation) {
  const { t } = useTranslation();
  const routeEnds = [
    { label: t('limits.region.start'), code: startCode, Marker: StartMarker },
    { label: t('limits.region.end'), code: endCode, Marker: FinishMarker },
  ];
  return (
    <LimitDetails
      icon="earth"
      title={t('limits.region.title')}
      message={t('limits.region.message', { country: getCountryName(homeRegionCode) })}
    >
      {routeEnds.map(({ label, code, Marker }) => (
        <LimitFigure
          key={label}
          label={label}
          value={code ? getCountryName(code) : t('limits.region.noCountry')}
          valueVariant="bodyStrong"
          leading={<Marker size={MARKER_SIZE} />}
          trailing={
            code === homeRegionCode ? (
              <IconLabel icon="check-circle" variant="label" color="success">
                {t('limits.region.home')}
              </IconLabel>
            ) : (
              <Badge icon="lock" label={t('limits.region.needsPro')} />
            )
          }
        />
      ))}
    </LimitDetails>
  );
}
