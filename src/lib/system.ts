import type { Coordinate } from '@core/models';

export interface Clock {
  getNow(): Date;
}

export interface ClipboardService {
  /** Resolves to an empty string when the clipboard is empty or the user refuses the paste. */
  readText(): Promise<string>;
}

export type LocationResult =
  { status: 'found'; coordinate: Coordinate } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Asks for the permission when it is undecided. */
  requestLocation(): Promise<LocationResult>;
  /** Never shows a prompt. Resolves to null without the permission or a known position. */
  getLastKnownLocation(): Promise<Coordinate | null>;
}

export interface NetworkService {
  /** Calls `listener` with the current status, and again on each change. */
  subscribeToStatus(listener: (isOnline: boolean) => void): () => void;
}
