import type { Role } from '@tillnote/core/roles';
import type { Kysely } from 'kysely';

export interface SharingTables {
  /** One row for each staff session. It outlives the ledger, so that "removed" can be answered. */
  memberships: {
    uid: string;
    ledgerId: string;
    ownerUid: string;
    displayName: string;
    role: Exclude<Role, 'owner'>;
    joinedAt: number;
    active: 0 | 1;
  };
}

export async function createSharingTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('memberships')
    .addColumn('uid', 'text', (column) => column.primaryKey())
    .addColumn('ledgerId', 'text', (column) => column.notNull())
    .addColumn('ownerUid', 'text', (column) => column.notNull())
    .addColumn('displayName', 'text', (column) => column.notNull())
    .addColumn('role', 'text', (column) => column.notNull())
    .addColumn('joinedAt', 'bigint', (column) => column.notNull())
    .addColumn('active', 'integer', (column) => column.notNull())
    .execute();
  await schema.createIndex('membershipsByLedger').on('memberships').column('ledgerId').execute();
}
