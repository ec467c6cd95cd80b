import type { StoredSnapshot } from '@tillnote/core/wire/backup';
import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export interface BackupTables {
  backupParts: {
    uid: string;
    id: string;
    /** Each upload has a file of its own, so clearing an old one can never take a new one. */
    file: string;
    sizeBytes: number;
    /** 0 while the file is being put in place or cleared away: no file is ever without a row. */
    isWhole: 0 | 1;
    /** Null while a snapshot uses it. */
    expiresAt: number | null;
  };
  backupSnapshots: StoredSnapshot & {
    uid: string;
    seriesId: string;
    /** With commas between. */
    partIds: string;
  };
}

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const ofAccount = (column: ColumnDefinitionBuilder) => column.notNull().references('accounts.uid');

export async function createBackupTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('backupParts')
    .addColumn('uid', 'text', ofAccount)
    .addColumn('id', 'text', required)
    .addColumn('file', 'text', required)
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('isWhole', 'integer', required)
    .addColumn('expiresAt', 'bigint')
    .addPrimaryKeyConstraint('backupPartsKey', ['uid', 'id', 'file'])
    .execute();
  await schema.createIndex('backupPartsByExpiry').on('backupParts').column('expiresAt').execute();
  await schema
    .createTable('backupSnapshots')
    .addColumn('uid', 'text', ofAccount)
    .addColumn('id', 'text', required)
    .addColumn('seriesId', 'text', required)
    .addColumn('format', 'integer', required)
    .addColumn('keyId', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('sizeBytes', 'bigint', required)
    .addColumn('partIds', 'text', required)
    .addPrimaryKeyConstraint('backupSnapshotsKey', ['uid', 'id'])
    .execute();
}
