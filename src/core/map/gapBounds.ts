import type { Gap } from '@core/gaps/findGaps';
import { measureBounds, type MeasuredPolyline, slicePolyline } from '@core/geometry';
import type { Bounds, Coordinate, ProjectedPlace } from '@core/models';

/** Returns the bounds of a gap's part of the route, together with the places at its two ends. */
export function measureGapBounds(
  gap: Gap,
  polyline: MeasuredPolyline,
  places: readonly ProjectedPlace[],
): Bounds {
  const endPlaces: Coordinate[] = places.filter(
    ({ category, projections }) =>
      category === gap.category &&
      projections.some(({ distAlongM }) => distAlongM === gap.startM || distAlongM === gap.endM),
  );
  return measureBounds(endPlaces.concat(slicePolyline(polyline, gap)));
}
