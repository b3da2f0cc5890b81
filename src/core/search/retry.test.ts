import { ApiError, type ApiFailure } from '@core/models';
import { buildResponseFailure } from '@dev/fakes/fakeApiClient';

import { MAX_ATTEMPT_COUNT, MAX_RETRY_DELAY_MS, retryRequest } from './retry';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildRateLimitFailure(retryAfterMs: number): ApiFailure {
  return { kind: 'response', status: 429, code: 'rateLimited', pointIndex: null, retryAfterMs };
}

it.each<[string, number, ApiFailure]>([
  ['a timeout', MAX_ATTEMPT_COUNT, { kind: 'timeout' }],
  ['a network error', MAX_ATTEMPT_COUNT, { kind: 'network' }],
  ['a 503', MAX_ATTEMPT_COUNT, buildResponseFailure(503, 'unavailable')],
  ['a 429', MAX_ATTEMPT_COUNT, buildRateLimitFailure(1000)],
  ['a 429 with a long Retry-After', 1, buildRateLimitFailure(MAX_RETRY_DELAY_MS + 1)],
  ['a 400', 1, buildResponseFailure(400, 'invalidRequest')],
  ['being offline', 1, { kind: 'offline' }],
])('rejects for %s after %d attempts', async (_, expectedCount, failure) => {
  const error = new ApiError(failure);
  const sendRequest = jest.fn().mockRejectedValue(error);

  await Promise.all([
    expect(retryRequest(sendRequest)).rejects.toBe(error),
    jest.runAllTimersAsync(),
  ]);

  expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
});

it('waits for Retry-After before the next attempt', async () => {
  const error = new ApiError(buildRateLimitFailure(4000));
  const sendRequest = jest.fn().mockRejectedValueOnce(error).mockResolvedValue('result');

  const result = retryRequest(sendRequest);
  await jest.advanceTimersByTimeAsync(3999);
  expect(sendRequest).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  await expect(result).resolves.toBe('result');
});
