import initSqlJs from 'sql.js';
import { connectDatabase } from '../../apps/phone/src/database/connection.js';
import { importWatchPayload } from '../../apps/phone/src/database/importer.js';
import { createSqlJsDatabase } from '../../dev/sqlJsDatabase.js';
import { createSessionPayload } from './session.js';

/** Returns an SQLite database with no migration applied, or the one stored in bytes. */
export async function openTestDatabase(bytes) {
  return createSqlJsDatabase(await initSqlJs(), bytes);
}

/** Returns a migrated database that holds only the owner profile. */
export async function createTestDatabase() {
  const connection = await connectDatabase(openTestDatabase);
  if (connection.kind !== 'ready') throw new Error(`connectDatabase failed: ${connection.reason}`);
  return connection.database;
}

/** Imports createSessionPayload(options) as the watch would send it, and returns the result. */
export async function importTestSession(database, options) {
  const result = await importWatchPayload(database, JSON.stringify(createSessionPayload(options)));
  if (result.kind === 'invalid') throw new Error(`options give an invalid payload: ${result.reason}`);
  return result;
}

/** Returns every row of every table as sorted JSON, without when and how a session arrived. */
export async function dumpDatabase(database) {
  const dump = {};
  for (const { name } of await database.executeSql("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    const rows = await database.executeSql(`SELECT * FROM ${name}`);
    dump[name] = rows
      .map(({ importedAt, originalProfileId, ...row }) => JSON.stringify(row))
      .sort();
  }
  return dump;
}
