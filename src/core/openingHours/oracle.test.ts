import * as fc from 'fast-check';
import OpeningHoursOracle from 'opening_hours';
import { createOSMStream } from 'osm-pbf-parser-node';

import { getLocalWallTime } from '@core/schedule/wallTime';
import { describeWithTestData } from '@tests/support/testData';

import type { OpeningState } from './evaluateDay';
import { getOpeningState } from './openingStatus';
import { parseOpeningHours } from './parseOpeningHours';

type OracleLocation = ConstructorParameters<typeof OpeningHoursOracle>[1];

function listHalfHoursOfWeek(year: number, monthIndex: number, firstDay: number): Date[] {
  return Array.from(
    { length: 7 * 48 },
    (_, index) => new Date(year, monthIndex, firstDay, 0, index * 30),
  );
}

// The summer week spans two months. The winter week spans two years and has a public holiday.
const INSTANTS = [...listHalfHoursOfWeek(2027, 5, 28), ...listHalfHoursOfWeek(2027, 11, 27)];
const WALL_TIMES = INSTANTS.map(getLocalWallTime);

function evaluateValue(value: string): OpeningState[] {
  const rules = parseOpeningHours(value);
  return WALL_TIMES.map((time) => (rules ? getOpeningState(rules, time) : 'unknown'));
}

function evaluateWithOracle(value: string, location: OracleLocation): OpeningState[] {
  try {
    const oracle = new OpeningHoursOracle(value, location);
    return INSTANTS.map((instant) => {
      if (oracle.getUnknown(instant)) return 'unknown';
      return oracle.getState(instant) ? 'open' : 'closed';
    });
  } catch {
    // The oracle throws on a value that it cannot parse.
    return INSTANTS.map(() => 'unknown');
  }
}

function compareWithOracle(value: string, location?: OracleLocation) {
  const actual = evaluateValue(value);
  const expected = evaluateWithOracle(value, location);
  const firstContradiction = INSTANTS.find((_, index) => {
    const states = [actual[index], expected[index]];
    return states.includes('open') && states.includes('closed');
  });
  return {
    value,
    firstContradiction,
    isDecided: !actual.includes('unknown'),
    isDecidedByOracle: !expected.includes('unknown'),
  };
}

describe('generated opening_hours values', () => {
  const pad = (value: number) => String(value).padStart(2, '0');
  const joinItems = (item: fc.Arbitrary<string>, separator: string, minLength = 1) =>
    fc.array(item, { minLength, maxLength: 2 }).map((items) => items.join(separator));
  const joinParts = (...parts: fc.Arbitrary<string>[]) =>
    fc.tuple(...parts).map((texts) => texts.filter(Boolean).join(' '));

  const month = fc.constantFrom('Jan', 'Mar', 'Jun', 'Jul', 'Oct', 'Dec');
  // No two days are adjacent, because the oracle reads "Jan 02-Jan 01" as empty, not as all year.
  const date = joinParts(month, fc.constantFrom('01', '03', '15', '29'));
  const dates = joinItems(fc.oneof(joinItems(month, '-'), joinItems(date, '-')), ',');
  const weekday = fc.constantFrom('Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su');
  const weekdays = joinItems(joinItems(weekday, '-'), ',');
  const days = fc.oneof(weekdays, dates, joinParts(dates, weekdays));
  const time = fc.nat(47).map((index) => `${pad(Math.floor(index / 2))}:${pad((index % 2) * 30)}`);
  const times = joinItems(joinItems(time, '-', 2), ',');
  const off = fc.constant('off');
  const dayRule = joinParts(days, fc.oneof(times, off, joinParts(times, off)));
  const openRule = fc.oneof(joinParts(days, times), times, fc.constant('24/7'));
  const laterRule = fc.oneof(
    joinParts(fc.constant(';'), dayRule),
    joinParts(fc.constant(';'), dayRule, fc.constant(','), dayRule),
  );
  const generatedValue = joinParts(openRule, joinItems(laterRule, '', 0));
  const parameters = { seed: 20270612, numRuns: 300 };

  it('are all parsed', () => {
    fc.assert(
      fc.property(generatedValue, (value) => {
        expect(parseOpeningHours(value)).not.toBeNull();
      }),
      parameters,
    );
  });

  it('never contradict the oracle', () => {
    fc.assert(
      fc.property(generatedValue, (value) => {
        expect(compareWithOracle(value)).toMatchObject({
          isDecidedByOracle: true,
          firstContradiction: undefined,
        });
      }),
      parameters,
    );
  });
});

describeWithTestData('opening_hours values of the OSM extracts', (resolveDataPath) => {
  const extracts = [
    { name: 'andorra', lat: 42.5, lon: 1.5, countryCode: 'ad', state: '' },
    { name: 'north-bayreuth', lat: 50, lon: 11.6, countryCode: 'de', state: 'Bayern' },
    { name: 'utrecht', lat: 52.1, lon: 5.1, countryCode: 'nl', state: 'Utrecht' },
  ];
  const comparisons: ReturnType<typeof compareWithOracle>[] = [];

  async function readDistinctValues(extractName: string): Promise<Set<string>> {
    const values = new Set<string>();
    for await (const object of createOSMStream(resolveDataPath(`osm/${extractName}.osm.pbf`))) {
      const { tags } = object as { tags?: Record<string, string> };
      if (tags?.opening_hours) values.add(tags.opening_hours);
    }
    return values;
  }

  beforeAll(async () => {
    for (const { name, lat, lon, countryCode, state } of extracts) {
      const location = { lat, lon, address: { country_code: countryCode, state } };
      for (const value of await readDistinctValues(name)) {
        comparisons.push(compareWithOracle(value, location));
      }
    }
  });

  it('are all read', () => {
    expect(comparisons).toHaveLength(141);
  });

  it('never contradict the oracle', () => {
    expect(comparisons.filter((comparison) => comparison.firstContradiction)).toEqual([]);
  });

  it('are decided in at least 90% of the cases that the oracle decides', () => {
    const decidedByOracle = comparisons.filter((comparison) => comparison.isDecidedByOracle);
    const decidedByBoth = decidedByOracle.filter((comparison) => comparison.isDecided);

    expect(decidedByBoth.length / decidedByOracle.length).toBeGreaterThanOrEqual(0.9);
  });
});
