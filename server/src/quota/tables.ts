import type { Kysely } from 'kysely';

export interface QuotaTables {
  /** An action counts for its install and for its account, so signing in or out resets nothing. */
  aiActions: {
    id: string;
    monthKey: string;
    installId: string | null;
    accountUid: string | null;
    /** Names work that costs only once. */
    onceKey: string | null;
    /** Set while the action runs. If the server dies, it lapses and has cost nothing. */
    heldUntil: number | null;
  };
}

export async function createQuotaTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('aiActions')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('monthKey', 'text', (column) => column.notNull())
    .addColumn('installId', 'text')
    .addColumn('accountUid', 'text', (column) =>
      column.references('accounts.uid').onDelete('set null'),
    )
    .addColumn('onceKey', 'text')
    .addColumn('heldUntil', 'bigint')
    .execute();
  await schema.createIndex('aiActionsByInstall').on('aiActions').column('installId').execute();
  await schema.createIndex('aiActionsByAccount').on('aiActions').column('accountUid').execute();
}
