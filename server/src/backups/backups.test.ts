import { randomBytes, randomUUID } from 'node:crypto';
import { BACKUP_ALLOWANCE, MAX_BACKUP_PART_BYTES } from '@tillnote/core/wire/backup';
import { DAY, HOUR } from '../durations';
import { newInstall, proOwner, setPlan, succeed } from '../testing/client';
import { atOnce, tally } from '../testing/serverPerTest';
import { ENGINES, startTestServer } from '../testing/testServer';
import { outdatedSnapshots } from './retention';

const newPartId = () => randomBytes(16).toString('hex');
const partUrl = (id) => `/v1/backups/parts/${id}`;

async function upload(owner, bytes = randomBytes(100)) {
  const id = newPartId();
  await succeed(owner.put(partUrl(id), bytes));
  return id;
}

const snapshotOf = (partIds, seriesId = randomUUID()) => ({
  id: randomUUID(),
  seriesId,
  format: 1,
  keyId: newPartId(),
  label: 'c2VhbGVk',
  partIds,
});
const listed = async (owner) => (await succeed(owner.get('/v1/backups'))).snapshots;
const missing = async (owner, partIds) =>
  (await succeed(owner.post('/v1/backups/missing-parts', { partIds }))).partIds;

describe.each(ENGINES)('backups on %s', (engine) => {
  let server, owner;
  let now = Date.now();
  const filesOf = ({ uid }) => server.services.media.list(`backups/${uid}`);
  const ownParts = () => server.services.db.updateTable('backupParts').where('uid', '=', owner.uid);

  beforeAll(async () => (server = await startTestServer({ engine, now: () => now })));
  beforeEach(async () => (owner = await proOwner(server)));
  afterAll(() => server.close());

  test('a snapshot exists only when all its parts do, and once however often it is sent', async () => {
    const [first, second] = [await upload(owner), newPartId()];
    const snapshot = snapshotOf([first, second]);
    expect((await owner.post('/v1/backups', snapshot)).status).toBe(409);
    expect(await listed(owner)).toEqual([]);
    expect(await missing(owner, [first, second])).toEqual([second]);

    await succeed(owner.put(partUrl(second), randomBytes(50)));
    expect(tally(await atOnce(3, () => owner.post('/v1/backups', snapshot)))).toEqual({ 200: 3 });
    expect(await listed(owner)).toMatchObject([{ id: snapshot.id, sizeBytes: 150 }]);
  });

  test('a part comes back as it was first sent, and only to its own account', async () => {
    const bytes = randomBytes(300_000);
    const id = await upload(owner, bytes);
    await atOnce(3, () => succeed(owner.put(partUrl(id), randomBytes(9))));
    expect((await owner.get(partUrl(id))).bytes.equals(bytes)).toBe(true);
    expect(await filesOf(owner)).toHaveLength(1);

    const stranger = await proOwner(server);
    expect((await stranger.get(partUrl(id))).status).toBe(404);
    expect((await stranger.post('/v1/backups', snapshotOf([id]))).status).toBe(409);
    expect((await (await newInstall(server)).get(partUrl(id))).status).toBe(403);
  });

  test('without Pro nothing new is taken, and what is there can be read and deleted', async () => {
    const id = await upload(owner);
    await succeed(owner.post('/v1/backups', snapshotOf([id])));
    await setPlan(owner, 'expired');
    expect((await owner.put(partUrl(newPartId()), randomBytes(9))).body.code).toBe('pro_required');
    expect((await owner.post('/v1/backups', snapshotOf([id]))).body.code).toBe('pro_required');
    expect((await owner.get(partUrl(id))).status).toBe(200);

    await succeed(owner.delete('/v1/backups'));
    expect([await listed(owner), await filesOf(owner)]).toEqual([[], []]);
  });

  test('uploads side by side cannot take an account past its size', async () => {
    await atOnce(5, () => upload(owner));
    await ownParts()
      .set({ sizeBytes: (BACKUP_ALLOWANCE.bytes - 250) / 5 })
      .execute();
    const replies = await atOnce(6, () => owner.put(partUrl(newPartId()), randomBytes(100)));
    expect(tally(replies)).toEqual({ 204: 2, storage_full: 4 });
    expect(await filesOf(owner)).toHaveLength(7);
  });

  test('a part that is too large or badly named is not stored', async () => {
    const tooLarge = owner.put(partUrl(newPartId()), Buffer.alloc(MAX_BACKUP_PART_BYTES + 1));
    await expect(succeed(tooLarge)).rejects.toThrow();
    expect((await owner.put(partUrl('..%2Fother'), randomBytes(9))).status).toBe(400);
    expect(await filesOf(owner)).toEqual([]);
  });

  test('parts that no snapshot uses are cleared, after time to resume or to finish a restore', async () => {
    const [shared, pushedOut, abandoned] = await atOnce(3, () => upload(owner));
    const series = randomUUID();
    await succeed(owner.post('/v1/backups', snapshotOf([shared, pushedOut], series)));
    await atOnce(3, () => succeed(owner.post('/v1/backups', snapshotOf([shared], series))));
    expect(await listed(owner)).toHaveLength(3);

    for (const [wait, gone] of [
      [HOUR, []],
      [DAY, [pushedOut]],
      [6 * DAY, [pushedOut, abandoned]],
    ]) {
      now += wait;
      await server.cleanUp();
      expect(await missing(owner, [shared, pushedOut, abandoned])).toEqual(gone);
      expect(await filesOf(owner)).toHaveLength(3 - gone.length);
    }
  });

  test('a part whose file has been lost is asked for again', async () => {
    const id = await upload(owner);
    await server.services.media.remove(`backups/${owner.uid}`);
    expect(await missing(owner, [id])).toEqual([id]);
    await succeed(owner.put(partUrl(id), Buffer.from('again')));
    await server.cleanUp();
    expect(`${(await owner.get(partUrl(id))).bytes}`).toBe('again');
  });

  test('deleting the account deletes its backups', async () => {
    await succeed(owner.post('/v1/backups', snapshotOf([await upload(owner)])));
    await succeed(owner.delete('/v1/account'));
    expect(await filesOf(owner)).toEqual([]);
  });
});

test('a year of backups thins out to a few that reach back months, and spares another series', () => {
  let kept = [2, 1].map((createdAt) => ({ seriesId: 'lost phone', createdAt }));
  let now = 0;
  while (now < 365 * DAY) {
    now += 2 * HOUR;
    kept.unshift({ seriesId: 'new phone', createdAt: now });
    const outdated = outdatedSnapshots(kept, now);
    kept = kept.filter((snapshot) => !outdated.includes(snapshot));
  }
  expect(kept.pop()).toEqual({ seriesId: 'lost phone', createdAt: 2 });
  expect(kept.length).toBeLessThan(18);
  const daysOld = kept.map(({ createdAt }) => Math.floor((now - createdAt) / DAY));
  expect(daysOld).toEqual(expect.arrayContaining([0, 1, 2, 3, 4, 5]));
  expect(daysOld.at(-1)).toBeGreaterThan(120);
});
