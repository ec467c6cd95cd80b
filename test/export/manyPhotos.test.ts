import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { fileInMemory } from '../../app/src/services/archive/testing/files';
import { writeZip } from '../../app/src/services/archive/writeZip';
import { exportBooks } from '../../app/src/services/export/exportBooks';
import { openShop } from '../../app/src/storage/testing/shop';
import { ALL_TIME } from '../../core/src/days';
import { outgoingFileAt } from '../../dev/node/userFiles';
import { addWithPhoto } from '../backup/testing/books';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

const folder = mkdtempSync(path.join(tmpdir(), 'tillnote-export-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('600 photos of 400 KB make a valid ZIP, and are not kept in memory', async () => {
  const shop = await openShop();
  for (let count = 0; count < 600; count++) await addWithPhoto(shop);
  const bytesHeld = [];
  let reads = 0;
  shop.runtime.files.read = async () => {
    if (reads++ % 599 === 0) {
      collectGarbage();
      // The first collection frees buffers in the background, and the second waits for that.
      collectGarbage();
      bytesHeld.push(process.memoryUsage().arrayBuffers);
    }
    return new Uint8Array(400_000).fill(reads);
  };

  const file = path.join(folder, 'export.zip');
  await exportBooks(shop.runtime, outgoingFileAt(file), {
    ledgerId: shop.ledgerId,
    range: ALL_TIME,
  });
  expect(
    execFileSync('unzip', ['-t', file])
      .toString()
      .match(/\.jpg +OK/g),
  ).toHaveLength(600);
  expect(bytesHeld[1] - bytesHeld[0]).toBeLessThan(20e6);
});

test('more files than a ZIP can list are refused before any is read', async () => {
  const read = jest.fn();
  const members = Array.from({ length: 65_535 }, (_, index) => ({ name: `${index}`, read }));
  const writing = writeZip(await fileInMemory().start(), members, {
    watcher: {},
    whenTooLarge: 'Split it.',
  });
  await expect(writing).rejects.toThrow('about 65,000 photos. Split it.');
  expect(read).not.toHaveBeenCalled();
});
