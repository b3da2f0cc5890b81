import { measurePolyline } from '@core/geometry';
import { buildPlace, buildStraightPolyline, offsetCoordinate } from '@tests/support/fixtures';

import { measureGapBounds } from './gapBounds';

function buildWaterPlace(northM: number, eastM: number) {
  return {
    ...buildPlace(offsetCoordinate({ northM, eastM })),
    projections: [{ distAlongM: northM, distFromRouteM: eastM }],
  };
}

describe('measureGapBounds', () => {
  it('reaches only as far as the place that starts the gap', async () => {
    const earlierPlace = buildWaterPlace(1000, 900);
    const lastPlace = buildWaterPlace(2000, 600);
    const polyline = await measurePolyline(buildStraightPolyline());

    const actualBounds = measureGapBounds(
      { category: 'water', startM: 2000, endM: 9000 },
      polyline,
      [earlierPlace, lastPlace],
    );

    expect(actualBounds.east).toBe(lastPlace.lon);
  });
});
