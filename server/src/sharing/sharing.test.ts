import { randomUUID } from 'node:crypto';
import { clientFor, signIn, succeed } from '../testing/client';
import { atOnce, REAL_RATE_LIMITS, serverPerTest, tally } from '../testing/serverPerTest';
import { ENGINES, startTestServer, type TestServer } from '../testing/testServer';
import { MAX_STAFF } from './join';
import { edited, entry, openSharedShop } from './testing/shop';

describe.each(ENGINES)('sharing on %s', (engine) => {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer({ engine })));
  afterAll(() => server.close());
  const start = serverPerTest({ engine });

  const join = (code: string, more = {}, at = server) =>
    clientFor(at).post('/v1/join', { code, displayName: 'Sam', ...more });

  it('needs Pro, for at most ten ledgers', async () => {
    const { owner, settings } = await openSharedShop(server);
    const free = await signIn(server);
    expect((await free.post('/v1/ledgers', { settings })).body.code).toBe('pro_required');
    const more = await atOnce(12, () =>
      owner.post('/v1/ledgers', { settings: { ...settings, id: randomUUID() } }),
    );
    expect(tally(more)).toEqual({ 200: 9, forbidden: 3 });
  });

  it('takes the code as people type it, until it is regenerated', async () => {
    const shop = await openSharedShop(server);
    const code = await shop.code();
    expect(code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    const typed = ` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase();
    expect(await succeed(join(typed))).toMatchObject({
      role: 'entry_only',
      settings: shop.settings,
    });

    await succeed(shop.owner.post(`${shop.path}/code`));
    for (const wrong of [code, '', 'O0I1']) {
      expect(await join(wrong)).toMatchObject({ status: 404, body: { message: 'Code not found' } });
    }
  });

  it('stops guessing, and does not count a right code as a guess', async () => {
    const limited = await start({ env: REAL_RATE_LIMITS });
    const code = await (await openSharedShop(limited)).code();
    for (let count = 0; count < 12; count++) await succeed(join(code, {}, limited));
    expect(tally(await atOnce(14, () => join('000000', {}, limited)))).toEqual({
      not_found: 10,
      rate_limited: 4,
    });
    expect((await join(code, {}, limited)).status).toBe(429);
  });

  it("holds a ledger to its number of members, none under another's name", async () => {
    const shop = await openSharedShop(server);
    const code = await shop.code();
    const replies = await atOnce(MAX_STAFF + 2, () => join(code, { displayName: 'owner' }));
    expect(tally(replies)).toEqual({ 200: MAX_STAFF, forbidden: 2 });
    const names = (await shop.pull(shop.owner)).roster.members.map(({ displayName }) =>
      displayName.toLowerCase(),
    );
    expect(new Set(names).size).toBe(MAX_STAFF + 1);
  });

  it("does not revive a removed member's token when they join again", async () => {
    const shop = await openSharedShop(server);
    const memberKey = randomUUID();
    const { token, uid } = await succeed(join(await shop.code(), { memberKey }));
    const pullWithOldToken = () => clientFor(server, token).get(`${shop.path}/changes`);
    await succeed(shop.owner.delete(`${shop.path}/members/${uid}`));
    expect((await pullWithOldToken()).body.code).toBe('removed');
    expect(await succeed(join(await shop.code(), { memberKey }))).toMatchObject({ uid });
    expect((await pullWithOldToken()).status).toBe(401);
  });

  it('forgets a ledger only when it is closed and the owner has all of it', async () => {
    const shop = await openSharedShop(server);
    const sam = await shop.join();
    const forget = async (cursor: number) =>
      (await shop.owner.delete(`${shop.path}?cursor=${cursor}`)).status;
    const { cursor } = await shop.pull(shop.owner);
    expect(await forget(cursor)).toBe(409);

    await shop.push(sam, [edited(entry())]);
    await succeed(shop.owner.post(`${shop.path}/close`));
    expect(await forget(cursor)).toBe(409);
    expect(await forget((await shop.pull(shop.owner)).cursor)).toBe(204);
    expect((await sam.get(`${shop.path}/changes`)).body.code).toBe('removed');
  });
});
