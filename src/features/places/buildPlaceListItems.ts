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

/** Lists every pass of `places` in route order, with each category's longest gap where it starts. */
export function buildPlaceListItems(
  places: readonly ProjectedPlace[],
  categoryGaps: readonly CategoryGaps[],
): PlaceListItem[] {
  const placeItems: PlaceItem[] = [];
  for (const place of places) {
    place.projections.forEach((projection, projectionIndex) => {
      placeItems.push({ kind: 'place', place, projection, projectionIndex });
    });
  }
  const items: PlaceListItem[] = placeItems.sort(
    (first, second) => first.projection.distAlongM - second.projection.distAlongM,
  );

  for (const { longestGap } of categoryGaps) {
    if (!longestGap) continue;
    const previousIndex = items.findLastIndex((item) => getStartM(item) <= longestGap.startM);
    items.splice(previousIndex + 1, 0, { kind: 'gap', gap: longestGap });
  }
  return items;
}

export function getItemKey(item: PlaceListItem): string {
  return item.kind === 'gap' ? item.gap.category : `${item.place.placeId}/${item.projectionIndex}`;
}

function getStartM(item: PlaceListItem): number {
  return item.kind === 'gap' ? item.gap.startM : item.projection.distAlongM;
}
