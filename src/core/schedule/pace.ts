import type { Activity, ScheduleSettings } from '@core/models';

import { MINUTES_PER_HOUR } from './wallTime';

export interface Pace {
  /** Speed on the flat. */
  speedKmh: number;
  stopDurationMin: number;
  /** The flat distance that takes as long as one metre of ascent. */
  flatMPerAscentM: number;
}

// On foot, 8 is the ratio in Naismith's rule. The cycling defaults climb about 800 m an hour.
const DEFAULT_PACES: Record<Activity, Pace> = {
  hike: { speedKmh: 4, stopDurationMin: 15, flatMPerAscentM: 8 },
  walk: { speedKmh: 4.5, stopDurationMin: 10, flatMPerAscentM: 8 },
  bike: { speedKmh: 18, stopDurationMin: 10, flatMPerAscentM: 22 },
  travel: { speedKmh: 50, stopDurationMin: 20, flatMPerAscentM: 5 },
};

/** Fills each null setting with the default of `activity`. */
export function resolvePace(activity: Activity, settings: ScheduleSettings): Pace {
  const defaultPace = DEFAULT_PACES[activity];
  return {
    ...defaultPace,
    speedKmh: settings.speedKmh ?? defaultPace.speedKmh,
    stopDurationMin: settings.stopDurationMin ?? defaultPace.stopDurationMin,
  };
}

/** Returns the unrounded moving time in minutes. A descent takes as long as the flat. */
export function estimateTravelMin(
  { distanceM, ascentM }: { distanceM: number; ascentM: number },
  pace: Pace,
): number {
  const flatEquivalentKm = (distanceM + ascentM * pace.flatMPerAscentM) / 1000;
  return (flatEquivalentKm / pace.speedKmh) * MINUTES_PER_HOUR;
}
