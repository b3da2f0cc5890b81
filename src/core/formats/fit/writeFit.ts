import type { TimeSlicer } from '@core/async/timeSlicer';
import {
  getDistanceAtIndex,
  getPoint,
  getPointAtDistance,
  type MeasuredPolyline,
  measurePolyline,
} from '@core/geometry';
import type { RoutePoint } from '@core/models';
import { estimateTravelMin, resolvePace } from '@core/schedule/pace';

import type { ExportRoute, ExportStop } from '../exportRoute';
import { CATEGORY_CODES } from '../receivers';
import { normalizeLongitude } from '../routeContent';
import { FitEncoder } from './fitEncoder';
import {
  ALTITUDE_OFFSET_M,
  ALTITUDE_SCALE,
  COURSE,
  COURSE_POINT,
  DEGREES_PER_SEMICIRCLE,
  EVENT,
  FILE_ID,
  LAP,
  RECORD,
  SPORTS_BY_ACTIVITY,
} from './profile';

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const DEFAULT_CREATED_AT = new Date(Date.UTC(2020, 0, 1));

const COURSE_FILE = { type: 6, manufacturer: 255, product: 0 }; // course, development
const TIMER_START = { event: 0, eventType: 0 };
const TIMER_STOP = { event: 0, eventType: 9 }; // stop_disable_all

// 0x7FFFFFFF marks a position as absent.
const MAX_SEMICIRCLES = 0x7ffffffe;

/** A stop further than this along the line from every point gets a record of its own. */
const MAX_RECORD_OFFSET_M = 5;

export interface FitOptions {
  /** Devices tell courses apart by this time. It is also the time of the first record. */
  createdAt?: Date;
  /** The speed that gives each record its time. The default depends on the activity. */
  speedKmh?: number | null;
}

type BuildRecord = ReturnType<typeof createRecordBuilder>;

export async function writeFit(
  route: ExportRoute,
  slicer: TimeSlicer,
  options: FitOptions,
): Promise<Uint8Array> {
  const polyline = await measurePolyline(route.points, slicer);
  const buildRecord = createRecordBuilder(route, options);
  const start = buildRecord(getPoint(route.points, 0), 0);
  const end = buildRecord(getPoint(route.points, route.points.length - 1), polyline.lengthM);
  const durationMs = (end.timestamp - start.timestamp) * 1000;

  const encoder = new FitEncoder();
  const writeFileId = encoder.defineMessage(FILE_ID);
  writeFileId({ ...COURSE_FILE, timeCreated: start.timestamp });

  const writeCourse = encoder.defineMessage(COURSE);
  writeCourse({ name: route.name, sport: SPORTS_BY_ACTIVITY[route.activity][0] });

  const writeLap = encoder.defineMessage(LAP);
  writeLap({
    timestamp: end.timestamp,
    startTime: start.timestamp,
    startLat: start.lat,
    startLon: start.lon,
    endLat: end.lat,
    endLon: end.lon,
    elapsedTimeMs: durationMs,
    timerTimeMs: durationMs,
    distanceCm: end.distanceCm,
    ascentM: polyline.ascentM === null ? null : Math.round(polyline.ascentM),
  });

  const writeEvent = encoder.defineMessage(EVENT);
  writeEvent({ ...TIMER_START, timestamp: start.timestamp });
  await writeTrack(encoder, { polyline, stops: route.stops, buildRecord }, slicer);
  writeEvent({ ...TIMER_STOP, timestamp: end.timestamp });
  return encoder.finishFile(slicer);
}

interface Track {
  polyline: MeasuredPolyline;
  stops: readonly ExportStop[];
  buildRecord: BuildRecord;
}

/** Writes by rising distance. A course point follows the record whose position and time it has. */
async function writeTrack(
  encoder: FitEncoder,
  { polyline, stops, buildRecord }: Track,
  slicer: TimeSlicer,
): Promise<void> {
  const writeRecord = encoder.defineMessage(RECORD);
  const writeCoursePoint = encoder.defineMessage(COURSE_POINT);
  const pendingStops = [...stops].sort((first, second) => first.distAlongM - second.distAlongM);

  function writePointAndStops(pointIndex: number): void {
    const pointDistanceM = getDistanceAtIndex(polyline, pointIndex);
    const nextDistanceM = polyline.distancesM[pointIndex + 1] ?? Infinity;
    let record = buildRecord(getPoint(polyline.points, pointIndex), pointDistanceM);
    writeRecord(record);

    // A stop just before the next point shares that point's record.
    const endM = Math.max(
      nextDistanceM - MAX_RECORD_OFFSET_M,
      (pointDistanceM + nextDistanceM) / 2,
    );
    for (let stop = pendingStops[0]; stop && stop.distAlongM < endM; stop = pendingStops[0]) {
      const distAlongM = Math.min(stop.distAlongM, polyline.lengthM);
      if (distAlongM - pointDistanceM > MAX_RECORD_OFFSET_M) {
        record = buildRecord(getPointAtDistance(polyline, distAlongM), distAlongM);
        writeRecord(record);
      }
      writeCoursePoint({ ...record, type: CATEGORY_CODES[stop.category].fitType, name: stop.name });
      pendingStops.shift();
    }
  }

  await slicer.forEachRange(polyline.points.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) writePointAndStops(index);
  });
}

function createRecordBuilder(
  { activity }: ExportRoute,
  { createdAt = DEFAULT_CREATED_AT, speedKmh = null }: FitOptions,
) {
  const startTimestamp = Math.floor((createdAt.getTime() - FIT_EPOCH_MS) / 1000);
  const pace = resolvePace(activity, { speedKmh, startTime: null, stopDurationMin: null });
  const secondsPerMetre = 60 * estimateTravelMin({ distanceM: 1, ascentM: 0 }, pace);
  return ({ lat, lon, ele }: RoutePoint, distAlongM: number) => ({
    timestamp: startTimestamp + Math.round(distAlongM * secondsPerMetre),
    lat: Math.round(lat / DEGREES_PER_SEMICIRCLE),
    lon: Math.min(Math.round(normalizeLongitude(lon) / DEGREES_PER_SEMICIRCLE), MAX_SEMICIRCLES),
    distanceCm: Math.round(distAlongM * 100),
    altitude: encodeAltitude(ele),
  });
}

function encodeAltitude(ele: number | null): number | null {
  if (ele === null || ele < -ALTITUDE_OFFSET_M) return null;
  return Math.round((ele + ALTITUDE_OFFSET_M) * ALTITUDE_SCALE);
}
