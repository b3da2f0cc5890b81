import type { SearchCoverage } from '@core/models';

import { getSearchedIntervals, remapCoverage } from './coverage';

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

describe('remapCoverage', () => {
  // The change removes the part from 100 m to 300 m.
  const sharedIntervals = [
    { oldInterval: { startM: 0, endM: 100 }, newInterval: { startM: 0, endM: 100 } },
    { oldInterval: { startM: 300, endM: 1000 }, newInterval: { startM: 100, endM: 800 } },
  ];

  it('merges intervals that touch on the new line', () => {
    const actual = remapCoverage([buildCoverage(0, 1000)], sharedIntervals);

    expect(actual).toEqual([buildCoverage(0, 800)]);
  });

  it('keeps an unsearched interval unsearched', () => {
    const coverage = [buildCoverage(0, 100), buildCoverage(900, 1000)];

    const actual = remapCoverage(coverage, sharedIntervals);

    expect(actual).toEqual([buildCoverage(0, 100), buildCoverage(700, 800)]);
  });

  it('does not merge different categories', () => {
    const foodCoverage: SearchCoverage = { ...buildCoverage(300, 400), category: 'food' };

    const actual = remapCoverage([buildCoverage(0, 100), foodCoverage], sharedIntervals);

    expect(actual).toEqual([buildCoverage(0, 100), { ...foodCoverage, startM: 100, endM: 200 }]);
  });
});
