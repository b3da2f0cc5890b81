import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Stop } from '@core/models';
import { useGaps } from '@features/gaps/useGaps';
import { ScheduleControls } from '@features/schedule/ScheduleControls';
import { useSchedule } from '@features/schedule/useSchedule';
import { useOpenRouteStore } from '@state/stores';
import { FinishMarker, StartMarker, StopNumber, useBottomPadding } from '@ui/components';
import { spacing } from '@ui/tokens';

import { buildTimelineItems, type TimelineItem } from './buildTimelineItems';
import { StopCard } from './StopCard';
import { DayHeading, EndpointRow, StopIntervalRow, TimelineRow } from './timelineRows';

interface StopTimelineProps {
  footer: ReactElement;
  onEditStop: (stop: Stop) => void;
}

const getItemType = (item: TimelineItem) => item.kind;

export function StopTimeline({ footer, onEditStop }: StopTimelineProps) {
  const paddingBottom = useBottomPadding();
  const polyline = useOpenRouteStore((state) => state.polyline);
  const schedule = useSchedule();
  const categoryGaps = useGaps();
  const items = useMemo(
    () => (polyline && schedule ? buildTimelineItems(polyline, schedule, categoryGaps) : []),
    [categoryGaps, polyline, schedule],
  );

  function renderItem({ item }: { item: TimelineItem }) {
    switch (item.kind) {
      case 'start':
        return (
          <TimelineRow marker={<StartMarker />} line="belowMarker">
            <EndpointRow {...item} />
          </TimelineRow>
        );
      case 'day':
        return (
          <TimelineRow line={item.dayNumber === 1 ? 'none' : 'full'}>
            <DayHeading {...item} />
          </TimelineRow>
        );
      case 'interval':
        return (
          <TimelineRow>
            <StopIntervalRow {...item} />
          </TimelineRow>
        );
      case 'stop':
        return (
          <TimelineRow marker={<StopNumber number={item.number} />}>
            <StopCard item={item} onPress={() => onEditStop(item.stop)} />
          </TimelineRow>
        );
      case 'finish':
        return (
          <TimelineRow marker={<FinishMarker />} line="aboveMarker">
            <EndpointRow {...item} />
          </TimelineRow>
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={<ScheduleControls style={styles.header} />}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
