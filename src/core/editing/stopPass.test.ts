import { buildPlace, buildStop } from '@tests/support/fixtures';

import { findStopAtPass } from './stopPass';

const FIRST_PASS = { distAlongM: 5000, distFromRouteM: 100 };
const SECOND_PASS = { distAlongM: 30_000, distFromRouteM: 800 };
const STOP = buildStop(SECOND_PASS);

it('finds a stop at its own pass only', () => {
  const place = { ...buildPlace(), projections: [FIRST_PASS, SECOND_PASS] };

  const actual = [0, 1].map((projectionIndex) => findStopAtPass([STOP], place, projectionIndex));

  expect(actual).toEqual([undefined, STOP]);
});

it("finds no stop when the corridor excludes the stop's pass", () => {
  const place = { ...buildPlace(), projections: [FIRST_PASS] };

  expect(findStopAtPass([STOP], place, 0)).toBeUndefined();
});
