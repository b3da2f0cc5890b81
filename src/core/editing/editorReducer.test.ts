import { measureDistanceM } from '@core/geometry';
import {
  applyAction,
  buildPoint,
  buildResponse,
  drawRoute,
  getEditedLine,
  getPendingLegs,
  openImportedTrack,
} from '@tests/support/editing';
import { buildStraightPolyline, ORIGIN } from '@tests/support/fixtures';

import { getViaCoordinate } from './draft';
import {
  type EditorAction,
  type EditorState,
  hasUnsavedChanges,
  reduceEditor,
} from './editorReducer';

const DRAWN_POINTS = [0, 1000, 2000, 3000].map((northM) => buildPoint(northM));
const TRACK = buildStraightPolyline({ lengthM: 10_000 });

function buildInsert(distAlongM: number): EditorAction {
  return { type: 'insert', position: { legIndex: 0, distAlongM } };
}

function buildMove(viaIndex: number, northM: number): EditorAction {
  return { type: 'move', viaIndex, coordinate: buildPoint(northM) };
}

/** Returns each via point's distance from ORIGIN. */
function getViaDistancesM({ draft }: EditorState): number[] {
  return draft.targets.map((_, viaIndex) =>
    Math.round(measureDistanceM(ORIGIN, getViaCoordinate(draft, viaIndex))),
  );
}

/** Returns the distances from ORIGIN of the two ends of each request. */
function getRequestedDistancesM(state: EditorState): number[][] {
  return getPendingLegs(state).map(({ request }) =>
    request.points.map((point) => Math.round(measureDistanceM(ORIGIN, point))),
  );
}

describe('a drawn route', () => {
  it('requests nothing for the start alone', async () => {
    const actual = reduceEditor(await drawRoute([]), { type: 'append', coordinate: ORIGIN });

    expect(actual.draft.legs).toEqual([]);
  });

  it('requests only the new leg for an appended point', async () => {
    const state = await drawRoute(DRAWN_POINTS);

    const actual = reduceEditor(state, { type: 'append', coordinate: buildPoint(4000) });

    expect(getRequestedDistancesM(actual)).toEqual([[3000, 4000]]);
  });

  it('shows a via point on the path that the response found', async () => {
    const state = await drawRoute([buildPoint(0)]);

    const actual = await applyAction(state, { type: 'append', coordinate: buildPoint(1000) }, 30);

    expect(getViaDistancesM(actual)[0]).toBe(30);
  });

  it('requests only the two legs of a moved point', async () => {
    const actual = reduceEditor(await drawRoute(DRAWN_POINTS), buildMove(1, 1500));

    expect(getRequestedDistancesM(actual)).toEqual([
      [0, 1500],
      [1500, 2000],
    ]);
  });

  it('inserts a single point on a routed leg', async () => {
    const state = await drawRoute([buildPoint(0), buildPoint(10_000)]);

    const actual = reduceEditor(state, buildInsert(5000));

    expect(getViaDistancesM(actual)).toEqual([0, 5000, 10_000]);
  });

  it('reroutes the two legs of a deleted point as one', async () => {
    const actual = reduceEditor(await drawRoute(DRAWN_POINTS), { type: 'delete', viaIndex: 1 });

    expect(getRequestedDistancesM(actual)).toEqual([[0, 2000]]);
  });

  it.each([
    { viaIndex: 0, expected: [1000, 2000, 3000] },
    { viaIndex: 3, expected: [0, 1000, 2000] },
  ])('drops the leg of the deleted end $viaIndex', async ({ viaIndex, expected }) => {
    const actual = reduceEditor(await drawRoute(DRAWN_POINTS), { type: 'delete', viaIndex });

    expect(getViaDistancesM(actual)).toEqual(expected);
  });

  it('restores a cleared route on undo', async () => {
    const state = await drawRoute(DRAWN_POINTS);

    const actual = reduceEditor(reduceEditor(state, { type: 'clear' }), { type: 'undo' });

    expect(actual.draft).toBe(state.draft);
  });

  it('has no unsaved changes once it is cleared', async () => {
    const actual = reduceEditor(await drawRoute(DRAWN_POINTS), { type: 'clear' });

    expect(hasUnsavedChanges(actual)).toBe(false);
  });

  it('records no undo step for a profile chosen before the first point', async () => {
    const actual = reduceEditor(await drawRoute([]), { type: 'changeProfile', profile: 'bike' });

    expect(actual).toMatchObject({ draft: { profile: 'bike' }, undoStack: [] });
  });
});

