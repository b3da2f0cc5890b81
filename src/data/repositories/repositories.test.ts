import * as fc from 'fast-check';

import type { ProjectedPlace, Route } from '@core/models';
import { buildPlace, buildStop, buildStraightPolyline } from '@tests/support/fixtures';
import { openTestSqlConnection } from '@tests/support/sqlConnection';

import { openDatabase } from '../database/database';
import { BATCH_ROW_COUNT } from '../database/statements';
import { readLine, writeLine } from './lineRepository';
import { readPlaceCache, replacePlaces, replaceProjections } from './placeRepository';
import { insertRoute, readRoute, readRouteSummaries } from './routeRepository';
import { insertStops, readStops } from './stopRepository';

const ROUTE: Route = {
  id: 'route-1',
  name: 'Col d\'Aubisque "est" 🚲',
  activity: 'bike',
  source: 'fit',
  lengthM: 10_000 / 3,
  ascentM: null,
  bounds: { west: 2, south: 45, east: 2.1, north: 45.1 },
  simplifiedPolyline: [{ lat: 45, lon: 2, ele: null, distAlongM: 0 }],
  createdAt: '2027-03-01T12:00:00.000Z',
  updatedAt: '2027-03-01T12:00:00.000Z',
  countedForQuota: true,
  startTime: '2027-06-01T08:00',
  speedKmh: 18.5,
  stopDurationMin: 0,
};

async function openConnectionWithRoute() {
  const connection = await openTestSqlConnection();
  await openDatabase(connection);
  await insertRoute(connection, ROUTE);
  return connection;
}

describe('routes', () => {
  it('round-trips every field', async () => {
    expect(await readRoute(await openConnectionWithRoute(), ROUTE.id)).toEqual(ROUTE);
  });

  it('lists 500 routes without the RoutePoint table', async () => {
    const connection = await openConnectionWithRoute();
    for (let index = 2; index <= 500; index++) {
      await insertRoute(connection, { ...ROUTE, id: `route-${index}` });
    }
    await connection.execAsync('DROP TABLE RoutePoint');

    const summaries = await readRouteSummaries(connection);

    expect(new Set(summaries.map(({ id }) => id)).size).toBe(500);
  });

  it('lists the most recently edited route first', async () => {
    const connection = await openConnectionWithRoute();
    await insertRoute(connection, { ...ROUTE, id: 'newest', updatedAt: '2027-04-01T00:00:00Z' });
    await insertRoute(connection, { ...ROUTE, id: 'oldest', updatedAt: '2027-01-01T00:00:00Z' });

    const summaries = await readRouteSummaries(connection);

    expect(summaries.map(({ id }) => id)).toEqual(['newest', ROUTE.id, 'oldest']);
  });
});

describe('points', () => {
  it.each([2, BATCH_ROW_COUNT, BATCH_ROW_COUNT + 1, 150_000])(
    'round-trips %d points in order',
    async (pointCount) => {
      const connection = await openConnectionWithRoute();
      const expected = { points: buildStraightPolyline({ pointCount }), viaPoints: [] };

      await writeLine(connection, ROUTE.id, expected);

      expect(await readLine(connection, ROUTE.id)).toEqual(expected);
    },
  );

  it.each([0, 40, 101])('replaces a line whose first %d points stay', async (keptCount) => {
    const connection = await openConnectionWithRoute();
    const storedPoints = buildStraightPolyline({ pointCount: 101 });
    await writeLine(connection, ROUTE.id, { points: storedPoints, viaPoints: [] });
    const points = [...storedPoints.slice(0, keptCount), { lat: 46, lon: 3, ele: null }];

    await writeLine(connection, ROUTE.id, { points, viaPoints: [] }, storedPoints);

    expect((await readLine(connection, ROUTE.id)).points).toEqual(points);
  });

  it('round-trips doubles of 17 significant digits exactly', async () => {
    const connection = await openConnectionWithRoute();
    const doubles = fc.integer().map((value) => value / 23_860_931);
    const points = fc.sample(fc.record({ lat: doubles, lon: doubles, ele: fc.option(doubles) }), {
      seed: 1,
      numRuns: 5000,
    });

    await writeLine(connection, ROUTE.id, { points, viaPoints: [] });

    expect((await readLine(connection, ROUTE.id)).points).toEqual(points);
  });
});

describe('stops', () => {
  it('round-trips every field, in route order', async () => {
    const connection = await openConnectionWithRoute();
    const firstStop = buildStop({ id: 'first', name: '007', note: '{"json": [1]}\n<b>' });
    const secondStop = buildStop({
      distAlongM: 7000,
      detour: true,
      detourSpan: { startIndex: 0, endIndex: 4 },
      hours: '24/7',
      overnightDepartureMin: 480,
    });

    await insertStops(connection, [secondStop, firstStop]);

    expect(await readStops(connection, ROUTE.id)).toEqual([firstStop, secondStop]);
  });
});

describe('places', () => {
  const places: ProjectedPlace[] = Array.from({ length: BATCH_ROW_COUNT + 1 }, (_, index) => ({
    ...buildPlace({ placeId: `water:node:${10_000 + index}` }),
    projections: [{ distAlongM: index / 3, distFromRouteM: 100 }],
  }));
  const searchResult = { categories: ['water'], places, fetchedAt: ROUTE.createdAt } as const;

  it('round-trips more than one batch', async () => {
    const connection = await openConnectionWithRoute();

    await replacePlaces(connection, ROUTE.id, searchResult);

    expect((await readPlaceCache(connection, ROUTE.id)).places).toEqual(places);
  });

  it.each([null, '007', '{"a": 1}', 'Caf\u00e9 "100%"\\\n🚰'])(
    'round-trips the name %j',
    async (name) => {
      const connection = await openConnectionWithRoute();
      const expected = places.slice(0, 1).map((place) => ({ ...place, name }));

      await replacePlaces(connection, ROUTE.id, { ...searchResult, places: expected });

      expect((await readPlaceCache(connection, ROUTE.id)).places).toEqual(expected);
    },
  );

  it('keeps only the places that get new projections', async () => {
    const connection = await openConnectionWithRoute();
    await replacePlaces(connection, ROUTE.id, searchResult);
    const projections = [{ distAlongM: 1 / 7, distFromRouteM: 2 }];
    const expected = places.slice(0, 2).map((place) => ({ ...place, projections }));

    await replaceProjections(connection, ROUTE.id, expected, places);

    expect((await readPlaceCache(connection, ROUTE.id)).places).toEqual(expected);
  });
});
