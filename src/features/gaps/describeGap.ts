import { type Gap, getIntervalLengthM } from '@core/gaps/findGaps';
import type { Category } from '@core/models';
import type { Formatters } from '@i18n/formatters';
import { i18n } from '@i18n/index';
import type { IconName } from '@ui/components';

const CROSSED_OUT_ICONS: Partial<Record<Category, IconName>> = {
  water: 'water-off',
  grocery: 'basket-off',
  food: 'food-off',
  fuel: 'gas-station-off',
  hut: 'home-off',
  museum: 'bank-off',
};

export function describeGap(gap: Gap, formatters: Formatters) {
  const distance = formatters.formatRoundedDistance(getIntervalLengthM(gap));
  return {
    icon: CROSSED_OUT_ICONS[gap.category] ?? 'map-marker-off',
    /** "18 km" */
    distance,
    /** "No water for 18 km" */
    title: i18n.t(`places.gaps.title.${gap.category}`, { distance }),
    /** "18 km gap" */
    shortTitle: i18n.t('places.gaps.shortTitle', { distance }),
    /** "km 14.6 to 32.6" */
    range: i18n.t('places.gaps.range', {
      start: formatters.formatDistanceMark(gap.startM),
      end: formatters.getDistanceParts(gap.endM).value,
    }),
  };
}
