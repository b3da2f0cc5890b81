import type { ProjectedPlace, SearchCoverage } from '@core/models';
import { buildPlace, buildStop } from '@tests/support/fixtures';

import { findGapAfterStop, findGaps, type GapInput } from './findGaps';

const LENGTH_M = 40_000;

function buildWaterPlace(distancesKm: number[], distFromRouteM = 50): ProjectedPlace {
  const projections = distancesKm.map((km) => ({ distAlongM: km * 1000, distFromRouteM }));
  return { ...buildPlace(), projections };
}

function buildCoverage(overrides: Partial<SearchCoverage> = {}): SearchCoverage {
  return { category: 'water', corridorM: 1000, startM: 0, endM: LENGTH_M, ...overrides };
}

function findWaterGaps(distancesKm: number[], overrides: Partial<GapInput> = {}) {
  return findGaps({
    lengthM: LENGTH_M,
    places: distancesKm.map((km) => buildWaterPlace([km])),
    coverage: [buildCoverage()],
    categories: ['water'],
    corridorM: 1000,
    ...overrides,
  })[0]!;
}

describe('findGaps', () => {
  it.each([
    ['between two places', [32, 5, 14], { startM: 14_000, endM: 32_000 }],
    ['from the start', [25, 30], { startM: 0, endM: 25_000 }],
    ['to the finish', [5, 10], { startM: 10_000, endM: LENGTH_M }],
    ['along a route without a place', [], { startM: 0, endM: LENGTH_M }],
  ])('finds the longest gap %s', (_description, distancesKm, expected) => {
    expect(findWaterGaps(distancesKm).longestGap).toEqual({ category: 'water', ...expected });
  });

  it('counts each pass of a place', () => {
    const actual = findWaterGaps([], { places: [buildWaterPlace([8, 32])] });

    expect(actual.longestGap).toMatchObject({ startM: 8000, endM: 32_000 });
  });

  it('ignores places of other categories', () => {
    const actual = findWaterGaps([], { places: [{ ...buildWaterPlace([20]), category: 'food' }] });

    expect(actual.placeDistancesM).toEqual([]);
  });

  it('ignores a place outside a narrowed corridor', () => {
    const actual = findWaterGaps([], { places: [buildWaterPlace([20], 800)], corridorM: 500 });

    expect(actual.longestGap).toMatchObject({ startM: 0, endM: LENGTH_M });
  });

  it.each<[string, Partial<GapInput>]>([
    ['only another category was searched', { coverage: [buildCoverage({ category: 'food' })] }],
    ['the corridor is wider than the searched one', { corridorM: 2000 }],
  ])('reports the route as not searched when %s', (_description, overrides) => {
    expect(findWaterGaps([10], overrides)).toMatchObject({
      longestGap: null,
      unsearchedIntervals: [{ startM: 0, endM: LENGTH_M }],
    });
  });

  it('treats coverage that is short by a rounding error as complete', () => {
    const coverage = [buildCoverage({ endM: LENGTH_M - 0.001 })];

    expect(findWaterGaps([], { coverage }).unsearchedIntervals).toEqual([]);
  });

  describe('with an edited stretch', () => {
    const coverage = [buildCoverage({ endM: 12_000 }), buildCoverage({ startM: 30_000 })];

    it('ends a gap where the searched interval ends', () => {
      const actual = findWaterGaps([2, 35], { coverage });

      expect(actual.longestGap).toMatchObject({ startM: 2000, endM: 12_000 });
    });

    it('reports the stretch as not searched', () => {
      const actual = findWaterGaps([2, 35], { coverage });

      expect(actual.unsearchedIntervals).toEqual([{ startM: 12_000, endM: 30_000 }]);
    });
  });
});

describe('findGapAfterStop', () => {
  const categoryGaps = [findWaterGaps([2, 5, 16, 36])];

  it.each([
    ['the longest gap', 16_000, 36_000],
    ['a shorter gap of at least 10 km', 5000, 16_000],
    ['a gap that starts within 1 km', 15_200, 36_000],
  ])('returns %s', (_description, distAlongM, expectedEndM) => {
    expect(findGapAfterStop(categoryGaps, buildStop({ distAlongM }))?.endM).toBe(expectedEndM);
  });

  it('omits a short gap', () => {
    expect(findGapAfterStop(categoryGaps, buildStop({ distAlongM: 2000 }))).toBeNull();
  });

  it('omits the gap of another category', () => {
    const stop = buildStop({ category: 'food', distAlongM: 16_000 });

    expect(findGapAfterStop(categoryGaps, stop)).toBeNull();
  });
});
