import { sql } from 'kysely';
import type { Db } from '../db/schema';

/** Every row of every table, to search for what must not be there. */
export async function databaseText(db: Db): Promise<string> {
  const dumps = [];
  for (const { name } of await db.introspection.getTables()) {
    dumps.push((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
  }
  return JSON.stringify(dumps);
}
