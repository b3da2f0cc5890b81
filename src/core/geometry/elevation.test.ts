import { offsetCoordinate } from '@tests/support/fixtures';

import { measureClimb, measurePolyline } from './measuredPolyline';

/** Measures a polyline with one point every 100 m. */
function measureElevations(elevationsM: (number | null)[]) {
  return measurePolyline(
    elevationsM.map((ele, index) => ({ ...offsetCoordinate({ northM: index * 100 }), ele })),
  );
}

it.each([
  { title: 'ignores GPS noise', elevationsM: [100, 104, 96, 103, 97, 104], expectedM: 0 },
  { title: 'counts a gentle climb in full', elevationsM: [100, 104, 108, 112, 113], expectedM: 13 },
  { title: 'skips a small dip in a climb', elevationsM: [100, 150, 145, 200], expectedM: 100 },
  { title: 'counts a climb after a descent', elevationsM: [100, 150, 130, 200], expectedM: 120 },
  { title: 'is null without elevation', elevationsM: [null, null], expectedM: null },
])('ascent $title', async ({ elevationsM, expectedM }) => {
  const { ascentM } = await measureElevations(elevationsM);

  expect(ascentM).toBe(expectedM);
});

it('interpolates across points without elevation', async () => {
  const { elevation } = await measureElevations([100, null, null, 400]);

  expect(Array.from(elevation?.elevationsM ?? [], Math.round)).toEqual([100, 200, 300, 400]);
});

it('extends the nearest elevation to ends that have none', async () => {
  const { elevation } = await measureElevations([null, 500, 600, null]);

  expect(Array.from(elevation?.elevationsM ?? [])).toEqual([500, 500, 600, 600]);
});

it('measures the climb between two distances', async () => {
  const polyline = await measureElevations([100, 200, 160]);

  const actual = measureClimb(polyline, { startM: 50, endM: 150 });

  expect(actual).toEqual({ ascentM: expect.closeTo(50), descentM: expect.closeTo(20) });
});

it('measures no climb without elevation', async () => {
  const polyline = await measureElevations([null, null]);

  expect(measureClimb(polyline, { startM: 0, endM: 100 })).toEqual({ ascentM: 0, descentM: 0 });
});
