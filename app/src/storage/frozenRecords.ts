import { SYNCED } from '@tillnote/core/syncRules';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Reader } from './database';
import { freezeRows } from './frozenRows';
import { RECORD_TABLES } from './records';
import { entries } from './schema';
import { entryVersions } from './sync/schema';

export const KEPT_TABLES = { ...RECORD_TABLES, version: entryVersions };
export type KeptKind = keyof typeof KEPT_TABLES;
export const KEPT_KINDS = Object.keys(KEPT_TABLES) as KeptKind[];

/** A ledger's records of one kind, without their sync state. Entries come oldest first. */
export function freezeRecords(db: Reader, ledgerId: string, kind: KeptKind, where?: SQL) {
  const table = KEPT_TABLES[kind];
  const fields = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([field]) => field in SYNCED[kind].schema.shape,
  );
  return freezeRows(db, {
    table,
    fields: Object.fromEntries(fields),
    where: and(eq(table.ledgerId, ledgerId), where),
    order: kind === 'entry' ? [entries.date, entries.createdAt, entries.id] : [table.id],
  });
}
