import type { Kysely } from 'kysely';

export interface ProTables {
  /** The latest verified subscription of an install or an account. */
  purchases: { holderId: string; expiresAt: number };
  /** Pro given by the operator. The address need not have an account yet. */
  grants: { email: string; expiresAt: number };
}

export async function createProTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('purchases')
    .addColumn('holderId', 'text', (column) => column.primaryKey())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
  await schema
    .createTable('grants')
    .addColumn('email', 'text', (column) => column.primaryKey())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
}
