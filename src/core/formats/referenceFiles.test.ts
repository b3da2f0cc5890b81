import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSegmentIndex, findNearestProjection, measurePolyline } from '@core/geometry';
import { GPX_RECEIVERS } from '@core/models';
import { buildStop } from '@tests/support/fixtures';
import { describeWithTestData } from '@tests/support/testData';

import { type BuildOptions, buildRouteFile } from './buildRouteFile';
import { parseRouteFile } from './parseRouteFile';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../tests/fixtures/route-files');
const XML_FORMATS = ['gpx', 'kml'] as const;

interface ExpectedRoute {
  pointCount: number;
  lengthM: number;
  gapLengthM: number;
  firstPoint: number[];
  lastPoint: number[];
  waypointCount: number;
  firstWaypointNames: (string | null)[];
  routeName?: string;
  waypointNotes?: string[];
  waypointDistAlongM?: number[];
  waypointDistFromRouteM?: number[];
}

interface Manifest {
  tolerances: { lengthM: number; waypointDistanceM: number; coordinateDegrees: number };
  files: { file: string; expected: ExpectedRoute | { message: string } }[];
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8'));
}

async function importFile(filePath: string) {
  const parsed = await parseRouteFile(
    new Uint8Array(readFileSync(filePath)),
    path.basename(filePath),
  );
  const polyline = await measurePolyline(parsed.points);
  const index = await buildSegmentIndex(polyline);
  const stops = parsed.waypoints.map((waypoint) =>
    buildStop({
      ...waypoint,
      ...findNearestProjection(index, waypoint),
      name: waypoint.name ?? 'Waypoint',
    }),
  );
  return { ...parsed, activity: 'hike' as const, lengthM: polyline.lengthM, stops };
}

function summarizeRoute(route: Awaited<ReturnType<typeof importFile>>) {
  const { points, stops } = route;
  return {
    routeName: route.name,
    pointCount: points.length,
    lengthM: route.lengthM,
    gapLengthM: route.gapLengthM,
    firstPoint: [points.at(0)?.lat, points.at(0)?.lon],
    lastPoint: [points.at(-1)?.lat, points.at(-1)?.lon],
    waypointCount: stops.length,
    firstWaypointNames: route.waypoints.slice(0, 5).map(({ name }) => name),
    waypointNotes: stops.map(({ note }) => note?.replace(/\s+/g, ' ')),
    waypointDistAlongM: stops.map(({ distAlongM }) => distAlongM),
    waypointDistFromRouteM: stops.map(({ distFromRouteM }) => distFromRouteM),
  };
}

/** Replaces each measured value of `expected` with a matcher for its tolerance. */
function applyTolerances(expected: ExpectedRoute, tolerances: Manifest['tolerances']) {
  // closeTo accepts a difference below 10 ** -precision / 2.
  const createMatcher = (tolerance: number) => (value: number) =>
    expect.closeTo(value, -Math.log10(2 * tolerance));
  const matchLength = createMatcher(tolerances.lengthM);
  const matchDegrees = createMatcher(tolerances.coordinateDegrees);
  const matchDistance = createMatcher(tolerances.waypointDistanceM);
  return {
    ...expected,
    lengthM: matchLength(expected.lengthM),
    gapLengthM: matchLength(expected.gapLengthM),
    firstPoint: expected.firstPoint.map(matchDegrees),
    lastPoint: expected.lastPoint.map(matchDegrees),
    waypointDistAlongM: expected.waypointDistAlongM?.map(matchDistance) ?? expect.any(Array),
    waypointDistFromRouteM:
      expected.waypointDistFromRouteM?.map(matchDistance) ?? expect.any(Array),
  };
}

function defineImportTests(directory: string, subdirectory: string): void {
  const { files, tolerances } = readManifest(directory);

  describe.each(files.filter(({ file }) => file.startsWith(subdirectory)))(
    '$file',
    ({ file, expected }) => {
      const filePath = path.join(directory, file);

      if ('message' in expected) {
        it('is refused', async () => {
          await expect(importFile(filePath)).rejects.toMatchObject({ code: 'noRoute' });
        });
        return;
      }

      it('gives the expected route', async () => {
        const actual = summarizeRoute(await importFile(filePath));

        expect(actual).toMatchObject(applyTolerances(expected, tolerances));
      });

      it.each(XML_FORMATS)('is unchanged by export as %s and import', async (format) => {
        const route = await importFile(filePath);
        const { bytes, fileName } = await buildRouteFile(route, { format });

        const actual = await parseRouteFile(bytes, fileName);

        // Jest compares one long string much faster than 150,000 objects.
        expect(JSON.stringify(actual.points)).toBe(JSON.stringify(route.points));
        expect(route.stops).toMatchObject(actual.waypoints);
        expect(actual.name).toBe(route.name);
      });
    },
  );
}

describe('written cases', () => defineImportTests(FIXTURE_DIRECTORY, 'cases/'));

describeWithTestData('files from public projects', (resolveDataPath) =>
  defineImportTests(resolveDataPath('route-files'), 'public/'),
);

describeWithTestData('schema validation', (resolveDataPath) => {
  const directory = resolveDataPath('route-files');
  const importableFiles = readManifest(directory).files.filter(
    ({ expected }) => 'pointCount' in expected,
  );

  /** Returns the verdict that xmllint prints. */
  async function validateExport(file: string, options: BuildOptions): Promise<string> {
    const { bytes } = await buildRouteFile(await importFile(path.join(directory, file)), options);
    const schemaPath = path.join(
      directory,
      'schemas',
      options.format === 'gpx' ? 'gpx11.xsd' : 'ogckml22.xsd',
    );
    const args = ['--nonet', '--noout', '--schema', schemaPath, '-'];
    const { stderr, error } = spawnSync('xmllint', args, { input: bytes, encoding: 'utf8' });
    if (error) throw error;
    return stderr.trim();
  }

  describe.each(XML_FORMATS)('%s', (format) => {
    it.each(importableFiles)('accepts the export of $file', async ({ file }) => {
      expect(await validateExport(file, { format })).toBe('- validates');
    });
  });

  it.each(GPX_RECEIVERS)('accepts the GPX preset for %s', async (receiver) => {
    expect(await validateExport('cases/html-description.gpx', { format: 'gpx', receiver })).toBe(
      '- validates',
    );
  });
});
