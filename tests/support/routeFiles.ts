import type { Coordinate, RoutePoint } from '@core/models';
import type { IncomingFile } from '@lib/files';

import { buildStraightPolyline } from './fixtures';

export interface GpxOptions {
  name?: string;
  points?: readonly RoutePoint[];
  waypoints?: readonly (Coordinate & { name: string })[];
}

/** Builds a GPX document without the app's writer. Names are not escaped. */
export function buildGpx({
  name = 'Test route',
  points = buildStraightPolyline(),
  waypoints = [],
}: GpxOptions = {}): string {
  const waypointElements = waypoints.map(
    (waypoint) =>
      `<wpt lat="${waypoint.lat}" lon="${waypoint.lon}"><name>${waypoint.name}</name></wpt>`,
  );
  const pointElements = points.map(
    ({ lat, lon, ele }) =>
      `<trkpt lat="${lat}" lon="${lon}">${ele === null ? '' : `<ele>${ele}</ele>`}</trkpt>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypointElements,
    `<trk><name>${name}</name><trkseg>${pointElements.join('\n')}</trkseg></trk>`,
    '</gpx>',
  ].join('\n');
}

export function buildIncomingFile(name: string, text: string): IncomingFile {
  const bytes = new TextEncoder().encode(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
