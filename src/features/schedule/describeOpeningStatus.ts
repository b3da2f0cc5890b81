import { findNextChange, getOpeningState } from '@core/openingHours/openingStatus';
import { parseOpeningHours } from '@core/openingHours/parseOpeningHours';
import { MINUTES_PER_DAY, type WallTime } from '@core/schedule/wallTime';
import { i18n } from '@i18n/index';

import { formatTime, formatTimeAfter } from './formatWallTime';

export const OPENING_STATE_STYLES = {
  open: { color: 'success', icon: 'clock-check-outline' },
  closed: { color: 'error', icon: 'clock-alert-outline' },
  unknown: { color: 'textPrimary', icon: 'clock-outline' },
} as const;

export interface OpeningStatus {
  state: 'open' | 'closed';
  /** "until 21:00", "24 hours" or "opens Mon 09:00". Null when it stays closed for a week. */
  detail: string | null;
}

/** Returns null when `hours` is absent or does not determine the state at `arrivalTime`. */
export function describeOpeningStatus(
  hours: string | null,
  arrivalTime: WallTime,
): OpeningStatus | null {
  const rules = hours === null ? null : parseOpeningHours(hours);
  if (!rules) return null;
  const state = getOpeningState(rules, arrivalTime);
  if (state === 'unknown') return null;

  const changeTime = findNextChange(rules, arrivalTime);
  if (changeTime === null) {
    return { state, detail: state === 'open' ? i18n.t('stops.hours.allDay') : null };
  }
  // "until 02:00" needs no weekday, whereas "opens 09:00" would read as the day of arrival.
  const omitsDay = state === 'open' && changeTime - arrivalTime < MINUTES_PER_DAY;
  const time = omitsDay ? formatTime(changeTime) : formatTimeAfter(changeTime, arrivalTime);
  const key = state === 'open' ? 'stops.hours.until' : 'stops.hours.opens';
  return { state, detail: i18n.t(key, { time }) };
}
