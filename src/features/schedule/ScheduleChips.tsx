import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schedule } from '@core/schedule/schedule';
import { useFormatters } from '@features/common/useFormatters';
import { Chip } from '@ui/components';
import { spacing } from '@ui/tokens';

import { formatDayAndTime } from './formatWallTime';

/** The start and the speed. Both chips open the same sheet. */
export function ScheduleChips({ schedule, onPress }: { schedule: Schedule; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const dateTime = formatDayAndTime(schedule.startTime);
  const sharedProps = {
    trailingIcon: 'menu-down',
    accessibilityHint: t('stops.schedule.openHint'),
    onPress,
  } as const;

  return (
    <View style={styles.row}>
      <Chip
        {...sharedProps}
        icon="clock-outline"
        label={dateTime}
        aria-label={t('stops.schedule.start', { dateTime })}
      />
      <Chip {...sharedProps} icon="speedometer" label={formatSpeed(schedule.pace.speedKmh)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
