import { createTestDatabase, importTestSession } from '../../factories/database.js';
import { parseLocalTime } from '../../factories/time.js';

/**
 * Returns a database with one owner's session for each of entries, imported in the order given as
 * session-0, session-1 and so on. An entry is a local time, or session options with a localTime.
 */
export async function createHistory(entries) {
  const database = await createTestDatabase();
  for (const [index, entry] of entries.entries()) {
    const { localTime, ...options } = typeof entry === 'string' ? { localTime: entry } : entry;
    await importTestSession(database, { id: `session-${index}`, ...parseLocalTime(localTime), ...options });
  }
  return database;
}
