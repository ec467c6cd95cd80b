import { clear, createStore, delMany, getMany, set } from 'idb-keyval';
import { v4 as newId } from 'uuid';
import type { StartOutgoingFile } from './outgoingFile.types';

// A blob read back from IndexedDB stays on disk, so a file made of them takes no memory.
const store = createStore('tillnote-outgoing', 'pieces');
// A page is not told when a download ends.
const DOWNLOAD_MS = 30 * 60_000;

export const startOutgoingFile: StartOutgoingFile = async (name, type) => {
  await clear(store);
  const keys: string[] = [];
  const discard = () => delMany(keys, store);
  return {
    async append(bytes) {
      const key = newId();
      keys.push(key);
      await set(key, new Blob([bytes as Uint8Array<ArrayBuffer>]), store);
    },
    async handOver() {
      const pieces = await getMany<Blob>(keys, store);
      if (!pieces.every((piece) => piece instanceof Blob)) throw new Error('A piece has gone.');
      const href = URL.createObjectURL(new Blob(pieces, { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => {
        URL.revokeObjectURL(href);
        void discard();
      }, DOWNLOAD_MS);
      return true;
    },
    discard,
  };
};
