import pMap from 'p-map';

import type { RoutePoint, ViaPoint } from '@core/models';
import type { SqlConnection } from '@lib/sql';

import {
  BATCH_ROW_COUNT,
  DOUBLE_FORMAT,
  insertRows,
  runInBatches,
  selectJsonItems,
} from '../database/statements';

export interface Line {
  points: readonly RoutePoint[];
  viaPoints: readonly ViaPoint[];
}

const INSERT_POINTS = `
  INSERT INTO RoutePoint (routeId, seq, lat, lon, ele)
  SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`;

const SELECT_POINTS = `
  SELECT format(
    iif(ele IS NULL,
      '{"lat":${DOUBLE_FORMAT},"lon":${DOUBLE_FORMAT},"ele":null}',
      '{"lat":${DOUBLE_FORMAT},"lon":${DOUBLE_FORMAT},"ele":${DOUBLE_FORMAT}}'),
    lat, lon, ele) AS itemJson
  FROM RoutePoint WHERE routeId = ? AND seq >= ? ORDER BY seq LIMIT ${BATCH_ROW_COUNT}`;

/** Writes a line. The leading points that it shares with `storedPoints` are not written again. */
export async function writeLine(
  connection: SqlConnection,
  routeId: string,
  { points, viaPoints }: Line,
  storedPoints: readonly RoutePoint[] = [],
): Promise<void> {
  let firstSeq = 0;
  while (firstSeq < points.length && points[firstSeq] === storedPoints[firstSeq]) firstSeq++;
  await connection.runAsync('DELETE FROM RoutePoint WHERE routeId = ? AND seq >= ?', [
    routeId,
    firstSeq,
  ]);
  await runInBatches(connection, INSERT_POINTS, points.slice(firstSeq), (batch, startIndex) => [
    routeId,
    firstSeq + startIndex,
    JSON.stringify(batch.map(({ lat, lon, ele }) => [lat, lon, ele])),
  ]);

  await connection.runAsync('DELETE FROM ViaPoint WHERE routeId = ?', [routeId]);
  await insertRows(connection, 'ViaPoint', viaPoints, (viaPoint, seq) => {
    const { lat, lon, placeId, pointIndex, nextLegKind } = viaPoint;
    return { routeId, seq, lat, lon, placeId, pointIndex, nextLegKind };
  });
}

async function readPoints(connection: SqlConnection, routeId: string): Promise<RoutePoint[]> {
  const [countRow] = await connection.getAllAsync<{ lastSeq: number | null }>(
    'SELECT max(seq) AS lastSeq FROM RoutePoint WHERE routeId = ?',
    [routeId],
  );
  const batchCount = Math.floor((countRow?.lastSeq ?? 0) / BATCH_ROW_COUNT) + 1;
  const firstSeqs = Array.from({ length: batchCount }, (_, index) => index * BATCH_ROW_COUNT);

  const readBatch = (firstSeq: number) =>
    selectJsonItems<RoutePoint>(connection, SELECT_POINTS, [routeId, firstSeq]);

  // SQLite prints one batch on its own thread while JavaScript parses the previous one.
  const batches = await pMap(firstSeqs, readBatch, { concurrency: 2 });
  return ([] as RoutePoint[]).concat(...batches);
}

export async function readLine(connection: SqlConnection, routeId: string): Promise<Line> {
  const points = await readPoints(connection, routeId);
  const viaPoints = await connection.getAllAsync<ViaPoint>(
    'SELECT lat, lon, placeId, pointIndex, nextLegKind FROM ViaPoint WHERE routeId = ? ORDER BY seq',
    [routeId],
  );
  return { points, viaPoints };
}
