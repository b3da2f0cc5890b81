import { useMemo } from 'react';

import type { ScheduleSettings } from '@core/models';
import { resolvePace } from '@core/schedule/pace';
import { buildSchedule, resolveStartTime, type Schedule } from '@core/schedule/schedule';
import { useServices } from '@state/services';
import { useOpenRouteStore } from '@state/stores';

/** Returns the schedule of the open route, or null without one. `overrides` previews settings. */
export function useSchedule(overrides?: Partial<ScheduleSettings>): Schedule | null {
  const { clock } = useServices();
  const route = useOpenRouteStore((state) => state.route);
  const polyline = useOpenRouteStore((state) => state.polyline);
  const stops = useOpenRouteStore((state) => state.stops);

  return useMemo(() => {
    if (!route || !polyline) return null;
    const settings = { ...route, ...overrides };
    return buildSchedule({
      polyline,
      stops,
      startTime: resolveStartTime(settings, clock.getNow()),
      pace: resolvePace(route.activity, settings),
    });
  }, [clock, overrides, polyline, route, stops]);
}
