import { existsSync, mkdirSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createApi } from '../../app/src/backend/client';
import type { FileStore, SecretStore } from '../../app/src/device/ports';
import { openRuntime, type Runtime } from '../../app/src/services/runtime';
import { openNodeSqlite } from './sqlite';

function memoryStore<Value>() {
  const values = new Map<string, Value>();
  return {
    get: async (key: string) => values.get(key) ?? null,
    set: async (key: string, value: Value) => void values.set(key, value),
    remove: async (key: string) => void values.delete(key),
  };
}

function memoryFiles(): FileStore {
  const { get, set, remove } = memoryStore<Uint8Array>();
  return { exists: async (name) => !!(await get(name)), read: get, write: set, remove };
}

function folderFiles(folder: string): FileStore {
  const inFolder = (name: string) => path.join(folder, name);
  return {
    exists: async (name) => existsSync(inFolder(name)),
    read: async (name) => (existsSync(inFolder(name)) ? readFile(inFolder(name)) : null),
    async write(name, bytes) {
      await mkdir(path.dirname(inFolder(name)), { recursive: true });
      await writeFile(inFolder(`${name}.part`), bytes);
      await rename(inFolder(`${name}.part`), inFolder(name));
    },
    remove: (name) => rm(inFolder(name), { force: true }),
  };
}

const noServer = () => Promise.reject(new Error('This device was opened without a server.'));

export interface DeviceOptions extends Partial<Omit<Runtime, 'database'>> {
  /** Where the database and photos go. Without it they stay in memory. */
  folder?: string;
  apiUrl?: string;
}

/** The app's own storage and services, running in Node. */
export function openDevice({ folder, apiUrl, ...parts }: DeviceOptions = {}): Promise<Runtime> {
  if (folder) mkdirSync(folder, { recursive: true });
  return openRuntime(openNodeSqlite(folder ? path.join(folder, 'tillnote.db') : ':memory:'), {
    api: apiUrl ? createApi(apiUrl, { proxy: false }) : createApi('', { adapter: noServer }),
    files: folder ? folderFiles(folder) : memoryFiles(),
    secrets: memoryStore<string>() satisfies SecretStore,
    clock: Date,
    billing: null,
    locale: 'en-GB',
    homeCurrency: 'GBP',
    ...parts,
  });
}
