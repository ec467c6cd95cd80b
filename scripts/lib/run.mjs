import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...parts) => join(ROOT, ...parts);

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** Progress goes to standard error, which leaves standard output to `npm pack`. */
export const announce = (step) => console.error(`\n▸ ${step}`);

export function fail(reason) {
  console.error(`\n${reason}`);
  process.exit(1);
}

/** Runs a program, the project's own tools included, and tells whether it succeeded. */
export function succeeds(program, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const PATH = [fromRoot('node_modules/.bin'), process.env.PATH].join(delimiter);
  const { status, error } = spawnSync(program, args, {
    cwd,
    stdio,
    env: { ...process.env, PATH, ...env },
  });
  if (error) console.error(error.message);
  return status === 0;
}

/** A step of setting up or building, which the rest cannot do without. */
export function run(program, args, options) {
  if (!succeeds(program, args, { stdio: ['ignore', 2, 2], ...options })) {
    throw new Error(`"${[program, ...args].join(' ')}" failed.`);
  }
}
