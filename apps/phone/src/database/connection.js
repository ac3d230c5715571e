import { MIGRATIONS } from './migrations/index.js';
import { convertReleasedSessions } from './releasedSessions.js';

/**
 * Opens the database, applies each missing migration in its own transaction and calls
 * convertReleasedSessions with onProgress. Returns `{ kind: 'ready', database }`,
 * `{ kind: 'newerVersion' }` or `{ kind: 'failed', error }`. A failure deletes nothing.
 */
export async function connectDatabase(openDatabase, onProgress = () => {}) {
  try {
    const database = await openDatabase();
    // SQLite ignores this pragma inside a transaction, so it cannot be part of a batch.
    await database.executeSql('PRAGMA foreign_keys = ON');
    const [{ user_version: storedVersion }] = await database.executeSql('PRAGMA user_version');
    if (storedVersion > MIGRATIONS.length) return { kind: 'newerVersion' };

    for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
      const statements = [...MIGRATIONS[version], `PRAGMA user_version = ${version + 1}`];
      await database.sqlBatch(statements.map((sql) => [sql, []]));
    }
    await convertReleasedSessions(database, onProgress);
    return { kind: 'ready', database };
  } catch (error) {
    return { kind: 'failed', error };
  }
}

/** Copies the write-ahead log into the database file and truncates it. No effect without WAL. */
export async function checkpointDatabase(database) {
  await database.executeSql('PRAGMA wal_checkpoint(TRUNCATE)');
}
