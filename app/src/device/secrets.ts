import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStore } from './ports';

export const deviceSecrets: SecretStore = {
  get: getItemAsync,
  set: setItemAsync,
  remove: deleteItemAsync,
};
