import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import type { Coordinate, Projection, Span } from '@core/models';

import { getDistanceAtIndex, type MeasuredPolyline } from './measuredPolyline';
import { getPoint } from './points';
import { convertToVector, EARTH_RADIUS_M, type Vector } from './sphere';
import { buildStripTree, findEnclosingNode, getMiddleIndex, type StripTree } from './stripTree';
import {
  convertToChordM,
  measureChordM,
  measureDistanceToArcM,
  measureDistanceToChordM,
  measureVectorDistanceM,
} from './vectorDistance';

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

/**
 * Finds the contiguous spans within `corridorM` of `target` by halving the polyline. Inner nodes
 * compare chords, which need no trigonometry.
 */
function findCorridorSpans(index: SegmentIndex, target: Vector, corridorM: number): Span[] {
  const { vectors } = index.tree;
  const { distancesM } = index.polyline;
  const corridorChordM = convertToChordM(corridorM);
  const spans: Span[] = [];

  function visitNode(startIndex: number, endIndex: number, toStartM: number, toEndM: number): void {
    // The distance to the target changes by at most one metre for each metre along the line.
    const lengthM = (distancesM[endIndex] ?? 0) - (distancesM[startIndex] ?? 0);
    const excessM = toStartM + toEndM - 2 * corridorChordM;
    if (excessM > lengthM) return;
    const isInsideCorridor = excessM + lengthM <= 0;

    if (!isInsideCorridor && endIndex - startIndex > 1) {
      const middleIndex = getMiddleIndex(startIndex, endIndex);
      const toMiddleM = measureChordM(target, getPoint(vectors, middleIndex));
      visitNode(startIndex, middleIndex, toStartM, toMiddleM);
      visitNode(middleIndex, endIndex, toMiddleM, toEndM);
      return;
    }

    const lastSpan = spans[spans.length - 1];
    if (lastSpan?.endIndex === startIndex && toStartM <= corridorChordM) {
      lastSpan.endIndex = endIndex;
    } else if (
      isInsideCorridor ||
      measureDistanceToSegmentM(index, target, startIndex) <= corridorM
    ) {
      spans.push({ startIndex, endIndex });
    }
  }

  const lastIndex = vectors.length - 1;
  const toFirstM = measureChordM(target, getPoint(vectors, 0));
  visitNode(0, lastIndex, toFirstM, measureChordM(target, getPoint(vectors, lastIndex)));
  return spans;
}

/** Finds the nearest segment of `span` by branch and bound. A tie goes to the earlier segment. */
function projectVector(index: SegmentIndex, target: Vector, span: Span): Projection {
  const { vectors, chordsM, deviationsM } = index.tree;
  let nearest: Span = { startIndex: span.startIndex, endIndex: span.startIndex };
  let nearestM = measureVectorDistanceM(target, getPoint(vectors, span.startIndex));
  let nearestChordM = convertToChordM(nearestM);

  function searchSegment(startIndex: number): void {
    const distanceM = measureDistanceToSegmentM(index, target, startIndex);
    if (distanceM > nearestM + ROUNDING_TOLERANCE_M) return;
    if (distanceM < nearestM - ROUNDING_TOLERANCE_M || startIndex < nearest.startIndex) {
      nearest = { startIndex, endIndex: startIndex + 1 };
      nearestM = distanceM;
      nearestChordM = convertToChordM(distanceM);
    }
  }

  function searchNode(
    startIndex: number,
    endIndex: number,
    toStartM: number,
    toEndM: number,
  ): void {
    if (endIndex <= span.startIndex || startIndex >= span.endIndex) return;
    if (endIndex - startIndex === 1) return searchSegment(startIndex);

    const middleIndex = getMiddleIndex(startIndex, endIndex);
    const toChordM = measureDistanceToChordM(chordsM[middleIndex] ?? 0, toStartM, toEndM);
    if (toChordM - (deviationsM[middleIndex] ?? 0) > nearestChordM) return;

    const toMiddleM = measureChordM(target, getPoint(vectors, middleIndex));
    if (toStartM <= toEndM) {
      searchNode(startIndex, middleIndex, toStartM, toMiddleM);
      searchNode(middleIndex, endIndex, toMiddleM, toEndM);
    } else {
      searchNode(middleIndex, endIndex, toMiddleM, toEndM);
      searchNode(startIndex, middleIndex, toStartM, toMiddleM);
    }
  }

  const { startIndex, endIndex } = findEnclosingNode(index.tree, span);
  const toStartM = measureChordM(target, getPoint(vectors, startIndex));
  searchNode(startIndex, endIndex, toStartM, measureChordM(target, getPoint(vectors, endIndex)));
  return {
    distAlongM: measureDistAlongM(index, target, nearest, nearestM),
    distFromRouteM: nearestM,
  };
}

function measureDistanceToSegmentM(
  index: SegmentIndex,
  target: Vector,
  startIndex: number,
): number {
  const { vectors } = index.tree;
  return measureDistanceToArcM(
    target,
    getPoint(vectors, startIndex),
    getPoint(vectors, startIndex + 1),
  );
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
