import {
  getMinuteOfDay,
  getStartOfDay,
  MINUTES_PER_DAY,
  type WallTime,
} from '@core/schedule/wallTime';

import { evaluateDay, type OpeningState } from './evaluateDay';
import type { OpeningRule, TimeRange } from './parseOpeningHours';

const LOOKAHEAD_DAYS = 6;

export function getOpeningState(rules: readonly OpeningRule[], time: WallTime): OpeningState {
  const minuteOfDay = getMinuteOfDay(time);
  return evaluateDay(rules, time).find(({ endMin }) => minuteOfDay < endMin)?.state ?? 'unknown';
}

/**
 * Returns when a place that is open at `time` closes, or when one that is not opens. Returns null
 * when that is more than LOOKAHEAD_DAYS later, so a weekday identifies the date of a result.
 */
export function findNextChange(rules: readonly OpeningRule[], time: WallTime): WallTime | null {
  const isOpen = getOpeningState(rules, time) === 'open';
  for (let dayOffset = 0; dayOffset <= LOOKAHEAD_DAYS; dayOffset++) {
    const dayStart = getStartOfDay(time) + dayOffset * MINUTES_PER_DAY;
    const change = evaluateDay(rules, dayStart).find(
      ({ startMin, state }) => dayStart + startMin > time && (state === 'open') !== isOpen,
    );
    if (change) return dayStart + change.startMin;
  }
  return null;
}

/**
 * Lists the hours of the day of `time` as a sign on the door would: a range that runs past
 * midnight belongs to the day on which it starts.
 */
export function listOpenRanges(rules: readonly OpeningRule[], time: WallTime): TimeRange[] {
  const continuesPreviousDay = getMinutesPastMidnight(rules, time - MINUTES_PER_DAY) > 0;
  return evaluateDay(rules, time)
    .slice(continuesPreviousDay ? 1 : 0)
    .filter(({ state }) => state === 'open')
    .map(({ startMin, endMin }) => ({
      startMin,
      endMin: endMin === MINUTES_PER_DAY ? endMin + getMinutesPastMidnight(rules, time) : endMin,
    }));
}

/** Returns how long the evening of `time` extends into the next day, unless it fills that day. */
function getMinutesPastMidnight(rules: readonly OpeningRule[], time: WallTime): number {
  const evening = evaluateDay(rules, time).at(-1);
  const [morning] = evaluateDay(rules, time + MINUTES_PER_DAY);
  if (evening?.state !== 'open' || morning?.state !== 'open') return 0;
  return morning.endMin < MINUTES_PER_DAY ? morning.endMin : 0;
}
