import { Migrator, type Migration } from 'kysely';
import { createAccountTables } from '../accounts/tables';
import { createBackupTables } from '../backups/tables';
import { createAttemptTables } from '../http/tables';
import { createProTables } from '../pro/tables';
import { createQuotaTables } from '../quota/tables';
import { createSharingTables } from '../sharing/tables';
import { createSyncTables } from '../sync/tables';
import type { Db } from './schema';

/** Run in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': { up: createAccountTables },
  '002-attempts': { up: createAttemptTables },
  '003-pro': { up: createProTables },
  '004-quota': { up: createQuotaTables },
  '005-sharing': { up: createSharingTables },
  '006-backups': { up: createBackupTables },
  '007-sync': { up: createSyncTables },
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
