import { parseWallTime } from '@core/schedule/wallTime';

import { findNextChange, getOpeningState, listOpenRanges } from './openingStatus';
import { parseOpeningHours } from './parseOpeningHours';

const FRIDAY = '2027-06-11';
const SATURDAY = '2027-06-12';
const MONDAY = '2027-06-14';

const parseRules = (value: string) => parseOpeningHours(value)!;

describe('getOpeningState', () => {
  it.each([
    ['24/7', `${SATURDAY}T03:00`, 'open'],
    ['Mo-Fr 09:00-18:00', `${FRIDAY}T09:00`, 'open'],
    ['Mo-Fr 09:00-18:00', `${FRIDAY}T18:00`, 'closed'],
    ['Mo-Fr 09:00-18:00', `${SATURDAY}T12:00`, 'closed'],
    ['Sa-Mo 09:00-18:00', `${MONDAY}T12:00`, 'open'],
    ['09:00-13:00,16:00-20:00', `${FRIDAY}T14:00`, 'closed'],
    ['Fr 20:00-02:00', `${SATURDAY}T01:30`, 'open'],
    ['Fr 20:00-02:00', `${FRIDAY}T01:30`, 'closed'],
    ['Mo-Su 09:00-18:00; Sa off', `${SATURDAY}T12:00`, 'closed'],
    ['Mo-Su 09:00-18:00; Sa 09:00-12:00', `${SATURDAY}T15:00`, 'closed'],
    ['Mo-Su 09:00-18:00, Sa 20:00-22:00', `${SATURDAY}T15:00`, 'open'],
    ['Nov-Mar 09:00-16:00', '2027-01-15T12:00', 'open'],
    ['Nov-Mar 09:00-16:00', `${FRIDAY}T12:00`, 'closed'],
    ['Jun 12-Sep 15', `${FRIDAY}T12:00`, 'closed'],
    ['Jun 12-Sep 15', `${SATURDAY}T12:00`, 'open'],
    ['24/7; Dec 24-26 off', '2027-12-25T12:00', 'closed'],
    ['Mo-Su 18:00-02:00; Fr off', `${SATURDAY}T01:00`, 'unknown'],
  ])('evaluates "%s" at %s as %s', (value, time, expected) => {
    expect(getOpeningState(parseRules(value), parseWallTime(time))).toBe(expected);
  });
});

describe('findNextChange', () => {
  it.each([
    ['the closing time', '09:00-21:00', `${FRIDAY}T12:00`, `${FRIDAY}T21:00`],
    ['the end of a break', '09:00-13:00,16:00-20:00', `${FRIDAY}T14:00`, `${FRIDAY}T16:00`],
    ['a closing time past midnight', '20:00-02:00', `${FRIDAY}T23:00`, `${SATURDAY}T02:00`],
    ['an opening on a later day', 'Mo-Fr 09:00-18:00', `${SATURDAY}T12:00`, `${MONDAY}T09:00`],
    ['a definite opening', 'Mo-Su 18:00-02:00; Fr off', `${FRIDAY}T20:00`, `${SATURDAY}T18:00`],
  ])('finds %s', (_description, value, time, expected) => {
    expect(findNextChange(parseRules(value), parseWallTime(time))).toBe(parseWallTime(expected));
  });

  it.each(['24/7', 'Nov-Mar 09:00-16:00'])('finds no change of "%s" in June', (value) => {
    expect(findNextChange(parseRules(value), parseWallTime(`${FRIDAY}T12:00`))).toBeNull();
  });
});

describe('listOpenRanges', () => {
  const listHours = (value: string, date: string) =>
    listOpenRanges(parseRules(value), parseWallTime(`${date}T12:00`)).map((range) => [
      range.startMin / 60,
      range.endMin / 60,
    ]);

  it('lists a range past midnight on the day on which it starts', () => {
    expect(listHours('Fr 12:00-15:00,20:00-02:00', FRIDAY)).toEqual([
      [12, 15],
      [20, 26],
    ]);
  });

  it('omits the end of the previous evening', () => {
    expect(listHours('Fr 20:00-02:00', SATURDAY)).toEqual([]);
  });

  it('lists a whole day for a place that never closes', () => {
    expect(listHours('24/7', SATURDAY)).toEqual([[0, 24]]);
  });
});
