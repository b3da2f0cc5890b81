import { formatDuration, formatFileSize, formatPastDate, FORMATTERS } from './formatters';

describe('FORMATTERS', () => {
  it.each([
    ['km', 'formatDistance', 40_000, '40.0 km'],
    ['km', 'formatDistance', 1_500_000, '1,500 km'],
    ['mi', 'formatDistance', 40_000, '24.9 mi'],
    ['km', 'formatRoundedDistance', 200, '0.2 km'],
    ['km', 'formatRoundedDistance', 1000, '1 km'],
    ['km', 'formatRoundedDistance', 17_960, '18 km'],
    ['mi', 'formatRoundedDistance', 300_000, '186 mi'],
    ['km', 'formatShortDistance', 617, '620 m'],
    ['km', 'formatShortDistance', 997, '1.0 km'],
    ['mi', 'formatShortDistance', 100, '330 ft'],
    ['mi', 'formatShortDistance', 800, '0.5 mi'],
    ['km', 'formatDistanceMark', 0, 'km 0'],
    ['km', 'formatDistanceMark', 14_600, 'km 14.6'],
    ['km', 'formatHeight', 1360.4, '1,360 m'],
    ['km', 'formatHeight', -0.2, '0 m'],
    ['mi', 'formatHeight', 1000, '3,281 ft'],
    ['km', 'formatSpeed', 4.5, '4.5 km/h'],
    ['mi', 'formatSpeed', 18, '11.2 mph'],
  ] as const)('%s.%s formats %d as "%s"', (units, formatterName, value, expected) => {
    expect(FORMATTERS[units][formatterName](value)).toBe(expected);
  });
});

it.each([
  [9, '9 min'],
  [110, '1 h 50 min'],
  [119.7, '2 h'],
])('formatDuration formats %d as "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it.each([
  [300, '1 KB'],
  [20 * 1024 * 1024, '20 MB'],
  [20 * 1024 * 1024 + 1, '20.1 MB'],
])('formatFileSize formats %d as "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

it.each([
  ['2027-03-02T00:05', 'today'],
  ['2027-03-01T23:55', 'yesterday'],
  ['2027-02-02T12:00', '2\u00A0Feb'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('formatPastDate formats %s as "%s"', (date, expected) => {
  expect(formatPastDate(date, new Date(2027, 2, 2, 0, 10))).toBe(expected);
});
