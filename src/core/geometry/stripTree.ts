import type { TimeSlicer } from '@core/async/timeSlicer';
import type { Coordinate, Span } from '@core/models';

import { getPoint } from './points';
import { convertToVector, EARTH_RADIUS_M, type Vector } from './sphere';

const { asin, max, sqrt } = Math;

// A subtree of this many segments is built without yielding.
const SYNCHRONOUS_SEGMENT_COUNT = 2048;

/**
 * A binary tree over a polyline. The root is the span of all points, a node splits at its middle
 * index, and a leaf is one segment. A node's points stay within its deviation of the great-circle
 * arc between its ends, so one distance to that arc bounds the distance to all of them. Unit
 * vectors make the poles and the antimeridian ordinary positions.
 */
export interface StripTree {
  vectors: Vector[];
  /** The deviation of each inner node, stored at the node's middle index. */
  deviationsM: Float64Array;
}

export function getMiddleIndex(startIndex: number, endIndex: number): number {
  return (startIndex + endIndex) >> 1;
}

/** Returns the smallest node that contains `span`. */
export function findEnclosingNode(tree: StripTree, span: Span): Span {
  let startIndex = 0;
  let endIndex = tree.vectors.length - 1;
  while (endIndex - startIndex > 1) {
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    if (span.endIndex <= middleIndex) endIndex = middleIndex;
    else if (span.startIndex >= middleIndex) startIndex = middleIndex;
    else break;
  }
  return { startIndex, endIndex };
}

/** Returns a lower bound of the distance from `target` to a node. It is exact for a leaf. */
export function measureMinDistanceM(
  { vectors, deviationsM }: StripTree,
  target: Vector,
  startIndex: number,
  endIndex: number,
): number {
  const arcDistanceM = measureDistanceToArcM(
    target,
    getPoint(vectors, startIndex),
    getPoint(vectors, endIndex),
  );
  if (endIndex - startIndex <= 1) return arcDistanceM;
  return arcDistanceM - (deviationsM[getMiddleIndex(startIndex, endIndex)] ?? 0);
}

export async function buildStripTree(
  points: readonly Coordinate[],
  slicer: TimeSlicer,
): Promise<StripTree> {
  const vectors = await slicer.mapItems(points, convertToVector);
  const deviationsM = new Float64Array(points.length);

  // A child's arc shares one end with its parent's arc, and is farthest from it at the other end.
  function storeDeviation(startIndex: number, endIndex: number, childDeviationM: number): number {
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    const middleDistanceM = measureDistanceToArcM(
      getPoint(vectors, middleIndex),
      getPoint(vectors, startIndex),
      getPoint(vectors, endIndex),
    );
    const deviationM = childDeviationM + middleDistanceM;
    deviationsM[middleIndex] = deviationM;
    return deviationM;
  }

  function buildSmallNode(startIndex: number, endIndex: number): number {
    if (endIndex - startIndex <= 1) return 0;
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    const firstM = buildSmallNode(startIndex, middleIndex);
    const secondM = buildSmallNode(middleIndex, endIndex);
    return storeDeviation(startIndex, endIndex, max(firstM, secondM));
  }

  async function buildNode(startIndex: number, endIndex: number): Promise<number> {
    await slicer.yieldIfDue();
    if (endIndex - startIndex <= SYNCHRONOUS_SEGMENT_COUNT) {
      return buildSmallNode(startIndex, endIndex);
    }
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    const firstM = await buildNode(startIndex, middleIndex);
    const secondM = await buildNode(middleIndex, endIndex);
    return storeDeviation(startIndex, endIndex, max(firstM, secondM));
  }

  await buildNode(0, points.length - 1);
  return { vectors, deviationsM };
}

/** Returns the distance from `target` to the great-circle arc between `start` and `end`. */
function measureDistanceToArcM(target: Vector, start: Vector, end: Vector): number {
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

export function measureVectorDistanceM(from: Vector, to: Vector): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const z = to.z - from.z;
  const haversine = (x * x + y * y + z * z) / 4;
  return 2 * EARTH_RADIUS_M * asin(haversine < 1 ? sqrt(haversine) : 1);
}
