import { importDemoSeason } from '../../../dev/demoSeason/index.js';
import { createTestDatabase, importTestSession, openTestDatabase } from '../../factories/database.js';

const demoBytesByOptions = new Map();

async function createDemoBytes(options) {
  const database = await createTestDatabase();
  await importDemoSeason(database, options);
  return database.exportBytes();
}

async function openDemoDatabase(options) {
  const key = JSON.stringify(options);
  if (!demoBytesByOptions.has(key)) demoBytesByOptions.set(key, createDemoBytes(options));
  const database = await openTestDatabase(await demoBytesByOptions.get(key));
  await database.executeSql('PRAGMA foreign_keys = ON');
  return database;
}

/** Returns the bytes of the phone database that openPreview's options describe. */
export async function createDatabaseBytes({
  demoWeekCount, nowMs, sessions = [], prepareDatabase,
}) {
  const database = demoWeekCount
    ? await openDemoDatabase({ weekCount: demoWeekCount, nowMs })
    : await createTestDatabase();
  await prepareDatabase?.(database);
  for (const session of sessions) await importTestSession(database, session);
  const bytes = Buffer.from(database.exportBytes());
  database.close();
  return bytes;
}
