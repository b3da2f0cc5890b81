import type { Category, Coordinate, Place, Profile, RoutePoint } from '@core/models';

export interface RouteRequest {
  profile: Profile;
  points: readonly Coordinate[];
}

export interface PlacesRequest {
  center: Coordinate;
  radiusM: number;
  categories: readonly Category[];
}

export interface DownloadedLink {
  bytes: Uint8Array;
  contentType: string;
}

/**
 * The server's four calls. Each rejects with an ApiError on failure. After `signal` aborts, the
 * rejection value is unspecified: check `signal.aborted` first.
 */
export interface ApiClient {
  findRoute(request: RouteRequest, signal?: AbortSignal): Promise<RoutePoint[]>;
  findPlaces(request: PlacesRequest, signal?: AbortSignal): Promise<Place[]>;
  /** Resolves to null outside every country. */
  findCountry(coordinate: Coordinate, signal?: AbortSignal): Promise<string | null>;
  fetchLink(url: string, signal?: AbortSignal): Promise<DownloadedLink>;
}
