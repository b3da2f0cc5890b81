import type { Bounds } from '@core/models';

/** The settings of one build, from `extra` in app.config.ts. */
export interface AppConfig {
  version: string;
  apiUrl: string;
  mapStyleUrls: { light: string; dark: string };
  termsUrl: string;
  /** Where Draw route opens without a location or a saved route. */
  defaultBounds: Bounds;
}
