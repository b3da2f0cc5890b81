import type { AppConfig } from '@lib/config';

import appJson from '../app.json';
import { getPorts } from './ports';

const ANDORRA_BOUNDS = { west: 1.41, south: 42.43, east: 1.79, north: 42.66 };

/** Points the app at the dev servers on the computer that serves it from `appOrigin`. */
export function createDevConfig(appOrigin: string): AppConfig {
  const { hostname, port } = new URL(appOrigin);
  const ports = getPorts(Number(port));
  const stylesUrl = `http://${hostname}:${ports.basemap}/styles`;
  const regionBounds = process.env.EXPO_PUBLIC_REGION_BOUNDS;
  return {
    version: appJson.expo.version,
    apiUrl: `http://${hostname}:${ports.api}`,
    mapStyleUrls: { light: `${stylesUrl}/light.json`, dark: `${stylesUrl}/dark.json` },
    termsUrl: 'https://wayside.example/terms',
    defaultBounds: regionBounds ? JSON.parse(regionBounds) : ANDORRA_BOUNDS,
  };
}
