import { describe, expect, it } from 'vitest';
import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { MIGRATIONS } from '../../../apps/phone/src/database/migrations/index.js';
import { getSession } from '../../../apps/phone/src/database/sessions.js';
import { createTestDatabase, importTestSession, openTestDatabase } from '../../factories/database.js';

describe('connectDatabase', () => {
  it('records the last migration in user_version', async () => {
    const database = await createTestDatabase();

    expect(await database.executeSql('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
  });

  it('keeps the sessions of a database that it opens again', async () => {
    const database = await createTestDatabase();
    await importTestSession(database, { id: 'kept' });

    const connection = await connectDatabase(() => openTestDatabase(database.exportBytes()));

    expect(await getSession(connection.database, 'kept')).toMatchObject({ id: 'kept' });
  });

  it('rolls back the whole of a migration that fails', async () => {
    const database = await openTestDatabase();
    await database.executeSql('CREATE TABLE swings (conflict TEXT)');

    const connection = await connectDatabase(async () => database);

    expect(connection).toMatchObject({ kind: 'failed', error: { message: 'table swings already exists' } });
    expect(await database.executeSql('SELECT name FROM sqlite_master')).toEqual([{ name: 'swings' }]);
  });

  it('refuses a database written by a later release', async () => {
    const database = await createTestDatabase();
    await database.executeSql(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

    expect(await connectDatabase(async () => database)).toEqual({ kind: 'newerVersion' });
  });

  it('reports a file that is not a database', async () => {
    const bytes = new Uint8Array(4096).fill(7);

    const connection = await connectDatabase(() => openTestDatabase(bytes));

    expect(connection).toMatchObject({ kind: 'failed', error: { message: 'file is not a database' } });
  });
});
