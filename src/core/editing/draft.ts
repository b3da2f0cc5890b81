import { getPoint, measureDistanceM, type SegmentIndex } from '@core/geometry';
import type { Coordinate, Profile, ViaPoint } from '@core/models';

import { getLegEnd, getLegStart, isResolved, type Leg, type ResolvedLeg } from './leg';

const LOOP_TOLERANCE_M = 10;

/** Where the user put a via point. `getViaCoordinate` gives its position on the line. */
export interface ViaTarget extends Coordinate {
  placeId: string | null;
}

/** A route in the editor. `legs[index]` runs from `targets[index]` to `targets[index + 1]`. */
export interface Draft {
  profile: Profile;
  targets: readonly ViaTarget[];
  legs: readonly Leg[];
}

export interface ResolvedDraft extends Draft {
  legs: readonly ResolvedLeg[];
}

export function createEmptyDraft(profile: Profile): ResolvedDraft {
  return { profile, targets: [], legs: [] };
}

export function createDraftFromRoute(
  source: SegmentIndex,
  viaPoints: readonly ViaPoint[],
  profile: Profile,
): ResolvedDraft {
  const legs = viaPoints.slice(0, -1).map((viaPoint, index): ResolvedLeg => {
    const endPosition = getPoint(viaPoints, index + 1).pointIndex;
    const slice = { source, startPosition: viaPoint.pointIndex, endPosition };
    return { status: 'resolved', kind: viaPoint.nextLegKind ?? 'imported', slices: [slice] };
  });
  const targets = viaPoints.map(({ lat, lon, placeId }) => ({ lat, lon, placeId }));
  return { profile, targets, legs };
}

export function isResolvedDraft(draft: Draft): draft is ResolvedDraft {
  return draft.legs.every(isResolved);
}

/** Where two legs do not meet exactly, their via point lies on the imported one. */
export function isViaPointAtLegStart(legs: readonly Leg[], legIndex: number): boolean {
  return legs[legIndex]?.kind === 'imported' || !isResolved(legs[legIndex - 1]);
}

/** Returns the via point's position on the line, or its target until one of its legs resolves. */
export function getViaCoordinate({ targets, legs }: Draft, viaIndex: number): Coordinate {
  const legBefore = legs[viaIndex - 1];
  const legAfter = legs[viaIndex];
  if (isResolved(legAfter) && isViaPointAtLegStart(legs, viaIndex)) return getLegStart(legAfter);
  return isResolved(legBefore) ? getLegEnd(legBefore) : getPoint(targets, viaIndex);
}

/** Returns whether `draft`, which must have a start, finishes there. */
export function isLoop(draft: Draft): boolean {
  const finish = getViaCoordinate(draft, draft.legs.length);
  return measureDistanceM(getViaCoordinate(draft, 0), finish) < LOOP_TOLERANCE_M;
}
