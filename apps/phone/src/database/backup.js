import { listSeenAchievementCodes } from './achievements.js';
import { checkpointDatabase } from './connection.js';
import { DELETE_FOCUSES_STATEMENT, getLatestFocus } from './focus.js';
import { listProfiles } from './profiles.js';
import { getSessionRecord } from './sessionRecords.js';
import { DELETE_STYLES_STATEMENTS, getSessionStyle, listInheritedStyles } from './styles.js';

/** Returns `{ profile, seenAchievementCodes, focus, inheritedStyles }` for every profile. */
export async function listProfileRecords(database) {
  const profiles = await listProfiles(database);
  return Promise.all(profiles.map(async (profile) => ({
    profile,
    seenAchievementCodes: await listSeenAchievementCodes(database, profile.id),
    focus: await getLatestFocus(database, profile.id),
    inheritedStyles: await listInheritedStyles(database, profile.id),
  })));
}

/** Returns the result of getSessionRecord with the session's style contribution, or null. */
export async function getExportRecord(database, sessionId) {
  const style = await getSessionStyle(database, sessionId);
  const record = await getSessionRecord(database, sessionId);
  return record && { ...record, ...style };
}

/** Counts the sessions imported after sinceMs, and the other sessions edited after it. */
export async function countChangedSessions(database, sinceMs) {
  const [counts] = await database.executeSql(
    `SELECT IFNULL(SUM(importedAt > ?1), 0) AS newSessionCount,
      IFNULL(SUM(importedAt <= ?1 AND editedAt > ?1), 0) AS editedSessionCount FROM sessions`,
    [sinceMs],
  );
  return counts;
}

export async function getDatabaseSizeBytes(database) {
  const [{ page_count: pageCount }] = await database.executeSql('PRAGMA page_count');
  const [{ page_size: pageSizeBytes }] = await database.executeSql('PRAGMA page_size');
  return pageCount * pageSizeBytes;
}

/** Returns the database to its state at first launch, except tombstones and the owner's level. */
export async function deleteAllData(database) {
  await database.sqlBatch([
    ['DELETE FROM sessions', []],
    ['DELETE FROM seenAchievements', []],
    DELETE_FOCUSES_STATEMENT,
    ...DELETE_STYLES_STATEMENTS,
    ["DELETE FROM profiles WHERE kind <> 'owner'", []],
    ["UPDATE profiles SET name = 'Me', nameUpdatedAt = 0, baselines = '[]'", []],
  ]);
  // Deleted rows stay readable in free pages until VACUUM, and in the log until its truncation.
  await database.executeSql('VACUUM');
  await checkpointDatabase(database);
}
