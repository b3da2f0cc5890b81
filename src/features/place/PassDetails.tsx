import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Projection, Stop } from '@core/models';
import { useFormatters } from '@features/common/useFormatters';
import { formatTime } from '@features/schedule/formatWallTime';
import { OpeningHoursCard } from '@features/schedule/OpeningHoursCard';
import { useSchedule } from '@features/schedule/useSchedule';
import { StatRow, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

interface PassDetailsProps {
  pass: Projection | Stop;
  hours: string | null;
  passSelector: ReactNode;
}

/** Where and when the route passes a place, and whether it is open then. */
export function PassDetails({ pass, hours, passSelector }: PassDetailsProps) {
  const { t } = useTranslation();
  const { getDistanceParts, getShortDistanceParts } = useFormatters();
  const schedule = useSchedule();
  if (!schedule) return null;

  const arrivalTime =
    'id' in pass ? schedule.getStopArrivalTime(pass) : schedule.getArrivalTime(pass.distAlongM);
  const day = schedule.getDayNumber(arrivalTime);
  return (
    <>
      <View style={styles.stats}>
        <StatRow
          stats={[
            { label: t('place.fromRoute'), ...getShortDistanceParts(pass.distFromRouteM) },
            { label: t('place.alongRoute'), ...getDistanceParts(pass.distAlongM) },
            {
              label: day > 1 ? t('place.arrivalOnDay', { day }) : t('place.arrival'),
              value: formatTime(arrivalTime),
            },
          ]}
        />
        <Text variant="caption" color="textSecondary">
          {t('place.straightLineNote')}
        </Text>
      </View>
      {passSelector}
      <OpeningHoursCard hours={hours} arrivalTime={arrivalTime} />
    </>
  );
}

const styles = StyleSheet.create({
  stats: { gap: spacing.sm },
});
