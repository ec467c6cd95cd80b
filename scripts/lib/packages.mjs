import { existsSync } from 'node:fs';
import { announce, fail, fromRoot, readJson, run, succeeds } from './run.mjs';

// These scripts also run inside "npm pack --dry-run" and "npm install --global", whose options npm hands down.
const IN_THIS_CHECKOUT = ['--global=false', '--dry-run=false', '--include=dev', '--prefix=.'];

function npm(...args) {
  const env = { ONNXRUNTIME_NODE_INSTALL: 'skip', JOBS: 'max' };
  run('npm', [...args, ...IN_THIS_CHECKOUT, '--no-audit', '--no-fund', '--loglevel=error'], {
    env,
  });
}

function requireNode() {
  const oldest = readJson(fromRoot('package.json')).engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`Tillnote needs Node ${oldest} or later, and this is ${process.versions.node}.`);
  }
}

/** npm writes this record last, so an interrupted install leaves none. */
const RECORD = fromRoot('node_modules/.package-lock.json');

function matchesLockfile() {
  const installed = readJson(RECORD).packages;
  return Object.entries(readJson(fromRoot('package-lock.json')).packages).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version,
  );
}

const sqliteLoads = () =>
  succeeds(process.execPath, ['-e', 'require("better-sqlite3")()'], { stdio: 'ignore' });

export function installPackages() {
  requireNode();
  if (!existsSync(RECORD)) {
    announce('Installing packages. This takes a few minutes, once.');
    npm('ci');
  } else if (!matchesLockfile()) {
    announce('Updating packages');
    npm('install', '--no-save');
  }
  if (!sqliteLoads()) {
    announce('Building SQLite for this version of Node');
    npm('rebuild', 'better-sqlite3');
  }
}
