import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { gunzipSync, gzipSync } from 'node:zlib';
import { MANIFEST_PART, pagePart } from '../../app/src/services/backup/format/manifest';
import { openSnapshot } from '../../app/src/services/backup/format/openSnapshot';
import { damagedBackup } from '../../app/src/services/backup/format/refusals';
import { restoreSnapshot } from '../../app/src/services/backup/restore/restoreSnapshot';
import { openShop } from '../../app/src/storage/testing/shop';
import { Refusal } from '../../core/src/refusal';
import { booksOf, fillBooks } from './testing/books';
import { backupFileOf, kit, restoreFile } from './testing/owners';

const anywhere = fc.noBias(fc.nat());

let file, parts;
beforeAll(async () => {
  const lost = await openShop();
  await fillBooks(lost);
  file = await backupFileOf(lost);
  parts = unzipSync(file);
});

const readManifest = () => JSON.parse(gunzipSync(parts[MANIFEST_PART]));

/** Restores the snapshot with some parts changed, as if their checksums agreed. */
async function restoreWith({ runtime }, changes) {
  const readPart = async (name) => changes[name] ?? parts[name] ?? Promise.reject(damagedBackup());
  return restoreSnapshot(runtime, kit.cipher, await openSnapshot(readPart));
}

const restoreManifest = (phone, manifest) =>
  restoreWith(phone, { [MANIFEST_PART]: gzipSync(JSON.stringify(manifest)) });

/** A refusal leaves the books as they were, and a restore keeps the phone's own entry. */
async function expectNoHarm(restore) {
  const phone = await openShop();
  await phone.add({ note: 'Milk' });
  const before = await booksOf(phone);
  const [{ reason }] = await Promise.allSettled([restore(phone)]);
  if (reason && !(reason instanceof Refusal)) throw reason;
  const kept = expect.objectContaining({ entries: expect.arrayContaining(before.entries) });
  expect(await booksOf(phone)).toEqual(reason ? before : kept);
}

/** Every value in a JSON tree, as what holds it and its key there. */
const placesIn = (holder) =>
  Object.entries(holder).flatMap(([key, value]) => [
    [holder, key],
    ...(value && typeof value === 'object' ? placesIn(value) : []),
  ]);

test('a file with a stretch cut out, repeated or overwritten does no harm', async () => {
  const property = fc.asyncProperty(anywhere, anywhere, fc.uint8Array(), (end, start, noise) => {
    const pieces = [file.subarray(0, end % file.length), noise, file.subarray(start % file.length)];
    return expectNoHarm((phone) => restoreFile(phone, Buffer.concat(pieces)));
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test('any value anywhere in the manifest does no harm', async () => {
  const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.maxSafeInteger(), fc.uuid());
  const property = fc.asyncProperty(anywhere, value, (at, changed) => {
    const manifest = readManifest();
    const places = placesIn(manifest);
    const [holder, key] = places[at % places.length];
    holder[key] = changed;
    return expectNoHarm((phone) => restoreManifest(phone, manifest));
  });
  await fc.assert(property, { seed: 7, numRuns: 120 });
});

test.each([
  ['doubled', (list) => [...list, ...list]],
  ['reversed', (list) => list.toReversed()],
  ['short of its first item', (list) => list.slice(1)],
  ['emptied', () => []],
])('a manifest with any one list %s does no harm', async (_, change) => {
  const listsIn = (tree) => placesIn(tree).filter(([holder, key]) => Array.isArray(holder[key]));
  for (const at of listsIn(readManifest()).keys()) {
    const manifest = readManifest();
    const [holder, key] = listsIn(manifest)[at];
    holder[key] = change(holder[key]);
    await expectNoHarm((phone) => restoreManifest(phone, manifest));
  }
});

test('a page padded far beyond what it holds is refused', async () => {
  const name = pagePart(readManifest().ledgers[0].pages[0]);
  const padded = Buffer.concat([parts[name], ...Array(1000).fill(gzipSync(''))]);
  await expect(restoreWith(await openShop(), { [name]: padded })).rejects.toThrow('damaged');
});

test('a ledger that lists one page over and over is refused', async () => {
  const manifest = readManifest();
  const [{ pages }] = manifest.ledgers;
  pages.push(...Array(1000).fill(pages[0]));
  await expect(restoreManifest(await openShop(), manifest)).rejects.toThrow('damaged');
});
