import initSqlJs from 'sql.js';
import { loadAchievements, markAchievementsSeen } from '../../apps/phone/src/database/achievements.js';
import { connectDatabase } from '../../apps/phone/src/database/connection.js';
import { importWatchPayload } from '../../apps/phone/src/database/importer.js';
import { listProfiles } from '../../apps/phone/src/database/profiles.js';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { createSessionPayload } from './session.js';

/** Returns an SQLite database with no migration applied, or the one stored in bytes. */
export async function openTestDatabase(bytes) {
  return createSqlJsDatabase(await initSqlJs(), bytes);
}

/** Returns a migrated database that holds only the owner profile. */
export async function createTestDatabase() {
  const connection = await connectDatabase(openTestDatabase);
  if (connection.kind !== 'ready') throw connection.error;
  return connection.database;
}

/** Imports createSessionPayload(options) as the watch would send it, and returns the result. */
export async function importTestSession(database, options) {
  const result = await importWatchPayload(database, JSON.stringify(createSessionPayload(options)));
  if (result.kind === 'invalid') throw new Error(`options give an invalid payload: ${result.reason}`);
  return result;
}

export async function markAllAchievementsSeen(database) {
  for (const { id: profileId } of await listProfiles(database)) {
    const { unlocked } = await loadAchievements(database, profileId);
    await markAchievementsSeen(database, { profileId, codes: unlocked.map(({ code }) => code) });
  }
}

/** Returns every row of every table as sorted JSON, without the columns local to one phone. */
export async function dumpDatabase(database) {
  const dump = {};
  for (const { name } of await database.executeSql("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name")) {
    const rows = await database.executeSql(`SELECT * FROM ${name}`);
    dump[name] = rows
      .map(({
        importedAt, editedAt, originalProfileId, sessionKey, ...row
      }) => JSON.stringify(row))
      .sort();
  }
  return dump;
}
