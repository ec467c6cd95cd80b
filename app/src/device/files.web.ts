import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import type { FileStore } from './ports';

const store = createStore('tillnote-files', 'files');

export const deviceFiles: FileStore = {
  exists: async (path) =>
    (await store('readonly', (files) => promisifyRequest(files.count(path)))) > 0,
  read: async (path) => (await get<Uint8Array>(path, store)) ?? null,
  // A copy, because storing a view would store the whole buffer behind it.
  write: (path, bytes) => set(path, bytes.slice(), store),
  remove: (path) => del(path, store),
};
