import type { DayRange } from '@tillnote/core/days';
import { and, between, count, desc, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isAnyOf } from './bulk';
import type { Reader, Writer } from './database';
import { stateAfterEdit } from './records';
import { entries, type Ledger } from './schema';
import { storedValue } from './storedValue';

// An import is nothing but the entries that carry its id, so it syncs and restores with them.

export const importedFileNames = (ledgerId: string) =>
  storedValue(`importedFileNames.${ledgerId}`, z.record(z.string(), z.string()), {});

export interface PastImport extends DayRange {
  id: string;
  /** Known only on the device that imported it. */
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
  const names = await importedFileNames(ledgerId).read(db);
  return imports.map((each) => ({ ...each, fileName: names[each.id] }));
}

/** An entry deleted by hand still counts, so it stays deleted. One that was undone may come again. */
export async function takenIds(db: Reader, ledgerId: string, ids: string[]): Promise<Set<string>> {
  const wasNotUndone = or(
    eq(entries.deleted, false),
    isNotNull(entries.importId),
    ne(entries.source, 'import'),
  );
  const rows = await db
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.ledgerId, ledgerId), isAnyOf(entries.id, ids), wasNotUndone));
  return new Set(rows.map(({ id }) => id));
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
