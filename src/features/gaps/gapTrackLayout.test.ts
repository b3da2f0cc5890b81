import { chooseLabel, snapTicks } from './gapTrackLayout';

describe('snapTicks', () => {
  it('draws places that are close together as one tick', () => {
    expect(snapTicks([0, 1, 3.9, 41], 100)).toEqual([2, 42]);
  });

  it('keeps a place at the finish inside the track', () => {
    expect(snapTicks([100], 100)).toEqual([98]);
  });
});

describe('chooseLabel', () => {
  it.each([
    [200, 'No water for 18 km'],
    [50, '18 km'],
    [10, null],
  ])('at width %d returns %s', (width, expected) => {
    expect(chooseLabel(['No water for 18 km', '18 km'], width)).toBe(expected);
  });
});
