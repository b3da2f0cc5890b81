import { useMemo } from 'react';

import { measureScreenDistance } from '@core/map/camera';
import { useTheme } from '@ui/theme';

import type { MapOverlays } from './mapOverlays';
import {
  buildSelectedPlacePin,
  buildStopDot,
  buildStopPin,
  type Pin,
  SELECTED_PIN_SCALE,
  serializePins,
} from './overlays/pinMarkers';
import { useNewStopScale } from './useNewStopScale';

/** Closer than this many dp, a pin would hide the number of the previous one. */
const MIN_PIN_DISTANCE = 24;

/** Returns the GeoJSON of the stops and the selected place. */
export function usePinData(overlays: MapOverlays, zoomLevel: number): string {
  const { stops, selectedStopId, selectedPlace } = overlays;
  const { newStopId, newStopScale } = useNewStopScale(stops);
  const theme = useTheme();

  return useMemo(() => {
    const dots: Pin[] = [];
    const pins: Pin[] = [];
    stops?.forEach((stop, index) => {
      const isSelected = stop.id === selectedStopId;
      const previousPin = pins.at(-1);
      const distance = previousPin
        ? measureScreenDistance(previousPin.coordinate, stop, zoomLevel)
        : Infinity;
      if (distance < MIN_PIN_DISTANCE && !isSelected) {
        dots.push(buildStopDot(stop, theme));
        return;
      }
      const scale =
        (isSelected ? SELECTED_PIN_SCALE : 1) * (stop.id === newStopId ? newStopScale : 1);
      pins.push(buildStopPin(stop, { stopNumber: index + 1, scale }, theme));
    });
    if (selectedPlace) pins.push(buildSelectedPlacePin(selectedPlace.place, theme));

    // From north to south, a pin covers only the tip of its neighbour. The selected one is last.
    pins.sort(
      (first, second) => first.scale - second.scale || second.coordinate.lat - first.coordinate.lat,
    );
    return serializePins(dots.concat(pins));
  }, [stops, selectedStopId, selectedPlace, newStopId, newStopScale, zoomLevel, theme]);
}
