import type { ExportFormat } from '@core/models';

import { readName, removeUnprintable, truncateUtf8 } from './plainText';

export const DEFAULT_ROUTE_NAME = 'Route';

const MAX_FILE_NAME_SIZE_BYTES = 255;
const ROUTE_EXTENSION_PATTERN = /(?:\.(?:gpx|kml|kmz|fit|xml|txt|zip|gz))+$/i;

// Characters that a file system reserves, and the two that have a meaning in a file URI.
const RESERVED_CHARACTER_PATTERN = /[\s/\\:*?"<>|%#]+/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Reads a route name from a file name, or from a title that repeats the file name. */
export function readNameWithoutExtension(text: string): string | null {
  return readName(text.trim().replace(ROUTE_EXTENSION_PATTERN, ''));
}

export function buildFileName(routeName: string, format: ExportFormat): string {
  const extension = `.${format}`;
  const baseName = removeUnprintable(routeName)
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$&_');
  const maxSizeBytes = MAX_FILE_NAME_SIZE_BYTES - extension.length;
  return truncateUtf8(baseName || DEFAULT_ROUTE_NAME, maxSizeBytes) + extension;
}
