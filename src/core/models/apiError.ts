export type ApiFailure =
  /** The device reports no connection, so no request was sent. */
  | { kind: 'offline' }
  /** The server could not be reached, or its response was cut short. */
  | { kind: 'network' }
  | { kind: 'timeout' }
  | {
      kind: 'response';
      status: number;
      /** The `code` of the error body. Null when a proxy answered with another body. */
      code: string | null;
      pointIndex: number | null;
      retryAfterMs: number | null;
    };

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(readonly failure: ApiFailure) {
    super(`API request failed: ${JSON.stringify(failure)}`);
  }
}
