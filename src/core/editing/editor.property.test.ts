import * as fc from 'fast-check';

import { measureLengthM } from '@core/geometry';
import {
  applyAction,
  buildPoint,
  buildSource,
  expectRetainedPoints,
  getEditedLine,
  openImportedTrack,
  trackArbitrary,
} from '@tests/support/editing';

import { assembleLine } from './assembleLine';
import { createDraftFromRoute } from './draft';
import { MAX_UNANCHORED_LENGTH_M } from './draftChanges';
import {
  type EditorAction,
  type EditorState,
  getLastResolvedDraft,
  reduceEditor,
} from './editorReducer';
import { measureSlices } from './leg';
import { summarizeDraft } from './measureDraft';

const PARAMETERS = { seed: 20270109, numRuns: 200 };

const fractionArbitrary = fc.integer({ min: 1, max: 999 }).map((value) => value / 1000);
const coordinateArbitrary = fc
  .tuple(fc.integer({ min: -2000, max: 20_000 }), fc.integer({ min: -3000, max: 3000 }))
  .map(([northM, eastM]) => buildPoint(northM, eastM));
const snapDistanceArbitrary = fc.constantFrom(0, 15);
const stepArbitrary = fc.record({
  type: fc.constantFrom('append', 'insert', 'move', 'delete', 'changeProfile'),
  indexSeed: fc.nat(),
  fraction: fractionArbitrary,
  coordinate: coordinateArbitrary,
  snapDistanceM: snapDistanceArbitrary,
});
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 12 });

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Builds an action that is valid for `state` and leaves at least one leg. */
function buildAction(state: EditorState, step: Step): EditorAction {
  const { type, indexSeed, fraction, coordinate } = step;
  const { legs, targets, profile } = getLastResolvedDraft(state);
  const legIndex = indexSeed % legs.length;
  const viaIndex = indexSeed % targets.length;
  const distAlongM = measureSlices(legs[legIndex]!.slices).lengthM * fraction;
  const actions: Record<Step['type'], EditorAction> = {
    append: { type: 'append', coordinate },
    insert: { type: 'insert', position: { legIndex, distAlongM } },
    move: { type: 'move', viaIndex, coordinate },
    delete: { type: legs.length > 1 ? 'delete' : 'select', viaIndex },
    changeProfile: { type: 'changeProfile', profile: profile === 'hike' ? 'bike' : 'hike' },
  };
  return actions[type];
}

/** Returns `initialState` and the state after each step that changed the draft. */
async function applySteps(initialState: EditorState, steps: readonly Step[]) {
  const states = [initialState];
  for (const step of steps) {
    const state = states.at(-1)!;
    const nextState = await applyAction(state, buildAction(state, step), step.snapDistanceM);
    if (nextState.draft !== state.draft) states.push(nextState);
  }
  return { states, finalState: states.at(-1)! };
}

it('leaves every point outside the two legs of a dragged point identical', async () => {
  const property = fc.asyncProperty(
    trackArbitrary,
    fractionArbitrary,
    coordinateArbitrary,
    snapDistanceArbitrary,
    async (track, fraction, coordinate, snapDistanceM) => {
      const { state, polyline } = await openImportedTrack(track);
      const distAlongM = polyline.lengthM * fraction;
      const position = { legIndex: 0, distAlongM };
      const inserted = reduceEditor(state, { type: 'insert', position });
      const move: EditorAction = { type: 'move', viaIndex: inserted.selectedIndex!, coordinate };

      const { points } = getEditedLine(await applyAction(inserted, move, snapDistanceM), polyline);

      // The inserted point itself may snap to a track point 50 m away.
      const radiusM = MAX_UNANCHORED_LENGTH_M + 50;
      const { distancesM } = polyline;
      const expectedStart = track.filter((_, index) => distancesM[index]! < distAlongM - radiusM);
      const expectedEnd = track.filter((_, index) => distancesM[index]! > distAlongM + radiusM);
      expect(points.slice(0, expectedStart.length)).toEqual(expectedStart);
      expect(points.slice(points.length - expectedEnd.length)).toEqual(expectedEnd);
    },
  );
  await fc.assert(property, PARAMETERS);
});

it('restores each earlier line exactly on undo', async () => {
  const property = fc.asyncProperty(trackArbitrary, stepsArbitrary, async (track, steps) => {
    const { state, polyline } = await openImportedTrack(track);
    const { states, finalState } = await applySteps(state, steps);

    let actual = finalState;
    for (const expected of states.slice(0, -1).reverse()) {
      actual = reduceEditor(actual, { type: 'undo' });
      expect(getEditedLine(actual, polyline)).toEqual(getEditedLine(expected, polyline));
    }
    expect(getEditedLine(actual, polyline).points).toEqual(track);
  });
  await fc.assert(property, PARAMETERS);
});

it('reports only identical points as retained', async () => {
  const property = fc.asyncProperty(trackArbitrary, stepsArbitrary, async (track, steps) => {
    const { state, polyline } = await openImportedTrack(track);
    const { finalState } = await applySteps(state, steps);

    expectRetainedPoints(track, getEditedLine(finalState, polyline));
  });
  await fc.assert(property, PARAMETERS);
});

it('shows the length that the assembled line has', async () => {
  const property = fc.asyncProperty(trackArbitrary, stepsArbitrary, async (track, steps) => {
    const { finalState } = await applySteps((await openImportedTrack(track)).state, steps);

    const actualLengthM = summarizeDraft(getLastResolvedDraft(finalState))?.lengthM;

    expect(actualLengthM).toBeCloseTo(measureLengthM(getEditedLine(finalState).points), 3);
  });
  await fc.assert(property, PARAMETERS);
});

it('assembles a saved line unchanged after it is opened again', async () => {
  const property = fc.asyncProperty(trackArbitrary, stepsArbitrary, async (track, steps) => {
    const { finalState } = await applySteps((await openImportedTrack(track)).state, steps);
    const { points, viaPoints } = getEditedLine(finalState);
    const source = await buildSource(points);

    const actual = assembleLine(createDraftFromRoute(source, viaPoints, 'hike'), source.polyline);

    expect(actual).toMatchObject({ points, viaPoints });
  });
  await fc.assert(property, PARAMETERS);
});
