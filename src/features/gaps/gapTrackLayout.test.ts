import { chooseLabel, getCaptionLeft, snapTicks } from './gapTrackLayout';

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

describe('getCaptionLeft', () => {
  // The caption is about 114 wide, and the track 300.
  const getLeft = (left: number, width: number) =>
    getCaptionLeft('No water for 18 km', { left, width }, 300);

  it.each([
    ['centres the caption on a narrow bar', 130, 93],
    ['keeps the caption inside the start of the track', 0, 0],
    ['keeps the caption inside the end of the track', 260, 186],
  ])('%s', (_description, barLeft, expected) => {
    expect(getLeft(barLeft, 40)).toBeCloseTo(expected, 0);
  });

  it('omits a caption that fits inside the bar', () => {
    expect(getLeft(0, 150)).toBeNull();
  });
});
