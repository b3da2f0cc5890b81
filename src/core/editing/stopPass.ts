import type { ProjectedPlace, Stop } from '@core/models';

// After an edit, a stop and the projection of its place can differ slightly along the route.
const PASS_TOLERANCE_M = 500;

/**
 * Returns the index of the projection of `place` that `stop` is for. Returns null when `place`
 * lacks that projection, as it does once a narrower corridor excludes the stop's pass.
 */
export function findPassIndex({ projections }: ProjectedPlace, stop: Stop): number | null {
  const distancesM = projections.map(({ distAlongM }) => Math.abs(distAlongM - stop.distAlongM));
  const minDistanceM = Math.min(...distancesM);
  return minDistanceM <= PASS_TOLERANCE_M ? distancesM.indexOf(minDistanceM) : null;
}

export function findStopAtPass(
  stops: readonly Stop[],
  place: ProjectedPlace,
  projectionIndex: number,
): Stop | undefined {
  return stops.find(
    (stop) => stop.placeId === place.placeId && findPassIndex(place, stop) === projectionIndex,
  );
}
