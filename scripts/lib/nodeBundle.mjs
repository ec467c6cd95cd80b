import { fromRoot, readJson, ROOT } from './run.mjs';

/**
 * Returns the files that went in. Only the root's own dependencies are left for npm to install.
 * @param {Record<string, string>} entryPoints Each program's name, and its source from the root.
 * @param {string} outdir
 */
export async function bundleForNode(entryPoints, outdir) {
  const { build } = await import('esbuild');
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints,
    outdir,
    external: Object.keys(readJson(fromRoot('package.json')).dependencies),
    bundle: true,
    // Node keeps the source in memory. Names stay, for the stacks in the logs.
    minifyWhitespace: true,
    lineLimit: 200,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Bundled CommonJS packages still call require for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
