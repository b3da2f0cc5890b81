import { measurePolyline } from '@core/geometry';
import type { Stop } from '@core/models';
import { buildSchedule } from '@core/schedule/schedule';
import { parseWallTime } from '@core/schedule/wallTime';
import { buildStop, buildStraightPolyline } from '@tests/support/fixtures';

import { buildTimelineItems, type TimelineItem } from './buildTimelineItems';

/** Lists a two-hour walk of 10 km that climbs 1,000 m evenly, with one stop at km 3. */
async function listItems(startTime: string, stop?: Partial<Stop>) {
  const points = buildStraightPolyline().map((point, index) => ({ ...point, ele: index * 10 }));
  const polyline = await measurePolyline(points);
  const schedule = buildSchedule({
    polyline,
    stops: [buildStop(stop)],
    startTime: parseWallTime(startTime),
    pace: { speedKmh: 5, stopDurationMin: 0, flatMPerAscentM: 0 },
  });
  return buildTimelineItems(polyline, schedule, []);
}

const joinKinds = (items: TimelineItem[]) => items.map(({ kind }) => kind).join(' ');

describe('buildTimelineItems', () => {
  it('has no day heading on a day trip', async () => {
    const items = await listItems('2027-06-12T08:00');

    expect(joinKinds(items)).toBe('start interval stop interval finish');
  });

  it('starts a day after an overnight stop', async () => {
    const items = await listItems('2027-06-12T08:00', { overnightDepartureMin: 480 });

    expect(joinKinds(items)).toBe('day start interval stop day interval finish');
  });

  it('starts a day before an arrival past midnight', async () => {
    const items = await listItems('2027-06-12T23:45');

    expect(joinKinds(items)).toBe('day start day interval stop interval finish');
  });

  it('measures each interval from the previous stop', async () => {
    const items = await listItems('2027-06-12T08:00');

    expect(items.at(-2)).toMatchObject({
      distanceM: expect.closeTo(7000),
      ascentM: expect.closeTo(700),
    });
  });
});
