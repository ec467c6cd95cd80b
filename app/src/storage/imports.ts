import type { DayRange } from '@tillnote/core/days';
import { and, between, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isAnyOf } from './bulk';
import type { Reader, Writer } from './database';
import { editRecords, selectRecords } from './records';
import { entries, type Entry, type Ledger } from './schema';
import { storedValue } from './storedValue';

// An import is nothing but the entries that carry its id, so it syncs and restores with them.

const ENTRIES_A_PAGE = 1000;

const noteSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  leftOutIds: z.array(z.string()),
});

/** What only the importing device knows of each import. */
export const importNotes = (ledgerId: string) =>
  storedValue(`importNotes.${ledgerId}`, z.array(noteSchema), []);

export interface PastImport extends DayRange {
  id: string;
  fileName?: string;
  count: number;
  importedAt: number;
}

export async function listImports(db: Reader, ledgerId: string): Promise<PastImport[]> {
  const importedAt = sql<number>`max(${entries.createdAt})`;
  const imports = await db
    .select({
      id: sql<string>`${entries.importId}`,
      count: count(),
      from: sql<string>`min(${entries.date})`,
      to: sql<string>`max(${entries.date})`,
      importedAt,
    })
    .from(entries)
    .where(
      and(eq(entries.ledgerId, ledgerId), eq(entries.deleted, false), isNotNull(entries.importId)),
    )
    .groupBy(entries.importId)
    .orderBy(desc(importedAt));
  const notes = await importNotes(ledgerId).read(db);
  return imports.map((each) => ({
    ...each,
    fileName: notes.find(({ id }) => id === each.id)?.fileName,
  }));
}

export interface Imported {
  id: string;
  importId: string | null;
  /** Its row may come again. One that was deleted by hand stays deleted. */
  wasUndone: boolean;
}

/** The entries that have these ids, deleted ones too. */
export async function findImported(db: Reader, ledgerId: string, ids: string[]) {
  const { id, importId, deleted, source } = entries;
  const wasUndone = sql`${deleted} and ${source} = 'import' and ${importId} is null`.mapWith(
    Boolean,
  );
  const found = await db
    .select({ id, importId, wasUndone })
    .from(entries)
    .where(and(eq(entries.ledgerId, ledgerId), isAnyOf(id, ids)))
    // Without it, SQLite passes over the index of ids and reads the whole ledger.
    .orderBy(id);
  return new Map<string, Imported>(found.map((entry) => [entry.id, entry]));
}

export function importedByDay(db: Reader, ledgerId: string, importId: string) {
  return db
    .select({ date: entries.date, count: count() })
    .from(entries)
    .where(and(eq(entries.ledgerId, ledgerId), eq(entries.importId, importId)))
    .groupBy(entries.date);
}

export function entriesBetween(db: Reader, ledgerId: string, { from, to }: DayRange) {
  const { id, type, amountMinor, date, source } = entries;
  return db
    .select({ id, type, amountMinor, date, source })
    .from(entries)
    .where(
      and(eq(entries.ledgerId, ledgerId), eq(entries.deleted, false), between(date, from, to)),
    );
}

export async function deleteImported(tx: Writer, ledger: Ledger, importId: string): Promise<void> {
  const where = eq(entries.importId, importId);
  let page: Entry[] = [];
  do {
    const afterId = page.at(-1)?.id;
    page = await selectRecords(tx, ledger.id, 'entry', { where, afterId, limit: ENTRIES_A_PAGE });
    const undone = page.map((entry) => ({ ...entry, deleted: true, importId: null }));
    await editRecords(tx, ledger, 'entry', undone);
  } while (page.length === ENTRIES_A_PAGE);
}
