import { buildApp } from '../scripts/lib/appBuild.mjs';
import { installPackages } from '../scripts/lib/packages.mjs';
import { announce } from '../scripts/lib/run.mjs';

installPackages();
process.env.WEB_DIR ??= await buildApp('web', 'dev');

// In this very process, so that whatever stops "npm start" stops the server too.
announce('Starting the server');
const { register } = await import('tsx/esm/api');
register();
await import('./server.ts');
