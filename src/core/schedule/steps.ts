import { getMinuteOfDay, getStartOfDay, toDayjs, toWallTime, type WallTime } from './wallTime';

export type StepDirection = -1 | 1;

const TIME_STEP_MIN = 15;
const STOP_DURATIONS_MIN = [0, 5, 10, 15, 20, 25, 30, 45, 60, 90, 120];

// In the user's distance unit per hour.
const SPEEDS = [...listSteps(1, 7.5, 0.5), ...listSteps(8, 39, 1), ...listSteps(40, 130, 5)];

// Speeds are shown with one decimal place, so a smaller step would look like no change.
const MIN_STEP = 0.05;

function listSteps(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

/** Returns the neighbour of `current` in the ascending `values`, or null beyond their ends. */
function findNeighbor(values: number[], current: number, direction: StepDirection): number | null {
  const neighbor =
    direction > 0
      ? values.find((value) => value > current + MIN_STEP)
      : values.findLast((value) => value < current - MIN_STEP);
  return neighbor ?? null;
}

/** Returns the next speed that is round in the unit of length `unitM`, or null at a limit. */
export function stepSpeedKmh(
  speedKmh: number,
  direction: StepDirection,
  unitM: number,
): number | null {
  const unitKm = unitM / 1000;
  const speed = findNeighbor(SPEEDS, speedKmh / unitKm, direction);
  return speed === null ? null : speed * unitKm;
}

/** Returns null at a limit. */
export function stepStopDurationMin(durationMin: number, direction: StepDirection): number | null {
  return findNeighbor(STOP_DURATIONS_MIN, durationMin, direction);
}

/** Wraps around at midnight, so the date of `time` never changes. */
export function stepTimeOfDay(time: WallTime, direction: StepDirection): WallTime {
  return getStartOfDay(time) + getMinuteOfDay(time + direction * TIME_STEP_MIN);
}

/** Keeps the time of day, and stops at the date of `now`. Returns null when already there. */
export function stepDate(
  time: WallTime,
  direction: StepDirection,
  { unit, now }: { unit: 'day' | 'month'; now: WallTime },
): WallTime | null {
  const earliestTime = getStartOfDay(now) + getMinuteOfDay(time);
  if (direction < 0 && time <= earliestTime) return null;
  return Math.max(earliestTime, toWallTime(toDayjs(time).add(direction, unit)));
}
