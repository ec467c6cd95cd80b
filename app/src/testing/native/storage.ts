import { phone as mockPhone } from '../phone';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const within = (path) =>
    [...mockPhone.files.keys()].filter((each) => `${each}/`.startsWith(`${path}/`));
  const fail = (reason) => Promise.reject(new Error(reason));

  async function appendFile(path, text, encoding) {
    const bytes = Buffer.from(text, encoding);
    const fitting = bytes.subarray(0, Math.min(bytes.length, mockPhone.freeBytes));
    mockPhone.freeBytes -= fitting.length;
    mockPhone.files.set(path, Buffer.concat([mockPhone.files.get(path) ?? Buffer.of(), fitting]));
    if (fitting.length < bytes.length) return fail('ENOSPC (No space left on device)');
  }

  return {
    CachesDirectoryPath: '/my cache',
    DocumentDirectoryPath: '/my documents',
    exists: async (path) => within(path).length > 0,
    mkdir: async () => undefined,
    readFile: async (path, encoding) =>
      mockPhone.files.get(path)?.toString(encoding) ?? fail('ENOENT'),
    appendFile,
    writeFile(path, ...content) {
      mockPhone.files.delete(path);
      return appendFile(path, ...content);
    },
    async moveFile(from, to) {
      if (mockPhone.files.has(to)) return fail('An item with the same name already exists');
      mockPhone.files.set(to, mockPhone.files.get(from)).delete(from);
    },
    async unlink(path) {
      if (within(path).length === 0) return fail('ENOENT');
      within(path).forEach((each) => mockPhone.files.delete(each));
    },
  };
});

jest.mock('expo-secure-store', () => {
  function checked(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return key;
  }
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    async getItemAsync(key) {
      const item = mockPhone.keychain.get(checked(key));
      if (item && mockPhone.isScreenLocked && item.keychainAccessible !== 'afterFirstUnlock') {
        throw new Error('User interaction is not allowed');
      }
      return item?.value ?? null;
    },
    setItemAsync: async (key, value, options) =>
      void mockPhone.keychain.set(checked(key), { value, ...options }),
    deleteItemAsync: async (key) => void mockPhone.keychain.delete(checked(key)),
  };
});

// Real SQLite, though not the phone's build of it.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    mockPhone.database ??= require('../../../../dev/node/sqlite').openNodeSqlite(':memory:');
    const { query, exec, close } = mockPhone.database;
    return {
      execAsync: exec,
      closeAsync: close,
      prepareAsync: async (sql) => ({
        async executeForRawResultAsync(params) {
          const rows = await query(sql, params);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => undefined,
      }),
    };
  },
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
