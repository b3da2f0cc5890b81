import { measurePolyline } from '@core/geometry';
import type { Stop } from '@core/models';
import { buildStop, buildStraightPolyline } from '@tests/support/fixtures';

import { resolvePace } from './pace';
import { buildSchedule, resolveStartTime } from './schedule';
import { parseWallTime, serializeWallTime } from './wallTime';

const UNSET_SETTINGS = { startTime: null, speedKmh: null, stopDurationMin: null };
const FLAT_POINTS = buildStraightPolyline({ lengthM: 100_000 });

/** Schedules 100 km at 20 km/h, with 10 minutes at each stop. */
async function scheduleRide(
  stops: Partial<Stop>[],
  { startTime = '2027-06-12T08:00', points = FLAT_POINTS } = {},
) {
  return buildSchedule({
    polyline: await measurePolyline(points),
    stops: stops.map((overrides, index) => buildStop({ id: `stop-${index}`, ...overrides })),
    startTime: parseWallTime(startTime),
    pace: { speedKmh: 20, stopDurationMin: 10, flatMPerAscentM: 20 },
  });
}

describe('buildSchedule', () => {
  it('covers flat ground at the set speed', async () => {
    const schedule = await scheduleRide([]);

    expect(serializeWallTime(schedule.finishTime)).toBe('2027-06-12T13:00');
  });

  it('adds time for a climb', async () => {
    const points = FLAT_POINTS.map((point, index) => ({ ...point, ele: index * 10 }));

    const schedule = await scheduleRide([], { points });

    expect(serializeWallTime(schedule.finishTime)).toBe('2027-06-12T14:00');
  });

  it('treats a route without elevation as flat', async () => {
    const points = FLAT_POINTS.map((point) => ({ ...point, ele: null }));

    const schedule = await scheduleRide([], { points });

    expect(serializeWallTime(schedule.finishTime)).toBe('2027-06-12T13:00');
  });

  it('adds the time at earlier stops only', async () => {
    const schedule = await scheduleRide([{ distAlongM: 20_000 }, { distAlongM: 40_000 }]);

    expect(serializeWallTime(schedule.getArrivalTime(40_000.001))).toBe('2027-06-12T10:10');
  });

  it('visits two stops at one distance in turn', async () => {
    const schedule = await scheduleRide([{ distAlongM: 20_000 }, { distAlongM: 20_000 }]);

    const actual = schedule.getStopArrivalTime(schedule.visits[1]!.stop);

    expect(serializeWallTime(actual)).toBe('2027-06-12T09:10');
  });

  it('leaves the time at stops out of a travel time', async () => {
    const schedule = await scheduleRide([{ distAlongM: 20_000 }]);

    expect(schedule.getTravelMin({ startM: 10_000, endM: 30_000 })).toBe(60);
  });

  it.each([
    ['the next morning after an evening arrival', '2027-06-12T17:00'],
    ['the same morning after an arrival past midnight', '2027-06-12T23:30'],
    ['the next morning after an arrival before the departure time', '2027-06-12T05:00'],
  ])('leaves an overnight stop %s', async (_description, startTime) => {
    const stop = { distAlongM: 20_000, overnightDepartureMin: 450 };

    const schedule = await scheduleRide([stop], { startTime });

    expect(serializeWallTime(schedule.visits[0]!.departureTime)).toBe('2027-06-13T07:30');
  });

  describe('with four overnight stops', () => {
    const stops = [20, 40, 60, 80].map((km) => ({
      distAlongM: km * 1000,
      overnightDepartureMin: 540,
    }));

    it('times the last stage from its own departure', async () => {
      const schedule = await scheduleRide(stops);

      expect(serializeWallTime(schedule.finishTime)).toBe('2027-06-16T10:00');
    });

    it('finishes on day 5', async () => {
      const schedule = await scheduleRide(stops);

      expect(schedule.getDayNumber(schedule.finishTime)).toBe(5);
    });
  });
});

describe('resolveStartTime', () => {
  it.each([
    ['the same morning early in the day', new Date(2027, 5, 12, 6), '2027-06-12T08:30'],
    ['the next morning later in the day', new Date(2027, 5, 12, 23), '2027-06-13T08:30'],
  ])('defaults to %s', (_description, now, expected) => {
    expect(serializeWallTime(resolveStartTime(UNSET_SETTINGS, now))).toBe(expected);
  });

  it.each(['2027-03-14T02:30', '2027-03-28T02:30'])(
    'keeps %s, which daylight saving skips in some time zones',
    (startTime) => {
      const actual = resolveStartTime({ ...UNSET_SETTINGS, startTime }, new Date(0));

      expect(serializeWallTime(actual)).toBe(startTime);
    },
  );
});

describe('resolvePace', () => {
  it.each([
    ['hike', 4],
    ['bike', 18],
  ] as const)('defaults the speed of a %s to %d km/h', (activity, expectedKmh) => {
    expect(resolvePace(activity, UNSET_SETTINGS).speedKmh).toBe(expectedKmh);
  });

  it('keeps a stop duration of zero', () => {
    expect(resolvePace('bike', { ...UNSET_SETTINGS, stopDurationMin: 0 }).stopDurationMin).toBe(0);
  });
});
