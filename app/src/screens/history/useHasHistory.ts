import { can } from '@tillnote/core/roles';
import { useStored } from '../../hooks/useStored';
import type { Ledger } from '../../storage/schema';
import { hasVersions } from '../../storage/sync/history';

/** Whether to offer the history of an entry, or of the whole ledger. It outlives sharing. */
export function useHasHistory(ledger: Ledger, entryId?: string): boolean {
  const kept = useStored(['hasVersions', ledger.id, entryId], (db) =>
    hasVersions(db, ledger.id, entryId),
  );
  return can(ledger.role, 'seeHistory') && (ledger.shared || !!kept.data);
}
