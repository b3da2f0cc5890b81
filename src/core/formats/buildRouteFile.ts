import { createTimeSlicer } from '@core/async/timeSlicer';
import type { ExportFormat } from '@core/models';

import type { ExportRoute } from './exportRoute';
import { buildFileName } from './fileName';
import { type FitOptions, writeFit } from './fit/writeFit';
import { type GpxOptions, writeGpx } from './gpx/writeGpx';
import { writeKml } from './kml/writeKml';

export const MIME_TYPES: Record<ExportFormat, string> = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
  fit: 'application/vnd.ant.fit',
};

const WRITERS = { gpx: writeGpx, kml: writeKml, fit: writeFit };

export interface BuildOptions extends GpxOptions, FitOptions {
  format: ExportFormat;
  /** After it aborts, `buildRouteFile` rejects with an AbortError. */
  signal?: AbortSignal;
}

/** Writes `route` with its stops as waypoints, and yields to the event loop as it works. */
export async function buildRouteFile(
  route: ExportRoute,
  options: BuildOptions,
): Promise<{ fileName: string; bytes: Uint8Array }> {
  const writeFile = WRITERS[options.format];
  return {
    fileName: buildFileName(route.name, options.format),
    bytes: await writeFile(route, createTimeSlicer(options.signal), options),
  };
}
