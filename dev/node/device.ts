import { existsSync, mkdirSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createApi } from '../../app/src/backend/client';
import type { FileStore, SecretStore } from '../../app/src/device/ports';
import { openRuntime, type Runtime } from '../../app/src/services/runtime';
import { openNodeSqlite } from './sqlite';

function memoryFiles(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    exists: async (name) => files.has(name),
    read: async (name) => files.get(name) ?? null,
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
  };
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

const secretsIn = (files: FileStore): SecretStore => ({
  get: (key) => files.read(key).then((bytes) => bytes && Buffer.from(bytes).toString()),
  set: (key, value) => files.write(key, Buffer.from(value)),
  remove: files.remove,
});

const noServer = () => Promise.reject(new Error('This device was opened without a server.'));

export interface DeviceOptions extends Partial<Omit<Runtime, 'database'>> {
  /** Where the database, photos and secrets go. Without it they stay in memory. */
  folder?: string;
  apiUrl?: string;
}

/** The app's own storage and services, running in Node. */
export function openDevice({ folder, apiUrl, ...parts }: DeviceOptions = {}): Promise<Runtime> {
  if (folder) mkdirSync(folder, { recursive: true });
  return openRuntime(openNodeSqlite(folder ? path.join(folder, 'tillnote.db') : ':memory:'), {
    api: apiUrl ? createApi(apiUrl, { proxy: false }) : createApi('', { adapter: noServer }),
    files: folder ? folderFiles(folder) : memoryFiles(),
    secrets: secretsIn(folder ? folderFiles(path.join(folder, 'secrets')) : memoryFiles()),
    clock: Date,
    billing: null,
    locale: 'en-GB',
    homeCurrency: 'GBP',
    ...parts,
  });
}
