import englishCountries from 'i18n-iso-countries/langs/en.json';

import type { Activity, StopCategory } from '@core/models';

import { i18n } from './index';

const COUNTRY_NAMES: Record<string, string | string[]> = englishCountries.countries;

// For these codes the package lists the formal name first and the common name second.
const CODES_WITH_FORMAL_NAME = ['CN', 'CZ', 'GM', 'IR', 'MK', 'PS', 'RU', 'TW', 'TZ', 'US'];

/** Returns the name of an ISO 3166-1 alpha-2 `code`, or the code when it is unknown. */
export function getCountryName(code: string): string {
  const names = [COUNTRY_NAMES[code]].flat();
  return names[CODES_WITH_FORMAL_NAME.includes(code) ? 1 : 0] ?? code;
}

/** "Water", "Mountain huts" */
export function getCategoryName(category: StopCategory): string {
  return i18n.t(`common.categories.${category}`);
}

/** "Hiking" */
export function getActivityName(activity: Activity): string {
  return i18n.t(`common.activities.${activity}`);
}

/** Returns the place's name, or a default such as "Water point". */
export function getPlaceName(place: { name: string | null; category: StopCategory }): string {
  return place.name ?? i18n.t(`common.unnamedPlaces.${place.category}`);
}
