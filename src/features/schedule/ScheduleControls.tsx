import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useFormatters } from '@features/common/useFormatters';
import { Chip } from '@ui/components';
import { spacing } from '@ui/tokens';
import { useIsNarrowScreen } from '@ui/useIsNarrowScreen';

import { formatDayAndTime } from './formatWallTime';
import { ScheduleSheet } from './ScheduleSheet';
import { useSchedule } from './useSchedule';

/** Chips with the open route's start and speed. Both open the sheet that changes them. */
export function ScheduleControls({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const schedule = useSchedule();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!schedule) return null;

  const dateTime = formatDayAndTime(schedule.startTime);
  const sharedProps = {
    trailingIcon: isNarrowScreen ? undefined : 'menu-down',
    accessibilityHint: t('stops.schedule.openHint'),
    onPress: () => setIsSheetOpen(true),
  } as const;

  return (
    <View style={[styles.row, style]}>
      <Chip
        {...sharedProps}
        icon="clock-outline"
        label={dateTime}
        aria-label={t('stops.schedule.start', { dateTime })}
      />
      <Chip {...sharedProps} icon="speedometer" label={formatSpeed(schedule.pace.speedKmh)} />
      <ScheduleSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
