import { cpSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { clientFor } from '../testing/client';
import { serverPerTest } from '../testing/serverPerTest';
import type { TestServer } from '../testing/testServer';
import { openDatabase } from './openDatabase';

const RELEASED = join(__dirname, 'testing/released');
const start = serverPerTest();

const tablesOf = (server: TestServer) => server.services.db.introspection.getTables();

test.each(readdirSync(RELEASED))(
  'the data of version %s opens, and gives the answers that it gave',
  async (version) => {
    const { now, calls } = JSON.parse(
      readFileSync(join(RELEASED, version, 'answers.json'), 'utf8'),
    );
    const server = await start({ now: () => now });
    const tablesWhenNew = await tablesOf(server);
    await server.restart(() => {
      rmSync(server.dataDir, { recursive: true });
      cpSync(join(RELEASED, version), server.dataDir, { recursive: true });
    });

    expect(await tablesOf(server)).toEqual(tablesWhenNew);
    expect(calls).not.toEqual([]);
    for (const { token, route, answer } of calls) {
      const { body, bytes } = await clientFor(server, token).get(route);
      expect({ route, answer: body ?? String(bytes) }).toMatchObject({ route, answer });
    }
  },
);

test('a database that a later version has migrated is not opened', async () => {
  const { db, settings } = (await start()).services;
  await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00Z')`.execute(db);
  await expect(openDatabase(settings)).rejects.toThrow('999-later');
});
