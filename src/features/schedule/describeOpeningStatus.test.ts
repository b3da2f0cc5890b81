import { parseWallTime } from '@core/schedule/wallTime';

import { describeOpeningStatus } from './describeOpeningStatus';

const FRIDAY_EVENING = parseWallTime('2027-06-11T19:00');

describe('describeOpeningStatus', () => {
  it.each([
    ['09:00-21:00', 'open', 'until 21:00'],
    ['18:00-02:00', 'open', 'until 02:00'],
    ['Fr-Su 00:00-24:00', 'open', 'until Mon 00:00'],
    ['24/7', 'open', '24 hours'],
    ['20:00-23:00', 'closed', 'opens 20:00'],
    ['09:00-18:00', 'closed', 'opens Sat 09:00'],
    ['Dec-Mar 09:00-18:00', 'closed', null],
  ])('describes "%s" as %s, %s', (hours, state, detail) => {
    expect(describeOpeningStatus(hours, FRIDAY_EVENING)).toEqual({ state, detail });
  });

  it.each([null, 'sunrise-sunset'])('has no status for %s', (hours) => {
    expect(describeOpeningStatus(hours, FRIDAY_EVENING)).toBeNull();
  });
});
