import type { Place, ProjectedPlace } from '@core/models';
import { buildPlace } from '@tests/support/fixtures';

import { filterPlaces, MAX_MARKER_COUNT, selectMarkers } from './selection';

function buildPlaceAt(distancesM: number[], overrides: Partial<Place> = {}): ProjectedPlace {
  const projections = distancesM.map((distFromRouteM) => ({ distAlongM: 0, distFromRouteM }));
  return { ...buildPlace({ placeId: distancesM.join(), ...overrides }), projections };
}

describe('filterPlaces', () => {
  const options = { categories: ['water'], corridorM: 500 } as const;

  it('drops other categories', () => {
    expect(filterPlaces([buildPlaceAt([10], { category: 'food' })], options)).toEqual([]);
  });

  it('drops a place outside the corridor', () => {
    const actual = filterPlaces([buildPlaceAt([500]), buildPlaceAt([501])], options);

    expect(actual).toEqual([buildPlaceAt([500])]);
  });

  it('drops the passes outside the corridor', () => {
    const [actual] = filterPlaces([buildPlaceAt([900, 100])], options);

    expect(actual?.projections).toEqual([{ distAlongM: 0, distFromRouteM: 100 }]);
  });
});

describe('selectMarkers', () => {
  // The distances from 0 to 2,999 m in a scattered order. Each is also its place's id.
  const places = Array.from({ length: 3000 }, (_, index) => buildPlaceAt([(index * 1237) % 3000]));

  it('selects the 500 places nearest to the route', () => {
    const actualIds = selectMarkers(places).map((place) => place.placeId);

    expect(actualIds).toEqual(Array.from({ length: 500 }, (_, distanceM) => `${distanceM}`));
  });

  it('includes a distant selected place within the limit', () => {
    const actualIds = selectMarkers(places, '2999').map((place) => place.placeId);

    expect(actualIds).toContain('2999');
    expect(actualIds).toHaveLength(MAX_MARKER_COUNT);
  });

  it('ranks a place by its nearest pass', () => {
    const place = buildPlaceAt([4000, 1]);

    expect(selectMarkers([...places, place])).toContain(place);
  });
});
