import { noonOf } from '@tillnote/core/days';
import { openShop } from '../../storage/testing/shop';
import { storedBackupState } from './cloud/state';
import { dismissReminder, lastFileAt, readReminder } from './reminder';

const at = (day) => noonOf(day).getTime();

async function shopTradingFromMarch() {
  const shop = await openShop({ clock: { now: () => at('2026-04-01') } });
  await shop.add({ date: '2026-03-01' });
  return { ...shop, on: (today) => shop.read((db) => readReminder(db, today)) };
}

test('a month of entries in no backup brings a hint, which stays away a month when dismissed', async () => {
  const shop = await shopTradingFromMarch();
  expect(await shop.on('2026-03-31')).toBeNull();
  expect(await shop.on('2026-04-01')).toEqual({ kind: 'unprotected', lastCopyOn: null });
  await dismissReminder(shop.runtime);
  expect(await shop.on('2026-04-30')).toBeNull();
  expect(await shop.on('2026-05-01')).not.toBeNull();
});

test('after a backup file, the hint waits for a month of newer entries', async () => {
  const shop = await shopTradingFromMarch();
  await shop.write((tx) => lastFileAt.write(tx, tx.now));
  expect(await shop.on('2027-01-01')).toBeNull();
  await shop.add({ date: '2026-04-10' });
  expect(await shop.on('2026-05-09')).toBeNull();
  expect(await shop.on('2026-05-10')).toEqual({ kind: 'unprotected', lastCopyOn: '2026-04-01' });
});

test('cloud backup is mentioned only once it has been failing for days', async () => {
  const shop = await shopTradingFromMarch();
  const failure = { since: at('2026-04-01'), reason: 'Needs internet.' };
  const state = { uid: 'owner', keyId: 'key', status: 'failed', last: null, failure };
  await shop.write((tx) => storedBackupState.write(tx, state));
  expect(await shop.on('2026-04-02')).toBeNull();
  expect(await shop.on('2026-04-03')).toEqual({ ...failure, kind: 'failing', since: '2026-04-01' });
});
