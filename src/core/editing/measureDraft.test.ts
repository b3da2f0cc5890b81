import {
  applyAction,
  buildPoint,
  buildSource,
  drawRoute,
  openImportedTrack,
} from '@tests/support/editing';

import { createEmptyDraft } from './draft';
import { getLastResolvedDraft, reduceEditor } from './editorReducer';
import { createRoutedLeg } from './leg';
import { findNearestLegPoint, getLegMidpoints, summarizeDraft } from './measureDraft';

const CORNER_POINTS = [buildPoint(0), buildPoint(2000), buildPoint(2000, 1000)];

describe('summarizeDraft', () => {
  it('returns null without a leg', () => {
    expect(summarizeDraft(createEmptyDraft('hike'))).toBeNull();
  });

  it("keeps the route's ascent when a leg is split", async () => {
    const { state } = await openImportedTrack([buildPoint(0, 0, 100), buildPoint(8000, 0, 900)]);
    const position = { legIndex: 0, distAlongM: 4000 };

    const actual = summarizeDraft(
      getLastResolvedDraft(reduceEditor(state, { type: 'insert', position })),
    );

    expect(actual?.ascentM).toBeCloseTo(800);
  });

  it('counts a climb whose legs each rise less than the noise threshold', async () => {
    const points = [0, 1, 2, 3, 4].map((index) => buildPoint(index * 200, 0, index * 6));
    const sources = await Promise.all(
      [0, 1, 2, 3].map((index) => buildSource(points.slice(index, index + 2))),
    );

    const actual = summarizeDraft({
      ...createEmptyDraft('hike'),
      legs: sources.map(createRoutedLeg),
    });

    expect(actual?.ascentM).toBe(24);
  });

  it('has no ascent without elevation', async () => {
    const { state } = await openImportedTrack([buildPoint(0, 0, null), buildPoint(500, 0, null)]);

    expect(summarizeDraft(getLastResolvedDraft(state))?.ascentM).toBeNull();
  });

  it('extends the profile across a leg without elevation', async () => {
    const { state } = await openImportedTrack([buildPoint(0, 0, null), buildPoint(500, 0, null)]);
    const extended = await applyAction(state, { type: 'append', coordinate: buildPoint(1000) });

    const actual = summarizeDraft(getLastResolvedDraft(extended));

    expect(actual?.samples[0]).toMatchObject({ distAlongM: 0, ele: 200 });
  });
});

it('puts a midpoint halfway along each leg', async () => {
  const { draft } = await drawRoute(CORNER_POINTS);

  expect(getLegMidpoints(draft)).toMatchObject([
    { legIndex: 0, distAlongM: expect.closeTo(1000) },
    { legIndex: 1, distAlongM: expect.closeTo(500) },
  ]);
});

it('projects a coordinate onto the nearest leg', async () => {
  const { draft } = await drawRoute(CORNER_POINTS);

  const actual = findNearestLegPoint(draft, buildPoint(2050, 700));

  expect(actual).toMatchObject({ legIndex: 1, distAlongM: expect.closeTo(700, 0) });
});
