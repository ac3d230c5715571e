import { execFileSync } from 'node:child_process';
import {
  cpSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildWatchScript } from '../../bundle/buildWatchScript.js';
import { readSourceFile, REPOSITORY_DIRECTORY } from '../sourceFiles.js';
import {
  DIRECTORIES_BY_TARGET, PORTABLE_DIRECTORIES, readSwiftFiles, WATCHOS_DIRECTORY,
} from './sources.js';

const DRIVER_DIRECTORY = 'tools/checks/apple/driver';
const SHIM_PATH = `${WATCHOS_DIRECTORY}/Shim/ScriptShim`;
const APP_DIRECTORIES = Object.values(DIRECTORIES_BY_TARGET).flat();
const MAX_OUTPUT_BYTES = 256e6;

function listSwiftPaths(directories) {
  return readSwiftFiles(directories).map((file) => file.filePath);
}

/** Returns QUICKJS_PREFIX, which must be a conda environment with the podspec's version. */
function getQuickJsPrefix() {
  const { QUICKJS_PREFIX: prefix = '' } = process.env;
  const podspec = readSourceFile(`${WATCHOS_DIRECTORY}/QuickJS.podspec`);
  const [, version] = /spec\.version = '(.+)'/.exec(podspec);
  const metadataDirectory = path.join(prefix, 'conda-meta');
  const packageNames = existsSync(metadataDirectory) ? readdirSync(metadataDirectory) : [];
  if (!packageNames.some((name) => name.startsWith(`quickjs-${version}-`))) {
    throw new Error(`QUICKJS_PREFIX must be a conda environment with quickjs=${version}, received "${prefix}"`);
  }
  return prefix;
}

/**
 * Copies the Apple sources to a temporary directory, which is deleted on exit. With SWIFT_ROOT
 * set, the directory lies in that chroot and every program runs there, which needs root.
 */
export function createSwiftWorkspace() {
  const { SWIFT_ROOT: swiftRoot } = process.env;
  const directory = mkdtempSync(path.join(swiftRoot ? `${swiftRoot}/tmp` : tmpdir(), 'tinless-swift-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));

  function copyPath(sourcePath, relativePath) {
    cpSync(sourcePath, path.join(directory, relativePath), { recursive: true });
  }

  function runProgram(...commandLine) {
    // swiftc needs /proc. It is mounted in a namespace that ends with the program.
    const prefix = swiftRoot
      ? ['unshare', '--pid', '--fork', '--mount-proc', `--root=${swiftRoot}`, `--wd=/tmp/${path.basename(directory)}`]
      : [];
    const [program, ...programArguments] = [...prefix, ...commandLine];
    return execFileSync(program, programArguments, {
      cwd: directory,
      env: swiftRoot ? { PATH: '/usr/bin:/bin', HOME: '/root' } : process.env,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  }

  /** Builds the watch script, and the driver from the Foundation-only Swift and QuickJS. */
  async function buildDriver() {
    const prefix = getQuickJsPrefix();
    copyPath(path.join(prefix, 'include/quickjs/quickjs.h'), 'quickjs.h');
    copyPath(path.join(prefix, 'lib/quickjs/libquickjs.a'), 'libquickjs.a');
    await buildWatchScript(path.join(directory, 'watch.js'));
    runProgram('cc', '-O2', '-Wall', '-Wextra', '-Werror', '-isystem', '.', '-c', `${SHIM_PATH}.c`, '-o', 'shim.o');
    runProgram(
      'swiftc',
      ...['-O', '-whole-module-optimization', '-swift-version', '5', '-warnings-as-errors', '-parse-as-library'],
      ...['-import-objc-header', `${SHIM_PATH}.h`, '-o', 'driver'],
      ...listSwiftPaths([...PORTABLE_DIRECTORIES, DRIVER_DIRECTORY]),
      ...['shim.o', 'libquickjs.a', '-lm'],
    );
  }

  /** Runs a command of driver/Driver.swift on input, and returns its output. Both are JSON. */
  function runDriver(command, input) {
    writeFileSync(path.join(directory, 'input.json'), JSON.stringify(input));
    return JSON.parse(runProgram('./driver', command, 'input.json'));
  }

  [...APP_DIRECTORIES, DRIVER_DIRECTORY]
    .forEach((name) => copyPath(path.join(REPOSITORY_DIRECTORY, name), name));
  return {
    parseAllSwift: () => runProgram('swiftc', '-parse', '-whole-module-optimization', ...listSwiftPaths(APP_DIRECTORIES)),
    buildDriver,
    runDriver,
  };
}
