import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { resamplePolyline } from '@core/geometry';
import { useFormatters } from '@features/common/useFormatters';
import { formatCount } from '@i18n/formatters';
import type { ImportPreview } from '@state/importStore';
import { Banner, ElevationProfile, Note, StatRow } from '@ui/components';

const PROFILE_SAMPLE_COUNT = 200;
const MIN_REPORTED_GAP_LENGTH_M = 1000;

/** The figures of a route file, and what the user should know before saving it. */
export function PreviewDetails({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const format = useFormatters();
  const { polyline, waypoints, gapLengthM, skippedPointCount } = preview;
  const { lengthM, ascentM, points } = polyline;
  const samples = useMemo(() => resamplePolyline(polyline, PROFILE_SAMPLE_COUNT), [polyline]);

  const stats = [
    { label: t('import.stats.distance'), ...format.getDistanceParts(lengthM) },
    ...(ascentM === null
      ? []
      : [{ label: t('import.stats.ascent'), ...format.getHeightParts(ascentM) }]),
    { label: t('import.stats.points'), value: formatCount(points.length) },
  ];

  return (
    <>
      <StatRow stats={stats} />
      {gapLengthM > MIN_REPORTED_GAP_LENGTH_M && (
        <Banner
          icon="vector-line"
          message={t('import.notes.gaps', { distance: format.formatDistance(gapLengthM) })}
        />
      )}
      {skippedPointCount > 0 && (
        <Banner
          icon="map-marker-off-outline"
          message={t('import.notes.skippedPoints', { count: skippedPointCount })}
        />
      )}
      {ascentM !== null && (
        <ElevationProfile samples={samples} units={format.units} height={48} showDistanceAxis />
      )}
      {waypoints.length > 0 && (
        <Note icon="map-marker-outline">
          {t('import.notes.waypoints', { count: waypoints.length })}
        </Note>
      )}
    </>
  );
}
