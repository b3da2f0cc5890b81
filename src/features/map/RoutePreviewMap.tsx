import { useEffect, useMemo, useRef } from 'react';

import { measureBounds } from '@core/geometry';
import type { Coordinate } from '@core/models';

import { MapCanvas, type MapCanvasHandle } from './MapCanvas';

interface RoutePreviewMapProps {
  points: readonly Coordinate[];
  /** The height that a panel covers. */
  bottomInset?: number;
}

/** Shows a whole route that is not saved yet. */
export function RoutePreviewMap({ points, bottomInset }: RoutePreviewMapProps) {
  const mapRef = useRef<MapCanvasHandle>(null);
  const bounds = useMemo(() => measureBounds(points), [points]);

  useEffect(() => mapRef.current?.fitBounds(bounds), [bounds]);

  return (
    <MapCanvas
      ref={mapRef}
      overlays={{ route: points }}
      initialBounds={bounds}
      insets={{ bottom: bottomInset }}
      hasControls={false}
    />
  );
}
