import type { SearchCoverage } from '@core/models';

import { getSearchedIntervals, joinCoverage } from './coverage';

function buildCoverage(startM: number, endM: number): SearchCoverage {
  return { category: 'water', corridorM: 1000, startM, endM };
}

describe('getSearchedIntervals', () => {
  const coverage = [buildCoverage(0, 5000)];

  it('counts a search for a narrower corridor', () => {
    expect(getSearchedIntervals(coverage, 'water', 500)).toEqual([{ startM: 0, endM: 5000 }]);
  });

  it('does not count a search for a wider corridor', () => {
    expect(getSearchedIntervals(coverage, 'water', 2000)).toEqual([]);
  });

  it('does not count a search for another category', () => {
    expect(getSearchedIntervals(coverage, 'food', 1000)).toEqual([]);
  });
});

describe('joinCoverage', () => {
  it('leaves an interval that coverage reaches from one side only', () => {
    const coverage = [buildCoverage(0, 100), buildCoverage(900, 1000)];

    expect(joinCoverage(coverage, { startM: 100, endM: 200 })).toEqual(coverage);
  });

  it('does not join different categories', () => {
    const coverage: SearchCoverage[] = [
      buildCoverage(0, 100),
      { ...buildCoverage(200, 300), category: 'food' },
    ];

    expect(joinCoverage(coverage, { startM: 100, endM: 200 })).toEqual(coverage);
  });
});
