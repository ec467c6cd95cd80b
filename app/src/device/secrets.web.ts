import { createStore, del, get, set } from 'idb-keyval';
import type { SecretStore } from './ports';

// A browser has no keychain. This store is private to the site, like the books beside it.
const store = createStore('tillnote-secrets', 'secrets');

export const deviceSecrets: SecretStore = {
  get: async (key) => (await get<string>(key, store)) ?? null,
  set: (key, value) => set(key, value, store),
  remove: (key) => del(key, store),
};
