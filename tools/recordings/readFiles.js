import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseRecording } from './parseRecording.js';

/** About four hours at 100 Hz. */
const MAX_FILE_MEGABYTES = 64;
const MAX_PRINTED_WARNING_COUNT = 5;

/** npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolveCallerPath(path) {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function readTextFile(path) {
  const stats = statSync(resolveCallerPath(path), { throwIfNoEntry: false });
  if (!stats) throw new Error(`${path}: no such file`);
  if (stats.isDirectory()) throw new Error(`${path}: expected a file, received a directory`);
  const megabytes = Math.ceil(stats.size / 1e6);
  if (megabytes > MAX_FILE_MEGABYTES) {
    throw new Error(`${path}: a file must be at most ${MAX_FILE_MEGABYTES} MB, received ${megabytes} MB`);
  }
  return readFileSync(resolveCallerPath(path), 'utf8');
}

/** Returns the samples of the recording at path, and prints its first faulty rows to stderr. */
export function readRecordingFile(path) {
  let warningCount = 0;
  const samples = parseRecording(readTextFile(path), path, (warning) => {
    warningCount += 1;
    if (warningCount <= MAX_PRINTED_WARNING_COUNT) console.error(`warning: ${warning}`);
  });
  if (warningCount > MAX_PRINTED_WARNING_COUNT) {
    console.error(`warning: ${path}: ${warningCount} faulty rows in total`);
  }
  return samples;
}
