import { signedAmount } from '@tillnote/core/records';
import { and, eq, ne, or } from 'drizzle-orm';
import { readCategoryBook } from '../categoryBook';
import type { Reader } from '../database';
import { selectRecords } from '../records';
import { entries, type Ledger } from '../schema';
import type { Leftovers } from './news';
import { editedIds } from './outbox';
import { hasIdAmong } from './rows';

/** The member's own unsent work, and nothing else of the books, as lines that a person can read. */
export async function readLeftovers(db: Reader, ledger: Ledger): Promise<Leftovers | undefined> {
  const { id, name: ledgerName, currency, minorDigits, ownUid } = ledger;
  const wasEdited = async (kind: 'entry' | 'dayClose') =>
    hasIdAmong(kind, [...(await editedIds(db, id, kind))]);
  const isOwnUnsent = and(eq(entries.authorUid, ownUid ?? ''), ne(entries.syncState, 'synced'));
  const unsent = await selectRecords(db, id, 'entry', {
    where: or(isOwnUnsent, await wasEdited('entry')),
  });
  const closes = await selectRecords(db, id, 'dayClose', { where: await wasEdited('dayClose') });
  const book = await readCategoryBook(db, id);

  const lines = [
    ...unsent
      .sort((a, b) => a.createdAt - b.createdAt)
      .map((entry) => ({
        date: entry.date,
        amountMinor: signedAmount(entry),
        description: [
          book.of(entry).name,
          entry.paymentMethod,
          entry.note,
          entry.deleted && 'deleted',
        ]
          .filter(Boolean)
          .join(' · '),
      })),
    ...closes
      .filter(({ deleted }) => !deleted)
      .map(({ date, countedMinor }) => ({
        date,
        amountMinor: countedMinor,
        description: 'Counted in the till',
      })),
  ].sort((a, b) => a.date.localeCompare(b.date));
  return lines.length > 0 ? { ledgerName, currency, minorDigits, lines } : undefined;
}
