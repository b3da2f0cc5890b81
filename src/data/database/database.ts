import { createTaskQueue } from '@core/async/taskQueue';
import type { SqlConnection } from '@lib/sql';

import { MIGRATIONS } from './migrations';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * One connection behind a queue, so that no statement joins another task's transaction. A task
 * must not call the Database again, because that call would wait for the task itself.
 */
export interface Database {
  runExclusive<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits when `task` resolves, and rolls back when it rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

/** The database was written by a newer version of the app. */
export class DatabaseVersionError extends Error {
  override readonly name = 'DatabaseVersionError';

  constructor(version: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, got ${version}`);
  }
}

/** Configures `connection` and applies each pending migration in its own transaction. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new DatabaseVersionError(version);

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (const migration of MIGRATIONS.slice(version)) {
    version++;
    const statements = `${migration} PRAGMA user_version = ${version};`;
    await runInTransaction(connection, () => connection.execAsync(statements));
  }

  const enqueueTask = createTaskQueue();
  return {
    runExclusive: (task) => enqueueTask(() => task(connection)),
    runTransaction: (task) => enqueueTask(() => runInTransaction(connection, task)),
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite can roll back by itself on a full disk. ROLLBACK then fails, and must not hide why.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
