import { realpathSync } from 'node:fs';
import { ROOT } from './lib/run.mjs';

// "prepare" is the only script that npm runs when another project installs this one from git.
// It also runs after every install in a checkout, where there is nothing to build yet.
const installingProject = process.env.npm_config_local_prefix ?? ROOT;
if (realpathSync(installingProject) !== realpathSync(ROOT)) await import('./build.mjs');
