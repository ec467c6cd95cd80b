import { SYNC_KINDS, type SyncKind, type SyncValue } from '@tillnote/core/syncRules';
import type { Outcome, PushReply } from '@tillnote/core/wire/sync';
import type { Writer } from '../database';
import { updateLink } from './links';
import { clearEdits, rebaseEdit } from './outbox';
import { hasIdAmong, inLedger, putSynced, setState, SYNCED_TABLES } from './rows';
import type { SyncLink } from './schema';
import type { Outgoing } from './unsent';

/** By record: the last version that was sent, and what became of it. */
type Answers = Map<string, { sent: SyncValue; outcome: Outcome }>;

async function settleKind(tx: Writer, ledgerId: string, kind: SyncKind, answers: Answers) {
  const table = SYNCED_TABLES[kind];
  const rows = await tx
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(inLedger(ledgerId, kind, hasIdAmong(kind, [...answers.keys()])));
  const stampsNow = new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));

  const takenAsSent: string[] = [];
  const altered: SyncValue[] = [];
  for (const [id, { sent, outcome }] of answers) {
    const wasEditedMeanwhile = stampsNow.get(id) !== sent.updatedAt;
    if (wasEditedMeanwhile) {
      if ('stamp' in outcome) await rebaseEdit(tx, ledgerId, kind, sent, outcome.stamp);
    } else if ('refusal' in outcome) {
      await setState(tx, ledgerId, kind, hasIdAmong(kind, [id]), 'error', outcome.refusal);
    } else if (outcome.winner || outcome.stamp !== sent.updatedAt) {
      altered.push(outcome.winner ?? { ...sent, updatedAt: outcome.stamp });
    } else {
      takenAsSent.push(id);
    }
  }
  await setState(tx, ledgerId, kind, hasIdAmong(kind, takenAsSent), 'synced');
  await putSynced(tx, ledgerId, kind, altered);
}

/** Stores the server's answer to a push. */
export async function settlePush(
  tx: Writer,
  link: SyncLink,
  changes: Outgoing[],
  { outcomes, cursor, mark }: PushReply,
): Promise<void> {
  const lastPosition = changes.at(-1)?.position;
  if (lastPosition) await clearEdits(tx, link.ledgerId, lastPosition);

  for (const kind of SYNC_KINDS) {
    const answers: Answers = new Map();
    outcomes.forEach((outcome, index) => {
      const change = changes[index];
      if (change?.kind === kind) answers.set(change.value.id, { sent: change.value, outcome });
    });
    if (answers.size > 0) await settleKind(tx, link.ledgerId, kind, answers);
  }
  await updateLink(tx, link, { cursor, mark });
}
