import { useRouter } from 'expo-router';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@features/common/useFormatters';
import { useNow } from '@features/common/useNow';
import { formatPastDate } from '@i18n/formatters';
import { getActivityName } from '@i18n/names';
import type { RouteSummary } from '@state/routesStore';
import {
  Card,
  CategoryIcon,
  ElevationProfile,
  IconButton,
  IconLabel,
  RouteThumbnail,
  Text,
  THUMBNAIL_SIZE,
  Touchable,
} from '@ui/components';
import { playHaptic } from '@ui/haptics';
import { ACTIVITY_ICONS, spacing } from '@ui/tokens';
import { useIsNarrowScreen } from '@ui/useIsNarrowScreen';

const REGULAR_LAYOUT = { thumbnailSize: THUMBNAIL_SIZE, categoryIconCount: 3 };
const NARROW_LAYOUT = { thumbnailSize: 72, categoryIconCount: 2 };

export interface MenuTarget {
  route: RouteSummary;
  showProfile: boolean;
  cardView: View | null;
}

interface RouteCardProps {
  route: RouteSummary;
  showProfile: boolean;
  onOpenMenu?: (target: MenuTarget) => void;
}

export const RouteCard = memo(function RouteCard({
  route,
  showProfile,
  onOpenMenu,
}: RouteCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { units, formatDistance, formatHeight } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const { thumbnailSize, categoryIconCount } = isNarrow ? NARROW_LAYOUT : REGULAR_LAYOUT;
  const now = useNow();
  const cardRef = useRef<View>(null);

  const activity = getActivityName(route.activity);
  const distance = formatDistance(route.lengthM);
  const stopCount = t('common.stopCount', { count: route.stops.length });
  const edited = t('routes.edited', { date: formatPastDate(route.updatedAt, now) });
  const categories = [...new Set(route.stops.map(({ category }) => category))];
  const openMenu = () => onOpenMenu?.({ route, showProfile, cardView: cardRef.current });

  return (
    <View ref={cardRef} collapsable={false}>
      <Card>
        <Touchable
          aria-label={[route.name, activity, distance, stopCount, edited].join(', ')}
          onPress={() => router.navigate(`/routes/${route.id}`)}
          onLongPress={() => {
            playHaptic('impact');
            openMenu();
          }}
          style={styles.content}
        >
          <View style={styles.summary}>
            <RouteThumbnail polyline={route.simplifiedPolyline} size={thumbnailSize} />
            <View style={styles.details}>
              <Text variant="title" numberOfLines={2} style={styles.name}>
                {route.name}
              </Text>
              <View style={styles.row}>
                <IconLabel icon={ACTIVITY_ICONS[route.activity]}>{activity}</IconLabel>
                <Text variant="label">{distance}</Text>
                {route.ascentM !== null && !isNarrow && (
                  <IconLabel icon="arrow-top-right">{formatHeight(route.ascentM)}</IconLabel>
                )}
              </View>
              <View style={[styles.row, styles.footer]}>
                <View style={styles.stops}>
                  {categories.slice(0, categoryIconCount).map((category) => (
                    <CategoryIcon
                      key={category}
                      category={category}
                      size={26}
                      bordered
                      style={styles.categoryIcon}
                    />
                  ))}
                  <Text
                    variant="captionStrong"
                    color={categories.length > 0 ? 'textPrimary' : 'textSecondary'}
                    style={categories.length > 0 && styles.stopCount}
                  >
                    {stopCount}
                  </Text>
                </View>
                <Text variant="caption" color="textSecondary">
                  {edited}
                </Text>
              </View>
            </View>
          </View>
          {showProfile && route.ascentM !== null && (
            <View style={styles.profile}>
              <ElevationProfile
                samples={route.simplifiedPolyline}
                stops={route.stops}
                units={units}
                height={40}
                showElevationLabels={false}
              />
            </View>
          )}
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={t('routes.menu.open', { name: route.name })}
          color="textSecondary"
          onPress={openMenu}
          style={styles.menuButton}
        />
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { padding: spacing.sm },
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, gap: 2, paddingRight: 6, paddingTop: 6, paddingBottom: spacing.xs },
  name: { marginRight: spacing.xl },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  footer: { justifyContent: 'space-between', marginTop: 'auto', paddingTop: spacing.xs },
  stops: { flexDirection: 'row', alignItems: 'center', minHeight: 26 },
  categoryIcon: { marginLeft: -2, marginRight: -spacing.xs },
  stopCount: { marginLeft: spacing.sm },
  profile: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  menuButton: { position: 'absolute', top: 0, right: -2 },
});
