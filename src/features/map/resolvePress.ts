import type { Feature } from 'geojson';

import { measureDistanceM } from '@core/geometry';
import type { Coordinate } from '@core/models';
import type { MapViewPress } from '@lib/map/mapView';

import type { MapPress, PressTarget } from './mapOverlays';

interface ClusterPress {
  kind: 'cluster';
  center: Coordinate;
}

/** Returns what was pressed. Where hit boxes overlap, the marker nearest to the finger wins. */
export function resolvePress({ coordinate, features }: MapViewPress): MapPress | ClusterPress {
  if (features.length === 0) return { kind: 'basemap', coordinate };

  const [marker] = features
    .flatMap(readMarker)
    .sort(
      (first, second) =>
        measureDistanceM(first.center, coordinate) - measureDistanceM(second.center, coordinate),
    );
  if (!marker) return { kind: 'route', coordinate };

  const { center, properties } = marker;
  if ('cluster_id' in properties) return { kind: 'cluster', center };
  return { ...(properties as PressTarget), coordinate };
}

function readMarker({ geometry, properties }: Feature) {
  if (geometry.type !== 'Point' || !properties) return [];
  const [lon = 0, lat = 0] = geometry.coordinates;
  return [{ center: { lat, lon }, properties }];
}
