import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * A reading of the clocks along a route, in minutes since 1970-01-01T00:00. It has no time zone,
 * so a trip that is planned at home keeps its times abroad.
 */
export type WallTime = number;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const MS_PER_MINUTE = 60_000;
const SERIALIZED_FORMAT = 'YYYY-MM-DDTHH:mm';

/** The result is in UTC mode, so its calendar fields ignore the device's time zone. */
export function toDayjs(time: WallTime): Dayjs {
  return dayjs.utc(time * MS_PER_MINUTE);
}

/** The inverse of `toDayjs`. */
export function toWallTime(date: Dayjs): WallTime {
  return date.valueOf() / MS_PER_MINUTE;
}

/** Parses `YYYY-MM-DDTHH:mm`. */
export function parseWallTime(text: string): WallTime {
  return toWallTime(dayjs.utc(text));
}

export function serializeWallTime(time: WallTime): string {
  return toDayjs(time).format(SERIALIZED_FORMAT);
}

/** Returns what the device's own clock shows at `instant`. */
export function getLocalWallTime(instant: Date): WallTime {
  return parseWallTime(dayjs(instant).format(SERIALIZED_FORMAT));
}

export function getStartOfDay(time: WallTime): WallTime {
  return Math.floor(time / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

export function getMinuteOfDay(time: WallTime): number {
  return time - getStartOfDay(time);
}

/** Counts the midnights between `from` and `to`. */
export function countDaysBetween(from: WallTime, to: WallTime): number {
  return (getStartOfDay(to) - getStartOfDay(from)) / MINUTES_PER_DAY;
}

/** Returns the first time at or after `from` at which the clock shows `minuteOfDay`. */
export function findNextOccurrence(minuteOfDay: number, from: WallTime): WallTime {
  return from + getMinuteOfDay(minuteOfDay - from);
}
