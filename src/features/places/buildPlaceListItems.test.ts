import { findGaps } from '@core/gaps/findGaps';
import type { ProjectedPlace } from '@core/models';
import { buildPlace } from '@tests/support/fixtures';

import { buildPlaceListItems, getItemKey } from './buildPlaceListItems';

/** Lists water points, given as their passes in km, along a route of 10 km. */
function listItemKeys(passesByPlaceId: Record<string, number[]>): string[] {
  const places: ProjectedPlace[] = Object.entries(passesByPlaceId).map(([placeId, passesKm]) => ({
    ...buildPlace({ placeId }),
    projections: passesKm.map((km) => ({ distAlongM: km * 1000, distFromRouteM: 0 })),
  }));
  const categoryGaps = findGaps({
    places,
    lengthM: 10_000,
    categories: ['water'],
    corridorM: 1000,
    coverage: [{ category: 'water', corridorM: 1000, startM: 0, endM: 10_000 }],
  });
  return buildPlaceListItems(places, categoryGaps).map(getItemKey);
}

describe('buildPlaceListItems', () => {
  it('lists a place once for each pass', () => {
    expect(listItemKeys({ a: [1, 4], b: [2] })).toEqual(['a/0', 'b/0', 'a/1', 'water']);
  });

  it('puts a gap from the start before the first place', () => {
    expect(listItemKeys({ a: [8] })).toEqual(['water', 'a/0']);
  });

  it('puts a gap after every place at its start', () => {
    expect(listItemKeys({ c: [9], a: [1], b: [1] })).toEqual(['a/0', 'b/0', 'water', 'c/0']);
  });
});
