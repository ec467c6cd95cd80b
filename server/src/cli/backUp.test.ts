import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openTill } from '../faults/testing/till';
import { openSharedShop } from '../sharing/testing/shop';
import { restoredFrom } from '../testing/postgres';
import { atOnce, serverPerTest } from '../testing/serverPerTest';
import { ENGINES } from '../testing/testServer';
import { backUp } from './backUp';

const start = serverPerTest();

test.each(ENGINES)(
  'a backup of a busy server on %s restores its entries and photos',
  async (engine) => {
    const server = await start({ engine });
    const shop = await openSharedShop(server);
    const [before, during] = [openTill(shop), openTill(shop)];
    await atOnce(5, () => before.save(server));

    const folder = join(server.dataDir, 'copies/monday');
    await Promise.all([
      atOnce(20, () => during.save(server)),
      backUp(server.services.settings, folder),
    ]);

    const restored = await start({ env: await restoredFrom(folder) });
    expect(await before.lostBy(restored)).toEqual([]);
    await expect(backUp(server.services.settings, folder)).rejects.toThrow('already exists');
  },
);

test('a backup that fails leaves no folder to be mistaken for one', async () => {
  const { services, dataDir } = await start({ engine: 'postgres' });
  const settings = { ...services.settings, databaseUrl: `${services.settings.databaseUrl}-typo` };
  await expect(backUp(settings, join(dataDir, 'copies/monday'))).rejects.toThrow('does not exist');
  expect(await readdir(join(dataDir, 'copies'))).toEqual([]);
});
