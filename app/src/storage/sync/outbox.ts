import { bareValue, type SyncKind, type SyncValue } from '@tillnote/core/syncRules';
import { and, eq, lte, max } from 'drizzle-orm';
import { isAnyOf, upsertRows } from '../bulk';
import type { Reader, Writer } from '../database';
import type { Ledger } from '../schema';
import { outbox, type OutboxRow } from './schema';

const ofKind = (ledgerId: string, kind: SyncKind, ids?: readonly string[]) =>
  and(eq(outbox.ledgerId, ledgerId), eq(outbox.kind, kind), ids && isAnyOf(outbox.recordId, ids));

/** The records of a kind that have edits waiting: all of them, or those among `ids`. */
export async function editedIds(db: Reader, ledgerId: string, kind: SyncKind, ids?: string[]) {
  const rows = await db
    .select({ id: outbox.recordId })
    .from(outbox)
    .where(ofKind(ledgerId, kind, ids));
  return new Set(rows.map(({ id }) => id));
}

/** Notes the user's edits of a shared ledger, in the transaction that stores them. */
export async function queueEdits(
  tx: Writer,
  { id: ledgerId, shared }: Ledger,
  kind: SyncKind,
  values: readonly SyncValue[],
  previous: ReadonlyMap<string, SyncValue>,
): Promise<void> {
  if (!shared) return;
  const queued = await editedIds(tx, ledgerId, kind, [...previous.keys()]);
  const [last] = await tx.select({ position: max(outbox.position) }).from(outbox);
  const rows: OutboxRow[] = [];
  function append(row: SyncValue, madeAt: number | null, madeOn: number | null) {
    const position = (last?.position ?? 0) + rows.length + 1;
    const value = bareValue(kind, row);
    rows.push({ position, ledgerId, kind, recordId: row.id, value, madeAt, madeOn });
  }

  for (const value of values) {
    const before = previous.get(value.id);
    if (kind === 'entry' && before && !queued.has(value.id)) append(before, null, null);
    append(value, tx.now, before?.updatedAt ?? null);
  }
  await upsertRows(tx, outbox, [outbox.position], rows);
}

export const oldestEdits = (db: Reader, ledgerId: string, limit: number): Promise<OutboxRow[]> =>
  db
    .select()
    .from(outbox)
    .where(eq(outbox.ledgerId, ledgerId))
    .orderBy(outbox.position)
    .limit(limit);

export const entryEdits = (db: Reader, ledgerId: string, ids?: string[]): Promise<OutboxRow[]> =>
  db
    .select()
    .from(outbox)
    .where(ofKind(ledgerId, 'entry', ids))
    .orderBy(outbox.position);

/** Drops the ledger's edits up to a position, or all of them. */
export async function clearEdits(tx: Writer, ledgerId: string, through?: number): Promise<void> {
  const reached = through === undefined ? undefined : lte(outbox.position, through);
  await tx.delete(outbox).where(and(eq(outbox.ledgerId, ledgerId), reached));
}

export async function dropEditsOf(tx: Writer, ledgerId: string, kind: SyncKind, ids: string[]) {
  await tx.delete(outbox).where(ofKind(ledgerId, kind, ids));
}

/** Tells the edit that was made on `sent` which stamp the server gave that version. */
export async function rebaseEdit(
  tx: Writer,
  ledgerId: string,
  kind: SyncKind,
  sent: SyncValue,
  stamp: number,
): Promise<void> {
  await tx
    .update(outbox)
    .set({ madeOn: stamp })
    .where(and(ofKind(ledgerId, kind, [sent.id]), eq(outbox.madeOn, sent.updatedAt)));
}
