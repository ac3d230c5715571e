import { Buffer } from 'buffer/index.js';
import {
  beforeEach, describe, expect, it, vi,
} from 'vitest';
import { deleteAllData } from '../../../apps/phone/src/database/backup.js';
import { createProfile, listProfiles, renameProfile } from '../../../apps/phone/src/database/profiles.js';
import { getSession, updateSessionNotes } from '../../../apps/phone/src/database/sessions.js';
import { listPendingWorkoutSessionIds } from '../../../apps/phone/src/database/workouts.js';
import {
  FileSizeError, writeBackupFile, writeExportFile, writeSessionFile,
} from '../../../apps/phone/src/services/backup/exportFiles.js';
import { MAX_FILE_SIZE_BYTES } from '../../../apps/phone/src/services/backup/fileFormat.js';
import { LINE_LIMITS } from '../../../apps/phone/src/services/backup/lineReader.js';
import { createFakeFiles } from '../../../dev/files.fake.js';
import { createCoachDatabase } from '../../factories/coachDatabase.js';
import { createTestDatabase, dumpDatabase, importTestSession } from '../../factories/database.js';
import { createBackupBytes, openFileBytes } from '../../factories/dataFiles.js';
import { createFullDatabase } from '../../factories/fullDatabase.js';

let sourceDatabase;
let targetDatabase;
let backupBytes;

beforeEach(async () => {
  sourceDatabase = await createCoachDatabase();
  targetDatabase = await createTestDatabase();
  backupBytes = await createBackupBytes(sourceDatabase);
});

