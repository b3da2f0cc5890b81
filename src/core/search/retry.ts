import { waitForDelay } from '@core/async/abort';
import { ApiError } from '@core/models';

export const MAX_ATTEMPT_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 300;

// A longer Retry-After fails the search, because a wait of that length looks like a hang.
export const MAX_RETRY_DELAY_MS = 30_000;

/** Repeats `sendRequest` after a transient ApiError, for MAX_ATTEMPT_COUNT attempts in total. */
export async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      const delayMs = getRetryDelayMs(error, attemptCount);
      if (delayMs === null || delayMs > MAX_RETRY_DELAY_MS) throw error;
      await waitForDelay(delayMs, signal);
    }
  }
}

function getRetryDelayMs(error: unknown, attemptCount: number): number | null {
  if (!(error instanceof ApiError) || attemptCount >= MAX_ATTEMPT_COUNT) return null;
  const { failure } = error;
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
  if (failure.kind !== 'response') return failure.kind === 'offline' ? null : backoffMs;
  const isTransient = failure.status === 429 || failure.status >= 500;
  return isTransient ? (failure.retryAfterMs ?? backoffMs) : null;
}