describe('an imported track', () => {
  let state: EditorState;

  beforeEach(async () => {
    ({ state } = await openImportedTrack(TRACK));
  });

  it('inserts a point 1 km to either side of an inserted point', () => {
    const actual = reduceEditor(state, buildInsert(5000));

    expect(getViaDistancesM(actual)).toEqual([0, 4000, 5000, 6000, 10_000]);
  });

  it('selects the inserted point', () => {
    expect(reduceEditor(state, buildInsert(5000)).selectedIndex).toBe(2);
  });

  it('inserts no anchor close to an existing via point', () => {
    const actual = reduceEditor(state, buildInsert(1100));

    expect(getViaDistancesM(actual)).toEqual([0, 1100, 2100, 10_000]);
  });

  it('inserts points inside a long segment', async () => {
    const sparseTrack = await openImportedTrack([buildPoint(0), buildPoint(10_000)]);

    const actual = reduceEditor(sparseTrack.state, buildInsert(5000));

    expect(getViaDistancesM(actual)).toEqual([0, 4000, 5000, 6000, 10_000]);
  });

  it('keeps the line when a point is inserted', () => {
    expect(getEditedLine(reduceEditor(state, buildInsert(5020))).points).toEqual(TRACK);
  });

  it('reroutes only the two short legs of a moved point', () => {
    const actual = [buildInsert(5000), buildMove(2, 5300)].reduce(reduceEditor, state);

    expect(getRequestedDistancesM(actual)).toEqual([
      [4000, 5300],
      [5300, 6000],
    ]);
  });

  it.each([
    { viaIndex: 0, northM: 200, expected: [200, 1000] },
    { viaIndex: 1, northM: 11_000, expected: [9000, 11_000] },
  ])('reroutes 1 km beside the moved end $viaIndex', ({ viaIndex, northM, expected }) => {
    const actual = reduceEditor(state, buildMove(viaIndex, northM));

    expect(getRequestedDistancesM(actual)).toEqual([expected]);
  });

  it('keeps the line when a point beside an imported leg is deleted', async () => {
    const edited = await applyAction(reduceEditor(state, buildInsert(5000)), buildMove(2, 5300));

    const actual = reduceEditor(edited, { type: 'delete', viaIndex: 1 });

    expect(getViaDistancesM(actual)).toEqual([0, 5300, 6000, 10_000]);
    expect(getPendingLegs(actual)).toEqual([]);
    expect(getEditedLine(actual).points).toEqual(getEditedLine(edited).points);
  });

  it('refuses to delete an end of its only leg', () => {
    expect(reduceEditor(state, { type: 'delete', viaIndex: 0 })).toBe(state);
  });

  it('reroutes only the routed legs for another profile', async () => {
    const extended = await applyAction(state, { type: 'append', coordinate: buildPoint(12_000) });

    const actual = reduceEditor(extended, { type: 'changeProfile', profile: 'bike' });

    expect(getRequestedDistancesM(actual)).toEqual([[10_000, 12_000]]);
    expect(getPendingLegs(actual)[0]?.request.profile).toBe('bike');
  });
});

describe('responses', () => {
  const error = new Error('findRoute failed');
  let state: EditorState;

  beforeEach(async () => {
    state = await drawRoute(DRAWN_POINTS);
  });

  it('keeps the previous line until the change is routed', () => {
    const actual = reduceEditor(state, buildMove(3, 4000));

    expect(getEditedLine(actual)).toEqual(getEditedLine(state));
  });

  it('ignores a late response to a superseded change', async () => {
    const superseded = reduceEditor(state, buildMove(3, 4000));
    const expected = await applyAction(superseded, buildMove(3, 5000));

    const actual = reduceEditor(expected, await buildResponse(getPendingLegs(superseded)[0]!));

    expect(actual.draft).toBe(expected.draft);
  });

  it('ignores a late failure of a superseded change', async () => {
    const superseded = reduceEditor(state, buildMove(3, 4000));
    const expected = await applyAction(superseded, buildMove(3, 5000));
    const leg = getPendingLegs(superseded)[0]!;

    expect(reduceEditor(expected, { type: 'rejectLeg', leg, error })).toBe(expected);
  });

  it('reverts a move when one of its two legs fails', async () => {
    const moved = reduceEditor(state, buildMove(1, 1500));
    const [firstLeg, secondLeg] = getPendingLegs(moved);
    const halfRouted = reduceEditor(moved, await buildResponse(firstLeg!));

    const actual = reduceEditor(halfRouted, { type: 'rejectLeg', leg: secondLeg!, error });

    expect(actual).toEqual({ ...state, failure: { error } });
  });

  it('keeps an earlier change when a later one fails', async () => {
    const appendedOnce = reduceEditor(state, { type: 'append', coordinate: buildPoint(4000) });
    const appended = reduceEditor(appendedOnce, { type: 'append', coordinate: buildPoint(5000) });
    const [firstLeg, secondLeg] = getPendingLegs(appended);
    const halfRouted = reduceEditor(appended, await buildResponse(firstLeg!));

    const actual = reduceEditor(halfRouted, { type: 'rejectLeg', leg: secondLeg!, error });

    expect(getEditedLine(actual).viaPoints).toHaveLength(5);
  });
});
