import { useMemo } from 'react';

import { buildCorridorBatches } from '@core/map/corridor';
import { buildLineBatches } from '@core/map/geojson';
import type { Coordinate } from '@core/models';
import type { MapSource } from '@lib/map/mapView';
import { type Theme, useTheme } from '@ui/theme';

import type { MapOverlays } from './mapOverlays';
import {
  buildConnectorLayers,
  buildCorridorLayers,
  buildDashedLayers,
  buildGapLayers,
  buildRouteLayers,
} from './overlays/lineLayers';
import { PIN_LAYERS } from './overlays/pinMarkers';
import { buildPlaceLayers, PLACE_SOURCE_OPTIONS, serializePlaces } from './overlays/placeMarkers';
import {
  buildLocationLayers,
  buildRoutePointLayers,
  serializeEditingPoints,
  serializeLocation,
  serializeRouteEnds,
} from './overlays/pointMarkers';
import { usePinData } from './usePinData';
import { useSerializedBatches } from './useSerializedBatches';

/**
 * Returns every overlay's source, bottom to top. An unused source stays in the list without
 * features, because MapLibre Native puts a layer that is mounted later on top of all others.
 */
export function useOverlaySources(
  overlays: MapOverlays,
  { location, zoomLevel }: { location: Coordinate | null; zoomLevel: number },
): MapSource[] {
  const { route, gap, detourLine, dragGuide, places, selectedPlace, editing } = overlays;
  const theme = useTheme();
  const layers = useMemo(() => buildThemeLayers(theme), [theme]);
  const connector = useMemo(
    () => selectedPlace?.routeCoordinate && [selectedPlace.place, selectedPlace.routeCoordinate],
    [selectedPlace],
  );

  return [
    useCorridorSource(overlays, theme),
    useSource({
      id: 'gap',
      data: useLineData(gap?.points),
      layers: useMemo(() => buildGapLayers(theme, gap?.category), [theme, gap?.category]),
    }),
    useSource({ id: 'connector', data: useLineData(connector), layers: layers.connector }),
    useSource({ id: 'detour', data: useLineData(detourLine), layers: layers.detour }),
    useSource({ id: 'drag-guide', data: useLineData(dragGuide), layers: layers.dragGuide }),
    useSource({
      id: 'route',
      data: useLineData(route),
      layers: layers.route,
      hitSlop: editing ? 12 : undefined,
    }),
    // Below the places, because a finish flag over a cluster would hide digits of its count.
    useSource({
      id: 'route-points',
      data: useMemo(
        () => (editing ? serializeEditingPoints(editing) : serializeRouteEnds(route ?? [])),
        [editing, route],
      ),
      layers: layers.routePoints,
      hitSlop: editing ? 16 : undefined,
    }),
    useSource({
      id: 'places',
      data: useMemo(() => serializePlaces(places ?? []), [places]),
      layers: layers.places,
      options: PLACE_SOURCE_OPTIONS,
      hitSlop: 9,
    }),
    useSource({
      id: 'pins',
      data: usePinData(overlays, zoomLevel),
      layers: PIN_LAYERS,
      // While editing, a press goes through a stop to the via point or the line below it.
      hitSlop: editing ? undefined : 4,
    }),
    useSource({
      id: 'location',
      data: useMemo(() => serializeLocation(location), [location]),
      layers: layers.location,
    }),
  ];
}

function buildThemeLayers(theme: Theme) {
  return {
    connector: buildConnectorLayers(theme),
    detour: buildDashedLayers('detour', theme, { width: 4.5, casingWidth: 9 }),
    dragGuide: buildDashedLayers('drag-guide', theme, { width: 3, casingWidth: 7 }),
    route: buildRouteLayers(theme),
    places: buildPlaceLayers(theme),
    routePoints: buildRoutePointLayers(theme),
    location: buildLocationLayers(theme),
  };
}

/** Keeps a source's identity until one of its fields changes, so that the view can skip it. */
function useSource({ id, data, layers, options, hitSlop }: MapSource): MapSource {
  return useMemo(
    () => ({ id, data, layers, options, hitSlop }),
    [id, data, layers, options, hitSlop],
  );
}

function useLineData(points: readonly Coordinate[] | null | undefined): string {
  return useSerializedBatches(useMemo(() => buildLineBatches(points ?? []), [points]));
}

function useCorridorSource({ corridor }: MapOverlays, theme: Theme): MapSource {
  const { polyline, corridorM, searchedM = null } = corridor ?? {};
  const batches = useMemo(
    () => (polyline && corridorM ? buildCorridorBatches(polyline, corridorM) : []),
    [polyline, corridorM],
  );
  return useSource({
    id: 'corridor',
    data: useSerializedBatches(batches),
    layers: useMemo(() => buildCorridorLayers(theme, searchedM), [theme, searchedM]),
  });
}
