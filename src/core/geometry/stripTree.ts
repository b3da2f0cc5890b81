import type { TimeSlicer } from '@core/async/timeSlicer';
import type { Coordinate, Span } from '@core/models';

import { getPoint } from './points';
import { convertToVector, EARTH_RADIUS_M, type Vector } from './sphere';
import { measureChordM, measureDistanceToChordM } from './vectorDistance';

const { max } = Math;

// A subtree of this many segments is built without yielding.
const SYNCHRONOUS_SEGMENT_COUNT = 2048;

// Added to each deviation. It exceeds the rounding error of measureDistanceToChordM.
const DEVIATION_MARGIN_M = 0.001;

/**
 * A binary tree over a polyline. The root is the span of all points, a node splits at its middle
 * index, and a leaf is one segment. A node's part of the line stays within its deviation of the
 * chord between its ends, so one distance to that chord bounds the distance to all of it. Chords
 * are straight lines in space, which makes the poles and the antimeridian ordinary positions.
 */
export interface StripTree {
  vectors: Vector[];
  /** The chord length and the deviation of each inner node, stored at the node's middle index. */
  chordsM: Float64Array;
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

export async function buildStripTree(
  points: readonly Coordinate[],
  slicer: TimeSlicer,
): Promise<StripTree> {
  const vectors = await slicer.mapItems(points, convertToVector);
  const chordsM = new Float64Array(points.length);
  const deviationsM = new Float64Array(points.length);

  /** Builds a node unless it is built already, and returns its deviation. */
  function buildNode(startIndex: number, endIndex: number, chordM: number): number {
    // A segment is an arc, which rises above its chord by less than this.
    if (endIndex - startIndex <= 1) {
      return (chordM * chordM) / (4 * EARTH_RADIUS_M) + DEVIATION_MARGIN_M;
    }
    const middleIndex = getMiddleIndex(startIndex, endIndex);
    const storedDeviationM = deviationsM[middleIndex];
    if (storedDeviationM) return storedDeviationM;

    const middle = getPoint(vectors, middleIndex);
    const firstChordM = measureChordM(getPoint(vectors, startIndex), middle);
    const secondChordM = measureChordM(middle, getPoint(vectors, endIndex));
    const childDeviationM = max(
      buildNode(startIndex, middleIndex, firstChordM),
      buildNode(middleIndex, endIndex, secondChordM),
    );
    // A child's chord shares one end with its parent's, and is farthest from it at the other end.
    const deviationM = childDeviationM + measureDistanceToChordM(chordM, firstChordM, secondChordM);
    chordsM[middleIndex] = chordM;
    deviationsM[middleIndex] = deviationM;
    return deviationM;
  }

  async function buildNodeInSlices(startIndex: number, endIndex: number): Promise<void> {
    if (endIndex - startIndex > SYNCHRONOUS_SEGMENT_COUNT) {
      const middleIndex = getMiddleIndex(startIndex, endIndex);
      await buildNodeInSlices(startIndex, middleIndex);
      await buildNodeInSlices(middleIndex, endIndex);
    }
    await slicer.yieldIfDue();
    const chordM = measureChordM(getPoint(vectors, startIndex), getPoint(vectors, endIndex));
    buildNode(startIndex, endIndex, chordM);
  }

  await buildNodeInSlices(0, points.length - 1);
  return { vectors, chordsM, deviationsM };
}
