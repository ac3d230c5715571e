import { parseDocument, sessionPayloadFormat } from '@tinless/core';
import initSqlJs from 'sql.js';
import { loadAchievements, markAchievementsSeen } from '../../apps/phone/src/database/achievements.js';
import { connectDatabase } from '../../apps/phone/src/database/connection.js';
import { importSessionRecord } from '../../apps/phone/src/database/importer.js';
import { listProfiles } from '../../apps/phone/src/database/profiles.js';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { createSessionPayload } from './session.js';

const LOCAL_TABLE_NAMES = ['profileTombstones', 'refusedSessions', 'styleRevision', 'styleSnapshots', 'watchVersion'];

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

/** Validates and imports a watch's payloadText. Returns the result of importSessionRecord. */
export async function importPayloadText(database, payloadText) {
  const document = parseDocument(payloadText, sessionPayloadFormat);
  if (document.kind !== 'valid') throw new Error(`payloadText is ${document.kind}: ${document.reason}`);
  return importSessionRecord(database, document.value, 'watch');
}

export function importTestSession(database, options) {
  return importPayloadText(database, JSON.stringify(createSessionPayload(options)));
}

export async function markAllAchievementsSeen(database) {
  for (const { id: profileId } of await listProfiles(database)) {
    const { unlocked } = await loadAchievements(database, profileId);
    await markAchievementsSeen(database, { profileId, codes: unlocked.map(({ code }) => code) });
  }
}

/** Returns the rows of each table as sorted JSON, without tables and columns local to one phone. */
export async function dumpDatabase(database) {
  const tables = await database.executeSql("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name");
  const dump = {};
  for (const { name } of tables.filter((table) => !LOCAL_TABLE_NAMES.includes(table.name))) {
    const rows = await database.executeSql(`SELECT * FROM ${name}`);
    dump[name] = rows
      .map(({
        importedAt, editedAt, originalProfileId, sessionKey, ...row
      }) => JSON.stringify(row))
      .sort();
  }
  return dump;
}
