import { and, asc, desc, sql } from 'drizzle-orm';
import type { Reader } from './database';
import { entryConditions, type EntryFilter } from './entryFilter';
import { ENTRY_FIELDS } from './records';
import { entries, type Entry } from './schema';

export type EntryPosition = Pick<Entry, 'date' | 'createdAt' | 'id'>;

interface Page {
  limit: number;
  /** The last entry of the page before. */
  after?: EntryPosition;
  oldestFirst?: boolean;
}

const ORDER = [entries.date, entries.createdAt, entries.id];

/** Newest first by date, then by when each was made. */
export function listEntries(db: Reader, filter: EntryFilter, page: Page): Promise<Entry[]> {
  const { limit, after, oldestFirst = false } = page;
  const beyond =
    after &&
    sql`${ORDER} ${sql.raw(oldestFirst ? '>' : '<')} ${[after.date, after.createdAt, after.id]}`;
  // SQLite seeks by the range where there is one, so it has to start at the page too.
  const range = filter.range && {
    ...filter.range,
    ...(after && { [oldestFirst ? 'from' : 'to']: after.date }),
  };
  return db
    .select(ENTRY_FIELDS)
    .from(entries)
    .where(and(entryConditions({ ...filter, range }), beyond))
    .orderBy(...ORDER.map(oldestFirst ? asc : desc))
    .limit(limit);
}
