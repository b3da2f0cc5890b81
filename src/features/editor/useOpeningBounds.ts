import { useCallback } from 'react';

import type { Bounds } from '@core/models';
import { useAsyncValue } from '@features/common/useAsyncValue';
import { useServices } from '@state/services';
import { useAccountStore, useRoutesStore } from '@state/stores';

// About 3 km north and south of the user.
const LOCATION_MARGIN_DEG = 0.03;

/**
 * Returns where Draw route opens: around the user if the location is permitted, else on the last
 * route, else on the configured default. Returns null until the location has been read.
 */
export function useOpeningBounds(): Bounds | null {
  const { config, location } = useServices();
  const lastOpenedRouteId = useAccountStore((state) => state.appState.lastOpenedRouteId);
  const lastRoute = useRoutesStore(
    ({ summaries }) => summaries.find(({ id }) => id === lastOpenedRouteId) ?? summaries[0],
  );
  const lastLocation = useAsyncValue(
    useCallback(() => location.getLastKnownLocation(), [location]),
  );
  if (lastLocation.status === 'loading') return null;

  const coordinate = lastLocation.status === 'ready' ? lastLocation.value : null;
  if (coordinate === null) return lastRoute?.bounds ?? config.defaultBounds;
  return {
    west: coordinate.lon - LOCATION_MARGIN_DEG,
    south: coordinate.lat - LOCATION_MARGIN_DEG,
    east: coordinate.lon + LOCATION_MARGIN_DEG,
    north: coordinate.lat + LOCATION_MARGIN_DEG,
  };
}
