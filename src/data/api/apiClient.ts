import createClient, { type ClientOptions } from 'openapi-fetch';

import { ApiError, type RoutePoint } from '@core/models';
import type { ApiClient } from '@lib/api';

import type { components, paths } from './schema.gen';
import { sendRequest } from './sendRequest';

export interface ApiClientOptions extends Pick<ClientOptions, 'fetch'> {
  baseUrl: string;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ ...options, credentials: 'omit' });

  return {
    async findRoute({ profile, points }, callerSignal) {
      const body = { profile, points: points.map(({ lat, lon }) => [lat, lon]) };
      const { data } = await sendRequest(callerSignal, (signal) =>
        client.POST('/route', { body, signal }),
      );
      return data.line.map(convertLinePoint);
    },

    async findPlaces({ center, radiusM, categories }, callerSignal) {
      const body = { center: [center.lat, center.lon], radiusM, categories: [...categories] };
      const { data } = await sendRequest(callerSignal, (signal) =>
        client.POST('/places', { body, signal }),
      );
      return data;
    },

    async findCountry({ lat, lon }, callerSignal) {
      const { data } = await sendRequest(callerSignal, (signal) =>
        client.GET('/geocode/country', { params: { query: { lat, lon } }, signal }),
      );
      return data.code;
    },

    async fetchLink(url, callerSignal) {
      const { data, response } = await sendRequest(callerSignal, async (signal) => {
        const params = { query: { url } };
        const result = await client.GET('/fetch', { params, parseAs: 'arrayBuffer', signal });
        // openapi-fetch gives no data for an empty body, which is a valid download.
        return { ...result, data: result.data ?? new ArrayBuffer(0) };
      });
      // On Android, a body that a dropped connection cuts short resolves as if it were complete.
      if (response.headers.get('Wayside-Size-Bytes') !== String(data.byteLength)) {
        throw new ApiError({ kind: 'network' });
      }
      return {
        bytes: new Uint8Array(data),
        contentType: response.headers.get('Content-Type') ?? '',
      };
    },
  };
}

type LinePoint = components['schemas']['RouteResponse']['line'][number];

function convertLinePoint([lat, lon, ele = null]: LinePoint): RoutePoint {
  if (typeof lat !== 'number' || typeof lon !== 'number') {
    throw new TypeError(`A line point must have a lat and a lon, got [${lat}, ${lon}]`);
  }
  return { lat, lon, ele };
}
