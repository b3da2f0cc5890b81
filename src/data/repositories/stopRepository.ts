import type { Stop } from '@core/models';
import type { SqlConnection } from '@lib/sql';

import { insertRows, updateRow } from '../database/statements';

export type StopChanges = Partial<Pick<Stop, 'name' | 'note' | 'overnightDepartureMin'>>;

type StopRow = Omit<Stop, 'detour' | 'detourSpan'> & {
  detour: number;
  detourStartIndex: number | null;
  detourEndIndex: number | null;
};

/** Returns the stops by ascending `distAlongM`, and in insertion order at equal distances. */
export async function readStops(connection: SqlConnection, routeId: string): Promise<Stop[]> {
  const rows = await connection.getAllAsync<StopRow>(
    'SELECT * FROM Stop WHERE routeId = ? ORDER BY distAlongM, rowid',
    [routeId],
  );
  return rows.map(({ detourStartIndex: startIndex, detourEndIndex: endIndex, ...row }) => ({
    ...row,
    detour: row.detour === 1,
    detourSpan: startIndex === null || endIndex === null ? null : { startIndex, endIndex },
  }));
}

export function insertStops(connection: SqlConnection, stops: readonly Stop[]): Promise<void> {
  return insertRows(connection, 'Stop', stops, ({ detourSpan, ...stop }) => ({
    ...stop,
    detourStartIndex: detourSpan?.startIndex ?? null,
    detourEndIndex: detourSpan?.endIndex ?? null,
  }));
}

export async function replaceStops(
  connection: SqlConnection,
  routeId: string,
  stops: readonly Stop[],
): Promise<void> {
  await connection.runAsync('DELETE FROM Stop WHERE routeId = ?', [routeId]);
  await insertStops(connection, stops);
}

export function updateStop(
  connection: SqlConnection,
  stopId: string,
  changes: StopChanges,
): Promise<void> {
  return updateRow(connection, 'Stop', stopId, changes);
}

export async function deleteStop(connection: SqlConnection, stopId: string): Promise<void> {
  await connection.runAsync('DELETE FROM Stop WHERE id = ?', [stopId]);
}
