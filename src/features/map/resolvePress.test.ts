import { buildLineBatches, buildPointFeature } from '@core/map/geojson';
import { buildStraightPolyline, offsetCoordinate, ORIGIN } from '@tests/support/fixtures';

import { resolvePress } from './resolvePress';

describe('resolvePress', () => {
  it('chooses the marker nearest to the finger', () => {
    const features = [90, 10, 50].map((eastM) =>
      buildPointFeature(offsetCoordinate({ eastM }), { kind: 'place', placeId: `at-${eastM}` }),
    );

    expect(resolvePress({ coordinate: ORIGIN, features })).toMatchObject({ placeId: 'at-10' });
  });

  it("gives a cluster's centre", () => {
    const features = [buildPointFeature(ORIGIN, { cluster_id: 7, point_count: 3 })];

    const actualPress = resolvePress({ coordinate: offsetCoordinate({ eastM: 40 }), features });

    expect(actualPress).toEqual({ kind: 'cluster', center: ORIGIN });
  });

  it('takes a line for the route', () => {
    const features = buildLineBatches(buildStraightPolyline()).flatMap((buildBatch) =>
      buildBatch(),
    );

    expect(resolvePress({ coordinate: ORIGIN, features }).kind).toBe('route');
  });
});
