import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@data/repositories/routeRepository';
import { useFormatters } from '@features/common/useFormatters';
import {
  BottomSheet,
  Card,
  Divider,
  Icon,
  ListRow,
  RadioIndicator,
  RouteThumbnail,
  SheetHeader,
} from '@ui/components';
import { spacing } from '@ui/tokens';

const THUMBNAIL_SIZE = 48;

interface RouteSwitcherProps {
  routes: readonly RouteSummary[];
  selectedRoute: RouteSummary;
  onSelect: (routeId: string) => void;
}

export function RouteSwitcher({ routes, selectedRoute, onSelect }: RouteSwitcherProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function getRowProps({ name, lengthM, stops, simplifiedPolyline }: RouteSummary) {
    return {
      title: name,
      subtitle: `${formatDistance(lengthM)} · ${t('common.stopCount', { count: stops.length })}`,
      leading: <RouteThumbnail polyline={simplifiedPolyline} size={THUMBNAIL_SIZE} />,
    };
  }

  function selectRoute(routeId: string) {
    closeSheet();
    onSelect(routeId);
  }

  return (
    <>
      <Card style={styles.card}>
        <ListRow
          {...getRowProps(selectedRoute)}
          aria-label={t('stops.switcher.label', { name: selectedRoute.name })}
          trailing={<Icon name="unfold-more-horizontal" color="textSecondary" />}
          onPress={() => setIsOpen(true)}
          style={styles.cardRow}
        />
      </Card>
      <BottomSheet visible={isOpen} onClose={closeSheet}>
        <View>
          <SheetHeader title={t('stops.switcher.title')} onClose={closeSheet} />
          <View role="radiogroup" aria-label={t('stops.switcher.title')}>
            {routes.map((route, index) => (
              <Fragment key={route.id}>
                {index > 0 && <Divider inset={THUMBNAIL_SIZE + spacing.md} />}
                <ListRow
                  {...getRowProps(route)}
                  role="radio"
                  aria-checked={route.id === selectedRoute.id}
                  trailing={<RadioIndicator selected={route.id === selectedRoute.id} />}
                  onPress={() => selectRoute(route.id)}
                />
              </Fragment>
            ))}
          </View>
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  cardRow: { paddingLeft: spacing.sm, paddingRight: spacing.md },
});
