import { readdirSync, readFileSync } from 'node:fs';

/** Files as a release wrote them. Add a directory for a new schemaVersion; never edit one. */
const FIXTURE_DIRECTORY = new URL('../../packages/watch-state/__tests__/fixtures/version-1/', import.meta.url);

/**
 * Returns the texts by file name. session-1 is a drill of 3 swings in the outbox and the style, and
 * session-2 a match of 2 swings whose save a crash interrupted.
 */
export function readVersion1WatchFiles(names = readdirSync(FIXTURE_DIRECTORY)) {
  return new Map(names.map((name) => [name, readFileSync(new URL(name, FIXTURE_DIRECTORY), 'utf8')]));
}
