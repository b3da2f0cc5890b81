import { getPoint, getPointAtDistance, measureDistanceM, type SegmentIndex } from '@core/geometry';
import type { Coordinate, DistanceInterval, LegKind, Profile, RoutePoint } from '@core/models';

import {
  findSplitPosition,
  getSliceEnd,
  getSliceInterval,
  getSliceStart,
  type LineSlice,
} from './lineSlice';

export interface ResolvedLeg {
  status: 'resolved';
  kind: LegKind;
  /** Never empty. */
  slices: readonly LineSlice[];
}

/** A leg that waits for the routing service. A response is matched to it by object identity. */
export interface PendingLeg {
  status: 'pending';
  kind: 'routed';
  request: { profile: Profile; points: readonly [Coordinate, Coordinate] };
}

export type Leg = ResolvedLeg | PendingLeg;

/** A slice with the distance from the start of the first slice to its own start. */
export interface MeasuredSlice {
  slice: LineSlice;
  /** Distances along the slice's source. */
  interval: DistanceInterval;
  offsetM: number;
}

export interface MeasuredSlices {
  measuredSlices: MeasuredSlice[];
  lengthM: number;
}

export function isResolved(leg: Leg | undefined): leg is ResolvedLeg {
  return leg?.status === 'resolved';
}

export function isPending(leg: Leg): leg is PendingLeg {
  return leg.status === 'pending';
}

export function createRoutedLeg(source: SegmentIndex): ResolvedLeg {
  const slice = { source, startPosition: 0, endPosition: source.polyline.points.length - 1 };
  return { status: 'resolved', kind: 'routed', slices: [slice] };
}

export function getLegStart({ slices }: ResolvedLeg): RoutePoint {
  return getSliceStart(getPoint(slices, 0));
}

export function getLegEnd({ slices }: ResolvedLeg): RoutePoint {
  return getSliceEnd(getPoint(slices, slices.length - 1));
}

/**
 * Measures consecutive slices. A routed slice starts on the nearest path, which can lie beside the
 * end of an imported slice, so the segment between two slices counts too.
 */
export function measureSlices(slices: readonly LineSlice[]): MeasuredSlices {
  let lengthM = 0;
  const measuredSlices = slices.map((slice, sliceIndex) => {
    const previous = slices[sliceIndex - 1];
    if (previous) lengthM += measureDistanceM(getSliceEnd(previous), getSliceStart(slice));
    const interval = getSliceInterval(slice);
    const offsetM = lengthM;
    lengthM += interval.endM - interval.startM;
    return { slice, interval, offsetM };
  });
  return { measuredSlices, lengthM };
}

export function getPointAlongSlices(measured: MeasuredSlices, distAlongM: number): RoutePoint {
  const { slice, sourceDistanceM } = locateSlice(measured, distAlongM);
  return getPointAtDistance(slice.source.polyline, sourceDistanceM);
}

/** Splits `leg` near `distAlongM` without changing its shape. Returns null at either end. */
export function splitLeg(leg: ResolvedLeg, distAlongM: number): [ResolvedLeg, ResolvedLeg] | null {
  const { slice, sliceIndex, sourceDistanceM } = locateSlice(measureSlices(leg.slices), distAlongM);
  const position = findSplitPosition(slice, sourceDistanceM);
  const slicesBefore = leg.slices.slice(0, sliceIndex);
  const slicesAfter = leg.slices.slice(sliceIndex + 1);
  if (position > slice.startPosition) slicesBefore.push({ ...slice, endPosition: position });
  if (position < slice.endPosition) slicesAfter.unshift({ ...slice, startPosition: position });
  if (slicesBefore.length === 0 || slicesAfter.length === 0) return null;
  return [
    { ...leg, slices: slicesBefore },
    { ...leg, slices: slicesAfter },
  ];
}

function locateSlice({ measuredSlices }: MeasuredSlices, distAlongM: number) {
  const sliceIndex = measuredSlices.findLastIndex(({ offsetM }) => offsetM <= distAlongM);
  const { slice, interval, offsetM } = getPoint(measuredSlices, sliceIndex);
  const sourceDistanceM = Math.min(interval.startM + distAlongM - offsetM, interval.endM);
  return { slice, sliceIndex, sourceDistanceM };
}
