import { buildPackage } from './lib/packageBuild.mjs';
import { installPackages } from './lib/packages.mjs';

installPackages();
await buildPackage();
