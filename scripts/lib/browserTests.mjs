import { buildApp } from './appBuild.mjs';
import { succeeds } from './run.mjs';

export const BROWSER_TEST_PROGRAMS = ['chromium', 'flite', 'unzip'];

export async function runBrowserTests(args, env) {
  await buildApp('web', 'dev');
  return succeeds('playwright', ['test', ...args], { env });
}
