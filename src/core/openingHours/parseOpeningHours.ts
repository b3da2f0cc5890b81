import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@core/schedule/wallTime';

/** Both ends are included. When `last` is less than `first`, the range wraps around. */
export interface CyclicRange {
  first: number;
  last: number;
}

/** Minutes after midnight. `endMin` is excluded, and exceeds one day in a range past midnight. */
export interface TimeRange {
  startMin: number;
  endMin: number;
}

export interface OpeningRule {
  /** Ranges of `toDateKey` values. Empty when the rule applies all year. */
  dateRanges: CyclicRange[];
  /** Ranges of weekdays, with Sunday as 0. Empty when the rule applies all week. */
  weekdayRanges: CyclicRange[];
  timeRanges: TimeRange[];
  isClosed: boolean;
  /** The rule follows a comma, so it adds to the earlier rules instead of replacing them. */
  isAdditional: boolean;
}

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const WEEKDAY_NAMES = 'su mo tu we th fr sa'.split(' ');

const MONTH = `(?:${MONTH_NAMES.join('|')})`;
const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
const TIME = String.raw`\d{1,2}:[0-5]\d`;
const DAY = String.raw`\d{1,2}`;
const DATE_RANGE = `${MONTH}(?: ${DAY}(?:-(?:${MONTH} )?${DAY})?|-${MONTH})?`;
const WEEKDAY_RANGE = `${WEEKDAY}(?:-${WEEKDAY})?`;

const buildListPattern = (item: string) => `(${item}(?:,${item})*)`;

// Matches a normalized rule with a space appended, so that every part ends in a space.
const RULE_PATTERN = new RegExp(
  `^(?:${buildListPattern(DATE_RANGE)}:? )?` +
    `(?:${buildListPattern(WEEKDAY_RANGE)}:? )?` +
    `(?:${buildListPattern(`${TIME}-${TIME}`)} |24/7 )?` +
    '(?:(off|closed) )?$',
);

// A comma starts a new rule when it follows a complete rule and precedes a weekday or a month.
const ADDITIONAL_RULE_SEPARATOR = /(?<=:\d\d|off|closed),(?=[a-z])/;

/** Returns a number that orders the dates of a year. `monthIndex` is 0 for January. */
export function toDateKey(monthIndex: number, dayOfMonth: number): number {
  return monthIndex * 100 + dayOfMonth;
}

/**
 * Parses the common part of OpenStreetMap's `opening_hours` grammar: month and date ranges,
 * weekdays, time ranges, `off` and `24/7`. Returns null when `value` uses anything else, such as
 * holidays, sunrise or a comment, because one unknown rule can override all the others.
 */
export function parseOpeningHours(value: string): OpeningRule[] | null {
  const rules = value
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?([-,;]) ?/g, '$1')
    .trim()
    .split(';')
    .filter((sequence) => sequence !== '')
    .flatMap((sequence) =>
      sequence.split(ADDITIONAL_RULE_SEPARATOR).map((text, index) => parseRule(text, index > 0)),
    );
  return rules.every((rule) => rule !== null) && !isAmbiguous(rules) ? rules : null;
}

/**
 * Detects values whose meaning in the grammar is rarely the author's: "Su off" is closed on every
 * day, and "09:00-13:00; 16:00-20:00" is closed in the morning.
 */
function isAmbiguous(rules: readonly OpeningRule[]): boolean {
  const opensEveryDay = (rule: OpeningRule) =>
    !rule.isClosed && rule.dateRanges.length === 0 && rule.weekdayRanges.length === 0;
  return rules.every((rule) => rule.isClosed) || rules.slice(1).some(opensEveryDay);
}

function parseRule(text: string, isAdditional: boolean): OpeningRule | null {
  const match = RULE_PATTERN.exec(`${text} `);
  if (!match) return null;

  const [, dates, weekdays, times = '00:00-24:00', closedModifier] = match;
  const dateRanges = parseList(dates, parseDateRange);
  const weekdayRanges = parseList(weekdays, parseWeekdayRange);
  const timeRanges = parseList(times, parseTimeRange);
  if (!dateRanges || !weekdayRanges || !timeRanges) return null;

  const isClosed = closedModifier !== undefined;
  return { dateRanges, weekdayRanges, timeRanges, isClosed, isAdditional };
}

/** Parses comma-separated `first-last` items. Returns null when `parseRange` rejects one. */
function parseList<Range>(
  text: string | undefined,
  parseRange: (first: string, last: string) => Range | null,
): Range[] | null {
  if (text === undefined) return [];
  const ranges = text.split(',').map((item) => {
    const [first = '', last = first] = item.split('-');
    return parseRange(first, last);
  });
  return ranges.every((range) => range !== null) ? ranges : null;
}

function parseWeekdayRange(first: string, last: string): CyclicRange {
  return { first: WEEKDAY_NAMES.indexOf(first), last: WEEKDAY_NAMES.indexOf(last) };
}

function parseDateRange(firstText: string, lastText: string): CyclicRange | null {
  // In "dec 24-26" the last date takes the month of the first.
  const sharesMonth = /^\d/.test(lastText);
  const first = parseDate(firstText, 1);
  const last = parseDate(sharesMonth ? `${firstText.slice(0, 3)} ${lastText}` : lastText, 31);
  if (first === null || last === null || (sharesMonth && last < first)) return null;
  return { first, last };
}

/** Parses "jun 15", or "jun" as its `defaultDay`. Returns null unless every year has the date. */
function parseDate(text: string, defaultDay: number): number | null {
  const [monthName = '', dayText] = text.split(' ');
  const monthIndex = MONTH_NAMES.indexOf(monthName);
  if (dayText === undefined) return toDateKey(monthIndex, defaultDay);

  const day = Number(dayText);
  return day >= 1 && day <= (MONTH_LENGTHS[monthIndex] ?? 0) ? toDateKey(monthIndex, day) : null;
}

function parseTimeRange(startText: string, endText: string): TimeRange | null {
  const startMin = parseTime(startText);
  const endMin = parseTime(endText);
  if (startMin >= MINUTES_PER_DAY || endMin > 2 * MINUTES_PER_DAY) return null;
  return { startMin, endMin: endMin > startMin ? endMin : endMin + MINUTES_PER_DAY };
}

function parseTime(text: string): number {
  const [hours, minutes] = text.split(':');
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}
