import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { Refusal } from '@tillnote/core/refusal';
import Sqlite from 'better-sqlite3';
import { copyNewMedia } from '../media/copyMedia';
import type { Settings } from '../settings';

function snapshotSqlite(file: string, folder: string) {
  const sqlite = new Sqlite(file, { readonly: true });
  try {
    sqlite.prepare('vacuum into ?').run(join(folder, basename(file)));
  } finally {
    sqlite.close();
  }
}

async function dumpPostgres(databaseUrl: string, folder: string) {
  // Any user of the machine can read a command line, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const PGPASSWORD = decodeURIComponent(url.password) || process.env.PGPASSWORD;
  url.password = '';
  await promisify(execFile)(
    'pg_dump',
    [
      '--format=custom',
      '--no-password',
      '--file',
      join(folder, 'tillnote.dump'),
      '--dbname',
      url.href,
    ],
    { env: { ...process.env, PGPASSWORD } },
  ).catch(({ code, stderr }) => {
    throw new Refusal(
      code === 'ENOENT' ? 'Backing up PostgreSQL needs pg_dump on the PATH.' : stderr,
    );
  });
}

/** Copies the data of a server, running or not, into a folder that appears only when whole. */
export async function backUp(settings: Settings, destination: string) {
  const folder = resolve(destination);
  if (existsSync(folder)) throw new Refusal(`${folder} already exists. Name a new folder.`);
  await mkdir(dirname(folder), { recursive: true });
  const partial = await mkdtemp(join(dirname(folder), `.${basename(folder)}-`));
  const copyMedia = () =>
    copyNewMedia(settings.mediaDir, join(partial, basename(settings.mediaDir)));
  try {
    // Before the snapshot for files that are removed after it, and after for those added meanwhile.
    await copyMedia();
    if (settings.databaseUrl) await dumpPostgres(settings.databaseUrl, partial);
    else snapshotSqlite(settings.sqliteFile, partial);
    await copyMedia();
    await rename(partial, folder);
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
  return `Backed up to ${folder}.`;
}
