import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleSettings } from '@core/models';
import type { Schedule } from '@core/schedule/schedule';
import { stepDate, stepSpeedKmh, stepStopDurationMin, stepTimeOfDay } from '@core/schedule/steps';
import { getLocalWallTime, serializeWallTime, type WallTime } from '@core/schedule/wallTime';
import { useFormatters } from '@features/common/useFormatters';
import { useNow } from '@features/common/useNow';
import { useSubmission } from '@features/common/useSubmission';
import { formatDuration } from '@i18n/formatters';
import { UNIT_SYSTEMS } from '@i18n/units';
import { useOpenRouteStore } from '@state/stores';
import { Banner, BottomSheet, Button, Divider, SheetHeader, Text } from '@ui/components';
import { spacing } from '@ui/tokens';

import { formatDay, formatMonth, formatTime, formatTimeAfter } from './formatWallTime';
import { NumberStepper } from './NumberStepper';
import { useSchedule } from './useSchedule';

/** Edits the open route's start and pace. Closing it in any way saves the changes. */
export function ScheduleSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const updateSchedule = useOpenRouteStore((state) => state.updateSchedule);
  const [changes, setChanges] = useState<Partial<ScheduleSettings>>();
  const schedule = useSchedule(changes);

  async function saveChanges() {
    // The default start moves with the current date, so the one on screen is always stored.
    const startTime = schedule && serializeWallTime(schedule.startTime);
    await updateSchedule({ ...changes, startTime });
  }

  function closeAndReset() {
    onClose();
    setChanges(undefined);
  }

  const { isPending, hasFailed, submit, cancel } = useSubmission(saveChanges, closeAndReset);
  const requestClose = changes && !hasFailed ? submit : cancel;
  if (!schedule) return null;

  const footer = (
    <>
      {hasFailed && <Banner tone="error" message={t('common.errors.saveFailed')} />}
      <View style={styles.footer}>
        <View accessible style={styles.fill}>
          <Text variant="caption" color="textSecondary">
            {t('stops.schedule.finish')}
          </Text>
          <Text variant="headline">{formatTimeAfter(schedule.finishTime, schedule.startTime)}</Text>
        </View>
        <Button label={t('common.done')} loading={isPending} onPress={submit} style={styles.fill} />
      </View>
    </>
  );

  return (
    <BottomSheet visible={visible} onClose={requestClose} footer={footer}>
      <View style={styles.fields}>
        <SheetHeader
          title={t('stops.schedule.title')}
          subtitle={t('stops.schedule.subtitle')}
          onClose={requestClose}
        />
        <ScheduleFields
          schedule={schedule}
          onChange={(settings) => setChanges((current) => ({ ...current, ...settings }))}
        />
      </View>
    </BottomSheet>
  );
}

interface ScheduleFieldsProps {
  schedule: Schedule;
  onChange: (settings: Partial<ScheduleSettings>) => void;
}

function ScheduleFields({ schedule: { startTime, pace }, onChange }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { units, formatSpeed } = useFormatters();
  const { distanceUnitM } = UNIT_SYSTEMS[units];
  const now = getLocalWallTime(useNow());
  const changeStartTime = (time: WallTime) => onChange({ startTime: serializeWallTime(time) });

  return (
    <View>
      <NumberStepper
        label={t('stops.schedule.month')}
        value={startTime}
        formatValue={formatMonth}
        stepValue={(time, direction) => stepDate(time, direction, { unit: 'month', now })}
        onChange={changeStartTime}
      />
      <Divider />
      <NumberStepper
        label={t('stops.schedule.startDate')}
        value={startTime}
        formatValue={formatDay}
        stepValue={(time, direction) => stepDate(time, direction, { unit: 'day', now })}
        onChange={changeStartTime}
      />
      <Divider />
      <NumberStepper
        label={t('stops.schedule.startTime')}
        value={startTime}
        formatValue={formatTime}
        stepValue={stepTimeOfDay}
        onChange={changeStartTime}
      />
      <Divider />
      <NumberStepper
        label={t('stops.schedule.speed')}
        helper={t('stops.schedule.speedHelper')}
        value={pace.speedKmh}
        formatValue={formatSpeed}
        stepValue={(speedKmh, direction) => stepSpeedKmh(speedKmh, direction, distanceUnitM)}
        onChange={(speedKmh) => onChange({ speedKmh })}
      />
      <Divider />
      <NumberStepper
        label={t('stops.schedule.stopDuration')}
        value={pace.stopDurationMin}
        formatValue={formatDuration}
        stepValue={stepStopDurationMin}
        onChange={(stopDurationMin) => onChange({ stopDurationMin })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
