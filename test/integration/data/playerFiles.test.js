import {
  afterEach, beforeEach, describe, expect, it, vi,
} from 'vitest';
import { listProfileRecords } from '../../../apps/phone/src/database/backup.js';
import {
  createProfile, listProfiles, renameProfile, updateSkillLevel,
} from '../../../apps/phone/src/database/profiles.js';
import { isOwnBackup } from '../../../apps/phone/src/database/restore.js';
import { getSession, moveSession, updateSessionNotes } from '../../../apps/phone/src/database/sessions.js';
import { getPlayerStyle } from '../../../apps/phone/src/database/styleSnapshots.js';
import { importSharedSession } from '../../../apps/phone/src/services/backup/importFiles.js';
import { createCoachDatabase } from '../../factories/coachDatabase.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';
import {
  createBackupBytes, createSessionFileBytes, inspectFileBytes, openFileBytes,
} from '../../factories/dataFiles.js';
import { startFinishFocus } from '../../factories/focus.js';
import { readFixture } from '../../fixtures/readFixture.js';

let coachDatabase;
let studentDatabase;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2027-02-01T12:00:00Z') });
  coachDatabase = await createCoachDatabase();
  studentDatabase = await createTestDatabase();
  vi.advanceTimersByTime(1000);
  await renameProfile(studentDatabase, { profileId: 'owner', name: 'Asha K' });
  await updateSkillLevel(studentDatabase, { profileId: 'owner', skillLevel: 'intermediate', nowMs: Date.now() });
  await importTestSession(studentDatabase, { id: 'sent', healthState: 'written', healthWorkoutId: 'private' });
  await startFinishFocus(studentDatabase);
});
afterEach(() => { vi.useRealTimers(); });

async function sendSession({
  from = studentDatabase, to = coachDatabase, sessionId = 'sent', profileId,
}) {
  vi.advanceTimersByTime(1000);
  const { record } = await inspectFileBytes(await createSessionFileBytes(from, sessionId));
  return importSharedSession(to, { record, profileId });
}

describe('isOwnBackup', () => {
  async function checkBackup({ from, to }) {
    const { sessions } = await inspectFileBytes(await createBackupBytes(from));
    return isOwnBackup(to, sessions);
  }

  it('is true for an empty database', async () => {
    expect(await checkBackup({ from: studentDatabase, to: await createTestDatabase() })).toBe(true);
  });

  it('is true when the two owners share a session', async () => {
    expect(await checkBackup({ from: coachDatabase, to: await createCoachDatabase() })).toBe(true);
  });

  it('is true for a version 1 backup that was restored before', async () => {
    const database = await createTestDatabase();
    await openFileBytes(database, readFixture('backup-v1.jsonl'));

    const { sessions } = await inspectFileBytes(readFixture('backup-v1.jsonl'));

    expect(await isOwnBackup(database, sessions)).toBe(true);
  });

  it('is false when they share no session', async () => {
    expect(await checkBackup({ from: studentDatabase, to: coachDatabase })).toBe(false);
  });

  it('is false for an unnamed owner with another session', async () => {
    const database = await createTestDatabase();
    await importTestSession(database);

    expect(await checkBackup({ from: studentDatabase, to: database })).toBe(false);
  });

  it('is false for a database with a student but no session', async () => {
    const database = await createTestDatabase();
    await createProfile(database, { id: 'student', name: 'Asha', nowMs: Date.now() });

    expect(await checkBackup({ from: studentDatabase, to: database })).toBe(false);
  });

  it('is false when the shared session is a student’s in the backup', async () => {
    await importTestSession(studentDatabase, { id: 'practice' });

    expect(await checkBackup({ from: coachDatabase, to: studentDatabase })).toBe(false);
  });

  it('is false when the shared session is a student’s in the database', async () => {
    await importTestSession(studentDatabase, { id: 'practice' });

    expect(await checkBackup({ from: studentDatabase, to: coachDatabase })).toBe(false);
  });

  it('is false when the owners share only a session that one sent to the other', async () => {
    await sendSession({ profileId: 'owner' });

    expect(await checkBackup({ from: studentDatabase, to: coachDatabase })).toBe(false);
  });
});

