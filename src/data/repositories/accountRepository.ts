import type { AppState, QuotaEvent } from '@core/models';
import type { SqlConnection } from '@lib/sql';

import { insertRows, updateRow } from '../database/statements';

const APP_STATE_ID = 1;

export interface Account {
  appState: AppState;
  quotaEvents: QuotaEvent[];
}

export async function readAccount(connection: SqlConnection): Promise<Account> {
  const [row] = await connection.getAllAsync<Omit<AppState, 'isPro'> & { isPro: number }>(
    `SELECT homeRegionCode, corridorM, units, isPro, entitlementCheckedAt, lastOpenedRouteId,
       exportFormat, gpxReceiver
     FROM AppState`,
    [],
  );
  if (!row) throw new Error('The AppState table must have one row, got 0');
  const quotaEvents = await connection.getAllAsync<QuotaEvent>(
    'SELECT id, routeId, createdAt FROM QuotaEvent ORDER BY createdAt',
    [],
  );
  return { appState: { ...row, isPro: row.isPro === 1 }, quotaEvents };
}

export function updateAppState(
  connection: SqlConnection,
  changes: Partial<AppState>,
): Promise<void> {
  return updateRow(connection, 'AppState', APP_STATE_ID, changes);
}

export function insertQuotaEvent(connection: SqlConnection, event: QuotaEvent): Promise<void> {
  return insertRows(connection, 'QuotaEvent', [event], (row) => ({ ...row }));
}

/** Deletes every row and resets the settings. `isPro` stays until the store says otherwise. */
export function deleteAllRows(connection: SqlConnection): Promise<void> {
  return connection.execAsync(`
    DELETE FROM Route;
    DELETE FROM QuotaEvent;
    REPLACE INTO AppState (id, isPro) SELECT id, isPro FROM AppState;
  `);
}

/** Removes deleted rows from free pages and the write-ahead log. Fails inside a transaction. */
export function eraseDeletedBytes(connection: SqlConnection): Promise<void> {
  return connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
