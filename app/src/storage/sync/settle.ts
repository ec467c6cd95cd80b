import { SYNC_KINDS, type SyncKind, type SyncValue } from '@tillnote/core/syncRules';
import type { Outcome, PushReply } from '@tillnote/core/wire/sync';
import type { Writer } from '../database';
import { updateLink } from './links';
import { clearEdits, rebaseEdit } from './outbox';
import { findRows, hasIdAmong, putSynced, setState } from './rows';
import type { SyncLink } from './schema';
import type { Outgoing } from './unsent';

/** By record: the last version that was sent, and what became of it. */
type Answers = Map<string, { sent: SyncValue; outcome: Outcome }>;

async function settleKind(tx: Writer, ledgerId: string, kind: SyncKind, answers: Answers) {
  const rows = await findRows(tx, ledgerId, kind, [...answers.keys()]);
  const takenAsSent: string[] = [];
  const altered: SyncValue[] = [];
  for (const [id, { sent, outcome }] of answers) {
    const wasEditedMeanwhile = rows.get(id)?.updatedAt !== sent.updatedAt;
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
  { outcomes, ...position }: PushReply,
): Promise<SyncLink> {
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
  return updateLink(tx, link, position);
}
