import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { filesUnder } from './files.mjs';
import { announce, fromRoot, readJson, run } from './run.mjs';
import { finishWebApp } from './webApp.mjs';

const NOT_SOURCE = /^(\..*|node_modules|android|ios|dist)$/;
const TEST_FILE = /\.test\.tsx?$|\/testing\//;

function fingerprint(settings) {
  const app = readdirSync(fromRoot('app')).filter((name) => !NOT_SOURCE.test(name));
  const roots = [
    ...app.map((name) => `app/${name}`),
    'core/src',
    'dev/app',
    'scripts/lib',
    'package-lock.json',
  ];
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of roots.flatMap((root) => filesUnder(fromRoot(root)))) {
    if (!TEST_FILE.test(file)) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * Bundles the app for one platform from the "dev" or the "release" entry, unless nothing has
 * changed since the last time. Returns the folder, which also holds the source maps.
 */
export async function buildApp(platform, entry) {
  const folder = fromRoot('.cache', entry === 'dev' ? platform : `${entry}-${platform}`);
  const inherited = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const env = { ...Object.fromEntries(inherited), TILLNOTE_ENTRY: entry };
  const stampFile = `${folder}.stamp`;
  const stamp = fingerprint(env);
  if (existsSync(folder) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) {
    return folder;
  }

  announce(`Building the ${entry} app for ${platform}`);
  rmSync(stampFile, { force: true });
  mkdirSync(dirname(folder), { recursive: true });
  run(
    'expo',
    ['export', '--platform', platform, '--output-dir', folder, '--source-maps', 'external'],
    {
      cwd: fromRoot('app'),
      env: {
        ...env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        NODE_ENV: 'production',
      },
    },
  );
  if (platform === 'web') await finishWebApp(folder);
  writeFileSync(stampFile, stamp);
  return folder;
}

/** The files that went into a build, named from the root. */
export const sourcesOf = (folder) =>
  filesUnder(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => readJson(file).sources)
    .map((source) => source.replace(/^\//, ''));
