import type { TimeSlicer } from '@core/async/timeSlicer';
import type { RoutePoint } from '@core/models';

/** A reversal of slope counts only once it reaches this height. Smaller ones are GPS noise. */
export const ELEVATION_NOISE_M = 10;

/** Each array has one value for each point of a polyline. */
export interface ElevationSeries {
  /** Interpolated by distance where a point has no elevation. */
  elevationsM: Float64Array;
  /** Cumulative from the start. */
  ascentsM: Float64Array;
  descentsM: Float64Array;
}

/** Resolves to null when no point has an elevation. */
export async function measureElevation(
  points: readonly RoutePoint[],
  distancesM: Float64Array,
  slicer: TimeSlicer,
): Promise<ElevationSeries | null> {
  const elevationsM = await interpolateElevations(points, distancesM, slicer);
  return elevationsM && { elevationsM, ...(await accumulateClimb(elevationsM, slicer)) };
}

async function interpolateElevations(
  points: readonly RoutePoint[],
  distancesM: Float64Array,
  slicer: TimeSlicer,
): Promise<Float64Array | null> {
  const elevationsM = new Float64Array(points.length);

  function interpolateBetween(startIndex: number, endIndex: number): void {
    const startM = distancesM[startIndex] ?? 0;
    const startElevationM = elevationsM[startIndex] ?? 0;
    const lengthM = (distancesM[endIndex] ?? 0) - startM;
    const slope = lengthM > 0 ? ((elevationsM[endIndex] ?? 0) - startElevationM) / lengthM : 0;
    for (let index = startIndex + 1; index < endIndex; index++) {
      elevationsM[index] = startElevationM + slope * ((distancesM[index] ?? 0) - startM);
    }
  }

  let lastKnownIndex = -1;
  await slicer.forEachRange(points.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const elevationM = points[index]?.ele;
      if (typeof elevationM !== 'number') continue;
      elevationsM[index] = elevationM;
      if (lastKnownIndex < 0) elevationsM.fill(elevationM, 0, index);
      else if (lastKnownIndex < index - 1) interpolateBetween(lastKnownIndex, index);
      lastKnownIndex = index;
    }
  });
  if (lastKnownIndex < 0) return null;
  return elevationsM.fill(elevationsM[lastKnownIndex] ?? 0, lastKnownIndex);
}

async function accumulateClimb(elevationsM: Float64Array, slicer: TimeSlicer) {
  const ascentsM = new Float64Array(elevationsM.length);
  const descentsM = new Float64Array(elevationsM.length);
  let ascentM = 0;
  let descentM = 0;
  let countedElevationM = elevationsM[0] ?? 0;
  let countedChangeM = 0;
  await slicer.forEachRange(elevationsM.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const changeM = (elevationsM[index] ?? 0) - countedElevationM;
      const continuesSlope = changeM * countedChangeM > 0;
      if (continuesSlope || changeM >= ELEVATION_NOISE_M || changeM <= -ELEVATION_NOISE_M) {
        if (changeM > 0) ascentM += changeM;
        else descentM -= changeM;
        countedElevationM += changeM;
        countedChangeM = changeM;
      }
      ascentsM[index] = ascentM;
      descentsM[index] = descentM;
    }
  });
  return { ascentsM, descentsM };
}
