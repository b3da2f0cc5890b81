import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { ACTIVITIES, CATEGORIES, EXPORT_FORMATS, type ExportFormat } from '@core/models';
import { buildStop, buildStraightPolyline } from '@tests/support/fixtures';

import { buildRouteFile } from './buildRouteFile';
import type { ExportRoute } from './exportRoute';
import { updateChecksum } from './fit/protocol';
import { parseRouteFile } from './parseRouteFile';
import { isValidCoordinate } from './routeContent';
import { RouteFileError } from './routeFileError';

const RUN_OPTIONS = { seed: 20_270_302, numRuns: 200 };
const MARKUP_SAMPLES = [
  'a < b',
  '<b>x</b>',
  '&amp;',
  '&lt;br&gt;',
  ']]>',
  '<!--',
  '"Q&A"',
  '</trkseg>',
];

const wordArbitrary = fc.oneof(
  fc.constantFrom(...MARKUP_SAMPLES, '007', 'Źródło', '🚰', '</coordinates>'),
  fc.stringMatching(/^[!-~]{1,12}$/),
);
const createTextArbitrary = (separator: string) =>
  fc.array(wordArbitrary, { minLength: 1, maxLength: 5 }).map((words) => words.join(separator));
const createDecimalArbitrary = (min: number, max: number, scale: number) =>
  fc.integer({ min: min * scale, max: max * scale - 1 }).map((value) => value / scale);

const coordinateArbitraries = {
  lat: createDecimalArbitrary(-90, 90, 1e7),
  lon: createDecimalArbitrary(-180, 180, 1e7),
};
const pointArbitrary = fc.record({
  ...coordinateArbitraries,
  ele: fc.option(createDecimalArbitrary(-400, 8848, 5)),
});
const stopArbitrary = fc.record({
  ...coordinateArbitraries,
  name: createTextArbitrary(' '),
  note: fc.option(createTextArbitrary('\n')),
  category: fc.constantFrom(...CATEGORIES),
  distAlongM: fc.constant(0),
  distFromRouteM: fc.constant(0),
});
const routeArbitrary: fc.Arbitrary<ExportRoute> = fc.record({
  name: createTextArbitrary(' '),
  activity: fc.constantFrom(...ACTIVITIES),
  points: fc.array(pointArbitrary.filter(isValidCoordinate), { minLength: 2 }),
  stops: fc.array(stopArbitrary.filter(isValidCoordinate), { maxLength: 3 }),
});

async function buildBytes(route: ExportRoute, format: ExportFormat | 'kmz'): Promise<Uint8Array> {
  if (format === 'kmz')
    return zipSync({ 'doc.kml': await buildBytes(route, 'kml') }, { mtime: '2027-01-01' });
  return (await buildRouteFile(route, { format })).bytes;
}

async function exportAndImport(route: ExportRoute, format: ExportFormat) {
  return parseRouteFile(await buildBytes(route, format), 'export');
}

describe('export and import', () => {
  it.each(['gpx', 'kml'] as const)('keep the name, points and stops as %s', async (format) => {
    const property = fc.asyncProperty(routeArbitrary, async (route) => {
      const waypoints = route.stops.map(({ name, note, lat, lon }) => ({ name, note, lat, lon }));

      const actual = await exportAndImport(route, format);

      expect(actual).toMatchObject({ name: route.name, points: route.points, waypoints });
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('keep the name, activity and points as FIT', async () => {
    const property = fc.asyncProperty(routeArbitrary, async (route) => {
      const points = route.points.map(({ lat, lon, ele }) => ({
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
        ele,
      }));

      const actual = await exportAndImport(route, 'fit');

      expect(actual).toMatchObject({ name: route.name, activity: route.activity, points });
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  describe.each(EXPORT_FORMATS)('as %s', (format) => {
    it.each(MARKUP_SAMPLES)('keep the name %s as text', async (name) => {
      const route = { name, points: buildStraightPolyline(), stops: [buildStop({ name })] };

      const actual = await exportAndImport({ ...route, activity: 'hike' }, format);

      expect(actual).toMatchObject({ name, waypoints: [{ name }] });
    });
  });
});

describe.each([...EXPORT_FORMATS, 'kmz'] as const)('damaged %s', (format) => {
  const editsArbitrary = fc.array(
    fc.record({
      offset: fc.nat(),
      deleteCount: fc.nat(2),
      insertedBytes: fc.array(
        fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('<>/"&!?[],'))),
        { maxLength: 2 },
      ),
    }),
    { minLength: 1, maxLength: 4 },
  );

  it('is refused wherever it is cut', async () => {
    const property = fc.asyncProperty(routeArbitrary, fc.nat(), async (route, offset) => {
      const bytes = await buildBytes(route, format);
      // The last byte of an XML file is a line break, which it does not need.
      const prefix = bytes.subarray(0, offset % (bytes.length - 1));

      await expect(parseRouteFile(prefix, 'cut')).rejects.toThrow(RouteFileError);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('gives a valid route or a RouteFileError after any mutation', async () => {
    const property = fc.asyncProperty(routeArbitrary, editsArbitrary, async (route, edits) => {
      const values = Array.from(await buildBytes(route, format));
      for (const { offset, deleteCount, insertedBytes } of edits) {
        values.splice(offset % values.length, deleteCount, ...insertedBytes);
      }
      const bytes = Uint8Array.from(values);
      if (format === 'fit') repairChecksum(bytes);

      const isAcceptable = await parseRouteFile(bytes, 'mutated').then(
        ({ points, waypoints }) =>
          points.length >= 2 && [...points, ...waypoints].every(isValidCoordinate),
        (error) => error instanceof RouteFileError || error,
      );

      expect(isAcceptable).toBe(true);
    });
    await fc.assert(property, { ...RUN_OPTIONS, numRuns: 1000 });
  });
});

/** Without this, the checksum alone would refuse every mutated FIT file. */
function repairChecksum(bytes: Uint8Array): void {
  const checksumOffset = bytes.length - 2;
  new DataView(bytes.buffer).setUint16(
    checksumOffset,
    updateChecksum(0, bytes, 0, checksumOffset),
    true,
  );
}
