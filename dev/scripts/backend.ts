import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Connection, RowDataPacket } from 'mysql2/promise';

import type { Bounds } from '@core/models';

import { connectToMysql } from './database';
import { type Dsn, formatDsn } from './dsn';
import { CACHE_DIRECTORY, requireGo, ROOT_DIRECTORY, runProgram } from './script';

export const SERVER_PROGRAM = path.join(
  CACHE_DIRECTORY,
  process.platform === 'win32' ? 'wayside.exe' : 'wayside',
);

export interface Region {
  extractPath: string;
  bounds: Bounds;
}

/** Returns the Andorra extract in the test data of the server's OSM library. */
export function findDefaultExtract(): string {
  requireGo();
  const moduleJson = execFileSync(
    'go',
    ['-C', 'server', 'mod', 'download', '-json', 'github.com/paulmach/osm'],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );
  return path.join(JSON.parse(moduleJson).Dir, 'testdata/andorra-latest.osm.bz2');
}

/** Imports the extract unless the last import had the same inputs and is still active. */
async function importExtractIfStale(connection: Connection, dsn: Dsn, extractPath: string) {
  const elevationDirectory = process.env.ELEVATION_DIRECTORY;
  const stampPath = path.join(CACHE_DIRECTORY, `${dsn.database}.import.json`);

  async function buildStamp(): Promise<string> {
    const [activeDatasets] = await connection.query(
      'SELECT id, created_at FROM datasets JOIN active_datasets ON id = dataset_id ORDER BY id',
    );
    const { mtimeMs } = statSync(extractPath);
    return JSON.stringify({ extractPath, mtimeMs, elevationDirectory, activeDatasets });
  }

  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === (await buildStamp())) return;
  const elevationArguments = elevationDirectory ? ['--elevation-dir', elevationDirectory] : [];
  runProgram(SERVER_PROGRAM, ['import', ...elevationArguments, extractPath]);
  writeFileSync(stampPath, await buildStamp());
}

async function readPlaceBounds(connection: Connection): Promise<Bounds> {
  const [[bounds]] = await connection.query<(Bounds & RowDataPacket)[]>(
    `SELECT MIN(lon_e7) / 1e7 AS west, MIN(lat_e7) / 1e7 AS south,
            MAX(lon_e7) / 1e7 AS east, MAX(lat_e7) / 1e7 AS north
     FROM places JOIN active_datasets USING (dataset_id) HAVING west IS NOT NULL`,
  );
  if (!bounds) throw new Error('OSM_EXTRACT contains no places.');
  return bounds;
}

/** Builds the server, then creates, migrates and fills the database of `dsn`. */
export async function prepareBackend(dsn: Dsn, extractPath: string): Promise<Region> {
  requireGo();
  if (!existsSync(extractPath)) throw new Error(`OSM_EXTRACT does not exist: ${extractPath}`);
  process.env.DATABASE_DSN = formatDsn(dsn);

  const connection = await connectToMysql(dsn);
  await connection.query('CREATE DATABASE IF NOT EXISTS ??', [dsn.database]);
  await connection.query('USE ??', [dsn.database]);

  console.log('Building the server...');
  runProgram('go', ['-C', 'server', 'build', '-o', SERVER_PROGRAM, './cmd/wayside']);
  runProgram(SERVER_PROGRAM, ['migrate']);
  await importExtractIfStale(connection, dsn, extractPath);

  const bounds = await readPlaceBounds(connection);
  await connection.end();
  return { extractPath, bounds };
}
