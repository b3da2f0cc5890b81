import { AbortError } from '@core/async/abort';
import type { ApiClient } from '@lib/api';
import { buildPlace, ORIGIN } from '@tests/support/fixtures';

import { createApiClient } from './apiClient';
import { REQUEST_TIMEOUT_MS } from './sendRequest';

const LINK_URL = 'https://routes.example/tour.gpx?id=1&format=gpx';

const CALLS: Record<keyof ApiClient, (api: ApiClient, signal?: AbortSignal) => Promise<unknown>> = {
  findRoute: (api, signal) =>
    api.findRoute({ profile: 'hike', points: [ORIGIN, { lat: 46, lon: 3 }] }, signal),
  findPlaces: (api, signal) =>
    api.findPlaces({ center: ORIGIN, radiusM: 2000, categories: ['water'] }, signal),
  findCountry: (api, signal) => api.findCountry(ORIGIN, signal),
  fetchLink: (api, signal) => api.fetchLink(LINK_URL, signal),
};

function createStubbedClient(respond: (request: Request) => Response | Promise<Response>) {
  const requests: Request[] = [];
  const api = createApiClient({
    baseUrl: 'https://api.wayside.example',
    async fetch(request) {
      requests.push(request);
      return respond(request);
    },
  });
  return { api, requests };
}

function buildJsonResponse(body: unknown, init?: ResponseInit): Response {
  return new Response(JSON.stringify(body), init);
}

function waitForAbort({ signal }: Request): Promise<unknown> {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** Never answers. Like expo/fetch, it rejects with a plain Error when the request is aborted. */
async function rejectOnAbort(request: Request): Promise<Response> {
  await waitForAbort(request);
  throw new Error('fetch failed');
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe.each(Object.entries(CALLS))('%s', (_, sendCall) => {
  it('times out after 15 s', async () => {
    const { api } = createStubbedClient(rejectOnAbort);

    const call = sendCall(api);
    jest.advanceTimersByTime(15_000);

    await expect(call).rejects.toMatchObject({ failure: { kind: 'timeout' } });
  });

  it('reports a network error', async () => {
    const { api } = createStubbedClient(() => Promise.reject(new Error('fetch failed')));

    await expect(sendCall(api)).rejects.toMatchObject({ failure: { kind: 'network' } });
  });

  it('reports the code of a 4xx', async () => {
    const body = { code: 'noPathNearby', message: 'no path', pointIndex: 0 };
    const { api } = createStubbedClient(() => buildJsonResponse(body, { status: 422 }));

    await expect(sendCall(api)).rejects.toMatchObject({
      failure: { kind: 'response', status: 422, code: 'noPathNearby', pointIndex: 0 },
    });
  });

  it('reports the Retry-After of a 5xx', async () => {
    const init = { status: 503, headers: { 'Retry-After': '2' } };
    const { api } = createStubbedClient(() => buildJsonResponse({ code: 'unavailable' }, init));

    await expect(sendCall(api)).rejects.toMatchObject({
      failure: { kind: 'response', status: 503, retryAfterMs: 2000 },
    });
  });

  it("reports a proxy's error page without a code", async () => {
    const { api } = createStubbedClient(
      () => new Response('<h1>Bad Gateway</h1>', { status: 502 }),
    );

    await expect(sendCall(api)).rejects.toMatchObject({ failure: { status: 502, code: null } });
  });

  it('reports a body that was cut short as a network error', async () => {
    const headers = { 'Wayside-Size-Bytes': '900' };
    const { api } = createStubbedClient(() => new Response('{"line": [[45', { headers }));

    await expect(sendCall(api)).rejects.toMatchObject({ failure: { kind: 'network' } });
  });

  it("tells the caller's abort from a timeout", async () => {
    const controller = new AbortController();

    const call = sendCall(createStubbedClient(rejectOnAbort).api, controller.signal);
    controller.abort();

    await expect(call).rejects.toBeInstanceOf(AbortError);
  });
});

it('discards a body that resolves after the timeout', async () => {
  const { api } = createStubbedClient((request) =>
    waitForAbort(request).then(() => buildJsonResponse([])),
  );

  const call = CALLS.findPlaces(api);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(call).rejects.toMatchObject({ failure: { kind: 'timeout' } });
});

it('does not take an empty body for an empty search', async () => {
  const { api } = createStubbedClient(() => new Response(''));

  await expect(CALLS.findPlaces(api)).rejects.toMatchObject({ failure: { kind: 'network' } });
});

it.each([
  {
    callName: 'findRoute',
    expected: {
      profile: 'hike',
      points: [
        [45, 2],
        [46, 3],
      ],
    },
  },
  { callName: 'findPlaces', expected: { center: [45, 2], radiusM: 2000, categories: ['water'] } },
] as const)('$callName sends the latitude first', async ({ callName, expected }) => {
  const { api, requests } = createStubbedClient(() => buildJsonResponse({ line: [] }));

  await CALLS[callName](api);

  expect(await requests[0]?.json()).toEqual(expected);
});

it.each([
  { callName: 'findRoute', body: { line: [[45, 2, null]] }, expected: [{ ...ORIGIN, ele: null }] },
  { callName: 'findPlaces', body: [buildPlace()], expected: [buildPlace()] },
  { callName: 'findCountry', body: { code: 'FR' }, expected: 'FR' },
  { callName: 'findCountry', body: { code: null }, expected: null },
] as const)('$callName converts the response $body', async ({ callName, body, expected }) => {
  const { api } = createStubbedClient(() => buildJsonResponse(body));

  expect(await CALLS[callName](api)).toEqual(expected);
});

describe('a complete download', () => {
  function buildDownload(text: string): Response {
    const sizeBytes = `${text.length}`;
    const headers = { 'Content-Length': sizeBytes, 'Wayside-Size-Bytes': sizeBytes };
    return new Response(text, { headers: { ...headers, 'Content-Type': 'application/gpx+xml' } });
  }

  it.each(['<gpx/>', ''])('returns the bytes of "%s" with their type', async (text) => {
    const { api } = createStubbedClient(() => buildDownload(text));

    const { bytes, contentType } = await api.fetchLink(LINK_URL);

    expect([Buffer.from(bytes).toString(), contentType]).toEqual([text, 'application/gpx+xml']);
  });

  it('encodes the link as one query parameter', async () => {
    const { api, requests } = createStubbedClient(() => buildDownload('<gpx/>'));

    await api.fetchLink(LINK_URL);

    expect(new URL(requests[0]?.url ?? '').searchParams.get('url')).toBe(LINK_URL);
  });
});
