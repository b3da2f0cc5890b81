import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openTestSqlConnection } from '@tests/support/sqlConnection';

import { readAccount } from '../repositories/accountRepository';
import { readLine } from '../repositories/lineRepository';
import { readPlaceCache } from '../repositories/placeRepository';
import { readRoute } from '../repositories/routeRepository';
import { readStops } from '../repositories/stopRepository';
import { DatabaseVersionError, openDatabase } from './database';
import { MIGRATIONS } from './migrations';

const FIXTURE_PATH = path.join(__dirname, '../../../tests/fixtures/database/version-1.sql');

async function openVersion1Connection() {
  const connection = await openTestSqlConnection();
  await connection.execAsync(readFileSync(FIXTURE_PATH, 'utf8'));
  return connection;
}

describe('a version 1 database', () => {
  it('keeps every value of every row', async () => {
    const connection = await openVersion1Connection();
    const expected = connection.dumpTables();

    await openDatabase(connection);

    expect(connection.dumpTables()).toMatchObject(expected);
  });

  it.each([
    { part: 'route', read: readRoute, expected: { name: 'Tour du Puy', startTime: null } },
    {
      part: 'line',
      read: readLine,
      expected: { points: [{ ele: 100 }, { ele: null }, { ele: 140 }] },
    },
    {
      part: 'stops',
      read: readStops,
      expected: [{ note: 'Buy bread', hours: 'Mo-Sa 08:00-19:00' }],
    },
    {
      part: 'places',
      read: readPlaceCache,
      expected: { places: [{ projections: [{ distAlongM: 1112 }] }] },
    },
    {
      part: 'settings',
      read: readAccount,
      expected: { appState: { units: 'mi', exportFormat: 'gpx', gpxReceiver: 'any' } },
    },
  ])('gives its $part to the current repositories', async ({ read, expected }) => {
    const database = await openDatabase(await openVersion1Connection());

    const actual = await database.runExclusive<unknown>((connection) =>
      read(connection, 'route-1'),
    );

    expect(actual).toMatchObject(expected);
  });

  it('ends with the same schema as a new database', async () => {
    const connections = [await openVersion1Connection(), await openTestSqlConnection()];

    const [actual, expected] = await Promise.all(
      connections.map(async (connection) => {
        await openDatabase(connection);
        return connection.getAllAsync("SELECT replace(sql, ' ', '') FROM sqlite_schema", []);
      }),
    );

    expect(actual).toEqual(expected);
  });

  it('stays unchanged when a migration fails half-way', async () => {
    const connection = await openVersion1Connection();
    await connection.execAsync('ALTER TABLE AppState ADD COLUMN gpxReceiver TEXT');
    const expected = connection.dumpTables();

    await expect(openDatabase(connection)).rejects.toThrow('duplicate column');

    expect(connection.dumpTables()).toEqual(expected);
  });
});

it('refuses a database of a newer version', async () => {
  const connection = await openTestSqlConnection();
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

  await expect(openDatabase(connection)).rejects.toBeInstanceOf(DatabaseVersionError);
});
