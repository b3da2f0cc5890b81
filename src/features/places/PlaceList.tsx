import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { findStopAtPass } from '@core/editing/stopPass';
import type { CategoryGaps } from '@core/gaps/findGaps';
import type { ProjectedPlace } from '@core/models';
import type { Schedule } from '@core/schedule/schedule';
import { RemoveDetourDialog } from '@features/place/RemoveDetourDialog';
import { useStopActions } from '@features/stops/useStopActions';
import { useStopRemoval } from '@features/stops/useStopRemoval';
import { useOpenRouteStore } from '@state/stores';
import { useBottomPadding } from '@ui/components';
import { sizes } from '@ui/tokens';

import {
  buildPlaceListItems,
  getItemKey,
  type PlaceItem,
  type PlaceListItem,
} from './buildPlaceListItems';
import { GapRow } from './GapRow';
import { PlaceRow } from './PlaceRow';

interface PlaceListProps {
  routeId: string;
  places: readonly ProjectedPlace[];
  categoryGaps: readonly CategoryGaps[];
  schedule: Schedule;
  header: ReactElement | null;
}

const getItemType = (item: PlaceListItem) => item.kind;

export function PlaceList({ routeId, places, categoryGaps, schedule, header }: PlaceListProps) {
  const router = useRouter();
  const stops = useOpenRouteStore((state) => state.stops);
  const setSelection = useOpenRouteStore((state) => state.setSelection);
  const { addStop } = useStopActions();
  const { requestRemoval, dialogProps } = useStopRemoval();
  const items = useMemo(() => buildPlaceListItems(places, categoryGaps), [categoryGaps, places]);
  // The extra row lets the last place scroll clear of the snackbar.
  const paddingBottom = useBottomPadding() + sizes.row;

  function openOnMap({ place, projectionIndex }: PlaceItem) {
    setSelection({ kind: 'place', place, projectionIndex });
    router.navigate(`/routes/${routeId}`);
  }

  function renderItem({ item }: { item: PlaceListItem }) {
    if (item.kind === 'gap') return <GapRow gap={item.gap} />;
    const stop = findStopAtPass(stops, item.place, item.projectionIndex);
    return (
      <PlaceRow
        item={item}
        isStop={stop !== undefined}
        arrivalTime={
          stop
            ? schedule.getStopArrivalTime(stop)
            : schedule.getArrivalTime(item.projection.distAlongM)
        }
        startTime={schedule.startTime}
        onOpen={() => openOnMap(item)}
        onToggleStop={() => (stop ? requestRemoval(stop) : addStop(item.place, item.projection))}
      />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        // Results arrive out of order, and anchoring the first row would scroll earlier ones away.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
      <RemoveDetourDialog {...dialogProps} />
    </>
  );
}
