import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';

const FILE_URI_PATTERN = /^(?:content|file):\/\//i;

/**
 * Sends a file from another app to the Import screen. On a cold start this runs before the stores
 * exist, so it only passes the URI on.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  // The router percent-decodes a parameter more than once, and a content URI must stay exact.
  return `/import?file=${toBase64url(new TextEncoder().encode(path))}`;
}

/** Returns null for a `file` parameter that `redirectSystemPath` could not have written. */
export function decodeFileParameter(parameter: string | undefined): string | null {
  try {
    const uri = new TextDecoder().decode(fromBase64url(parameter ?? ''));
    return FILE_URI_PATTERN.test(uri) ? uri : null;
  } catch {
    return null;
  }
}
