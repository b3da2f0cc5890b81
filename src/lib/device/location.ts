import * as Location from 'expo-location';

import type { Coordinate } from '@core/models';
import type { LocationResult, LocationService } from '@lib/system';

// getCurrentPositionAsync has no timeout, and can wait for minutes indoors.
const POSITION_TIMEOUT_MS = 15_000;

function toCoordinate({ coords }: Location.LocationObject): Coordinate {
  return { lat: coords.latitude, lon: coords.longitude };
}

function readCurrentPosition(): Promise<LocationResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ status: 'unavailable' }), POSITION_TIMEOUT_MS);
    // Lower accuracies rely on Wi-Fi and cell towers, which a trail does not have.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
      .then((position) => resolve({ status: 'found', coordinate: toCoordinate(position) }))
      .catch(() => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: LocationService = {
  async requestLocation() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? readCurrentPosition() : { status: 'denied' };
  },

  async getLastKnownLocation() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    const position = granted ? await Location.getLastKnownPositionAsync() : null;
    return position && toCoordinate(position);
  },
};
