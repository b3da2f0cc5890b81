import { countDaysBetween, toDayjs, type WallTime } from '@core/schedule/wallTime';

export const DAYS_PER_WEEK = 7;

/** "08:30" */
export function formatTime(time: WallTime): string {
  return toDayjs(time).format('HH:mm');
}

/** "Sat" */
export function formatWeekday(time: WallTime): string {
  return toDayjs(time).format('ddd');
}

/** "Sat 12 Jun" */
export function formatDay(time: WallTime): string {
  return toDayjs(time).format('ddd D MMM');
}

/** "Jun 2027" */
export function formatMonth(time: WallTime): string {
  return toDayjs(time).format('MMM YYYY');
}

/** "Sat 12 Jun, 08:30" */
export function formatDayAndTime(time: WallTime): string {
  return `${formatDay(time)}, ${formatTime(time)}`;
}

/** "08:30" on the date of `reference`, "Sun 08:30" within a week of it, else "20 Jun 08:30" */
export function formatTimeAfter(time: WallTime, reference: WallTime): string {
  const dayCount = countDaysBetween(reference, time);
  if (dayCount === 0) return formatTime(time);
  return toDayjs(time).format(dayCount < DAYS_PER_WEEK ? 'ddd HH:mm' : 'D MMM HH:mm');
}
