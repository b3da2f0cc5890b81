import { stepDate, stepSpeedKmh, stepStopDurationMin, stepTimeOfDay } from './steps';
import { parseWallTime } from './wallTime';

const MILE_M = 1609.344;

describe('stepSpeedKmh', () => {
  it.each([
    [4, 4.5],
    [18, 19],
    [50, 55],
  ])('steps from %d to %d km/h', (speedKmh, expectedKmh) => {
    expect(stepSpeedKmh(speedKmh, 1, 1000)).toBe(expectedKmh);
  });

  it('steps to a round speed in miles', () => {
    expect(stepSpeedKmh(18, -1, MILE_M)).toBeCloseTo((11 * MILE_M) / 1000);
  });

  it('stops above zero', () => {
    expect(stepSpeedKmh(1, -1, 1000)).toBeNull();
  });
});

describe('stepStopDurationMin', () => {
  it('steps down to zero', () => {
    expect(stepStopDurationMin(5, -1)).toBe(0);
  });

  it('stops at zero', () => {
    expect(stepStopDurationMin(0, -1)).toBeNull();
  });
});

describe('stepTimeOfDay', () => {
  it('keeps the date when it passes midnight', () => {
    const actual = stepTimeOfDay(parseWallTime('2027-06-12T00:00'), -1);

    expect(actual).toBe(parseWallTime('2027-06-12T23:45'));
  });
});

describe('stepDate', () => {
  const now = parseWallTime('2027-01-20T12:00');

  it.each([
    ['adds a day', '2027-01-31T08:30', 1, 'day', '2027-02-01T08:30'],
    ['ends on the last day of a shorter month', '2027-01-31T08:30', 1, 'month', '2027-02-28T08:30'],
    ['goes back no further than today', '2027-02-05T08:30', -1, 'month', '2027-01-20T08:30'],
    ['moves a past date to today', '2026-06-12T08:30', 1, 'day', '2027-01-20T08:30'],
  ] as const)('%s', (_description, time, direction, unit, expected) => {
    expect(stepDate(parseWallTime(time), direction, { unit, now })).toBe(parseWallTime(expected));
  });

  it('has no step before today', () => {
    expect(stepDate(parseWallTime('2027-01-20T08:30'), -1, { unit: 'day', now })).toBeNull();
  });
});
