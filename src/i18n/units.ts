import type { Units } from '@core/models';

/** The units of each setting, with their lengths in metres. */
export const UNIT_SYSTEMS = {
  km: {
    distanceUnit: 'km',
    distanceUnitM: 1000,
    heightUnit: 'm',
    heightUnitM: 1,
    speedUnit: 'kmh',
  },
  mi: {
    distanceUnit: 'mi',
    distanceUnitM: 1609.344,
    heightUnit: 'ft',
    heightUnitM: 0.3048,
    speedUnit: 'mph',
  },
} as const satisfies Record<Units, object>;