describe('a backup restored to a student’s profile', () => {
  async function restoreStudentBackup(profileId = 'student') {
    vi.advanceTimersByTime(1000);
    return openFileBytes(coachDatabase, await createBackupBytes(studentDatabase), { profileId });
  }

  it('leaves the owner’s profile unchanged', async () => {
    const [expectedOwner] = await listProfileRecords(coachDatabase);

    await restoreStudentBackup();

    expect((await listProfileRecords(coachDatabase))[0]).toEqual(expectedOwner);
  });

  it('adds its sessions to the student’s style', async () => {
    await restoreStudentBackup();

    expect((await getPlayerStyle(coachDatabase, 'student')).baselines).toMatchObject([{ n: 6 }]);
  });

  it('applies its later skillLevel but not its name', async () => {
    await restoreStudentBackup();

    expect((await listProfiles(coachDatabase))[1])
      .toMatchObject({ kind: 'student', name: 'Asha', skillLevel: 'intermediate' });
  });

  it('stores no healthWorkoutId', async () => {
    await restoreStudentBackup();

    expect(await getSession(coachDatabase, 'sent')).toMatchObject({ healthState: 'skipped', healthWorkoutId: null });
  });

  it('reports no update the second time', async () => {
    await restoreStudentBackup();

    expect(await restoreStudentBackup()).toMatchObject({ updatedCount: 0, duplicateCount: 1 });
  });

  it('moves its sessions when it is restored to another student', async () => {
    await createProfile(coachDatabase, { id: 'other', name: 'Ben', nowMs: 1 });
    await restoreStudentBackup('other');

    await restoreStudentBackup('student');

    expect(await getSession(coachDatabase, 'sent')).toMatchObject({ profileId: 'student' });
  });

  it('does not change an owner’s session that the student has a copy of', async () => {
    await sendSession({
      from: coachDatabase, to: studentDatabase, sessionId: 'match', profileId: 'owner',
    });
    await updateSessionNotes(studentDatabase, { sessionId: 'match', notes: '' });
    const expectedSession = await getSession(coachDatabase, 'match');

    await restoreStudentBackup();

    expect(await getSession(coachDatabase, 'match')).toEqual(expectedSession);
  });

  it('keeps a later move when it is restored to the same student again', async () => {
    await createProfile(coachDatabase, { id: 'other', name: 'Ben', nowMs: 1 });
    await importTestSession(studentDatabase, { id: 'moved' });
    await restoreStudentBackup();
    await moveSession(coachDatabase, { sessionId: 'moved', profileId: 'other' });

    await restoreStudentBackup();

    expect(await getSession(coachDatabase, 'moved')).toMatchObject({ profileId: 'other' });
  });
});

describe('a session file', () => {
  it('is stored under the chosen profile', async () => {
    await sendSession({ profileId: 'student' });

    expect(await getSession(coachDatabase, 'sent')).toMatchObject({ profileName: 'Asha', swingCount: 3 });
  });

  it('has no healthWorkoutId', async () => {
    const { record } = await inspectFileBytes(await createSessionFileBytes(studentDatabase, 'sent'));

    expect(record.session).toMatchObject({ healthState: 'skipped', healthWorkoutId: null });
  });

  it('is a duplicate when sent again unchanged', async () => {
    await sendSession({ profileId: 'student' });

    expect(await sendSession({ profileId: 'student' })).toEqual({ kind: 'duplicate' });
  });

  it('applies later notes when sent again', async () => {
    await sendSession({ profileId: 'student' });
    await updateSessionNotes(studentDatabase, { sessionId: 'sent', notes: 'Sore knee' });

    await sendSession({ profileId: 'student' });

    expect(await getSession(coachDatabase, 'sent')).toMatchObject({ notes: 'Sore knee' });
  });

  it.each([['owner', 'student'], ['student', 'owner']])('moves from %s to %s when sent again', async (firstProfileId, profileId) => {
    await sendSession({ profileId: firstProfileId });

    await sendSession({ profileId });

    expect(await getSession(coachDatabase, 'sent')).toMatchObject({ profileId });
  });
});
