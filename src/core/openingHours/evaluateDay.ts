import { MINUTES_PER_DAY, toDayjs, type WallTime } from '@core/schedule/wallTime';

import { type CyclicRange, type OpeningRule, type TimeRange, toDateKey } from './parseOpeningHours';

export type OpeningState = 'open' | 'closed' | 'unknown';

export interface StateRange extends TimeRange {
  state: OpeningState;
}

const CLOSED_DAY: StateRange[] = [{ startMin: 0, endMin: MINUTES_PER_DAY, state: 'closed' }];

/** Divides the calendar day of `time` into consecutive ranges. Adjacent ranges differ in state. */
export function evaluateDay(rules: readonly OpeningRule[], time: WallTime): StateRange[] {
  const currentDayRules = filterRulesByDay(rules, time);
  const previousDayRules = filterRulesByDay(rules, time - MINUTES_PER_DAY);
  let ranges = CLOSED_DAY;

  for (const rule of rules) {
    if (currentDayRules.includes(rule)) {
      if (replacesEarlierRules(rule)) ranges = CLOSED_DAY;
      ranges = overlayRanges(ranges, rule.timeRanges, rule.isClosed ? 'closed' : 'open');
    }
    if (previousDayRules.includes(rule)) {
      const shiftedRanges = rule.timeRanges.map(({ startMin, endMin }) => ({
        startMin: startMin - MINUTES_PER_DAY,
        endMin: endMin - MINUTES_PER_DAY,
      }));
      ranges = overlayRanges(ranges, shiftedRanges, getStatePastMidnight(rule, previousDayRules));
    }
  }
  return mergeAdjacentRanges(ranges);
}

function filterRulesByDay(rules: readonly OpeningRule[], time: WallTime): OpeningRule[] {
  const date = toDayjs(time);
  const dateKey = toDateKey(date.month(), date.date());
  return rules.filter(
    (rule) =>
      matchesSelector(rule.dateRanges, dateKey) && matchesSelector(rule.weekdayRanges, date.day()),
  );
}

function matchesSelector(ranges: readonly CyclicRange[], value: number): boolean {
  if (ranges.length === 0) return true;
  return ranges.some(({ first, last }) =>
    first <= last ? value >= first && value <= last : value >= first || value <= last,
  );
}

function replacesEarlierRules(rule: OpeningRule): boolean {
  return !rule.isAdditional && !rule.isClosed;
}

/**
 * By the grammar, "Mo-Su 18:00-02:00; Tu off" is open on Wednesday at 01:00, although the place
 * never opened on Tuesday evening. The hours past midnight of an overridden rule are unknown.
 */
function getStatePastMidnight(rule: OpeningRule, dayRules: readonly OpeningRule[]): OpeningState {
  if (rule.isClosed) return 'closed';
  const isOverridden = dayRules
    .slice(dayRules.indexOf(rule) + 1)
    .some((laterRule) => replacesEarlierRules(laterRule) || isClosedAtMidnight(laterRule));
  return isOverridden ? 'unknown' : 'open';
}

function isClosedAtMidnight(rule: OpeningRule): boolean {
  return rule.isClosed && rule.timeRanges.some(({ endMin }) => endMin >= MINUTES_PER_DAY);
}

/** Sets `state` on the parts of `ranges` that lie inside one of `overlays`. */
function overlayRanges(
  ranges: StateRange[],
  overlays: readonly TimeRange[],
  state: OpeningState,
): StateRange[] {
  let result = ranges;
  for (const overlay of overlays) {
    result = result.flatMap((range) => {
      const startMin = Math.max(range.startMin, overlay.startMin);
      const endMin = Math.min(range.endMin, overlay.endMin);
      if (startMin >= endMin) return [range];
      return [
        { ...range, endMin: startMin },
        { startMin, endMin, state },
        { ...range, startMin: endMin },
      ].filter((part) => part.startMin < part.endMin);
    });
  }
  return result;
}

function mergeAdjacentRanges(ranges: readonly StateRange[]): StateRange[] {
  const mergedRanges: StateRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (previous?.state === range.state) previous.endMin = range.endMin;
    else mergedRanges.push({ ...range });
  }
  return mergedRanges;
}
