import type { SqlConnection, SqlValue } from '@lib/sql';

/** The rows in one bulk statement. Converting this many to or from JSON does not delay input. */
export const BATCH_ROW_COUNT = 2000;

/** Prints a double exactly in SQL's `format`. The JSON functions of SQLite 3.50 print 15 digits. */
export const DOUBLE_FORMAT = '%!.17g';

/** Column values by column name. The names are spliced into SQL, so they never come from input. */
export type ColumnValues = Record<string, SqlValue | boolean | undefined>;

/** Runs `statement` once for each batch of `items`. */
export async function runInBatches<Item>(
  connection: SqlConnection,
  statement: string,
  items: readonly Item[],
  buildParameters: (batch: Item[], startIndex: number) => SqlValue[],
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_ROW_COUNT) {
    const batch = items.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    await connection.runAsync(statement, buildParameters(batch, startIndex));
  }
}

/**
 * Runs `query`, whose column `itemJson` holds one item as JSON, and parses all its rows at once.
 * One string reaches JavaScript faster than a value for each column of each row.
 */
export async function selectJsonItems<Item>(
  connection: SqlConnection,
  query: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const [row] = await connection.getAllAsync<{ itemsJson: string | null }>(
    `SELECT group_concat(itemJson) AS itemsJson FROM (${query})`,
    parameters,
  );
  return JSON.parse(`[${row?.itemsJson ?? ''}]`);
}

/** Inserts one row for each item. Every row must have the same columns. */
export async function insertRows<Item>(
  connection: SqlConnection,
  tableName: string,
  items: readonly Item[],
  buildRow: (item: Item, index: number) => ColumnValues,
): Promise<void> {
  const [firstItem] = items;
  if (firstItem === undefined) return;
  const columnNames = Object.keys(buildRow(firstItem, 0));
  const statement = `INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT ${columnNames.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`;
  await runInBatches(connection, statement, items, (batch, startIndex) => {
    const rows = batch.map((item, offset) => buildRow(item, startIndex + offset));
    return [JSON.stringify(rows.map((row) => columnNames.map((name) => row[name])))];
  });
}

/** Sets the columns of the row `id` whose value in `changes` is not undefined. */
export async function updateRow(
  connection: SqlConnection,
  tableName: string,
  id: string | number,
  changes: ColumnValues,
): Promise<void> {
  const assignments: string[] = [];
  const values: SqlValue[] = [];
  for (const [columnName, value] of Object.entries(changes)) {
    if (value === undefined) continue;
    assignments.push(`${columnName} = ?`);
    values.push(typeof value === 'boolean' ? Number(value) : value);
  }
  if (assignments.length === 0) return;
  const statement = `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`;
  await connection.runAsync(statement, [...values, id]);
}
