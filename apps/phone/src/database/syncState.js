import { listSessionKeys } from '@tinless/core';
import { createProfileMergeStatements } from './profiles.js';
import { createInheritedStyleStatements } from './styles.js';
import { createStyleResendStatement, loadStyleIndex } from './styleSnapshots.js';

/** Returns the transfer version of the newest document from a watch, or null before the first. */
export async function getWatchVersion(database) {
  const [row] = await database.executeSql('SELECT transferVersion FROM watchVersion');
  return row.transferVersion;
}

/** Ignores a document older than the last: an updated watch still sends its version 1 outbox. */
export async function recordWatchVersion(database, { transferVersion, writtenAt }) {
  await database.executeSql(
    'UPDATE watchVersion SET transferVersion = ?1, writtenAt = ?2 WHERE writtenAt < ?2 OR transferVersion < ?1',
    [transferVersion, Math.min(writtenAt, Date.now())],
  );
}

/** Returns `{ sessionId, schemaVersion, isDismissed }`. schemaVersion is null when invalid. */
export function listRefusedSessions(database) {
  return database.executeSql('SELECT sessionId, schemaVersion, isDismissed FROM refusedSessions');
}

export async function addRefusedSession(database, { sessionId, schemaVersion = null }) {
  await database.sqlBatch([
    ['DELETE FROM refusedSessions WHERE sessionId = ? AND schemaVersion IS NOT ?', [sessionId, schemaVersion]],
    ['INSERT OR IGNORE INTO refusedSessions (sessionId, schemaVersion) VALUES (?, ?)', [sessionId, schemaVersion]],
  ]);
}

export async function deleteRefusedSessions(database, sessionIds) {
  if (sessionIds.length === 0) return;
  await database.sqlBatch(
    sessionIds.map((sessionId) => ['DELETE FROM refusedSessions WHERE sessionId = ?', [sessionId]]),
  );
}

/** kind is 'invalid' or 'newerVersion'. */
export async function markRefusedSessionsDismissed(database, kind) {
  await database.executeSql(
    'UPDATE refusedSessions SET isDismissed = 1 WHERE (schemaVersion IS NULL) = CAST(? AS INTEGER)',
    [Number(kind === 'invalid')],
  );
}

/** Returns the ids of the profiles that were deleted on this phone and not restored. */
export async function listDeletedProfileIds(database) {
  const rows = await database.executeSql(
    'SELECT profileId FROM profileTombstones WHERE profileId NOT IN (SELECT id FROM profiles)',
  );
  return rows.map((row) => row.profileId);
}

/**
 * Merges each reported profile's level and style reset, stores the style parts that have a session
 * unknown to this database, and marks the profile's snapshot as not sent.
 */
export async function importWatchReport(database, { transferVersion, profiles }) {
  await recordWatchVersion(database, { transferVersion, writtenAt: Date.now() });
  if (profiles.length === 0) return;
  const { sessionParts, deletedKeys } = await loadStyleIndex(database);
  const knownKeys = new Set([...listSessionKeys(sessionParts), ...deletedKeys]);
  const hasUnknownSession = (part) => part.sessionKeys.some((key) => !knownKeys.has(key));
  await database.sqlBatch(profiles.flatMap((profile) => [
    ...createProfileMergeStatements(profile.id, profile),
    ...createInheritedStyleStatements(profile.id, profile.styleParts.filter(hasUnknownSession)),
    createStyleResendStatement(profile.id),
  ]));
}
