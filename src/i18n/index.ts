import { createInstance } from 'i18next';

import { commonStrings } from './en/common';
import { editorStrings } from './en/editor';
import { exportStrings } from './en/export';
import { importStrings } from './en/import';
import { limitsStrings } from './en/limits';
import { paywallStrings } from './en/paywall';
import { placeStrings } from './en/place';
import { placesStrings } from './en/places';
import { routeMapStrings } from './en/routeMap';
import { routesStrings } from './en/routes';
import { settingsStrings } from './en/settings';
import { stopsStrings } from './en/stops';

const englishStrings = {
  common: commonStrings,
  editor: editorStrings,
  export: exportStrings,
  import: importStrings,
  limits: limitsStrings,
  paywall: paywallStrings,
  place: placeStrings,
  places: placesStrings,
  routeMap: routeMapStrings,
  routes: routesStrings,
  settings: settingsStrings,
  stops: stopsStrings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: englishStrings } },
  initAsync: false,
  // React Native renders every value as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
