import { type CategoryGaps, findGapAfterStop, type Gap } from '@core/gaps/findGaps';
import { type Climb, measureClimb, type MeasuredPolyline } from '@core/geometry';
import type { Schedule, StopVisit } from '@core/schedule/schedule';
import { countDaysBetween, type WallTime } from '@core/schedule/wallTime';

export interface EndpointItem {
  kind: 'start' | 'finish';
  distAlongM: number;
  time: WallTime;
}

export interface DayItem {
  kind: 'day';
  dayNumber: number;
  time: WallTime;
}

export interface IntervalItem extends Climb {
  kind: 'interval';
  distanceM: number;
}

export interface StopItem extends StopVisit {
  kind: 'stop';
  number: number;
  gap: Gap | null;
}

export type TimelineItem = EndpointItem | DayItem | IntervalItem | StopItem;

/** Lists the start, the stops and the finish. A multi-day trip gets a heading for each day. */
export function buildTimelineItems(
  polyline: MeasuredPolyline,
  schedule: Schedule,
  categoryGaps: readonly CategoryGaps[],
): TimelineItem[] {
  const { startTime, finishTime, visits, getDayNumber } = schedule;

  function buildApproach(
    previousVisit: StopVisit | undefined,
    endM: number,
    time: WallTime,
  ): TimelineItem[] {
    const startM = previousVisit?.stop.distAlongM ?? 0;
    const climb = measureClimb(polyline, { startM, endM });
    const interval: IntervalItem = { kind: 'interval', distanceM: endM - startM, ...climb };
    const isNewDay = countDaysBetween(previousVisit?.arrivalTime ?? startTime, time) > 0;
    return isNewDay ? [{ kind: 'day', dayNumber: getDayNumber(time), time }, interval] : [interval];
  }

  const items: TimelineItem[] = [];
  if (getDayNumber(finishTime) > 1) items.push({ kind: 'day', dayNumber: 1, time: startTime });
  items.push({ kind: 'start', distAlongM: 0, time: startTime });
  visits.forEach((visit, index) => {
    const gap = findGapAfterStop(categoryGaps, visit.stop);
    items.push(...buildApproach(visits[index - 1], visit.stop.distAlongM, visit.arrivalTime));
    items.push({ kind: 'stop', ...visit, number: index + 1, gap });
  });
  items.push(...buildApproach(visits.at(-1), polyline.lengthM, finishTime));
  items.push({ kind: 'finish', distAlongM: polyline.lengthM, time: finishTime });
  return items;
}
