import type { EntryType } from '@tillnote/core/records';
import { and, desc, max, ne } from 'drizzle-orm';
import type { Reader } from './database';
import { entryConditions } from './entryFilter';
import { entries } from './schema';

// Counted for each type, so that a day's many sales never push out a yearly supplier.
const ENTRIES_REMEMBERED = 3000;

/** Each recent note with the category that it was last saved under, the latest last. */
export function listFilings(db: Reader, ledgerId: string, type: EntryType) {
  const recent = db
    .select({ note: entries.note, categoryId: entries.categoryId, updatedAt: entries.updatedAt })
    .from(entries)
    .where(and(entryConditions({ ledgerId, type }), ne(entries.note, '')))
    .orderBy(desc(entries.date), desc(entries.createdAt))
    .limit(ENTRIES_REMEMBERED)
    .as('recent');
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  const savedAt = max(recent.updatedAt);
  return db
    .select({ note: recent.note, categoryId: recent.categoryId, savedAt })
    .from(recent)
    .groupBy(recent.note)
    .orderBy(savedAt);
}
