import { createDistanceScale, getTicks } from './scales';

describe('getTicks', () => {
  it.each([
    [{ min: 0, max: 40 }, 5, [0, 10, 20, 30, 40]],
    [{ min: 0, max: 1500 }, 5, [0, 500, 1000, 1500]],
    [{ min: 700, max: 2010 }, 2, [1000, 2000]],
    [{ min: -430, max: -290 }, 2, [-400, -300]],
  ])('divides %j into at most %d round values', (range, maxCount, expected) => {
    expect(getTicks(range, maxCount)).toEqual(expected);
  });

  it('returns no ticks for an empty range', () => {
    expect(getTicks({ min: 0, max: 0 }, 5)).toEqual([]);
  });
});

describe('createDistanceScale', () => {
  it('maps the route to the width after the gutter', () => {
    const getX = createDistanceScale(10_000, 340, 40);

    expect([0, 5000, 10_000].map(getX)).toEqual([40, 190, 340]);
  });

  it('maps a route of length 0 to the end of the gutter', () => {
    expect(createDistanceScale(0, 340, 40)(0)).toBe(40);
  });
});
