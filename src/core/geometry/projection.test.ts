import { offsetCoordinate } from '@tests/support/fixtures';
import { buildPolyline, indexPolyline } from '@tests/support/geometry';

import { findNearestProjection, projectCoordinate, projectOntoSpan } from './projection';

const OUT_AND_BACK = buildPolyline([0, 0], [5000, 0], [0, 0]);
const FOUNTAIN = offsetCoordinate({ northM: 1000, eastM: 100 });

function expectProjection(distAlongM: number, distFromRouteM: number) {
  return {
    distAlongM: expect.closeTo(distAlongM, 0),
    distFromRouteM: expect.closeTo(distFromRouteM, 0),
  };
}

describe('projectCoordinate', () => {
  it('returns two projections on an out-and-back', async () => {
    const actual = projectCoordinate(await indexPolyline(OUT_AND_BACK), FOUNTAIN, 1000);

    expect(actual).toEqual([expectProjection(1000, 100), expectProjection(9000, 100)]);
  });

  it('returns one projection for switchbacks that stay inside the corridor', async () => {
    const index = await indexPolyline(
      buildPolyline([0, 0], [0, 300], [50, 300], [50, 0], [100, 0], [100, 300]),
    );

    const actual = projectCoordinate(index, offsetCoordinate({ northM: 60, eastM: 150 }), 1000);

    expect(actual).toEqual([expectProjection(500, 10)]);
  });

  it('takes the outward direction when the turning point is inside the corridor', async () => {
    const coordinate = offsetCoordinate({ northM: 4700, eastM: 100 });

    const actual = projectCoordinate(await indexPolyline(OUT_AND_BACK), coordinate, 1000);

    expect(actual).toEqual([expectProjection(4700, 100)]);
  });

  it('measures to the end of the route for a coordinate beyond it', async () => {
    const index = await indexPolyline(buildPolyline([0, 0], [1000, 0]));

    const actual = projectCoordinate(index, offsetCoordinate({ northM: 1300, eastM: 400 }), 1000);

    expect(actual).toEqual([expectProjection(1000, 500)]);
  });

  it('returns nothing outside the corridor', async () => {
    expect(projectCoordinate(await indexPolyline(OUT_AND_BACK), FOUNTAIN, 99)).toEqual([]);
  });

  it('does not split a pass at repeated points', async () => {
    const index = await indexPolyline(buildPolyline([0, 0], [1000, 0], [1000, 0], [2000, 0]));

    expect(projectCoordinate(index, FOUNTAIN, 200)).toEqual([expectProjection(1000, 100)]);
  });
});

describe('findNearestProjection', () => {
  it('takes the first of two passes that are equally near within 1 m', async () => {
    const index = await indexPolyline(buildPolyline([0, 0], [5000, 0], [0, 0.5]));

    expect(findNearestProjection(index, FOUNTAIN)).toEqual(expectProjection(1000, 100));
  });

  it('takes a later pass that is nearer', async () => {
    const index = await indexPolyline(buildPolyline([0, 0], [5000, 0], [5000, 60], [0, 60]));

    expect(findNearestProjection(index, FOUNTAIN)).toEqual(expectProjection(9060, 40));
  });

  it('projects a coordinate on the far side of the Earth', async () => {
    const actual = findNearestProjection(await indexPolyline(OUT_AND_BACK), { lat: -60, lon: 2 });

    expect(actual).toEqual(expectProjection(0, 105 * 111_195.08));
  });
});

describe('projectOntoSpan', () => {
  it.each([
    { span: { startIndex: 1, endIndex: 2 }, expected: expectProjection(9000, 100) },
    { span: { startIndex: 1, endIndex: 1 }, expected: expectProjection(5000, 4001) },
  ])('ignores the line outside $span', async ({ span, expected }) => {
    expect(projectOntoSpan(await indexPolyline(OUT_AND_BACK), FOUNTAIN, span)).toEqual(expected);
  });
});
