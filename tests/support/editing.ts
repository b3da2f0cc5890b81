import * as fc from 'fast-check';

import { assembleLine } from '@core/editing/assembleLine';
import { createDraftFromRoute, createEmptyDraft } from '@core/editing/draft';
import {
  createEditorState,
  type EditorAction,
  type EditorState,
  getLastResolvedDraft,
  reduceEditor,
} from '@core/editing/editorReducer';
import { isPending, type PendingLeg } from '@core/editing/leg';
import {
  buildSegmentIndex,
  type LineChange,
  type MeasuredPolyline,
  measurePolyline,
  type SegmentIndex,
} from '@core/geometry';
import type { LegKind, RoutePoint, ViaPoint } from '@core/models';

import { offsetCoordinate } from './fixtures';

export function buildPoint(northM: number, eastM = 0, ele: number | null = 100): RoutePoint {
  return { ...offsetCoordinate({ northM, eastM }), ele };
}

/** A northbound track with repeated points, short and long segments, and missing elevations. */
export const trackArbitrary = fc
  .array(
    fc.record({
      stepM: fc.constantFrom(0, 8, 40, 300, 4000),
      eastM: fc.constantFrom(0, 30, -200),
      ele: fc.option(fc.integer({ min: 0, max: 500 })),
    }),
    { minLength: 1, maxLength: 40, size: 'max' },
  )
  .map((steps) => {
    let northM = 500;
    const points = steps.map(({ stepM, eastM, ele }) => buildPoint((northM += stepM), eastM, ele));
    return [buildPoint(0), ...points];
  });

export async function buildSource(points: readonly RoutePoint[]): Promise<SegmentIndex> {
  return buildSegmentIndex(await measurePolyline(points));
}

export function buildEndViaPoints(
  points: readonly RoutePoint[],
  kind: LegKind = 'imported',
): ViaPoint[] {
  return [0, points.length - 1].map((pointIndex) => ({
    lat: points[pointIndex]!.lat,
    lon: points[pointIndex]!.lon,
    pointIndex,
    nextLegKind: pointIndex === 0 ? kind : null,
    placeId: null,
  }));
}

export async function openImportedTrack(points: readonly RoutePoint[]) {
  const source = await buildSource(points);
  const draft = createDraftFromRoute(source, buildEndViaPoints(points), 'hike');
  return { state: createEditorState(draft), polyline: source.polyline };
}

export function getPendingLegs(state: EditorState): PendingLeg[] {
  return state.draft.legs.filter(isPending);
}

/** Answers `leg` with a straight path that lies `snapDistanceM` east of the requested points. */
export async function buildResponse(leg: PendingLeg, snapDistanceM = 0): Promise<EditorAction> {
  const points = leg.request.points.map((point) => ({
    ...offsetCoordinate({ eastM: snapDistanceM }, point),
    ele: 200,
  }));
  return { type: 'resolveLeg', leg, source: await buildSource(points) };
}

/** Applies `action` and answers every request that it causes. */
export async function applyAction(
  state: EditorState,
  action: EditorAction,
  snapDistanceM = 0,
): Promise<EditorState> {
  const changedState = reduceEditor(state, action);
  const responses = await Promise.all(
    getPendingLegs(changedState).map((leg) => buildResponse(leg, snapDistanceM)),
  );
  return responses.reduce(reduceEditor, changedState);
}

export async function drawRoute(points: readonly RoutePoint[]): Promise<EditorState> {
  let state = createEditorState(createEmptyDraft('hike'));
  for (const coordinate of points) state = await applyAction(state, { type: 'append', coordinate });
  return state;
}

export function getEditedLine(state: EditorState, savedPolyline?: MeasuredPolyline): LineChange {
  return assembleLine(getLastResolvedDraft(state), savedPolyline);
}

/** Asserts that each retained span holds the same points in `change` as in `oldPoints`. */
export function expectRetainedPoints(oldPoints: readonly RoutePoint[], change: LineChange): void {
  for (const { startIndex, endIndex, newStartIndex } of change.retainedSpans) {
    const expectedPoints = oldPoints.slice(startIndex, endIndex + 1);
    const actualPoints = change.points.slice(newStartIndex, newStartIndex + expectedPoints.length);
    expect(actualPoints).toEqual(expectedPoints);
  }
}
