import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeFiles } from '../../../../../dev/files.fake.js';
import { createTestDatabase, importTestSession, openTestDatabase } from '../../../../../test/factories/database.js';
import { renderApp } from '../../support/renderApp.js';

const CORRUPT_BYTES = new Uint8Array(4096).fill(7);
const openCorruptDatabase = () => openTestDatabase(CORRUPT_BYTES);

describe('RecoveryScreen', () => {
  it('shows the reason when the database will not open', async () => {
    await renderApp({ services: { openDatabase: openCorruptDatabase } });

    expect(await screen.findByText('Details: file is not a database')).toBeOnTheScreen();
  });

  it('asks for an update when a later release wrote the database', async () => {
    const database = await createTestDatabase();
    await database.executeSql('PRAGMA user_version = 999');

    await renderApp({ database });

    expect(await screen.findByText('Update Tinless')).toBeOnTheScreen();
  });

  it('opens the history, with its sessions, when a retry succeeds', async () => {
    const database = await createTestDatabase();
    await importTestSession(database, { gameScores: [[11, 1], [11, 2], [11, 3]] });
    const openDatabase = jest.fn().mockRejectedValueOnce(new Error('disk full')).mockResolvedValue(database);
    const { user } = await renderApp({ services: { openDatabase } });

    await user.press(await screen.findByText('Try again'));

    expect(await screen.findByLabelText(/Won 3–0/)).toBeOnTheScreen();
  });

  it('logs the cause', async () => {
    const { services } = await renderApp({ services: { openDatabase: openCorruptDatabase } });

    await screen.findByText('Your history won’t open');
    expect(JSON.stringify(await services.readErrorLog())).toMatch(/database\.connect.*not a database/);
  });

  it('checkpoints a database that opens before copying it', async () => {
    const database = await createTestDatabase();
    await database.executeSql('PRAGMA user_version = 999');
    const executeSql = jest.spyOn(database, 'executeSql');
    const files = createFakeFiles({ readDatabaseBytes: async () => executeSql.mock.lastCall[0] });
    const { user } = await renderApp({ database, services: { files } });

    await user.press(await screen.findByText('Save a copy of your data'));

    await waitFor(() => expect(files.listExportUris()).toHaveLength(1));
    const lastSqlBeforeCopy = files.readExportBytes(files.listExportUris()[0]).toString();
    expect(lastSqlBeforeCopy).toBe('PRAGMA wal_checkpoint(TRUNCATE)');
  });

  it('shares a copy of the database file', async () => {
    const files = createFakeFiles({ readDatabaseBytes: async () => CORRUPT_BYTES });
    const { user, services } = await renderApp({
      services: { openDatabase: openCorruptDatabase, files },
    });

    await user.press(await screen.findByText('Save a copy of your data'));

    const { sharedFiles } = services.shareSheet;
    await waitFor(() => expect(sharedFiles).toHaveLength(1));
    expect([...files.readExportBytes(sharedFiles[0].uri)]).toEqual([...CORRUPT_BYTES]);
  });
});

describe('DatabaseUpgradeScreen', () => {
  it('is shown while released sessions are converted', async () => {
    const database = await openTestDatabase(readFileSync('test/fixtures/database-v2.sqlite'));
    const executeSql = (sql, parameters) => (
      sql.includes('releasedSwings') ? new Promise(() => {}) : database.executeSql(sql, parameters)
    );

    await renderApp({ database: { ...database, executeSql } });

    expect(await screen.findByRole('progressbar', { name: 'Updating your history' })).toBeOnTheScreen();
  });
});
