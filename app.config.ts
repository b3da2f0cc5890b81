import type { ConfigContext } from 'expo/config';

import type { AppConfig } from './src/lib/config';

const WESTERN_EUROPE_BOUNDS = { west: -10, south: 36, east: 19, north: 58 };

function readHttpsUrl(variableName: string, defaultUrl = ''): string {
  const environment = process.env;
  const url = environment[variableName] || defaultUrl;
  if (!URL.canParse(url) || new URL(url).protocol !== 'https:') {
    throw new Error(`${variableName} must be an https URL, got "${url}". See docs/release.md.`);
  }
  return url;
}

/** Adds the settings of a production build to the static configuration in app.json. */
export default function buildExpoConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = readHttpsUrl('API_URL');
  const lightStyleUrl = readHttpsUrl('MAP_STYLE_URL');
  const appConfig: AppConfig = {
    version: String(config.version),
    apiUrl,
    mapStyleUrls: { light: lightStyleUrl, dark: readHttpsUrl('MAP_STYLE_DARK_URL', lightStyleUrl) },
    termsUrl: readHttpsUrl('TERMS_URL'),
    defaultBounds: WESTERN_EUROPE_BOUNDS,
  };
  return { ...config, extra: { ...config.extra, appConfig } };
}
