import type { CategoryGaps, Gap } from '@core/gaps/findGaps';
import type { ProjectedPlace, Projection } from '@core/models';

/** One pass of a place. */
export interface PlaceItem {
  kind: 'place';
  place: ProjectedPlace;
  projection: Projection;
  projectionIndex: number;
}

export type PlaceListItem = PlaceItem | { kind: 'gap'; gap: Gap };

/** Lists every pass of `places` in route order, with each category's longest gap at its start. */
export function buildPlaceListItems(
  places: readonly ProjectedPlace[],
  categoryGaps: readonly CategoryGaps[],
): PlaceListItem[] {
  const itemsByDistanceM = new Map<number, PlaceListItem[]>();

  function addItem(distAlongM: number, item: PlaceListItem): void {
    const items = itemsByDistanceM.get(distAlongM);
    if (items) items.push(item);
    else itemsByDistanceM.set(distAlongM, [item]);
  }

  for (const place of places) {
    place.projections.forEach((projection, projectionIndex) => {
      addItem(projection.distAlongM, { kind: 'place', place, projection, projectionIndex });
    });
  }
  for (const { longestGap } of categoryGaps) {
    if (longestGap) addItem(longestGap.startM, { kind: 'gap', gap: longestGap });
  }

  // A typed array sorts without calls to a comparator, which are slow on Hermes.
  const distancesM = new Float64Array(Array.from(itemsByDistanceM.keys())).sort();
  return Array.from(distancesM).flatMap((distanceM) => itemsByDistanceM.get(distanceM) ?? []);
}

export function getItemKey(item: PlaceListItem): string {
  return item.kind === 'gap' ? item.gap.category : `${item.place.placeId}/${item.projectionIndex}`;
}
