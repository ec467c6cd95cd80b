import { sql as drizzleSql, type SQL } from 'drizzle-orm';
import { join, type Sql } from 'sql-template-tag';
import type { SqlValue } from '../device/ports';
import type { Reader } from './database';

// Lists and totals, which every screen waits on, are plain SQL. For them Drizzle's builder and row
// mapper take several times as long as SQLite does.

type Condition = Sql | false | undefined;

const present = (conditions: Condition[]) => conditions.filter((condition) => !!condition);

export const allOf = (...conditions: Condition[]) => join(present(conditions), ' and ', '(', ')');
export const anyOf = (...conditions: Condition[]) => join(present(conditions), ' or ', '(', ')');

export const forDrizzle = ({ strings, values }: Sql): SQL =>
  drizzleSql(Object.assign([...strings], { raw: strings }), ...values);

/** `fields` gives each field's SQL. A row travels as one JSON text, not value by value. */
export async function selectObjects<Row>(db: Reader, fields: Record<string, string>, rest: Sql) {
  const names = Object.keys(fields);
  const select = `select json_array(${Object.values(fields).join()}) ${rest.sql}`;
  const texts = await db.plain(select, rest.values as SqlValue[]);
  return (JSON.parse(`[${texts.join()}]`) as unknown[][]).map((cells) => {
    const row: Record<string, unknown> = { ...fields };
    for (let index = 0; index < names.length; index++) row[names[index] as string] = cells[index];
    return row as Row;
  });
}
