import { createTimeSlicer, type TimeSlicer } from '@core/async/timeSlicer';
import {
  EQUAL_DISTANCE_TOLERANCE_M,
  findPasses,
  getDistanceAtIndex,
  getPoint,
  getPointAtDistance,
  type LineChange,
  locateDistance,
  measureDistanceM,
  type MeasuredPolyline,
  measurePolyline,
  projectOntoSpan,
  type SegmentIndex,
} from '@core/geometry';
import type { Coordinate, Place, Projection, RoutePoint, Span, ViaPoint } from '@core/models';

import { insertSpur } from './spur';

/** A path counts as following the track while it stays within this distance of it. */
const BRANCH_TOLERANCE_M = 25;

/** A path counts as reaching a place when it ends within this distance of it. */
const ARRIVAL_TOLERANCE_M = 50;

export interface DetourInput {
  index: SegmentIndex;
  viaPoints: readonly ViaPoint[];
  place: Place;
  /** The pass of the route from which the detour starts. */
  projection: Projection;
  corridorM: number;
  findPath: (points: readonly Coordinate[]) => Promise<RoutePoint[]>;
}

export interface DetourPlan {
  place: Place;
  /** The line that `change` applies to. */
  basePolyline: MeasuredPolyline;
  change: LineChange;
  /** The indexes of `spurPoints` in the new line. */
  span: Span;
  spurPoints: readonly RoutePoint[];
  /** Length of the new line. */
  lengthM: number;
  extraDistanceM: number;
  /** Null when the path has no elevation. */
  extraAscentM: number | null;
  /** Straight-line distance from the end of the path to the place. Null when the path reaches it. */
  remainingDistanceM: number | null;
}

export type DetourResult =
  | { status: 'planned'; plan: DetourPlan }
  /** The track itself reaches the place. */
  | { status: 'onRoute' }
  /** No path leads from the track towards the place. */
  | { status: 'noPath' };

/** Plans an out-and-back spur to a place. Rejects when `findPath` rejects. */
export async function planDetour(input: DetourInput): Promise<DetourResult> {
  const { index, viaPoints, place, projection, findPath } = input;
  const { polyline } = index;
  const slicer = createTimeSlicer();

  const approach = await findPath([getPointAtDistance(polyline, projection.distAlongM), place]);
  const branch = await findBranch(index, findPassSpan(input), approach, slicer);
  if (!branch) return { status: 'noPath' };

  const pathEnd = getPoint(approach, approach.length - 1);
  const remainingDistanceM = measureDistanceM(pathEnd, place);
  const reachesPlace = remainingDistanceM <= ARRIVAL_TOLERANCE_M;
  if (branch.point === pathEnd) return { status: reachesPlace ? 'onRoute' : 'noPath' };

  const path = await findPath([branch.point, place, branch.point]);
  const junction = getPointAtDistance(polyline, branch.distAlongM);
  const spurPoints = [junction, ...path, junction];
  const turnaroundIndex = 1 + findNearestIndex(path, pathEnd);
  const { change, span } = insertSpur(
    { points: polyline.points, viaPoints },
    {
      points: spurPoints,
      segmentIndex: locateDistance(polyline, branch.distAlongM).segmentIndex,
      turnaroundIndex,
      placeId: place.placeId,
    },
  );

  const { lengthM, ascentM } = await measurePolyline(change.points, slicer);
  const plan = {
    place,
    basePolyline: polyline,
    change,
    span,
    spurPoints,
    lengthM,
    extraDistanceM: Math.max(lengthM - polyline.lengthM, 0),
    extraAscentM:
      ascentM === null || path.every(({ ele }) => ele === null)
        ? null
        : Math.max(ascentM - (polyline.ascentM ?? 0), 0),
    remainingDistanceM: reachesPlace ? null : remainingDistanceM,
  };
  return { status: 'planned', plan };
}

/** Returns the contiguous span around `projection` that has the place inside its corridor. */
function findPassSpan({ index, place, projection, corridorM }: DetourInput): Span {
  const widthM = Math.max(corridorM, projection.distFromRouteM + EQUAL_DISTANCE_TOLERANCE_M);
  const pass = findPasses(index, place, widthM).findLast(
    ({ startIndex }) => getDistanceAtIndex(index.polyline, startIndex) <= projection.distAlongM,
  );
  if (!pass) {
    throw new RangeError(
      `No pass of ${place.placeId} contains distAlongM ${projection.distAlongM}`,
    );
  }
  return pass;
}

/** Finds the last point of `path` within BRANCH_TOLERANCE_M of `span`, and its projection. */
async function findBranch(
  index: SegmentIndex,
  span: Span,
  path: readonly RoutePoint[],
  slicer: TimeSlicer,
) {
  for (let pointIndex = path.length - 1; pointIndex >= 0; pointIndex--) {
    await slicer.yieldIfDue();
    const point = getPoint(path, pointIndex);
    const { distAlongM, distFromRouteM } = projectOntoSpan(index, point, span);
    if (distFromRouteM <= BRANCH_TOLERANCE_M) return { point, distAlongM };
  }
  return null;
}

function findNearestIndex(points: readonly Coordinate[], target: Coordinate): number {
  const distancesM = points.map((point) => measureDistanceM(point, target));
  return distancesM.indexOf(distancesM.reduce((first, second) => Math.min(first, second)));
}
