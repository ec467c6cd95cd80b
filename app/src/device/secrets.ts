import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './ports';

export const deviceSecrets: SecretStore = {
  get: getItemAsync,
  // By default iOS withholds a token once the screen locks, which would look like a sign-out.
  set: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  remove: deleteItemAsync,
};
