import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { compileHermesBytecode } from './compileHermesBytecode.js';

const REACT_NATIVE_MANIFEST_PATH = createRequire(import.meta.url).resolve('react-native/package.json');
const CLI_PATH = path.join(path.dirname(REACT_NATIVE_MANIFEST_PATH), 'cli.js');

/** Writes and compiles the release bundle of the app in appDirectory. Returns its source paths. */
export async function buildMetroBundle({ appDirectory, platform, outputPath }) {
  const sourceMapPath = `${outputPath}.map`;
  await promisify(execFile)(process.execPath, [
    CLI_PATH, 'bundle',
    '--platform', platform,
    '--dev', 'false',
    '--entry-file', 'index.js',
    '--bundle-output', outputPath,
    '--sourcemap-output', sourceMapPath,
  ], { cwd: appDirectory });
  await compileHermesBytecode(outputPath);
  return JSON.parse(await readFile(sourceMapPath, 'utf8')).sources;
}
