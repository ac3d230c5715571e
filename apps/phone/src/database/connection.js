import { MIGRATIONS } from './migrations/index.js';

/**
 * Opens the database and applies each missing migration in its own transaction. Returns
 * `{ kind: 'ready', database }`, `{ kind: 'newerVersion' }` for a database written by a later
 * release, or `{ kind: 'failed', reason }`. A failure deletes nothing.
 */
export async function connectDatabase(openDatabase) {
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
    return { kind: 'ready', database };
  } catch (error) {
    return { kind: 'failed', reason: error.message };
  }
}
