import { type RefObject, useEffect, useState } from 'react';

import { measureBounds, type MeasuredPolyline } from '@core/geometry';
import { measureGapBounds } from '@core/map/gapBounds';
import type { Route } from '@core/models';
import type { MapCanvasHandle } from '@features/map/MapCanvas';
import type { MapPress } from '@features/map/mapOverlays';
import type { DetourOverlay } from '@features/place/PlaceSheet';
import { useOpenRouteStore, useStores } from '@state/stores';

import { useGapSelection } from './useGapSelection';
import { useRouteOverlays } from './useRouteOverlays';

/** The state of the Map tab: what it draws, what a press selects and where the camera goes. */
export function useRouteMap(
  mapRef: RefObject<MapCanvasHandle | null>,
  route: Route,
  polyline: MeasuredPolyline,
) {
  const { search } = useStores();
  const hasSelection = useOpenRouteStore((state) => state.selection !== null);
  const setSelection = useOpenRouteStore((state) => state.setSelection);
  const [detour, setDetour] = useState<DetourOverlay | null>(null);
  const gapSelection = useGapSelection((gap) =>
    mapRef.current?.fitBounds(
      gap ? measureGapBounds(gap, polyline, search.getState().places) : route.bounds,
    ),
  );
  const { overlays, placeCount, selectionPoints } = useRouteOverlays(
    polyline,
    gapSelection.selectedGap,
    detour,
  );

  useEffect(() => {
    if (selectionPoints.length > 0) mapRef.current?.fitBounds(measureBounds(selectionPoints));
  }, [mapRef, selectionPoints]);

  // The route stays open after the user leaves it, and must not come back with a sheet.
  useEffect(() => () => setSelection(null), [setSelection]);

  function handlePress(press: MapPress) {
    if (press.kind === 'stop') return setSelection({ kind: 'stop', stopId: press.stopId });
    if (press.kind !== 'place') return setSelection(null);
    if (press.placeId === overlays.selectedPlace?.place.placeId) return;
    const place = search.getState().places.find(({ placeId }) => placeId === press.placeId);
    if (place) setSelection({ kind: 'place', place, projectionIndex: 0 });
  }

  return { overlays, placeCount, hasSelection, gapSelection, detour, setDetour, handlePress };
}
