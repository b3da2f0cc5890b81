export type Units = 'km' | 'mi';

export const CORRIDOR_WIDTHS_M = [200, 500, 1000, 2000, 3000, 5000] as const;

export const EXPORT_FORMATS = ['gpx', 'kml', 'fit'] as const;
export const GPX_RECEIVERS = ['any', 'garmin', 'wahoo', 'coros', 'karoo', 'osmand'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type GpxReceiver = (typeof GPX_RECEIVERS)[number];

/** The single row of settings and entitlement. */
export interface AppState {
  /** ISO 3166-1 alpha-2 code, set by the first saved route. */
  homeRegionCode: string | null;
  /** Default search distance on each side of a route. */
  corridorM: number;
  units: Units;
  isPro: boolean;
  entitlementCheckedAt: string | null;
  lastOpenedRouteId: string | null;
  exportFormat: ExportFormat;
  gpxReceiver: GpxReceiver;
}

export interface QuotaEvent {
  id: string;
  routeId: string;
  createdAt: string;
}
