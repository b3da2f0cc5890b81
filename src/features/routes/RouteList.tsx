import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { QuotaRow } from '@features/limits/QuotaRow';
import type { RouteSummary } from '@state/routesStore';
import { useBottomPadding } from '@ui/components';
import { spacing } from '@ui/tokens';

import { NEW_ROUTE_BUTTON_HEIGHT, NewRouteButton } from './NewRouteButton';
import { type MenuTarget, RouteCard } from './RouteCard';

interface RouteListProps {
  routes: readonly RouteSummary[];
  onOpenMenu: (target: MenuTarget) => void;
}

export function RouteList({ routes, onOpenMenu }: RouteListProps) {
  const listRef = useRef<FlashListRef<RouteSummary>>(null);
  const paddingBottom = useBottomPadding() + NEW_ROUTE_BUTTON_HEIGHT + spacing.sm;

  // A new, renamed or duplicated route moves to the top, and the list follows it.
  const firstRouteId = routes[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [firstRouteId]);

  return (
    <View style={styles.screen}>
      <FlashList
        ref={listRef}
        data={routes}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <RouteCard route={item} showProfile={index === 0} onOpenMenu={onOpenMenu} />
          </View>
        )}
        ListHeaderComponent={<QuotaRow />}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <NewRouteButton />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { minHeight: spacing.lg, paddingHorizontal: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
