import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WallTime } from '@core/schedule/wallTime';
import { useFormatters } from '@features/common/useFormatters';
import {
  describeOpeningStatus,
  OPENING_STATE_STYLES,
} from '@features/schedule/describeOpeningStatus';
import { formatTimeAfter } from '@features/schedule/formatWallTime';
import { getCategoryName, getPlaceName } from '@i18n/names';
import { CategoryIcon, IconButton, Text, Touchable } from '@ui/components';
import { useTheme } from '@ui/theme';
import { sizes, spacing } from '@ui/tokens';

import type { PlaceItem } from './buildPlaceListItems';

export const DISTANCE_COLUMN_WIDTH = 44;

// Distances from the route are rounded to tens, so a nearer place would read "0 m off".
const ON_ROUTE_DISTANCE_M = 5;

interface PlaceRowProps {
  item: PlaceItem;
  isStop: boolean;
  arrivalTime: WallTime;
  startTime: WallTime;
  onOpen: () => void;
  onToggleStop: () => void;
}

export function PlaceRow({
  item,
  isStop,
  arrivalTime,
  startTime,
  onOpen,
  onToggleStop,
}: PlaceRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getDistanceParts, formatDistanceMark, formatShortDistance } = useFormatters();
  const { place, projection } = item;

  const name = getPlaceName(place);
  const mark = getDistanceParts(projection.distAlongM);
  const time = formatTimeAfter(arrivalTime, startTime);
  const state = describeOpeningStatus(place.hours, arrivalTime)?.state;
  const details = [
    getCategoryName(place.category),
    projection.distFromRouteM < ON_ROUTE_DISTANCE_M
      ? t('places.list.onRoute')
      : t('places.list.offRoute', { distance: formatShortDistance(projection.distFromRouteM) }),
  ];
  const labelParts = [
    name,
    formatDistanceMark(projection.distAlongM),
    ...details,
    t('stops.arrival', { time }),
    state && t(`stops.hours.title.${state}`),
  ];

  return (
    <View style={[styles.row, { borderColor: colors.surfaceVariant }]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('places.list.openHint')}
        onPress={onOpen}
        style={styles.summary}
      >
        <View style={styles.distance}>
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {mark.value}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {mark.unit}
          </Text>
        </View>
        <CategoryIcon category={place.category} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {time}
            </Text>
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {details.join(' · ')}
            {state && ' · '}
            {state && (
              <Text variant="label" color={OPENING_STATE_STYLES[state].color}>
                {t(`stops.hours.${state}`)}
              </Text>
            )}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isStop ? 'check' : 'plus'}
        variant={isStop ? 'filled' : 'tonal'}
        label={t(isStop ? 'places.list.removeStop' : 'places.list.addStop', { name })}
        onPress={onToggleStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: 10,
    borderBottomWidth: 1,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  distance: { minWidth: DISTANCE_COLUMN_WIDTH, paddingRight: 2 },
  text: { flex: 1, marginLeft: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
