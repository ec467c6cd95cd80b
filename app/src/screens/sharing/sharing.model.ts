import type { Member } from '@tillnote/core/wire/sharing';
import type { Reader } from '../../storage/database';
import { readRoster } from '../../storage/sync/roster';
import { readSyncStatus, type SyncStatus } from '../../storage/sync/status';

export type SharingState =
  | { is: 'off' }
  | { is: 'on'; status: SyncStatus; code: string; members: Member[] }
  /** Closed to staff, and not yet forgotten by the server. */
  | { is: 'stopping'; status: SyncStatus };

export async function readSharingState(db: Reader, ledgerId: string): Promise<SharingState> {
  const status = await readSyncStatus(db, ledgerId);
  if (!status) return { is: 'off' };
  const { shareCode, members } = await readRoster(db, ledgerId);
  if (!shareCode || status.link.isStopping) return { is: 'stopping', status };
  return { is: 'on', status, code: shareCode.code, members };
}
