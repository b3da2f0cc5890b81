import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { useFormatters } from '@features/common/useFormatters';
import { Chip } from '@ui/components';
import { spacing } from '@ui/tokens';

import { formatDayAndTime } from './formatWallTime';
import { ScheduleSheet } from './ScheduleSheet';
import { useSchedule } from './useSchedule';

// Below this width, the chips fit on one line only without their arrows.
const ARROW_MIN_WIDTH = 370;

/** Chips with the open route's start and speed. Both open the sheet that changes them. */
export function ScheduleControls({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const { width } = useWindowDimensions();
  const schedule = useSchedule();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!schedule) return null;

  const dateTime = formatDayAndTime(schedule.startTime);
  const sharedProps = {
    trailingIcon: width >= ARROW_MIN_WIDTH ? 'menu-down' : undefined,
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
