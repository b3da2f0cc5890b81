import { runWithChildController, throwIfAborted } from '@core/async/abort';
import { ApiError, type ApiFailure } from '@core/models';

import type { components } from './schema.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

interface FetchResult<Data> {
  data?: Data;
  /** A proxy's error page arrives as a string. */
  error?: Partial<components['schemas']['Error']> | string | null;
  response: Response;
}

/** Runs `fetchResult` with a timeout, and converts every failure to an ApiError. */
export async function sendRequest<Data>(
  callerSignal: AbortSignal | undefined,
  fetchResult: (signal: AbortSignal) => Promise<FetchResult<Data>>,
): Promise<{ data: Data; response: Response }> {
  const result = await runWithChildController(callerSignal, async (controller) => {
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const fetchedResult = await fetchResult(controller.signal);
      // On Android, an abort while the body is read resolves with the part received so far.
      throwIfAborted(controller.signal);
      return fetchedResult;
    } catch {
      // expo/fetch rejects alike for an abort and a network failure. Only the signals differ.
      throwIfAborted(callerSignal);
      throw new ApiError({ kind: controller.signal.aborted ? 'timeout' : 'network' });
    } finally {
      clearTimeout(timer);
    }
  });

  const { data, response } = result;
  if (!response.ok) throw new ApiError(buildResponseFailure(result));
  if (data === undefined) throw new ApiError({ kind: 'network' });
  return { data, response };
}

function buildResponseFailure({ error, response }: FetchResult<unknown>): ApiFailure {
  const body = typeof error === 'string' ? null : error;
  const retryAfter = response.headers.get('Retry-After') ?? '';
  return {
    kind: 'response',
    status: response.status,
    code: body?.code ?? null,
    pointIndex: body?.pointIndex ?? null,
    retryAfterMs: /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : null,
  };
}
