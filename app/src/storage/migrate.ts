import { Refusal } from '@tillnote/core/refusal';
import type { SqlDriver } from '../device/ports';
import { MIGRATIONS } from './migrations/list';
import { inTransaction } from './transaction';

/** Brings the database up to date in one transaction, so a failure leaves it as it was. */
export async function migrate(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const version = Number((await driver.query('PRAGMA user_version', []))[0]?.[0]);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new Refusal('These books were saved by a newer Tillnote. Update the app to open them.');
  }
  await inTransaction(driver, async () => {
    for (const migration of migrations.slice(version)) await driver.exec(migration);
    await driver.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
