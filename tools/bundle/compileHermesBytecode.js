import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

/** hermes-compiler has no binary for any other platform and architecture. */
const HERMESC_PATH_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Resolves from react-native, which pins the compiler to the version of its Hermes runtime. */
function findCompilerDirectory() {
  const reactNativeManifestPath = createRequire(import.meta.url).resolve('react-native/package.json');
  return path.dirname(createRequire(reactNativeManifestPath).resolve('hermes-compiler/package.json'));
}

/** Writes `${bundlePath}.hbc` as a release build does. Rejects on syntax that Hermes lacks. */
export async function compileHermesBytecode(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_PATH_BY_HOST[host]) {
    console.warn(`${bundlePath} was not compiled: hermes-compiler has no hermesc for ${host}`);
    return;
  }
  const hermescPath = path.join(findCompilerDirectory(), 'hermesc', HERMESC_PATH_BY_HOST[host]);
  await promisify(execFile)(hermescPath, [
    '-O', '-w', '-emit-binary', '-max-diagnostic-width=80', '-out', `${bundlePath}.hbc`, bundlePath,
  ]);
}
