import type { StaffRole } from '@tillnote/core/wire/sharing';
import type { Kysely } from 'kysely';

export interface SharingTables {
  ledgers: {
    /** The app's `remoteId`, and the server's `ledgerId` everywhere. */
    id: string;
    ownerUid: string;
    /** The id that the ledger has on every device. */
    localId: string;
    /** Null once the ledger is closed to staff. */
    code: string | null;
    codeCreatedAt: number;
    /** The last sequence number given out, and the mark of the last write. */
    seq: number;
    mark: string;
    createdAt: number;
  };
  /** All that is left of a ledger: enough to tell "stopped" from "lost". */
  stoppedLedgers: { id: string; stoppedAt: number };
  /** One row for each staff member. It outlives the ledger, so that "removed" can be answered. */
  memberships: {
    uid: string;
    ledgerId: string;
    ownerUid: string;
    displayName: string;
    role: StaffRole;
    joinedAt: number;
    active: 0 | 1;
    lastActiveAt: number | null;
  };
}

export type SharedLedger = SharingTables['ledgers'];

export async function createSharingTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('ledgers')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('ownerUid', 'text', (column) => column.notNull().references('accounts.uid'))
    .addColumn('localId', 'text', (column) => column.notNull())
    .addColumn('code', 'text', (column) => column.unique())
    .addColumn('codeCreatedAt', 'bigint', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('mark', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addUniqueConstraint('ledgersByOwner', ['ownerUid', 'localId'])
    .execute();
  await schema
    .createTable('stoppedLedgers')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('stoppedAt', 'bigint', (column) => column.notNull())
    .execute();
  await schema
    .createTable('memberships')
    .addColumn('uid', 'text', (column) => column.primaryKey())
    .addColumn('ledgerId', 'text', (column) => column.notNull())
    .addColumn('ownerUid', 'text', (column) => column.notNull())
    .addColumn('displayName', 'text', (column) => column.notNull())
    .addColumn('role', 'text', (column) => column.notNull())
    .addColumn('joinedAt', 'bigint', (column) => column.notNull())
    .addColumn('active', 'integer', (column) => column.notNull())
    .addColumn('lastActiveAt', 'bigint')
    .execute();
  await schema.createIndex('membershipsByLedger').on('memberships').column('ledgerId').execute();
}
