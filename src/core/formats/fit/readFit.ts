import { ACTIVITIES, type Activity, type Coordinate, type Waypoint } from '@core/models';

import { readName } from '../plainText';
import type { ReportProgress } from '../progress';
import { PolylineBuilder, type RouteContent } from '../routeContent';
import type { DataMessage } from './dataMessage';
import { decodeMessages } from './decodeMessages';
import {
  ALTITUDE_OFFSET_M,
  ALTITUDE_SCALE,
  COURSE,
  COURSE_POINT,
  DEGREES_PER_SEMICIRCLE,
  ENHANCED_ALTITUDE_FIELD,
  NAVIGATION_POINT_TYPES,
  RECORD,
  SESSION,
  SPORTS_BY_ACTIVITY,
} from './profile';
import type { MessageType } from './protocol';

export async function readFit(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<RouteContent> {
  const polyline = new PolylineBuilder();
  const content: RouteContent = { name: null, activity: null, polyline, waypoints: [] };

  function onMessage(message: DataMessage): void {
    switch (message.definition.globalNumber) {
      case RECORD.globalNumber:
        addRecord(polyline, message);
        break;
      case COURSE_POINT.globalNumber:
        addCoursePoint(content.waypoints, message);
        break;
      case COURSE.globalNumber:
        content.name ??= readName(message.readString(COURSE.fields.name));
        content.activity ??= findActivity(message.readNumber(COURSE.fields.sport));
        break;
      case SESSION.globalNumber:
        content.activity ??= findActivity(message.readNumber(SESSION.fields.sport));
    }
  }

  await decodeMessages(
    bytes,
    { onMessage, onFileEnd: () => polyline.endSection() },
    reportProgress,
  );
  return content;
}

function addRecord(polyline: PolylineBuilder, message: DataMessage): void {
  const coordinate = readCoordinate(message, RECORD);
  if (!coordinate) return;
  const altitude =
    message.readNumber(ENHANCED_ALTITUDE_FIELD) ??
    message.readNumber(RECORD.fields.altitude) ??
    NaN;
  const ele = (altitude - ALTITUDE_OFFSET_M * ALTITUDE_SCALE) / ALTITUDE_SCALE;
  polyline.addPoint(coordinate.lat, coordinate.lon, ele);
}

function addCoursePoint(waypoints: Waypoint[], message: DataMessage): void {
  const { type, name } = COURSE_POINT.fields;
  const coordinate = readCoordinate(message, COURSE_POINT);
  if (!coordinate || NAVIGATION_POINT_TYPES.has(message.readNumber(type))) return;
  waypoints.push({ name: readName(message.readString(name)), note: null, ...coordinate });
}

function readCoordinate(
  message: DataMessage,
  { fields }: MessageType<'lat' | 'lon'>,
): Coordinate | null {
  const lat = message.readNumber(fields.lat);
  const lon = message.readNumber(fields.lon);
  if (lat === null || lon === null) return null;
  return { lat: lat * DEGREES_PER_SEMICIRCLE, lon: lon * DEGREES_PER_SEMICIRCLE };
}

function findActivity(sport: number | null): Activity | null {
  if (sport === null) return null;
  return ACTIVITIES.find((activity) => SPORTS_BY_ACTIVITY[activity].includes(sport)) ?? null;
}
