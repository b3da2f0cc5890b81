import dayjs from 'dayjs';

import type { Units } from '@core/models';

import { i18n } from './index';
import { UNIT_SYSTEMS } from './units';

/** A figure and its unit, for layouts that style the two differently. */
interface QuantityParts {
  value: string;
  unit: string;
}

const BYTES_PER_KILOBYTE = 1024;

/** Formats through i18next, which caches its Intl.NumberFormat instances. */
export function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
  return i18n.t('common.number', { value, formatParams: { value: options } });
}

/** "1,873" */
export function formatCount(count: number): string {
  // Adding 0 turns the -0 that Math.round returns for small negative values into 0.
  return formatNumber(Math.round(count) + 0, {});
}

/** "9 min", "1 h 50 min", "2 h" */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(Math.round(durationMin) / 60);
  const minutes = Math.round(durationMin) % 60;
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.duration.hours', { hours });
  return i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}

/** "14 Mar", with a no-break space */
export function formatDate(date: Date | string): string {
  return dayjs(date).format('D\u00A0MMM');
}

/** "2 Mar 2028" */
export function formatDateWithYear(date: Date | string): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "today", "yesterday", "2 Feb", and "2 Feb 2026" outside the year of `now` */
export function formatPastDate(date: Date | string, now: Date): string {
  const today = dayjs(now);
  if (today.isSame(date, 'day')) return i18n.t('common.today');
  if (today.subtract(1, 'day').isSame(date, 'day')) return i18n.t('common.yesterday');
  return today.isSame(date, 'year') ? formatDate(date) : formatDateWithYear(date);
}

/** "2 KB", "20.4 MB". It rounds up, so that a file above a limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < BYTES_PER_KILOBYTE) {
    return joinParts({ value: formatCount(kilobytes), unit: i18n.t('common.units.kilobytes') });
  }
  const megabytes = Math.ceil((kilobytes / BYTES_PER_KILOBYTE) * 10) / 10;
  return joinParts({ value: formatNumber(megabytes, {}), unit: i18n.t('common.units.megabytes') });
}

function joinParts({ value, unit }: QuantityParts): string {
  return `${value} ${unit}`;
}

function createFormatters(units: Units) {
  const { distanceUnit, distanceUnitM, heightUnit, heightUnitM, speedUnit } = UNIT_SYSTEMS[units];

  function getDistanceParts(distanceM: number): QuantityParts {
    const distance = distanceM / distanceUnitM;
    const digits = distance === 0 || distance >= 1000 ? 0 : 1;
    return {
      value: formatNumber(distance, {
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
      unit: i18n.t(`common.units.${distanceUnit}`),
    };
  }

  function getRoundedDistanceParts(distanceM: number): QuantityParts {
    const distance = distanceM / distanceUnitM;
    return {
      value: formatNumber(distance, { maximumFractionDigits: distance < 10 ? 1 : 0 }),
      unit: i18n.t(`common.units.${distanceUnit}`),
    };
  }

  function getHeightParts(heightM: number): QuantityParts {
    return {
      value: formatCount(heightM / heightUnitM),
      unit: i18n.t(`common.units.${heightUnit}`),
    };
  }

  function getShortDistanceParts(distanceM: number): QuantityParts {
    const roundedValue = Math.round(distanceM / heightUnitM / 10) * 10;
    return roundedValue < 1000
      ? getHeightParts(roundedValue * heightUnitM)
      : getDistanceParts(distanceM);
  }

  return {
    units,
    getDistanceParts,
    getRoundedDistanceParts,
    getShortDistanceParts,
    getHeightParts,
    /** A length or an interval: "40.0 km", "1,500 km" */
    formatDistance: (distanceM: number) => joinParts(getDistanceParts(distanceM)),
    /** A gap, a corridor width or a limit: "0.2 km", "1 km", "18 km" */
    formatRoundedDistance: (distanceM: number) => joinParts(getRoundedDistanceParts(distanceM)),
    /** A distance from the route: "620 m", "1.6 km" */
    formatShortDistance: (distanceM: number) => joinParts(getShortDistanceParts(distanceM)),
    /** A position along the route: "km 14.6" */
    formatDistanceMark: (distAlongM: number): string =>
      i18n.t('common.distanceMark', { ...getDistanceParts(distAlongM) }),
    /** "1,360 m" */
    formatHeight: (heightM: number) => joinParts(getHeightParts(heightM)),
    /** "18 km/h", "4.5 km/h" */
    formatSpeed: (speedKmh: number) =>
      joinParts({
        value: formatNumber((speedKmh * 1000) / distanceUnitM, { maximumFractionDigits: 1 }),
        unit: i18n.t(`common.units.${speedUnit}`),
      }),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** The formatters that depend on the units setting. */
export const FORMATTERS: Record<Units, Formatters> = {
  km: createFormatters('km'),
  mi: createFormatters('mi'),
};
