import {
  afterEach, beforeEach, describe, expect, it, vi,
} from 'vitest';
import { deleteAllData } from '../../../apps/phone/src/database/backup.js';
import { updateSessionNotes } from '../../../apps/phone/src/database/sessions.js';
import { isBackupDue, loadBackupStatus } from '../../../apps/phone/src/services/backup/backupStatus.js';
import { recordRestoredBackup, recordSavedBackup } from '../../../apps/phone/src/services/backup/lastBackupStore.js';
import { createFakeKeyValueStore } from '../../../dev/phoneServices.fake.js';
import { createCoachDatabase } from '../../factories/coachDatabase.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';
import { createBackupBytes, openFileBytes } from '../../factories/dataFiles.js';

const DAY_MS = 24 * 3600000;

describe('loadBackupStatus after a backup', () => {
  let database;
  let keyValueStore;
  let backupBytes;
  const loadStatus = () => loadBackupStatus(database, keyValueStore);

  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    database = await createCoachDatabase();
    keyValueStore = createFakeKeyValueStore();
    backupBytes = await createBackupBytes(database);
    await recordSavedBackup(keyValueStore, Date.now());
    vi.advanceTimersByTime(DAY_MS);
  });
  afterEach(() => { vi.useRealTimers(); });

  it('does not count sessions restored from it', async () => {
    await deleteAllData(database);
    await importTestSession(database, { id: 'newer' });

    await openFileBytes(database, backupBytes);

    expect(await loadStatus()).toMatchObject({ newSessionCount: 1, editedSessionCount: 0 });
  });

  it('does not count a resent session once a restore shows that the backup has it', async () => {
    database = await createTestDatabase();
    await importTestSession(database, { id: 'match' });

    await openFileBytes(database, backupBytes);

    expect(await loadStatus()).toMatchObject({ newSessionCount: 0 });
  });

  it('counts an edit that the restored backup lacks', async () => {
    await updateSessionNotes(database, { sessionId: 'match', notes: '' });

    await openFileBytes(database, backupBytes);

    expect(await loadStatus()).toMatchObject({ newSessionCount: 0, editedSessionCount: 1 });
  });

  it('counts a new session once when it is also edited', async () => {
    await importTestSession(database, { id: 'newer' });

    await updateSessionNotes(database, { sessionId: 'newer', notes: 'Cold court' });

    expect(await loadStatus()).toMatchObject({ newSessionCount: 1, editedSessionCount: 0 });
  });

  it('counts the sessions and edits from a student’s backup', async () => {
    const studentDatabase = await createTestDatabase();
    await importTestSession(studentDatabase, { id: 'newer' });
    await importTestSession(studentDatabase, { id: 'practice' });
    await updateSessionNotes(studentDatabase, { sessionId: 'practice', notes: 'Sore knee' });

    await openFileBytes(database, await createBackupBytes(studentDatabase), { profileId: 'student' });

    expect(await loadStatus()).toMatchObject({ newSessionCount: 1, editedSessionCount: 1 });
  });

  it('returns the createdAt of the newest restored backup', async () => {
    await recordRestoredBackup(keyValueStore, Date.now());
    await recordRestoredBackup(keyValueStore, 1000);

    expect(await loadStatus()).toMatchObject({ createdAt: Date.now() });
  });

  it('returns the size of the database file', async () => {
    expect(await loadStatus()).toMatchObject({ databaseSizeBytes: database.exportBytes().length });
  });
});

describe('isBackupDue', () => {
  it.each([
    [false, 25e6, 400, 200],
    [true, 26e6, 31, 1],
    [false, 26e6, 400, 0],
    [false, 26e6, 30, 9],
    [true, 26e6, 1, 10],
  ])('is %s at %i bytes, %i days and %i sessions after a backup', (expected, databaseSizeBytes, dayCount, newSessionCount) => {
    const status = {
      createdAt: 0, newSessionCount, editedSessionCount: 0, databaseSizeBytes,
    };

    expect(isBackupDue(status, dayCount * DAY_MS)).toBe(expected);
  });
});
