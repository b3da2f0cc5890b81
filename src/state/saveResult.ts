import type { LimitViolation } from '@core/limits/checks';

export type SaveResult =
  | { status: 'saved'; routeId: string }
  | { status: 'blocked'; violation: LimitViolation }
  | { status: 'failed'; error: unknown };

/** A change was prepared for data that has since been changed or deleted. Nothing is written. */
export class StaleDataError extends Error {
  override readonly name = 'StaleDataError';
}

export function buildFailedResult(error: unknown): SaveResult {
  return { status: 'failed', error };
}
