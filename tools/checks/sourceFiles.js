import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Returns `{ filePath, text }` for each file under directory, relative to the repository. */
export function readSourceFiles(directory, extension) {
  return readdirSync(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name))
    .map((filePath) => ({
      filePath, text: readFileSync(path.join(REPOSITORY_DIRECTORY, filePath), 'utf8'),
    }));
}

/** Returns the first capture group of every match of pattern in text. */
export function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}
