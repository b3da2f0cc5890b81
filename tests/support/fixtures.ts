import type { Coordinate, Place, QuotaEvent, RoutePoint, Stop } from '@core/models';

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

/** A coordinate in France. */
export const ORIGIN: Coordinate = { lat: 45, lon: 2 };

/** Returns the coordinate `northM` north and then `eastM` east of `origin`. */
export function offsetCoordinate(
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number },
  origin: Coordinate = ORIGIN,
): Coordinate {
  const lat = origin.lat + northM / METRES_PER_DEGREE;
  return { lat, lon: origin.lon + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) };
}

/** Builds a flat polyline that runs due north from `origin`. */
export function buildStraightPolyline({
  lengthM = 10_000,
  pointCount = 101,
  origin = ORIGIN,
} = {}): RoutePoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    ...offsetCoordinate({ northM: (lengthM * index) / (pointCount - 1) }, origin),
    ele: 100,
  }));
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    placeId: 'water:node:1',
    category: 'water',
    name: 'Village fountain',
    hours: null,
    ...offsetCoordinate({ northM: 3000, eastM: 100 }),
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    ...buildPlace(),
    id: 'stop-1',
    routeId: 'route-1',
    name: 'Village fountain',
    distAlongM: 3000,
    distFromRouteM: 100,
    detour: false,
    note: null,
    overnightDepartureMin: null,
    detourSpan: null,
    ...overrides,
  };
}

export function buildQuotaEvent(overrides: Partial<QuotaEvent> = {}): QuotaEvent {
  return { id: 'event-1', routeId: 'route-1', createdAt: '2027-03-01T12:00:00.000Z', ...overrides };
}
