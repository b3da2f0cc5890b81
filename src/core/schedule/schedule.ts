import { measureClimb, type MeasuredPolyline } from '@core/geometry';
import type { DistanceInterval, ScheduleSettings, Stop } from '@core/models';

import { estimateTravelMin, type Pace } from './pace';
import {
  countDaysBetween,
  findNextOccurrence,
  getLocalWallTime,
  getStartOfDay,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseWallTime,
  type WallTime,
} from './wallTime';

/** Minutes after midnight at which a day starts until the user chooses another time. */
export const DEFAULT_DEPARTURE_MIN = 8.5 * MINUTES_PER_HOUR;

// A place and the stop made from it are projected separately, so their distances can differ.
const SAME_POSITION_TOLERANCE_M = 1;

export interface ScheduleInput {
  polyline: MeasuredPolyline;
  /** By ascending `distAlongM`. */
  stops: readonly Stop[];
  startTime: WallTime;
  pace: Pace;
}

export interface StopVisit {
  stop: Stop;
  arrivalTime: WallTime;
  departureTime: WallTime;
}

/** Every time is a whole minute, so an opening status agrees with the time shown beside it. */
export interface Schedule {
  pace: Pace;
  startTime: WallTime;
  finishTime: WallTime;
  visits: StopVisit[];
  /** Includes the time spent at each stop before `distAlongM`. */
  getArrivalTime(distAlongM: number): WallTime;
  /** Also includes the time spent at earlier stops with the same distance. */
  getStopArrivalTime(stop: Stop): WallTime;
  /** Returns the moving time, without stops. */
  getTravelMin(interval: DistanceInterval): number;
  /** Returns 1 on the date of `startTime`. */
  getDayNumber(time: WallTime): number;
}

/** Without a stored start time, a route starts at the next DEFAULT_DEPARTURE_MIN after `now`. */
export function resolveStartTime({ startTime }: ScheduleSettings, now: Date): WallTime {
  if (startTime !== null) return parseWallTime(startTime);
  return findNextOccurrence(DEFAULT_DEPARTURE_MIN, getLocalWallTime(now));
}

export function buildSchedule({ polyline, stops, startTime, pace }: ScheduleInput): Schedule {
  function getTravelMin(interval: DistanceInterval): number {
    const { ascentM } = measureClimb(polyline, interval);
    const distanceM = interval.endM - interval.startM;
    return Math.round(estimateTravelMin({ distanceM, ascentM }, pace));
  }

  function getArrivalAfter(visit: StopVisit | undefined, distAlongM: number): WallTime {
    const travelMin = getTravelMin({ startM: visit?.stop.distAlongM ?? 0, endM: distAlongM });
    return (visit?.departureTime ?? startTime) + travelMin;
  }

  const visits: StopVisit[] = [];
  let stageStartTime = startTime;
  for (const stop of stops) {
    const arrivalTime = getArrivalAfter(visits.at(-1), stop.distAlongM);
    if (stop.overnightDepartureMin === null) {
      visits.push({ stop, arrivalTime, departureTime: arrivalTime + pace.stopDurationMin });
      continue;
    }
    // The night follows the date on which the stage began, so a 01:00 arrival leaves that morning.
    const midnight = getStartOfDay(stageStartTime) + MINUTES_PER_DAY;
    const earliestDeparture = Math.max(arrivalTime, midnight);
    stageStartTime = findNextOccurrence(stop.overnightDepartureMin, earliestDeparture);
    visits.push({ stop, arrivalTime, departureTime: stageStartTime });
  }

  function getArrivalTime(distAlongM: number): WallTime {
    const previousVisit = visits.findLast(
      ({ stop }) => stop.distAlongM < distAlongM - SAME_POSITION_TOLERANCE_M,
    );
    return getArrivalAfter(previousVisit, distAlongM);
  }

  return {
    pace,
    startTime,
    finishTime: getArrivalAfter(visits.at(-1), polyline.lengthM),
    visits,
    getArrivalTime,
    getStopArrivalTime: ({ id, distAlongM }) =>
      visits.find(({ stop }) => stop.id === id)?.arrivalTime ?? getArrivalTime(distAlongM),
    getTravelMin,
    getDayNumber: (time) => countDaysBetween(startTime, time) + 1,
  };
}
