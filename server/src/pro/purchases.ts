import type { Caller } from '../accounts/tokens';
import type { Db } from '../db/schema';

type Buyer = Extract<Caller, { kind: 'install' | 'account' }>;

/** The install, and the account that is signed in on it. */
async function holdersFor(db: Db, buyer: Buyer): Promise<string[]> {
  if (buyer.kind === 'account') return [buyer.uid, buyer.installId].filter((id) => id !== null);
  const sessions = await db
    .selectFrom('tokens')
    .select('holderId')
    .distinct()
    .where('installId', '=', buyer.installId)
    .execute();
  return [...sessions.map((session) => session.holderId), buyer.installId];
}

/** The store's latest word replaces its earlier one, so a refund or a lapse takes effect. */
export async function recordPurchase(db: Db, buyer: Buyer, purchase: { expiresAt: number } | null) {
  const holders = await holdersFor(db, buyer);
  if (!purchase) {
    await db.deleteFrom('purchases').where('holderId', 'in', holders).execute();
    return;
  }
  const { expiresAt } = purchase;
  await db
    .insertInto('purchases')
    .values(holders.map((holderId) => ({ holderId, expiresAt })))
    .onConflict((conflict) => conflict.column('holderId').doUpdateSet({ expiresAt }))
    .execute();
}

/** Signing in from an old phone never shortens what the account already has. */
export async function carryPurchase(db: Db, installId: string, uid: string) {
  const purchase = await db
    .selectFrom('purchases')
    .select('expiresAt')
    .where('holderId', '=', installId)
    .executeTakeFirst();
  if (!purchase) return;
  await db
    .insertInto('purchases')
    .values({ holderId: uid, ...purchase })
    .onConflict((conflict) =>
      conflict
        .column('holderId')
        .doUpdateSet(purchase)
        .where('purchases.expiresAt', '<', purchase.expiresAt),
    )
    .execute();
}
