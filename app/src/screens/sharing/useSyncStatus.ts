import { useStored } from '../../hooks/useStored';
import { readSyncStatus } from '../../storage/sync/status';

export const useSyncStatus = (ledgerId: string) =>
  useStored(['syncStatus', ledgerId], (db) => readSyncStatus(db, ledgerId));
