import { buildStraightPolyline } from '@tests/support/fixtures';

import { measureRetainedSpans } from './lineChange';
import { measurePolyline } from './measuredPolyline';

const FIRST_LEG = { startIndex: 0, endIndex: 40, newStartIndex: 0 };

it('joins retained legs that are consecutive in both lines', async () => {
  const polyline = await measurePolyline(buildStraightPolyline());
  const secondLeg = { startIndex: 40, endIndex: 70, newStartIndex: 40 };

  const actual = measureRetainedSpans([FIRST_LEG, secondLeg], polyline, polyline);

  expect(actual).toMatchObject([{ startIndex: 0, endIndex: 70 }]);
});

it('keeps retained legs apart when points are inserted between them', async () => {
  const polyline = await measurePolyline(buildStraightPolyline());
  const secondLeg = { startIndex: 40, endIndex: 70, newStartIndex: 45 };

  const actual = measureRetainedSpans([FIRST_LEG, secondLeg], polyline, polyline);

  expect(actual).toMatchObject([FIRST_LEG, secondLeg]);
});
