export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;

const CODE_BY_CAUSE = {
  sizeLimit: 'fileTooLarge',
  unzippedSizeLimit: 'fileTooLarge',
  emptyFile: 'noRoute',
  webPage: 'noRoute',
  unknownFormat: 'noRoute',
  multipleFiles: 'noRoute',
  truncated: 'noRoute',
  malformed: 'noRoute',
  invalidCoordinates: 'noRoute',
  noPoints: 'noRoute',
  onePoint: 'noRoute',
  waypointsOnly: 'noRoute',
  networkLinkOnly: 'noRoute',
} as const;

export type RouteFileErrorCause = keyof typeof CODE_BY_CAUSE;
export type RouteFileErrorCode = (typeof CODE_BY_CAUSE)[RouteFileErrorCause];

export function getErrorCode(cause: RouteFileErrorCause): RouteFileErrorCode {
  return CODE_BY_CAUSE[cause];
}

/** A refused file. `code` selects the title that the user sees, and `cause` the line below it. */
export class RouteFileError extends Error {
  override readonly name = 'RouteFileError';
  readonly code: RouteFileErrorCode;

  constructor(
    override readonly cause: RouteFileErrorCause,
    message: string,
  ) {
    super(message);
    this.code = getErrorCode(cause);
  }
}

export function assertFileSize(
  sizeBytes: number,
  cause: 'sizeLimit' | 'unzippedSizeLimit' = 'sizeLimit',
): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new RouteFileError(
      cause,
      `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, got ${sizeBytes}`,
    );
  }
}
