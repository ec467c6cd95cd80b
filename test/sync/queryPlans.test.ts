import Sqlite from 'better-sqlite3';
import { retryUnsent } from '../../app/src/services/sync/refused';
import { startTestServer } from '../../server/src/testing/testServer';
import { syncInTurn } from './testing/phone';
import { shareShop } from './testing/shop';

const READS_EVERY_ENTRY = /^SCAN entries$|^SEARCH entries .*\(ledger_id=\?\)$/;

it('syncs a save without reading through all the entries of the ledger', async () => {
  const server = await startTestServer();
  const { owner, hire } = await shareShop(server);
  const sam = await hire('full');
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  await syncInTurn(owner, sam);
  const { id } = await sam.addWithPhoto(3);
  await sam.edit(id, { amountMinor: 4 });
  await syncInTurn(sam, owner);
  await owner.run(retryUnsent);
  await owner.status();
  await server.close();

  const { calls, contexts } = prepare.mock;
  const statements = calls.map(([sql], index) => ({ sql, connection: contexts[index] }));
  prepare.mockRestore();
  const onEntries = statements.filter(({ sql }) => /\bentries\b/.test(sql));
  const slow = onEntries.filter(({ sql, connection }) =>
    connection
      .prepare(`explain query plan ${sql}`)
      .all(Array.from(sql.matchAll(/\?/g), () => 1))
      .some(({ detail }) => READS_EVERY_ENTRY.test(detail)),
  );
  expect(onEntries.length).toBeGreaterThan(10);
  expect(slow.map(({ sql }) => sql)).toEqual([]);
});
