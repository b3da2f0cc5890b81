import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import type { Coordinate, Projection, Span } from '@core/models';

import { getDistanceAtIndex, type MeasuredPolyline } from './measuredPolyline';
import { getPoint } from './points';
import { convertToVector, EARTH_RADIUS_M, type Vector } from './sphere';
import {
  buildStripTree,
  findEnclosingNode,
  getMiddleIndex,
  measureMinDistanceM,
  measureVectorDistanceM,
  type StripTree,
} from './stripTree';

/** Passes whose distances from a coordinate differ by less than this are equally near. */
export const EQUAL_DISTANCE_TOLERANCE_M = 1;

// Exceeds the rounding error between the two directions of one segment.
const ROUNDING_TOLERANCE_M = 1e-7;

export interface SegmentIndex {
  polyline: MeasuredPolyline;
  tree: StripTree;
}

/** A contiguous span of a polyline that has a coordinate inside its corridor. */
export interface Pass extends Span {
  projection: Projection;
}

export async function buildSegmentIndex(
  polyline: MeasuredPolyline,
  slicer: TimeSlicer = createTimeSlicer(),
): Promise<SegmentIndex> {
  return { polyline, tree: await buildStripTree(polyline.points, slicer) };
}

/** Returns one projection for each pass within `corridorM` of `coordinate`, in route order. */
export function projectCoordinate(
  index: SegmentIndex,
  coordinate: Coordinate,
  corridorM: number,
): Projection[] {
  return findPasses(index, coordinate, corridorM).map((pass) => pass.projection);
}

export function findPasses(index: SegmentIndex, coordinate: Coordinate, corridorM: number): Pass[] {
  const target = convertToVector(coordinate);
  return findCorridorSpans(index, target, corridorM).map((span) => ({
    startIndex: span.startIndex,
    endIndex: span.endIndex,
    projection: projectVector(index, target, span),
  }));
}

/** Projects `coordinate` at any distance. Of equally near passes, the first one is returned. */
export function findNearestProjection(index: SegmentIndex, coordinate: Coordinate): Projection {
  const endIndex = index.polyline.points.length - 1;
  const nearest = projectOntoSpan(index, coordinate, { startIndex: 0, endIndex });
  const corridorM = nearest.distFromRouteM + EQUAL_DISTANCE_TOLERANCE_M;
  return projectCoordinate(index, coordinate, corridorM)[0] ?? nearest;
}

/** Projects `coordinate` at any distance onto `span`, which may be a single point. */
export function projectOntoSpan(
  index: SegmentIndex,
  coordinate: Coordinate,
  span: Span,
): Projection {
  return projectVector(index, convertToVector(coordinate), span);
}

/** Finds the contiguous spans within `corridorM` of `target` by halving the polyline. */
function findCorridorSpans(index: SegmentIndex, target: Vector, corridorM: number): Span[] {
  const { vectors } = index.tree;
  const { distancesM } = index.polyline;
  const spans: Span[] = [];

  function visitNode(startIndex: number, endIndex: number, toStartM: number, toEndM: number): void {
    // The distance to the target changes by at most one metre for each metre along the line.
    const lengthM = (distancesM[endIndex] ?? 0) - (distancesM[startIndex] ?? 0);
    if (toStartM + toEndM - lengthM > 2 * corridorM) return;
    const isInsideCorridor = toStartM + toEndM + lengthM <= 2 * corridorM;

    if (!isInsideCorridor && endIndex - startIndex > 1) {
      const middleIndex = getMiddleIndex(startIndex, endIndex);
      const toMiddleM = measureVectorDistanceM(target, getPoint(vectors, middleIndex));
      visitNode(startIndex, middleIndex, toStartM, toMiddleM);
      visitNode(middleIndex, endIndex, toMiddleM, toEndM);
      return;
    }

    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.endIndex === startIndex && toStartM <= corridorM) {
      lastSpan.endIndex = endIndex;
    } else if (measureMinDistanceM(index.tree, target, startIndex, endIndex) <= corridorM) {
      spans.push({ startIndex, endIndex });
    }
  }

  const lastIndex = vectors.length - 1;
  const toFirstM = measureVectorDistanceM(target, getPoint(vectors, 0));
  visitNode(0, lastIndex, toFirstM, measureVectorDistanceM(target, getPoint(vectors, lastIndex)));
  return spans;
}

/** Finds the nearest segment of `span` by branch and bound. A tie goes to the earlier segment. */
function projectVector(index: SegmentIndex, target: Vector, span: Span): Projection {
  const { tree } = index;
  let nearest: Span = { startIndex: span.startIndex, endIndex: span.startIndex };
  let nearestM = measureVectorDistanceM(target, getPoint(tree.vectors, span.startIndex));

  function searchNode(startIndex: number, endIndex: number, minDistanceM: number): void {
    if (minDistanceM > nearestM + ROUNDING_TOLERANCE_M) return;
    if (endIndex <= span.startIndex || startIndex >= span.endIndex) return;
    if (endIndex - startIndex === 1) {
      if (minDistanceM < nearestM - ROUNDING_TOLERANCE_M || startIndex < nearest.startIndex) {
        nearest = { startIndex, endIndex };
        nearestM = minDistanceM;
      }
      return;
    }
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    const firstM = measureMinDistanceM(tree, target, startIndex, middleIndex);
    const secondM = measureMinDistanceM(tree, target, middleIndex, endIndex);
    if (firstM <= secondM) {
      searchNode(startIndex, middleIndex, firstM);
      searchNode(middleIndex, endIndex, secondM);
    } else {
      searchNode(middleIndex, endIndex, secondM);
      searchNode(startIndex, middleIndex, firstM);
    }
  }

  const { startIndex, endIndex } = findEnclosingNode(tree, span);
  searchNode(startIndex, endIndex, measureMinDistanceM(tree, target, startIndex, endIndex));
  return {
    distAlongM: measureDistAlongM(index, target, nearest, nearestM),
    distFromRouteM: nearestM,
  };
}

function measureDistAlongM(
  { tree, polyline }: SegmentIndex,
  target: Vector,
  segment: Span,
  distFromRouteM: number,
): number {
  // The segment's start, the projection and the target form a right spherical triangle.
  const start = getPoint(tree.vectors, segment.startIndex);
  const hypotenuse = measureVectorDistanceM(target, start) / EARTH_RADIUS_M;
  const height = distFromRouteM / EARTH_RADIUS_M;
  const sineProduct = Math.sin(hypotenuse + height) * Math.sin(hypotenuse - height);
  const base = Math.atan2(Math.sqrt(Math.abs(sineProduct)), Math.abs(Math.cos(hypotenuse)));
  return Math.min(
    getDistanceAtIndex(polyline, segment.startIndex) + base * EARTH_RADIUS_M,
    getDistanceAtIndex(polyline, segment.endIndex),
  );
}
