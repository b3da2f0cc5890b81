import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DetourPlan } from '@core/editing/planDetour';
import { estimateTravelMin } from '@core/schedule/pace';
import { useFormatters } from '@features/common/useFormatters';
import { useSchedule } from '@features/schedule/useSchedule';
import { formatCount } from '@i18n/formatters';
import { Icon, InsetCard, type Stat, StatRow, Text } from '@ui/components';
import { sizes, spacing } from '@ui/tokens';

/** What a detour adds to the route. */
export function DetourStats({ plan }: { plan: DetourPlan }) {
  const { t } = useTranslation();
  const { formatDistance, getHeightParts, getShortDistanceParts } = useFormatters();
  const schedule = useSchedule();
  if (!schedule) return null;

  const { extraDistanceM, extraAscentM } = plan;
  const extraTravel = { distanceM: extraDistanceM, ascentM: extraAscentM ?? 0 };
  const stats: Stat[] = [
    { label: t('place.detour.distance'), ...getShortDistanceParts(extraDistanceM) },
    ...(extraAscentM === null
      ? []
      : [{ label: t('place.detour.ascent'), ...getHeightParts(extraAscentM) }]),
    {
      label: t('place.detour.time'),
      value: formatCount(estimateTravelMin(extraTravel, schedule.pace)),
      unit: t('place.detour.minutesUnit'),
    },
  ];
  const oldLength = formatDistance(plan.basePolyline.lengthM);
  const newLength = formatDistance(plan.lengthM);

  return (
    <>
      <StatRow stats={stats.map((stat) => ({ ...stat, value: `+${stat.value}` }))} />
      <InsetCard
        accessible
        aria-label={t('place.detour.routeLengthChange', { oldLength, newLength })}
        style={styles.lengthRow}
      >
        <Text variant="bodySmall" color="textSecondary" style={styles.lengthLabel}>
          {t('place.detour.routeLength')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {oldLength}
        </Text>
        <Icon name="arrow-right" size={16} />
        <Text variant="label">{newLength}</Text>
      </InsetCard>
    </>
  );
}

const styles = StyleSheet.create({
  lengthRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  lengthLabel: { flex: 1 },
});
