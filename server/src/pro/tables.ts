import type { Kysely } from 'kysely';
import type { Subscription } from './purchaseVerifier';

export interface ProTables {
  /** The verified subscriptions of an install or an account. */
  purchases: Subscription & { holderId: string };
  /** Pro given by the operator. The address need not have an account yet. */
  grants: { email: string; expiresAt: number };
}

export async function createProTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('purchases')
    .addColumn('holderId', 'text', (column) => column.notNull())
    .addColumn('subscriptionId', 'text', (column) => column.notNull())
    .addColumn('expiresAt', 'bigint')
    .addPrimaryKeyConstraint('purchasesByHolder', ['holderId', 'subscriptionId'])
    .execute();
  await schema
    .createTable('grants')
    .addColumn('email', 'text', (column) => column.primaryKey())
    .addColumn('expiresAt', 'bigint', (column) => column.notNull())
    .execute();
}
