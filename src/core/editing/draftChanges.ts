import { getPoint } from '@core/geometry';
import type { Coordinate, Profile } from '@core/models';

import type { Draft, ViaTarget } from './draft';
import {
  getLegEnd,
  getLegStart,
  isResolved,
  type Leg,
  measureSlices,
  type PendingLeg,
  splitLeg,
} from './leg';
import { joinSlices } from './lineSlice';

/** Moving a via point reroutes about this much of an imported leg beside it. */
const ANCHOR_DISTANCE_M = 1000;

/** An imported leg up to this length is rerouted whole, because an anchor would leave a stub. */
export const MAX_UNANCHORED_LENGTH_M = 1250;

export interface LegPosition {
  legIndex: number;
  /** Distance from the start of the leg. */
  distAlongM: number;
}

/** A draft, with the index that the via point in question has in it. */
interface IndexedDraft {
  draft: Draft;
  viaIndex: number;
}

/** A draft in which `undefined` marks each leg that needs a new request. */
interface IncompleteDraft extends Omit<Draft, 'legs'> {
  legs: readonly (Leg | undefined)[];
}

export function appendViaPoint(draft: Draft, coordinate: Coordinate): Draft {
  const targets = [...draft.targets, createTarget(coordinate)];
  const legs = draft.targets.length === 0 ? [] : [...draft.legs, undefined];
  return requestMissingLegs({ ...draft, targets, legs });
}

/** Inserts a via point without changing the line. Returns null where one exists already. */
export function insertViaPoint(draft: Draft, position: LegPosition): IndexedDraft | null {
  const splitDraft = splitDraftLeg(draft, position);
  return splitDraft === draft ? null : insertAnchors(splitDraft, position.legIndex + 1);
}

export function moveViaPoint(draft: Draft, viaIndex: number, coordinate: Coordinate): Draft {
  const anchored = insertAnchors(draft, viaIndex);
  const movedIndex = anchored.viaIndex;
  return requestMissingLegs({
    ...draft,
    targets: anchored.draft.targets.map((target, index) =>
      index === movedIndex ? createTarget(coordinate) : target,
    ),
    legs: anchored.draft.legs.map((leg, index) =>
      index === movedIndex - 1 || index === movedIndex ? undefined : leg,
    ),
  });
}

export function canDeleteViaPoint({ legs }: Draft, viaIndex: number): boolean {
  const adjacentLegs = legs.slice(Math.max(viaIndex - 1, 0), viaIndex + 1);
  if (adjacentLegs.every((leg) => leg.kind === 'routed')) return true;
  // Deleting an end of a route's only leg would delete the whole imported track.
  return legs.length > 1 && adjacentLegs.every(isResolved);
}

/** Deleting the start or the finish also deletes its leg. */
export function deleteViaPoint(draft: Draft, viaIndex: number): Draft {
  if (!canDeleteViaPoint(draft, viaIndex)) return draft;
  const legBefore = draft.legs[viaIndex - 1];
  const legAfter = draft.legs[viaIndex];
  return requestMissingLegs({
    ...draft,
    targets: draft.targets.filter((_, index) => index !== viaIndex),
    legs: [
      ...draft.legs.slice(0, Math.max(viaIndex - 1, 0)),
      ...(legBefore && legAfter ? [mergeLegs(legBefore, legAfter)] : []),
      ...draft.legs.slice(viaIndex + 1),
    ],
  });
}

export function changeProfile(draft: Draft, profile: Profile): Draft {
  if (profile === draft.profile) return draft;
  const legs = draft.legs.map((leg) => (leg.kind === 'routed' ? undefined : leg));
  return requestMissingLegs({ ...draft, profile, legs });
}

function createTarget({ lat, lon }: Coordinate): ViaTarget {
  return { lat, lon, placeId: null };
}

/** Two routed legs are rerouted as one. Beside an imported leg, both keep their points. */
function mergeLegs(first: Leg, second: Leg): Leg | undefined {
  const hasImportedLeg = first.kind === 'imported' || second.kind === 'imported';
  if (!hasImportedLeg || !isResolved(first) || !isResolved(second)) return undefined;
  return { status: 'resolved', kind: 'imported', slices: joinSlices(first.slices, second.slices) };
}

/** A request starts where the resolved leg before it ends, so that the line stays continuous. */
function requestMissingLegs({ profile, targets, legs }: IncompleteDraft): Draft {
  function createPendingLeg(legIndex: number): PendingLeg {
    const legBefore = legs[legIndex - 1];
    const legAfter = legs[legIndex + 1];
    const start = isResolved(legBefore) ? getLegEnd(legBefore) : getPoint(targets, legIndex);
    const end = isResolved(legAfter) ? getLegStart(legAfter) : getPoint(targets, legIndex + 1);
    return { status: 'pending', kind: 'routed', request: { profile, points: [start, end] } };
  }

  return { profile, targets, legs: legs.map((leg, legIndex) => leg ?? createPendingLeg(legIndex)) };
}

function splitDraftLeg(draft: Draft, { legIndex, distAlongM }: LegPosition): Draft {
  const { targets, legs } = draft;
  const leg = legs[legIndex];
  const halves = isResolved(leg) ? splitLeg(leg, distAlongM) : null;
  if (!halves) return draft;
  const target = createTarget(getLegEnd(halves[0]));
  return {
    ...draft,
    targets: [...targets.slice(0, legIndex + 1), target, ...targets.slice(legIndex + 1)],
    legs: [...legs.slice(0, legIndex), ...halves, ...legs.slice(legIndex + 1)],
  };
}

/** Inserts a via point ANCHOR_DISTANCE_M into each long imported leg beside `viaIndex`. */
function insertAnchors(draft: Draft, viaIndex: number): IndexedDraft {
  const lengthBeforeM = measureImportedLengthM(draft.legs[viaIndex - 1]);
  const lengthAfterM = measureImportedLengthM(draft.legs[viaIndex]);

  let anchoredDraft = draft;
  if (lengthBeforeM > MAX_UNANCHORED_LENGTH_M) {
    const distAlongM = lengthBeforeM - ANCHOR_DISTANCE_M;
    anchoredDraft = splitDraftLeg(anchoredDraft, { legIndex: viaIndex - 1, distAlongM });
  }
  const anchoredIndex = viaIndex + anchoredDraft.legs.length - draft.legs.length;
  if (lengthAfterM > MAX_UNANCHORED_LENGTH_M) {
    const distAlongM = ANCHOR_DISTANCE_M;
    anchoredDraft = splitDraftLeg(anchoredDraft, { legIndex: anchoredIndex, distAlongM });
  }
  return { draft: anchoredDraft, viaIndex: anchoredIndex };
}

function measureImportedLengthM(leg: Leg | undefined): number {
  return leg?.kind === 'imported' ? measureSlices(leg.slices).lengthM : 0;
}
