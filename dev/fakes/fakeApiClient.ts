import { measureDistanceM } from '@core/geometry';
import {
  ApiError,
  type ApiFailure,
  type Coordinate,
  type Place,
  type RoutePoint,
} from '@core/models';
import type { ApiClient, DownloadedLink } from '@lib/api';

/** What the fake answers with. A change applies to the next call. */
export interface FakeApiData {
  /** With none, every search is empty. */
  places: Place[];
  /** Responses by URL. Any other URL fails with `linkFailed`. */
  links: Record<string, DownloadedLink>;
  /** Defaults to FR everywhere. */
  getCountryCode: (coordinate: Coordinate) => string | null;
  /** Defaults to straight lines between the points. */
  buildPolyline: (points: readonly Coordinate[]) => RoutePoint[];
  delayMs: number;
  failures: Partial<Record<keyof ApiClient, ApiFailure>>;
}

export interface FakeApiClient extends ApiClient {
  data: FakeApiData;
}

export function buildResponseFailure(
  status: number,
  code: string,
  pointIndex: number | null = null,
): ApiFailure {
  return { kind: 'response', status, code, pointIndex, retryAfterMs: null };
}

export function createFakeApiClient(overrides: Partial<FakeApiData> = {}): FakeApiClient {
  const data: FakeApiData = {
    places: [],
    links: {},
    getCountryCode: () => 'FR',
    buildPolyline: (points) => points.map(({ lat, lon }) => ({ lat, lon, ele: 100 })),
    delayMs: 0,
    failures: {},
    ...overrides,
  };

  async function simulateRequest(callName: keyof ApiClient, signal?: AbortSignal): Promise<void> {
    const failure = data.failures[callName];
    if (data.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, data.delayMs));
    if (signal?.aborted) throw new Error(`${callName} was aborted`);
    if (failure) throw new ApiError(failure);
  }

  return {
    data,

    async findRoute({ points }, signal) {
      await simulateRequest('findRoute', signal);
      return data.buildPolyline(points);
    },

    async findPlaces({ center, radiusM, categories }, signal) {
      await simulateRequest('findPlaces', signal);
      return data.places.filter(
        (place) =>
          categories.includes(place.category) && measureDistanceM(center, place) <= radiusM,
      );
    },

    async findCountry(coordinate, signal) {
      await simulateRequest('findCountry', signal);
      return data.getCountryCode(coordinate);
    },

    async fetchLink(url, signal) {
      await simulateRequest('fetchLink', signal);
      const link = data.links[url];
      if (!link) throw new ApiError(buildResponseFailure(502, 'linkFailed'));
      return link;
    },
  };
}
