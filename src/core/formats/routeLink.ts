import { type ParsedRouteFile, type ParseOptions, parseRouteFile } from './parseRouteFile';
import { RouteFileError } from './routeFileError';

// A URL alone is taken whole. Inside a message, it ends before closing punctuation.
const HTTPS_URL_PATTERN = /^https:\/\/\S+$|https:\/\/[^\s<>"\]]*[\w/=%~-]/i;
const SCHEMELESS_URL_PATTERN = /^[\w-]+(?:\.[\w-]+)+\/\S*$/;
const ROUTE_CONTENT_TYPE_PATTERN = /^application\/[\w.-]*(?:gpx|kml|kmz)\b/i;

/** The text holds no https URL, or the URL returns something other than GPX or KML. */
export class UnsupportedLinkError extends Error {
  override readonly name = 'UnsupportedLinkError';

  constructor(override readonly cause: 'url' | 'content') {
    super(`The link's ${cause} is not supported`);
  }
}

/** Finds the URL in pasted text, which is often a whole message: "See my route: https://…". */
export function extractLinkUrl(text: string): string {
  const trimmedText = text.trim();
  if (SCHEMELESS_URL_PATTERN.test(trimmedText)) return `https://${trimmedText}`;
  const url = HTTPS_URL_PATTERN.exec(trimmedText)?.[0];
  if (!url) throw new UnsupportedLinkError('url');
  return url;
}

/** Returns the last path segment of `url`, or its host when it has no path. */
export function getLinkFileName(url: string): string {
  const segment =
    url
      .replace(/\/*(?:[?#].*)?$/, '')
      .split('/')
      .at(-1) ?? '';
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/** Parses a download that is GPX or KML by its content or by its content type. */
export async function parseLinkContent(
  { bytes, contentType }: { bytes: Uint8Array; contentType: string },
  fileName: string,
  options?: ParseOptions,
): Promise<ParsedRouteFile> {
  const file = await parseRouteFile(bytes, fileName, options).catch((error: unknown) => {
    throw isOtherContent(error, contentType) ? new UnsupportedLinkError('content') : error;
  });
  if (file.format === 'fit') throw new UnsupportedLinkError('content');
  return file;
}

function isOtherContent(error: unknown, contentType: string): boolean {
  if (!(error instanceof RouteFileError)) return false;
  const isUnidentified = error.cause === 'unknownFormat' || error.cause === 'emptyFile';
  return (
    error.cause === 'webPage' || (isUnidentified && !ROUTE_CONTENT_TYPE_PATTERN.test(contentType))
  );
}
