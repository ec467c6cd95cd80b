import { BROWSER_TEST_PROGRAMS, runBrowserTests } from './lib/browserTests.mjs';
import { installPackages } from './lib/packages.mjs';
import { installPrograms } from './lib/programs.mjs';

installPrograms(BROWSER_TEST_PROGRAMS);
installPackages();
process.exitCode = (await runBrowserTests(process.argv.slice(2))) ? 0 : 1;
