import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Writer } from './database';

// A list travels to SQLite as one JSON value. On a phone or in a browser every parameter crosses a
// bridge, and thousands of them cost more than the query.

const ROWS_A_STATEMENT = 2000;

export const isAnyOf = (column: SQLiteColumn, values: readonly string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** Inserts the rows, and overwrites those whose key is taken. */
export async function upsertRows<Table extends SQLiteTable>(
  tx: Writer,
  table: Table,
  key: SQLiteColumn[],
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const insert = `insert into ${getTableName(table)} (${columns.map(([, { name }]) => name).join()})
    select ${columns.map((_, index) => `value ->> ${index}`).join()}`;
  const changes = columns
    .filter(([, column]) => !key.includes(column))
    .map(([, { name }]) => `${name} = excluded.${name}`);
  const onConflict = `on conflict (${key.map(({ name }) => name).join()}) do update set ${changes.join()}`;

  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_A_STATEMENT);
    const json = JSON.stringify(batch.map((row) => columns.map(([field]) => row[field])));
    await tx.run(sql`${sql.raw(insert)} from json_each(${json}) where true ${sql.raw(onConflict)}`);
  }
}
