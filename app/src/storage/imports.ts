import type { DayRange } from '@tillnote/core/days';
import { and, between, count, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Reader, Writer } from './database';
import { findRecords, stateAfterEdit } from './records';
import { entries, type Entry, type Ledger } from './schema';
import { storedValue } from './storedValue';

// An import is nothing but the entries that carry its id, so it syncs and restores with them.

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

/** An entry deleted by hand still counts, so it stays deleted. One that was undone may come again. */
export async function takenIds(db: Reader, ledgerId: string, ids: string[]): Promise<Set<string>> {
  const found = [...(await findRecords(db, ledgerId, 'entry', ids)).values()];
  const wasUndone = ({ deleted, source, importId }: Entry) =>
    deleted && source === 'import' && !importId;
  return new Set(found.filter((entry) => !wasUndone(entry)).map(({ id }) => id));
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
  await tx
    .update(entries)
    .set({
      deleted: true,
      importId: null,
      updatedAt: sql`max(${tx.now}, ${entries.updatedAt} + 1)`,
      syncState: stateAfterEdit(ledger),
      syncError: null,
    })
    .where(and(eq(entries.ledgerId, ledger.id), eq(entries.importId, importId)));
}
