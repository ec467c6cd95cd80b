import { can } from '@tillnote/core/roles';
import { beats, SYNC_KINDS, type SyncKind, type SyncValue } from '@tillnote/core/syncRules';
import type { PullReply } from '@tillnote/core/wire/sync';
import type { Writer } from '../database';
import { dropWhatIsHidden } from './demotion';
import { setStanding, updateLink, type Linked } from './links';
import { editedIds } from './outbox';
import { storeRoster } from './roster';
import { hasIdAmong, IS_REFUSED, putSynced, selectRows, setState } from './rows';
import { countRows, hasPending, requeueRefused } from './unsent';

/** An edit made here is for the server to judge. Any other unsent row stays if it is the newer. */
async function sparingUnsent(tx: Writer, ledgerId: string, kind: SyncKind, values: SyncValue[]) {
  const ids = values.map(({ id }) => id);
  const spared = await editedIds(tx, ledgerId, kind, ids);
  const rows = await selectRows(tx, ledgerId, kind, hasIdAmong(kind, ids));
  const unsent = new Map(
    rows.filter((row) => row.syncState !== 'synced').map((row) => [row.id, row]),
  );

  const newerHere: string[] = [];
  for (const value of values) {
    const row = unsent.get(value.id);
    if (row && !spared.has(row.id) && beats(kind, row, value)) newerHere.push(row.id);
  }
  if (newerHere.length > 0)
    await setState(tx, ledgerId, kind, hasIdAmong(kind, newerHere), 'pending');
  newerHere.forEach((id) => spared.add(id));
  return values.filter(({ id }) => !spared.has(id));
}

async function storeRecords(tx: Writer, ledgerId: string, records: PullReply['records']) {
  if (Object.keys(records).length === 0) return;
  const hasUnsent =
    (await hasPending(tx, ledgerId)) || (await countRows(tx, ledgerId, IS_REFUSED, 1));
  for (const kind of SYNC_KINDS) {
    const values = records[kind];
    if (!values) continue;
    await putSynced(
      tx,
      ledgerId,
      kind,
      hasUnsent ? await sparingUnsent(tx, ledgerId, kind, values) : values,
    );
  }
}

/** Stores a page with its cursor, so that a download resumes. Gives the cursor to go on from. */
export async function storePage(
  tx: Writer,
  { ledger, link }: Linked,
  page: PullReply,
): Promise<number> {
  const { role, readOnly, head, mark } = page;
  if (role !== ledger.role || readOnly !== ledger.readOnly) {
    await setStanding(tx, ledger.id, { role, readOnly });
  }
  const gainedSight =
    Number(can(role, 'seeOthersEntries')) - Number(can(ledger.role, 'seeOthersEntries'));
  if (gainedSight < 0) await dropWhatIsHidden(tx, ledger);

  const isHeld = link.isHeld && readOnly;
  if (link.isHeld && !isHeld) await requeueRefused(tx, ledger.id);
  await storeRecords(tx, ledger.id, page.records);
  await storeRoster(tx, ledger.id, page.roster);

  const cursor = gainedSight > 0 ? 0 : page.cursor;
  await updateLink(tx, link, { cursor, head, mark, isHeld });
  return cursor;
}
