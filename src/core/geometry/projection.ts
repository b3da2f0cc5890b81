import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import type { Coordinate, Projection, Span } from '@core/models';

import { getDistanceAtIndex, type MeasuredPolyline } from './measuredPolyline';
import { getPoint } from './points';
import { convertToVector, EARTH_RADIUS_M, type Vector } from './sphere';
import {
  buildStripTree,
  getDeviationM,
  getMiddleIndex,
  measureDistanceToArcM,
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

/** A node of the strip tree, with a lower bound of its distance that is exact for a leaf. */
interface MeasuredNode extends Span {
  minDistanceM: number;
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
  const { tree } = index;
  const target = convertToVector(coordinate);
  const groups: (Span & { nodes: MeasuredNode[] })[] = [];

  const measurePointM = (pointIndex: number) =>
    measureVectorDistanceM(target, getPoint(tree.vectors, pointIndex));

  function isInsideCorridor({ startIndex, endIndex }: Span): boolean {
    const limitM = corridorM - getDeviationM(tree, startIndex, endIndex);
    return limitM > 0 && measurePointM(startIndex) <= limitM && measurePointM(endIndex) <= limitM;
  }

  function visitNode(startIndex: number, endIndex: number): void {
    const node = measureNode(tree, target, startIndex, endIndex);
    if (node.minDistanceM > corridorM) return;
    if (endIndex - startIndex > 1 && !isInsideCorridor(node)) {
      const middleIndex = getMiddleIndex(startIndex, endIndex);
      visitNode(startIndex, middleIndex);
      visitNode(middleIndex, endIndex);
      return;
    }
    const group = groups[groups.length - 1];
    if (group?.endIndex === startIndex && measurePointM(startIndex) <= corridorM) {
      group.endIndex = endIndex;
      group.nodes.push(node);
    } else {
      groups.push({ startIndex, endIndex, nodes: [node] });
    }
  }

  visitNode(0, tree.vectors.length - 1);
  return groups.map(({ startIndex, endIndex, nodes }) => ({
    startIndex,
    endIndex,
    projection: projectOntoNodes(index, target, nodes),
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
  const { tree } = index;
  const target = convertToVector(coordinate);
  const nodes = [measureNode(tree, target, span.startIndex, span.startIndex)];

  function visitNode(startIndex: number, endIndex: number): void {
    if (endIndex <= span.startIndex || startIndex >= span.endIndex) return;
    if (startIndex >= span.startIndex && endIndex <= span.endIndex) {
      nodes.push(measureNode(tree, target, startIndex, endIndex));
      return;
    }
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    visitNode(startIndex, middleIndex);
    visitNode(middleIndex, endIndex);
  }

  visitNode(0, tree.vectors.length - 1);
  return projectOntoNodes(index, target, nodes);
}

function measureNode(
  tree: StripTree,
  target: Vector,
  startIndex: number,
  endIndex: number,
): MeasuredNode {
  const start = getPoint(tree.vectors, startIndex);
  const end = getPoint(tree.vectors, endIndex);
  const minDistanceM =
    measureDistanceToArcM(target, start, end) - getDeviationM(tree, startIndex, endIndex);
  return { startIndex, endIndex, minDistanceM };
}

/** Finds the nearest leaf below `nodes` by branch and bound. A tie goes to the earlier leaf. */
function projectOntoNodes(index: SegmentIndex, target: Vector, nodes: MeasuredNode[]): Projection {
  let nearest: MeasuredNode = { startIndex: 0, endIndex: 0, minDistanceM: Infinity };

  function searchNode(node: MeasuredNode): void {
    const { startIndex, endIndex, minDistanceM } = node;
    if (minDistanceM > nearest.minDistanceM + ROUNDING_TOLERANCE_M) return;
    if (endIndex - startIndex <= 1) {
      const isNearer = minDistanceM < nearest.minDistanceM - ROUNDING_TOLERANCE_M;
      if (isNearer || startIndex < nearest.startIndex) nearest = node;
      return;
    }
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    const first = measureNode(index.tree, target, startIndex, middleIndex);
    const second = measureNode(index.tree, target, middleIndex, endIndex);
    const isFirstNearer = first.minDistanceM <= second.minDistanceM;
    searchNode(isFirstNearer ? first : second);
    searchNode(isFirstNearer ? second : first);
  }

  nodes.sort((first, second) => first.minDistanceM - second.minDistanceM).forEach(searchNode);
  return projectOntoLeaf(index, target, nearest);
}

function projectOntoLeaf(index: SegmentIndex, target: Vector, leaf: MeasuredNode): Projection {
  // The segment's start, the projection and the target form a right spherical triangle.
  const start = getPoint(index.tree.vectors, leaf.startIndex);
  const hypotenuse = measureVectorDistanceM(target, start) / EARTH_RADIUS_M;
  const height = leaf.minDistanceM / EARTH_RADIUS_M;
  const sineProduct = Math.sin(hypotenuse + height) * Math.sin(hypotenuse - height);
  const base = Math.atan2(Math.sqrt(Math.abs(sineProduct)), Math.abs(Math.cos(hypotenuse)));
  return {
    distAlongM: Math.min(
      getDistanceAtIndex(index.polyline, leaf.startIndex) + base * EARTH_RADIUS_M,
      getDistanceAtIndex(index.polyline, leaf.endIndex),
    ),
    distFromRouteM: leaf.minDistanceM,
  };
}
