import type { RoutePoint, ViaPoint } from '@core/models';
import type { SqlConnection } from '@lib/sql';

import { BATCH_ROW_COUNT, insertRows, runInBatches } from '../database/statements';

export interface Line {
  points: readonly RoutePoint[];
  viaPoints: readonly ViaPoint[];
}

const INSERT_POINTS = `
  INSERT INTO RoutePoint (routeId, seq, lat, lon, ele)
  SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`;

// The JSON functions of SQLite 3.50 print 15 significant digits, and a double needs up to 17.
const SELECT_POINTS = `
  SELECT group_concat(pointJson) AS pointsJson FROM (
    SELECT format(
      iif(ele IS NULL,
        '{"lat":%!.17g,"lon":%!.17g,"ele":null}',
        '{"lat":%!.17g,"lon":%!.17g,"ele":%!.17g}'),
      lat, lon, ele) AS pointJson
    FROM RoutePoint WHERE routeId = ? AND seq >= ? ORDER BY seq LIMIT ${BATCH_ROW_COUNT})`;

export async function writeLine(
  connection: SqlConnection,
  routeId: string,
  { points, viaPoints }: Line,
): Promise<void> {
  await connection.runAsync('DELETE FROM RoutePoint WHERE routeId = ?', [routeId]);
  await runInBatches(connection, INSERT_POINTS, points, (batch, startIndex) => [
    routeId,
    startIndex,
    JSON.stringify(batch.map(({ lat, lon, ele }) => [lat, lon, ele])),
  ]);

  await connection.runAsync('DELETE FROM ViaPoint WHERE routeId = ?', [routeId]);
  await insertRows(connection, 'ViaPoint', viaPoints, (viaPoint, seq) => {
    const { lat, lon, placeId, pointIndex, nextLegKind } = viaPoint;
    return { routeId, seq, lat, lon, placeId, pointIndex, nextLegKind };
  });
}

export async function readLine(connection: SqlConnection, routeId: string): Promise<Line> {
  const points: RoutePoint[] = [];
  let batch: RoutePoint[];
  do {
    const [row] = await connection.getAllAsync<{ pointsJson: string | null }>(SELECT_POINTS, [
      routeId,
      points.length,
    ]);
    batch = JSON.parse(`[${row?.pointsJson ?? ''}]`);
    points.push(...batch);
  } while (batch.length === BATCH_ROW_COUNT);

  const viaPoints = await connection.getAllAsync<ViaPoint>(
    'SELECT lat, lon, placeId, pointIndex, nextLegKind FROM ViaPoint WHERE routeId = ? ORDER BY seq',
    [routeId],
  );
  return { points, viaPoints };
}
