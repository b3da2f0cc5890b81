import { createTimeSlicer } from '@core/async/timeSlicer';
import type { Activity, ExportFormat, RoutePoint, Waypoint } from '@core/models';

import { extractRouteFile, isArchive } from './archive';
import { DEFAULT_ROUTE_NAME, readNameWithoutExtension } from './fileName';
import { isFit } from './fit/decodeMessages';
import { readFit } from './fit/readFit';
import { readGpx } from './gpx/readGpx';
import { readKml } from './kml/readKml';
import { type ReportProgress, scaleProgress } from './progress';
import { isValidCoordinate, normalizeLongitude, type RouteContent } from './routeContent';
import { assertFileSize, RouteFileError, type RouteFileErrorCause } from './routeFileError';
import { decodeXmlDocument } from './xml/decodeXmlDocument';

const EXTRACTION_PROGRESS_SHARE = 0.25;

export interface ParseOptions {
  /** After it aborts, `parseRouteFile` rejects with an AbortError. */
  signal?: AbortSignal;
  /** Receives the completed fraction, which never decreases. */
  onProgress?: (fraction: number) => void;
}

export interface ParsedRouteFile {
  /** The name inside the file, or else the file name without its extension. */
  name: string;
  points: RoutePoint[];
  /** In file order. */
  waypoints: Waypoint[];
  format: ExportFormat;
  /** Null when the file does not state one. */
  activity: Activity | null;
  /** The part of the length that is straight lines between joined tracks. */
  gapLengthM: number;
  /** The number of points and waypoints that were left out for an invalid coordinate. */
  skippedPointCount: number;
}

/**
 * Reads GPX, KML, KMZ or FIT, whichever `bytes` hold, and yields to the event loop as it works.
 * Rejects with a RouteFileError whose code is 'noRoute' or 'fileTooLarge'.
 */
export async function parseRouteFile(
  bytes: Uint8Array,
  fileName: string,
  options: ParseOptions = {},
): Promise<ParsedRouteFile> {
  assertFileSize(bytes.length);
  const slicer = createTimeSlicer(options.signal);
  const reportProgress: ReportProgress = (fraction) => {
    options.onProgress?.(fraction);
    return slicer.yieldIfDue();
  };

  const readFile = isArchive(bytes) ? readArchive : readUncompressedFile;
  const { format, name, activity, polyline, waypoints } = await readFile(bytes, reportProgress);
  const { points, gapLengthM } = polyline;
  if (points.length < 2) {
    const cause = explainMissingRoute({ polyline, waypoints });
    throw new RouteFileError(cause, `points.length must be at least 2, got ${points.length}`);
  }

  const validWaypoints = waypoints
    .map((waypoint) => ({ ...waypoint, lon: normalizeLongitude(waypoint.lon) }))
    .filter(isValidCoordinate);
  await reportProgress(1);
  return {
    name: name ?? readNameWithoutExtension(fileName) ?? DEFAULT_ROUTE_NAME,
    points,
    waypoints: validWaypoints,
    format,
    activity,
    gapLengthM,
    skippedPointCount: polyline.skippedPointCount + waypoints.length - validWaypoints.length,
  };
}

async function readArchive(bytes: Uint8Array, reportProgress: ReportProgress) {
  const reportExtraction = scaleProgress(reportProgress, 0, EXTRACTION_PROGRESS_SHARE);
  const reportReading = scaleProgress(reportProgress, EXTRACTION_PROGRESS_SHARE, 1);
  return readUncompressedFile(await extractRouteFile(bytes, reportExtraction), reportReading);
}

async function readUncompressedFile(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<RouteContent & { format: ExportFormat }> {
  if (bytes.length === 0) throw new RouteFileError('emptyFile', 'bytes.length is 0');
  if (isFit(bytes)) return { format: 'fit', ...(await readFit(bytes, reportProgress)) };

  const { format, text } = decodeXmlDocument(bytes);
  await reportProgress(0);
  const readXml = format === 'gpx' ? readGpx : readKml;
  return { format, ...(await readXml(text, reportProgress)) };
}

function explainMissingRoute({
  polyline,
  waypoints,
}: Pick<RouteContent, 'polyline' | 'waypoints'>): RouteFileErrorCause {
  if (polyline.skippedPointCount > 0) return 'invalidCoordinates';
  if (polyline.points.length === 1) return 'onePoint';
  return waypoints.length > 0 ? 'waypointsOnly' : 'noPoints';
}