describe('restoring a backup', () => {
  it('reproduces every table on another phone', async () => {
    sourceDatabase = await createFullDatabase();

    await openFileBytes(targetDatabase, await createBackupBytes(sourceDatabase));

    expect(await dumpDatabase(targetDatabase)).toEqual(await dumpDatabase(sourceDatabase));
  });

  it('changes nothing the second time', async () => {
    await openFileBytes(targetDatabase, backupBytes);
    const expectedDump = await dumpDatabase(targetDatabase);

    const result = await openFileBytes(targetDatabase, backupBytes);

    expect(result).toMatchObject({ importedCount: 0, duplicateCount: 2 });
    expect(await dumpDatabase(targetDatabase)).toEqual(expectedDump);
  });

  it('reverses deleting all data', async () => {
    const expectedDump = await dumpDatabase(sourceDatabase);
    await deleteAllData(sourceDatabase);

    await openFileBytes(sourceDatabase, backupBytes);

    expect(await dumpDatabase(sourceDatabase)).toEqual(expectedDump);
  });

  it('keeps edits made after the backup', async () => {
    await updateSessionNotes(sourceDatabase, { sessionId: 'practice', notes: 'Edited' });
    await renameProfile(sourceDatabase, { profileId: 'student', name: 'Asha K' });

    await openFileBytes(sourceDatabase, backupBytes);

    expect(await getSession(sourceDatabase, 'practice')).toMatchObject({ notes: 'Edited', profileName: 'Asha K' });
  });

  it('keeps a student called Unassigned apart from the unassigned profile', async () => {
    await renameProfile(sourceDatabase, { profileId: 'student', name: 'Unassigned' });
    await importTestSession(targetDatabase, { id: 'late', profileId: 'deleted' });

    await openFileBytes(targetDatabase, await createBackupBytes(sourceDatabase));

    expect(await getSession(targetDatabase, 'practice')).toMatchObject({ profileKind: 'student' });
  });

  it('numbers a player whose name this phone already uses', async () => {
    await createProfile(targetDatabase, { id: 'new-student', name: 'asha', nowMs: 1 });

    await openFileBytes(targetDatabase, backupBytes);

    expect(await getSession(targetDatabase, 'practice')).toMatchObject({ profileName: 'Asha 2' });
  });

  it('keeps one Unassigned profile', async () => {
    await importTestSession(sourceDatabase, { id: 'late-1', profileId: 'deleted' });
    await importTestSession(targetDatabase, { id: 'late-2', profileId: 'deleted' });

    await openFileBytes(targetDatabase, await createBackupBytes(sourceDatabase));

    const profiles = await listProfiles(targetDatabase);
    expect(profiles.filter(({ kind }) => kind === 'unassigned')).toMatchObject([{ sessionCount: 2 }]);
  });

  it('makes the unassigned profile a student when the backup has renamed it', async () => {
    await importTestSession(sourceDatabase, { id: 'late', profileId: 'deleted' });
    await importTestSession(targetDatabase, { id: 'late', profileId: 'deleted' });
    await renameProfile(sourceDatabase, { profileId: 'late', name: 'Ben' });

    await openFileBytes(targetDatabase, await createBackupBytes(sourceDatabase));

    expect(await getSession(targetDatabase, 'late')).toMatchObject({ profileKind: 'student' });
  });

  it('leaves no workout to write', async () => {
    await importTestSession(sourceDatabase, { healthState: 'pending' });

    await openFileBytes(targetDatabase, await createBackupBytes(sourceDatabase));

    expect(await listPendingWorkoutSessionIds(targetDatabase)).toEqual([]);
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];

    await openFileBytes(targetDatabase, backupBytes, {
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions[0]).toBeLessThan(0.1);
    expect(fractions.at(-1)).toBe(1);
  });

  it('completes on a second attempt after storage filled up', async () => {
    await targetDatabase.executeSql(`CREATE TRIGGER fail BEFORE INSERT ON heartRates
      WHEN NEW.sessionId = 'practice' BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
    await expect(openFileBytes(targetDatabase, backupBytes)).rejects.toThrow('disk full');
    await targetDatabase.executeSql('DROP TRIGGER fail');

    const result = await openFileBytes(targetDatabase, backupBytes);

    expect(result).toMatchObject({ importedCount: 1, duplicateCount: 1 });
  });
});

describe('writing a backup', () => {
  it('rejects once its lines add up to more than MAX_FILE_SIZE_BYTES', async () => {
    vi.spyOn(Buffer, 'byteLength').mockReturnValueOnce(MAX_FILE_SIZE_BYTES);

    await expect(createBackupBytes(sourceDatabase)).rejects.toThrow(FileSizeError);
  });

  it('rejects a line that the reader would skip', async () => {
    sourceDatabase = await createFullDatabase();
    const sessionKeys = Array(LINE_LIMITS.commaCount).fill(1);
    await sourceDatabase.executeSql('UPDATE inheritedStyles SET sessionKeys = ?', [JSON.stringify(sessionKeys)]);

    await expect(createBackupBytes(sourceDatabase)).rejects.toThrow(FileSizeError);
  });

  it('deletes a file that it could not finish', async () => {
    const files = createFakeFiles();
    const onProgress = vi.fn(() => { throw new Error('stopped'); });

    await expect(writeBackupFile({ database: sourceDatabase, files, onProgress })).rejects.toThrow('stopped');

    expect(files.listExportUris()).toEqual([]);
  });
});

describe('a new export', () => {
  const FILE_TYPE = { baseName: 'earlier', extension: 'txt', mimeType: 'text/plain' };

  it('replaces a finished one', async () => {
    const files = createFakeFiles();
    await writeExportFile(files, FILE_TYPE, (appendText) => appendText('finished'));

    const { uri } = await writeSessionFile({ database: sourceDatabase, files, sessionId: 'match' });

    expect(files.listExportUris()).toEqual([uri]);
  });

  it('leaves a running one intact', async () => {
    const files = createFakeFiles();

    const { uri } = await writeExportFile(files, FILE_TYPE, async (appendText) => {
      await appendText('start ');
      await writeSessionFile({ database: sourceDatabase, files, sessionId: 'match' });
      await appendText('end');
    });

    expect(files.readExportBytes(uri).toString()).toBe('start end');
  });
});

describe('deleting all data', () => {
  it('empties every table but profiles and those that keep deleted keys', async () => {
    sourceDatabase = await createFullDatabase();
    await deleteAllData(sourceDatabase);

    const dump = await dumpDatabase(sourceDatabase);

    expect(Object.keys(dump).filter((name) => dump[name].length > 0))
      .toEqual(['inheritedStyles', 'profiles', 'tombstones']);
  });

  it('leaves only an owner with the default name', async () => {
    await deleteAllData(sourceDatabase);

    expect(await listProfiles(sourceDatabase)).toMatchObject([{ name: 'Me', sessionCount: 0 }]);
  });

  it('keeps the level that the watch uses', async () => {
    await deleteAllData(sourceDatabase);

    expect(await listProfiles(sourceDatabase)).toMatchObject([{ skillLevel: 'advanced' }]);
  });

  it('truncates the write-ahead log after VACUUM has written to it', async () => {
    vi.spyOn(sourceDatabase, 'executeSql');

    await deleteAllData(sourceDatabase);

    expect(sourceDatabase.executeSql.mock.calls).toEqual([['VACUUM'], ['PRAGMA wal_checkpoint(TRUNCATE)']]);
  });

  it('leaves no deleted text in the database file', async () => {
    await deleteAllData(sourceDatabase);

    expect(Buffer.from(sourceDatabase.exportBytes()).includes('Volleyed more')).toBe(false);
  });
});
