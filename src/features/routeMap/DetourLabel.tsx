import { measureBounds, measureDistanceM } from '@core/geometry';
import { MapAnchor } from '@features/map/MapAnchor';
import { MapLabel } from '@features/map/MapLabel';
import type { DetourOverlay } from '@features/place/PlaceSheet';
import { spacing } from '@ui/tokens';

/** A detour that is this many times wider than high would run through a label at its side. */
const FLAT_ASPECT_RATIO = 2;

/** Sits beside the middle of the detour. */
export function DetourLabel({ detour: { points, label } }: { detour: DetourOverlay }) {
  const { west, south, east, north } = measureBounds(points);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const middlePoint = points.reduce((nearest, point) =>
    measureDistanceM(point, center) < measureDistanceM(nearest, center) ? point : nearest,
  );
  const halfWidthM = measureDistanceM(center, { ...center, lon: east });
  const halfHeightM = measureDistanceM(center, { ...center, lat: north });
  const isFlat = halfWidthM >= FLAT_ASPECT_RATIO * halfHeightM;
  return (
    <MapAnchor coordinate={middlePoint} placement={isFlat ? 'below' : 'right'} offset={spacing.xl}>
      <MapLabel text={label} />
    </MapAnchor>
  );
}
