import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleForNode } from '../../../../scripts/lib/nodeBundle.mjs';
import { fromRoot } from '../../../../scripts/lib/run.mjs';
import type { Environment } from '../../settings';
import { startServerProcess } from '../../testing/serverProcess';

/** Compiles the `tillnote` command for this test file, and gives a function that starts it. */
export function compiledServer() {
  const folder = fromRoot('.cache', `server-${randomUUID()}`);
  beforeAll(() => bundleForNode({ tillnote: 'server/src/cli/main.ts' }, folder));
  afterAll(() => rm(folder, { recursive: true }));
  return (env: Environment) =>
    startServerProcess(env, [process.execPath, join(folder, 'tillnote.js'), 'serve']);
}
