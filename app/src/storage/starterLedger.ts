import { ne } from 'drizzle-orm';
import type { Reader, Writer } from './database';
import { dropLedger, insertLedger, listLedgers } from './ledgers';
import { selectRecords } from './records';
import { categories, type Ledger } from './schema';

const STARTER_NAME = 'My shop';

/** The app always has a ledger to show: on first launch, and after losing a joined one. */
export async function ensureLedger(tx: Writer, currency: string): Promise<void> {
  if ((await listLedgers(tx)).length === 0) await insertLedger(tx, STARTER_NAME, currency);
}

export async function isUntouchedStarter(db: Reader, ledger: Ledger): Promise<boolean> {
  const { id, name, shared, createdAt, updatedAt } = ledger;
  if (name !== STARTER_NAME || shared || updatedAt !== createdAt) return false;
  const traces = [
    await selectRecords(db, id, 'entry', { limit: 1 }),
    await selectRecords(db, id, 'repeatRule', { limit: 1 }),
    await selectRecords(db, id, 'dayClose', { limit: 1 }),
    await selectRecords(db, id, 'category', { where: ne(categories.updatedAt, createdAt) }),
  ];
  return traces.every((found) => found.length === 0);
}

/** After a join or a restore, so that no sale lands in the ledger that came with the install. */
export async function dropUntouchedStarter(tx: Writer): Promise<void> {
  const all = await listLedgers(tx);
  let remaining = all.length;
  for (const ledger of all) {
    if (remaining === 1 || !(await isUntouchedStarter(tx, ledger))) continue;
    await dropLedger(tx, ledger.id);
    remaining -= 1;
  }
}
