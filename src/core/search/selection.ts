import type { Category, ProjectedPlace, Projection } from '@core/models';

export const MAX_MARKER_COUNT = 500;

export interface SearchOptions {
  categories: readonly Category[];
  corridorM: number;
}

/** Returns the places of `categories`, each with only its projections inside `corridorM`. */
export function filterPlaces(
  places: readonly ProjectedPlace[],
  { categories, corridorM }: SearchOptions,
): ProjectedPlace[] {
  const categorySet = new Set(categories);
  const isInsideCorridor = ({ distFromRouteM }: Projection) => distFromRouteM <= corridorM;
  const filteredPlaces: ProjectedPlace[] = [];
  for (const place of places) {
    const { category, projections } = place;
    if (!categorySet.has(category)) continue;
    if (projections.every(isInsideCorridor)) {
      filteredPlaces.push(place);
    } else if (projections.some(isInsideCorridor)) {
      filteredPlaces.push({ ...place, projections: projections.filter(isInsideCorridor) });
    }
  }
  return filteredPlaces;
}

/** Returns the MAX_MARKER_COUNT places nearest to the route, always with `selectedPlaceId`. */
export function selectMarkers(
  places: readonly ProjectedPlace[],
  selectedPlaceId: string | null = null,
): ProjectedPlace[] {
  let candidates: { place: ProjectedPlace; distanceM: number }[] = [];
  let cutoffM = Infinity;

  function discardFarthest(): void {
    candidates.sort((first, second) => first.distanceM - second.distanceM);
    cutoffM = candidates[MAX_MARKER_COUNT - 1]?.distanceM ?? Infinity;
    candidates = candidates.slice(0, MAX_MARKER_COUNT);
  }

  // Sorting a bounded buffer a few times is several times faster than sorting every place.
  for (const place of places) {
    const distanceM = place.placeId === selectedPlaceId ? -1 : getNearestDistanceM(place);
    if (distanceM >= cutoffM) continue;
    candidates.push({ place, distanceM });
    if (candidates.length === 2 * MAX_MARKER_COUNT) discardFarthest();
  }
  discardFarthest();
  return candidates.map((candidate) => candidate.place);
}

function getNearestDistanceM(place: ProjectedPlace): number {
  let nearestM = Infinity;
  for (const { distFromRouteM } of place.projections) nearestM = Math.min(nearestM, distFromRouteM);
  return nearestM;
}
