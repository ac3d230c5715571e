import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export function readSourceFile(filePath) {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, filePath), 'utf8');
}

/** Returns the files and directories under directory, relative to the repository. */
export function listSourcePaths(directory) {
  return readdirSync(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true })
    .map((name) => path.join(directory, name));
}

/** Returns `{ filePath, text }` for each file under directory, relative to the repository. */
export function readSourceFiles(directory, extension) {
  return listSourcePaths(directory)
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => ({ filePath, text: readSourceFile(filePath) }));
}

/** Returns the first capture group of every match of pattern in text. */
export function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
