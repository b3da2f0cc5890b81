import { parseOpeningHours } from './parseOpeningHours';

describe('parseOpeningHours', () => {
  it.each([
    ['an empty value', ''],
    ['public holidays', 'Mo-Fr 09:00-18:00; PH off'],
    ['solar events', 'sunrise-sunset'],
    ['an open end', 'Tu-Fr 10:00+'],
    ['a comment', 'Mo-Fr 09:00-18:00 "by appointment"'],
    ['an nth weekday', 'Sa[1] 09:00-12:00'],
    ['week numbers', 'week 01-26 Mo 09:00-12:00'],
    ['a year', '2027 Jun 09:00-12:00'],
    ['a fallback rule', 'Mo 09:00-12:00 || "call us"'],
    ['a minute above 59', 'Mo 09:75-12:00'],
    ['a start at or after 24:00', 'Mo 24:00-02:00'],
    ['an end after 48:00', 'Mo 09:00-49:00'],
    ['a date that does not exist', 'Apr 31 09:00-12:00'],
    ['a reversed day range', 'Jun 20-15 09:00-12:00'],
    ['closed days only', 'Su off'],
    ['a semicolon between time ranges', '09:00-13:00; 16:00-20:00'],
  ])('returns null for %s', (_description, value) => {
    expect(parseOpeningHours(value)).toBeNull();
  });

  it.each([
    ['lower case', 'mo-fr 08:30-13:00'],
    ['a one-digit hour', 'Mo-Fr 8:30-13:00'],
    ['spaces around hyphens', ' Mo - Fr  08:30 - 13:00 '],
    ['a colon after the weekdays', 'Mo-Fr: 08:30-13:00'],
    ['a trailing semicolon', 'Mo-Fr 08:30-13:00;'],
  ])('accepts %s', (_description, value) => {
    expect(parseOpeningHours(value)).toMatchObject([
      { weekdayRanges: [{ first: 1, last: 5 }], timeRanges: [{ startMin: 510, endMin: 780 }] },
    ]);
  });
});
