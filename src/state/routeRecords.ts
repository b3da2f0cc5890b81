import { type MeasuredPolyline, measureBounds, resamplePolyline } from '@core/geometry';
import {
  type Coordinate,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type Projection,
  type Route,
  type Stop,
  truncateText,
} from '@core/models';

const SIMPLIFIED_POINT_COUNT = 96;

export type RouteMeasurements = Pick<
  Route,
  'lengthM' | 'ascentM' | 'bounds' | 'simplifiedPolyline'
>;

export function measureRoute(polyline: MeasuredPolyline): RouteMeasurements {
  return {
    lengthM: polyline.lengthM,
    ascentM: polyline.ascentM,
    bounds: measureBounds(polyline.points),
    simplifiedPolyline: resamplePolyline(polyline, SIMPLIFIED_POINT_COUNT),
  };
}

export function normalizeName(name: string): string {
  const normalizedName = truncateText(name.trim(), MAX_NAME_LENGTH);
  if (normalizedName === '') throw new RangeError('name must not be blank');
  return normalizedName;
}

export function normalizeNote(note: string | null): string | null {
  return truncateText(note?.trim() ?? '', MAX_NOTE_LENGTH) || null;
}

type StopFields = Coordinate &
  Projection &
  Pick<Stop, 'id' | 'routeId' | 'name' | 'category'> &
  Partial<Pick<Stop, 'placeId' | 'hours' | 'note' | 'detourSpan'>>;

export function createStop(fields: StopFields): Stop {
  return {
    id: fields.id,
    routeId: fields.routeId,
    placeId: fields.placeId ?? null,
    name: normalizeName(fields.name),
    category: fields.category,
    lat: fields.lat,
    lon: fields.lon,
    distAlongM: fields.distAlongM,
    distFromRouteM: fields.distFromRouteM,
    detour: Boolean(fields.detourSpan),
    detourSpan: fields.detourSpan ?? null,
    note: normalizeNote(fields.note ?? null),
    hours: fields.hours ?? null,
    overnightDepartureMin: null,
  };
}
