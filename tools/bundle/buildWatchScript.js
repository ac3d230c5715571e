import path from 'node:path';
import { build } from 'esbuild';

const WATCHOS_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/watch/watchos');

/** Writes the script that QuickJS runs on Apple Watch, and returns its source paths. */
export async function buildWatchScript(outputPath) {
  const { metafile } = await build({
    absWorkingDir: WATCHOS_DIRECTORY,
    entryPoints: ['script.js'],
    outfile: path.resolve(outputPath),
    bundle: true,
    format: 'iife',
    platform: 'neutral',
    mainFields: ['module', 'main'],
    target: 'es2022',
    // Identifiers are kept, because the watch logs errors with no source map.
    minifyWhitespace: true,
    minifySyntax: true,
    metafile: true,
  });
  return Object.keys(metafile.inputs).map((input) => path.resolve(WATCHOS_DIRECTORY, input));
}
