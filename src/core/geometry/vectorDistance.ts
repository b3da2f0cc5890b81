import { EARTH_RADIUS_M, type Vector } from './sphere';

const { asin, min, PI, sin, sqrt } = Math;

const EARTH_DIAMETER_M = 2 * EARTH_RADIUS_M;

/** Returns the straight distance through the Earth, which grows with the great-circle distance. */
export function measureChordM(from: Vector, to: Vector): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  return EARTH_RADIUS_M * sqrt(x * x + y * y + z * z);
}

export function convertToChordM(greatCircleDistanceM: number): number {
  return EARTH_DIAMETER_M * sin(min(greatCircleDistanceM / EARTH_DIAMETER_M, PI / 2));
}

/** Returns the great-circle distance. */
export function measureVectorDistanceM(from: Vector, to: Vector): number {
  return EARTH_DIAMETER_M * asin(min(measureChordM(from, to) / EARTH_DIAMETER_M, 1));
}

/** Returns the distance to a chord from the point that is `toStartM` and `toEndM` from its ends. */
export function measureDistanceToChordM(chordM: number, toStartM: number, toEndM: number): number {
  if (chordM === 0) return toStartM;
  const alongM = (((toStartM - toEndM) * (toStartM + toEndM)) / chordM + chordM) / 2;
  if (alongM <= 0) return toStartM;
  if (alongM >= chordM) return toEndM;
  return alongM < toStartM ? sqrt((toStartM - alongM) * (toStartM + alongM)) : 0;
}

/** Returns the distance from `target` to the great-circle arc between `start` and `end`. */
export function measureDistanceToArcM(target: Vector, start: Vector, end: Vector): number {
  const { x, y, z } = start;
  const arcX = end.x - x;
  const arcY = end.y - y;
  const arcZ = end.z - z;
  const targetX = target.x - x;
  const targetY = target.y - y;
  const targetZ = target.z - z;

  const arcSquared = arcX * arcX + arcY * arcY + arcZ * arcZ;
  const dotProduct = arcX * targetX + arcY * targetY + arcZ * targetZ;
  const toStartSquared = targetX * targetX + targetY * targetY + targetZ * targetZ;
  const toEndSquared = toStartSquared + arcSquared - 2 * dotProduct;

  // By the spherical law of cosines, each test holds when the angle at that end is not acute.
  const isBeforeStart = dotProduct <= (toStartSquared * arcSquared) / 4;
  const isAfterEnd = arcSquared - dotProduct <= (toEndSquared * arcSquared) / 4;
  if (isBeforeStart || isAfterEnd) {
    return measureVectorDistanceM(target, toStartSquared <= toEndSquared ? start : end);
  }

  const normalX = y * arcZ - z * arcY;
  const normalY = z * arcX - x * arcZ;
  const normalZ = x * arcY - y * arcX;
  const height = targetX * normalX + targetY * normalY + targetZ * normalZ;
  const normalSquared = normalX * normalX + normalY * normalY + normalZ * normalZ;
  const sineSquared = (height * height) / normalSquared;
  return EARTH_RADIUS_M * asin(sineSquared < 1 ? sqrt(sineSquared) : 1);
}
