import { measureBounds } from '@core/geometry';
import { MapAnchor } from '@features/map/MapAnchor';
import { MapLabel } from '@features/map/MapLabel';
import type { DetourOverlay } from '@features/place/PlaceSheet';
import { spacing } from '@ui/tokens';

/** Sits centred below the detour, where it covers neither the line nor the place's pin. */
export function DetourLabel({ detour }: { detour: DetourOverlay }) {
  const { west, south, east } = measureBounds(detour.points);
  return (
    <MapAnchor
      coordinate={{ lat: south, lon: (west + east) / 2 }}
      placement="below"
      offset={spacing.md}
    >
      <MapLabel text={detour.label} />
    </MapAnchor>
  );
}
