import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ROOT } from './lib/run.mjs';

// "prepare" is the only script that npm runs when another project installs this one from git.
// It also runs after every install in a checkout, where there is nothing to build yet.

const { npm_config_local_prefix, npm_config_global_prefix, npm_package_name } = process.env;

const isThisFolder = (path) => existsSync(path) && realpathSync(path) === realpathSync(ROOT);

/** With --global, npm links to its temporary clone, unpacks through the link, and deletes it all. */
function undoLinkToClone() {
  const target = join(npm_config_global_prefix, 'lib/node_modules', npm_package_name);
  if (!basename(ROOT).startsWith('git-clone') || !isThisFolder(target)) return;
  unlinkSync(target);
  mkdirSync(target);
}

if (!isThisFolder(npm_config_local_prefix)) {
  undoLinkToClone();
  await import('./build.mjs');
}
