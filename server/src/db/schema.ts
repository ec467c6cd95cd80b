import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { BackupTables } from '../backups/tables';
import type { AttemptTables } from '../http/tables';
import type { ProTables } from '../pro/tables';
import type { QuotaTables } from '../quota/tables';
import type { SharingTables } from '../sharing/tables';
import type { SyncTables } from '../sync/tables';

export type Tables = AccountTables &
  AttemptTables &
  ProTables &
  QuotaTables &
  SharingTables &
  SyncTables &
  BackupTables;

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;

/** Makes other transactions that lock the same name wait until this one ends. */
export type Lock = (tx: Db, name: string) => Promise<unknown>;
