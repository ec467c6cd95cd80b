import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { DAY } from '../durations';
import { eventually } from '../testing/eventually';
import { createMediaStore, type MediaStore } from './mediaStore';

const LIMIT = { maxBytes: 10 };
const streamOf = (...chunks: string[]) => Readable.from(chunks.map((chunk) => Buffer.from(chunk)));

async function* cutOff() {
  yield Buffer.from('ne');
  throw new Error('The connection dropped.');
}

let root: string;
let media: MediaStore;

const contentOf = async (key: string) => {
  const file = await media.read(key);
  return file && text(file.stream);
};
const unfinished = () => readdir(join(root, '.incoming'));

beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'tillnote-media-'));
  media = createMediaStore(root);
});
afterEach(() => rm(root, { recursive: true }));

test('a file of exactly the limit is stored, listed, read and removed', async () => {
  expect(await media.write('a/b/c', streamOf('01234', '56789'), LIMIT)).toEqual({ size: 10 });
  expect(await media.list('a/b')).toMatchObject([{ name: 'c', size: 10 }]);
  expect(await contentOf('a/b/c')).toBe('0123456789');
  await media.remove('a');
  expect(await contentOf('a/b/c')).toBeNull();
});

test.each([
  ['is too large', () => media.write('a/b', streamOf('01234', '567890'), LIMIT)],
  ['is cut off', () => media.write('a/b', Readable.from(cutOff()), LIMIT)],
  [
    'is not accepted',
    () =>
      media.write('a/b', streamOf('new'), { ...LIMIT, accept: () => Promise.reject(new Error()) }),
  ],
])('an upload that %s leaves the old file and no other', async (_, write) => {
  await media.write('a/b', streamOf('old'), LIMIT);
  await expect(write()).rejects.toThrow();
  expect(await contentOf('a/b')).toBe('old');
  expect(await unfinished()).toEqual([]);
});

test.each(['../outside', 'a/../../b', '/a', '', '.incoming/x', 'a\\b'])(
  'the key "%s" is refused',
  async (key) => {
    await expect(media.read(key)).rejects.toThrow('not the name of a file');
  },
);

test('an unfinished upload is cleared only once it has been abandoned', async () => {
  const upload = new PassThrough();
  const writing = media.write('a/b', upload, LIMIT);
  await eventually(async () => expect(await unfinished()).toHaveLength(1));
  await media.removeAbandoned(Date.now());
  expect(await unfinished()).toHaveLength(1);
  await media.removeAbandoned(Date.now() + DAY);
  expect(await unfinished()).toEqual([]);
  upload.end();
  await expect(writing).rejects.toThrow();
});
