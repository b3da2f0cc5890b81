import { useMemo } from 'react';

import type { Gap } from '@core/gaps/findGaps';
import { getPointAtDistance, type MeasuredPolyline, slicePolyline } from '@core/geometry';
import type { Coordinate } from '@core/models';
import { selectMarkers } from '@core/search/selection';
import type { CorridorOverlay, MapOverlays } from '@features/map/mapOverlays';
import type { DetourOverlay } from '@features/place/PlaceSheet';
import { useSelectedPass } from '@features/place/useSelectedPass';
import { useSearchView } from '@features/search/useSearchView';
import { useOpenRouteStore, useSearchStore } from '@state/stores';

interface RouteOverlays {
  overlays: MapOverlays;
  /** The number of places from which the markers were chosen. */
  placeCount: number;
  /** What must be in view for the selected place or stop. Empty without a selection. */
  selectionPoints: readonly Coordinate[];
}

export function useRouteOverlays(
  polyline: MeasuredPolyline,
  gap: Gap | null,
  detour: DetourOverlay | null,
): RouteOverlays {
  const stops = useOpenRouteStore((state) => state.stops);
  const { pass, stop: selectedStop } = useSelectedPass();
  const place = selectedStop ? undefined : pass?.place;
  const distAlongM = pass?.place.projections[pass.projectionIndex]?.distAlongM ?? 0;
  const detourLine = place && detour?.points;
  const { markers, placeCount } = usePlaceMarkers(gap, place?.placeId ?? null);

  const selectedPlace = useMemo(
    () =>
      place && {
        place,
        routeCoordinate: detourLine ? null : getPointAtDistance(polyline, distAlongM),
      },
    [place, polyline, distAlongM, detourLine],
  );
  const selectionPoints = useMemo(
    () =>
      [
        selectedStop,
        selectedPlace?.place,
        selectedPlace?.routeCoordinate,
        detourLine,
      ].flatMap<Coordinate>((points) => points ?? []),
    [selectedStop, selectedPlace, detourLine],
  );

  const overlays: MapOverlays = {
    route: polyline.points,
    corridor: useCorridorOverlay(polyline),
    gap: useMemo(
      () => gap && { category: gap.category, points: slicePolyline(polyline, gap) },
      [gap, polyline],
    ),
    detourLine,
    places: markers,
    selectedPlace,
    stops,
    selectedStopId: selectedStop?.id,
  };
  return { overlays, placeCount, selectionPoints };
}

function usePlaceMarkers(gap: Gap | null, selectedPlaceId: string | null) {
  const allPlaces = useSearchStore((state) => state.places);
  const stops = useOpenRouteStore((state) => state.stops);
  const gapCategory = gap?.category;
  return useMemo(() => {
    const places = gapCategory
      ? allPlaces.filter((place) => place.category === gapCategory)
      : allPlaces;
    const pinnedPlaceIds = new Set(stops.map((stop) => stop.placeId)).add(selectedPlaceId);
    const markers = selectMarkers(places, selectedPlaceId).filter(
      (place) => !pinnedPlaceIds.has(place.placeId),
    );
    return { markers, placeCount: places.length };
  }, [allPlaces, gapCategory, stops, selectedPlaceId]);
}

/** The corridor shows where a search will look, so it gives way to the results. */
function useCorridorOverlay(polyline: MeasuredPolyline): CorridorOverlay | null {
  const { phase } = useSearchView();
  const corridorM = useSearchStore((state) => state.corridorM);
  const progress = useSearchStore((state) => state.progress);
  if (phase === 'results') return null;
  const searchedM = progress && (polyline.lengthM * progress.completedCount) / progress.sampleCount;
  return { polyline, corridorM, searchedM };
}
