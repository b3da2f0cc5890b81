import type { ProjectedPlace, Stop } from '@core/models';

/** Returns the index of the projection of `place` that `stop` is for: the nearest along the route. */
export function findPassIndex({ projections }: ProjectedPlace, stop: Stop): number {
  const distancesM = projections.map(({ distAlongM }) => Math.abs(distAlongM - stop.distAlongM));
  return distancesM.indexOf(Math.min(...distancesM));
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
