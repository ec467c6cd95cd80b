import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '../durations';
import { openSharedShop } from '../sharing/testing/shop';
import { atOnce, serverPerTest } from '../testing/serverPerTest';
import { ENGINES } from '../testing/testServer';
import { compiledServer } from './testing/compiledServer';
import { openTill } from './testing/till';

const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 4;

const start = serverPerTest();
const startProcess = compiledServer();

test.each(ENGINES)(
  `killed ${KILLS} times during writes, a server on %s keeps all that it acknowledged`,
  async (engine) => {
    const server = await start({ engine });
    const till = openTill(await openSharedShop(server));

    await server.restart(async () => {
      for (let kill = 0; kill < KILLS; kill++) {
        const victim = await startProcess(server.env);
        const endings = atOnce(WRITERS, () => till.saveUntilRefused(victim));
        await till
          .save(victim)
          .then(() => sleep((kill * 37) % 100))
          .finally(() => victim.stop('SIGKILL'));
        for (const ending of await endings) expect(ending).toMatch(/fetch failed|terminated/);
      }
    });

    expect(till.entryIds.length).toBeGreaterThan(KILLS);
    expect(await till.lostBy(server)).toEqual([]);
  },
  KILLS * MINUTE,
);
