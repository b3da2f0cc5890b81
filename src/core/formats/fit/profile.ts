// The parts of the FIT profile (version 21) that a route uses.
import type { Activity } from '@core/models';

import { BASE_TYPES, type BaseType, defineStringType, type FieldType } from './protocol';

export const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;
export const ALTITUDE_SCALE = 5;
export const ALTITUDE_OFFSET_M = 500;

/** The first sport of each activity is the one that is written. */
export const SPORTS_BY_ACTIVITY: Record<Activity, [number, ...number[]]> = {
  hike: [17, 16, 1], // hiking, mountaineering, running
  bike: [2, 21], // cycling, e_biking
  walk: [11], // walking
  travel: [24, 22], // driving, motorcycling
};

/** The course point types for turn instructions and segment ends. */
export const NAVIGATION_POINT_TYPES: ReadonlySet<number | null> = new Set([
  6, 7, 8, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25,
]);

const { uint16, sint32, uint32 } = BASE_TYPES;

function defineField(number: number, baseType: BaseType): FieldType {
  return { number, baseType };
}

export const FILE_ID = {
  globalNumber: 0,
  fields: {
    type: defineField(0, BASE_TYPES.enum),
    manufacturer: defineField(1, uint16),
    product: defineField(2, uint16),
    timeCreated: defineField(4, uint32),
  },
};

export const SESSION = { globalNumber: 18, fields: { sport: defineField(5, BASE_TYPES.enum) } };

export const LAP = {
  globalNumber: 19,
  fields: {
    timestamp: defineField(253, uint32),
    startTime: defineField(2, uint32),
    startLat: defineField(3, sint32),
    startLon: defineField(4, sint32),
    endLat: defineField(5, sint32),
    endLon: defineField(6, sint32),
    elapsedTimeMs: defineField(7, uint32),
    timerTimeMs: defineField(8, uint32),
    distanceCm: defineField(9, uint32),
    ascentM: defineField(21, uint16),
  },
};

export const RECORD = {
  globalNumber: 20,
  fields: {
    timestamp: defineField(253, uint32),
    lat: defineField(0, sint32),
    lon: defineField(1, sint32),
    distanceCm: defineField(5, uint32),
    altitude: defineField(2, uint16),
  },
};

/** Newer devices write this record field instead of `altitude`. */
export const ENHANCED_ALTITUDE_FIELD = defineField(78, uint32);

export const EVENT = {
  globalNumber: 21,
  fields: {
    timestamp: defineField(253, uint32),
    event: defineField(0, BASE_TYPES.enum),
    eventType: defineField(1, BASE_TYPES.enum),
  },
};

export const COURSE = {
  globalNumber: 31,
  fields: { sport: defineField(4, BASE_TYPES.enum), name: defineField(5, defineStringType(128)) },
};

export const COURSE_POINT = {
  globalNumber: 32,
  fields: {
    timestamp: defineField(1, uint32),
    lat: defineField(2, sint32),
    lon: defineField(3, sint32),
    distanceCm: defineField(4, uint32),
    type: defineField(5, BASE_TYPES.enum),
    name: defineField(6, defineStringType(16)),
  },
};
