import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@lib/sql';

export interface TestSqlConnection extends SqlConnection {
  /** Returns every row of every table, by table name. */
  dumpTables(): Record<string, Record<string, SqlValue>[]>;
  /** Returns the database file. sql.js reopens the connection for this, which resets its pragmas. */
  readFileBytes(): Uint8Array;
  /** Makes statements that match `pattern` fail as on a full disk. Null ends the failure. */
  failStatements(pattern: RegExp | null): void;
}

/** Opens a real in-memory SQLite database behind expo-sqlite's interface. */
export async function openTestSqlConnection(): Promise<TestSqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  let failurePattern: RegExp | null = null;

  function throwInjectedFailure(statement: string): void {
    if (failurePattern?.test(statement)) throw new Error('database or disk is full');
  }

  function selectRows<Row>(statementText: string, parameters: SqlValue[] = []): Row[] {
    const statement = database.prepare(statementText, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  return {
    async execAsync(statements) {
      throwInjectedFailure(statements);
      database.exec(statements);
    },
    async runAsync(statement, parameters) {
      throwInjectedFailure(statement);
      database.run(statement, parameters);
    },
    async getAllAsync(statement, parameters) {
      throwInjectedFailure(statement);
      return selectRows(statement, parameters);
    },
    dumpTables() {
      const tables = selectRows<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
      );
      return Object.fromEntries(
        tables.map(({ name }) => [name, selectRows(`SELECT * FROM ${name}`)]),
      );
    },
    readFileBytes: () => database.export(),
    failStatements(pattern) {
      failurePattern = pattern;
    },
  };
}
